import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { getBerlinTime } from '../../test/fixtures';

/** A plan of 26 × 38 m. */
export const PLAN_PATH = path.join(__dirname, '../../server/dev/demo_floors/harbour_house_4.png');
/** The same plan at a quarter of the width, which is quicker to upload and to draw. */
const SMALL_PLAN_PATH = path.join(__dirname, '../fixtures/small-plan.png');

const createEmail = () => `${randomUUID().slice(0, 8)}@example.com`;

/** Books `resource` for `member` between two Berlin times. */
export function createBooking(member, resource, startTime, endTime, date) {
  return member.post('/bookings', {
    resourceId: resource.id,
    start: getBerlinTime(startTime, date),
    end: getBerlinTime(endTime, date),
  });
}

/** Creates an organisation in Berlin that has only an admin, through the API. */
export async function createOffice(
  server,
  { name = 'Northwind Studio', planPath = SMALL_PLAN_PATH } = {},
) {
  const adminEmail = createEmail();
  await server.post('/dev/organisations', { name, timezone: 'Europe/Berlin', adminEmail });
  const admin = await server.signIn(adminEmail);
  await admin.patch('/me/membership', { displayName: 'Ada Lind' });

  async function addMember({ shareLocation = false, ...fields } = {}) {
    const member = { email: createEmail(), role: 'employee', displayName: 'Nora Berg', ...fields };
    await admin.post('/admin/members', member);
    const client = await server.signIn(member.email);
    if (shareLocation) await client.patch('/me/membership', { shareLocation });
    return client;
  }

  async function addFloor(fields = {}) {
    const form = new FormData();
    form.append('file', new Blob([await readFile(planPath)]), 'plan.png');
    const plan = await admin.post('/admin/plan-images', form);
    const buildingId =
      fields.buildingId ?? (await admin.post('/admin/buildings', { name: 'Harbour House' })).id;
    const floor = { name: 'Floor 4', level: 4, widthM: 26, planImageUrl: plan.url, buildingId };
    return admin.post('/admin/floors', { ...floor, ...fields });
  }

  const addResource = (floor, fields) =>
    admin.post('/admin/resources', { floorId: floor.id, type: 'desk', ...fields });

  /** Adds Floor 4 with Desk 4.12, Desk 4.11, the room Birch and Printer 4A. */
  async function addFurnishedFloor() {
    const floor = await addFloor();
    return {
      floor,
      desk: await addResource(floor, { name: 'Desk 4.12', x: 12.3, y: 13 }),
      otherDesk: await addResource(floor, { name: 'Desk 4.11', x: 8.7, y: 13 }),
      room: await addResource(floor, { type: 'room', name: 'Birch', x: 12, y: 3, capacity: 6 }),
      printer: await addResource(floor, {
        type: 'equipment',
        equipmentType: 'printer',
        name: 'Printer 4A',
        x: 15.4,
        y: 18,
      }),
    };
  }

  return { admin, addMember, addFloor, addResource, addFurnishedFloor };
}
