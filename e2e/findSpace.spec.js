import { TOMORROW, getBerlinTime } from '../test/fixtures';
import { pressButton } from './support/app';
import { answerDialog, fetchBookings, getCard, selectOption } from './support/booking';
import { expect, test } from './support/fixtures';
import { expectCentredOn, expectPinState } from './support/map';
import { createBooking } from './support/office';

const path = '/find';
const PANIC_LABEL = 'Need a room now';
const CEDAR = { type: 'room', name: 'Cedar', x: 18, y: 3, capacity: 8 };

test('Find space books the best match and opens My bookings', async ({ office, openApp }) => {
  const { floor } = await office.addFurnishedFloor();
  const cedar = await office.addResource(floor, { ...CEDAR, attributes: ['whiteboard'] });
  const member = await office.addMember();
  const page = await openApp(member, { path });

  await selectOption(page, 'Room');
  await selectOption(page, 'Tomorrow');
  await selectOption(page, 'Collaborate');
  await expect(page.getByTestId('search-result').first()).toContainText(/Cedar.*Best match/);
  await pressButton(page, 'Book Cedar');
  await answerDialog(page, 'Book tomorrow, 09:00 – 10:00');

  await expect(page.getByRole('heading', { name: 'My bookings' })).toBeVisible();
  await expect(page.getByTestId('booking-card')).toContainText(/Cedar.*09:00 – 10:00/);
  expect(await fetchBookings(member)).toMatchObject([
    { resourceId: cedar.id, start: getBerlinTime('09:00', TOMORROW) },
  ]);
});

test("the results follow another member's booking and release", async ({ office, openApp }) => {
  const { desk } = await office.addFurnishedFloor();
  const page = await openApp(await office.addMember(), { path });
  await expect(getCard(page, desk.name)).toBeVisible();

  const booking = await createBooking(office.admin, desk, '09:00', '10:00');
  await expect(getCard(page, desk.name)).toBeHidden();

  await office.admin.post(`/bookings/${booking.id}/release`);
  await expect(getCard(page, desk.name)).toBeVisible();
});

test('an empty result suggests the nearest time that works', async ({ office, openApp }) => {
  const { room } = await office.addFurnishedFloor();
  await createBooking(office.admin, room, '08:00', '10:00');
  const page = await openApp(await office.addMember(), { path });
  await selectOption(page, 'Room');

  await pressButton(page, 'Today, 10:00');

  await expect(page.getByRole('heading', { name: '1 room free · 10:00 – 11:00' })).toBeVisible();
});

test('acceptance check 4: the panic button books a room', async ({ server, office, openApp }) => {
  const { room } = await office.addFurnishedFloor();
  const member = await office.addMember();
  await server.setClock(getBerlinTime('09:37'));
  const page = await openApp(member, { path });

  await pressButton(page, PANIC_LABEL);

  await expect(page.getByTestId('panic-booking')).toContainText('Birch is yours');
  await expectCentredOn(page, room.name);
  await expectPinState(page, room.name, 'booked');
  expect(await fetchBookings(member)).toMatchObject([
    {
      resourceId: room.id,
      source: 'panic',
      state: 'checkedIn',
      start: getBerlinTime('09:37'),
      end: getBerlinTime('10:07'),
    },
  ]);
});

test('acceptance check 5: with every room booked, the next is offered', async ({
  server,
  office,
  openApp,
}) => {
  const { room } = await office.addFurnishedFloor();
  const member = await office.addMember();
  await createBooking(office.admin, room, '08:00', '10:00');
  await server.setClock(getBerlinTime('09:37'));
  const page = await openApp(member, { path });

  await pressButton(page, PANIC_LABEL);

  await expect(page.getByRole('alertdialog', { name: 'No room free now' })).toContainText(
    'Birch (Floor 4) is the next one free, at 10:00',
  );
  expect(await fetchBookings(member)).toEqual([]);
  await answerDialog(page, 'Book Birch at 10:00');
  await expect(page.getByTestId('own-booking')).toContainText('Today, 10:00 – 10:30');
});

test('repeated taps on the panic button book one room', async ({ office, openApp }) => {
  const { floor } = await office.addFurnishedFloor();
  await office.addResource(floor, CEDAR);
  const member = await office.addMember();
  const page = await openApp(member);
  const panicButton = page.getByRole('button', { name: PANIC_LABEL });

  await panicButton.dblclick();
  await expect(page.getByTestId('panic-booking')).toBeVisible();
  await panicButton.click();

  await pressButton(page, 'Extend 30 min');
  await expect(page.getByTestId('panic-booking')).toContainText('checked in till 09:00');
  expect(await fetchBookings(member)).toHaveLength(1);
});
