import { getBerlinTime } from '../../test/fixtures';
import { pressButton, setOffline } from '../support/app';
import { answerDialog, getBookButton } from '../support/booking';
import { tapPin } from '../support/map';
import { createBooking } from '../support/office';
import { expect, test } from './scenes';

async function createScene(office) {
  const floor = await office.addFloor();
  const addResource = (fields) => office.addResource(floor, fields);
  const addDesk = (name, x, attributes) => addResource({ name, x, y: 13, attributes });
  const scene = {
    member: await office.addMember(),
    colleague: await office.addMember({ displayName: 'Maya Kim', team: 'Design' }),
    desk: await addDesk('Desk 4.12', 12.3, ['screen']),
    otherDesk: await addDesk('Desk 4.11', 10.5, ['standing']),
    addResource,
  };
  await addDesk('Desk 4.10', 8.7, ['screen', 'quiet']);
  await addDesk('Desk 4.09', 5.5, []);
  return scene;
}

async function reportFault(member, resource, description) {
  const form = new FormData();
  Object.entries({ resourceId: resource.id, category: 'missing', description }).forEach(
    ([name, value]) => form.append(name, value),
  );
  await member.post('/faults', form);
}

test('a room, before and after booking', async ({ office, openApp, capture, t }) => {
  const { member, colleague, addResource } = await createScene(office);
  const attributes = ['screen', 'whiteboard', 'video'];
  const room = await addResource({
    type: 'room',
    name: 'Birch',
    x: 12,
    y: 3,
    capacity: 6,
    attributes,
  });
  await createBooking(colleague, room, '11:30', '12:30');
  await createBooking(colleague, room, '14:00', '15:30');
  await reportFault(colleague, room, 'HDMI cable missing');
  const page = await openApp(member);

  await tapPin(page, 'Birch');
  await capture(page, 'sheet-room');
  await setOffline(page, true);
  await capture(page, 'sheet-offline');
  await setOffline(page, false);
  await page.getByRole('radio', { name: t('time.tomorrow') }).click();
  await capture(page, 'sheet-tomorrow');
  await getBookButton(page).click();
  await expect(page.getByTestId('own-booking')).toBeVisible();
  await capture(page, 'sheet-booked');
});

test('a desk that is just taken', async ({ office, openApp, capture, t }) => {
  const { member, colleague, desk } = await createScene(office);
  const page = await openApp(member, { timezoneId: 'Asia/Tokyo' });
  await tapPin(page, 'Desk 4.12');
  await capture(page, 'sheet-desk-abroad');

  await createBooking(colleague, desk, '10:00', '12:00');
  await capture(page, 'sheet-overlap');
  await getBookButton(page).click();
  await expect(page.getByText(t('bookings.alternatives.checkInHint'))).toBeVisible();
  await capture(page, 'sheet-just-taken');

  await pressButton(page, t('bookings.otherTime'));
  await capture(page, 'sheet-other-time');
});

test('an own desk, and switching from it', async ({ office, openApp, capture, t }) => {
  const { member, desk } = await createScene(office);
  await createBooking(member, desk, '09:45', '17:00');
  const page = await openApp(member);
  await tapPin(page, 'Desk 4.12');
  await capture(page, 'sheet-check-in');

  await tapPin(page, 'Desk 4.11');
  await getBookButton(page).click();
  await expect(page.getByRole('alertdialog')).toBeVisible();
  await capture(page, 'sheet-switch-desk');
  await answerDialog(page, t('bookings.switch.confirm'));
  await expect(page.getByTestId('own-booking')).toBeVisible();
});

test("a colleague's desk", async ({ office, openApp, capture, t }) => {
  const { member, colleague, desk } = await createScene(office);
  await colleague.patch('/me/membership', { shareLocation: true, phone: '+49 30 1234567' });
  await createBooking(colleague, desk, '09:30', '16:00');
  const page = await openApp(member);
  await tapPin(page, 'Desk 4.12');
  await capture(page, 'sheet-colleague');
  await pressButton(page, t('people.bookNearby'));
  await capture(page, 'sheet-nearby');
});

test('a desk that is out of service', async ({ office, openApp, capture }) => {
  const { member, desk, otherDesk } = await createScene(office);
  await createBooking(member, desk, '13:00', '17:00');
  for (const { id } of [desk, otherDesk]) {
    await office.admin.patch(`/resources/${id}/status`, { status: 'outOfService' });
  }
  const page = await openApp(member);
  await tapPin(page, 'Desk 4.12');
  await capture(page, 'sheet-out-of-service-holder');
  await tapPin(page, 'Desk 4.11');
  await capture(page, 'sheet-out-of-service');
});

test('long names', async ({ office, openApp, capture }) => {
  const { member, colleague, addResource } = await createScene(office);
  const name = 'Großer Konferenzraum der Geschäftsführung';
  const attributes = ['screen', 'whiteboard', 'video', 'quiet', 'Barrierefrei'];
  const room = await addResource({ type: 'room', name, x: 12, y: 36, capacity: 24, attributes });
  await colleague.post('/bookings', { resourceId: room.id, end: getBerlinTime('11:00') });
  const page = await openApp(member);
  await tapPin(page, name);
  await capture(page, 'sheet-long-name');
});

test('equipment that is not bookable', async ({ office, openApp, capture }) => {
  const { member, addResource } = await createScene(office);
  const fields = { type: 'equipment', equipmentType: 'printer', bookable: false };
  await addResource({ ...fields, name: 'Printer 4A', x: 15.4, y: 18 });
  const page = await openApp(member);
  await tapPin(page, 'Printer 4A');
  await capture(page, 'sheet-not-bookable');
});
