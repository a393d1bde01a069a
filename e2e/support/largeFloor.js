import { generateFloor } from '../../dev/generatedFloor';

const PIXELS_PER_METRE = 24;
const BATCH_SIZE = 100;

function drawPlan({ floor, zones, resources }) {
  const rooms = zones
    .filter(({ id }) => id.startsWith('room'))
    .map(
      ({ polygon }) => `<polygon points="${polygon.map(({ x, y }) => `${x},${y}`).join(' ')}"/>`,
    );
  const desks = resources
    .filter(({ type }) => type === 'desk')
    .map(({ x, y }) => `<rect x="${x - 0.9}" y="${y - 1.3}" width="1.8" height="0.9"/>`);
  return `<svg viewBox="0 0 ${floor.widthM} ${floor.heightM}" width="${floor.widthM * PIXELS_PER_METRE}" fill="none">
    <rect width="100%" height="100%" fill="white" stroke="black" stroke-width="0.6"/>
    <g stroke="black" stroke-width="0.15">${rooms.join('')}</g>
    <g stroke="grey" stroke-width="0.06">${desks.join('')}</g>
  </svg>`;
}

async function uploadPlan(browser, admin, plan) {
  const page = await browser.newPage({ deviceScaleFactor: 1 });
  await page.setContent(drawPlan(plan));
  const form = new FormData();
  form.append('file', new Blob([await page.locator('svg').screenshot()]), 'plan.png');
  await page.close();
  return admin.post('/admin/plan-images', form);
}

/** Adds a floor with `deskCount` desks, named from "Desk 1", and returns it with its resources. */
export async function addLargeFloor(browser, { admin, addFloor }, deskCount) {
  const plan = generateFloor(deskCount);
  const { url } = await uploadPlan(browser, admin, plan);
  const floor = await addFloor({ name: 'Campus', planImageUrl: url, widthM: plan.floor.widthM });
  for (const { name, polygon } of plan.zones) {
    await admin.post('/admin/zones', { floorId: floor.id, name, polygon });
  }

  const resources = [];
  for (let index = 0; index < plan.resources.length; index += BATCH_SIZE) {
    const batch = plan.resources
      .slice(index, index + BATCH_SIZE)
      .map(({ id, zoneId, status, ...fields }) => ({ ...fields, floorId: floor.id }));
    resources.push(...(await admin.post('/admin/resources/batch', { resources: batch })));
  }
  return { floor, resources };
}
