import { getBerlinTime } from '../test/fixtures';
import { openTab, pressButton, setOffline } from './support/app';
import {
  answerDialog,
  chooseTimes,
  fetchBookings,
  getBookButton,
  getCard,
  selectOption,
} from './support/booking';
import { expect, test } from './support/fixtures';
import { expectPinState, tapPin } from './support/map';
import { createBooking } from './support/office';

test.use({ reducedMotion: 'no-preference' });

const createExpectedBooking = (resource, startTime, endTime, state) => ({
  resourceId: resource.id,
  start: getBerlinTime(startTime),
  end: getBerlinTime(endTime),
  state,
});

for (const [key, endTime] of [
  ['desk', '17:00'],
  ['room', '09:00'],
  ['printer', '09:00'],
]) {
  test(`two taps book a ${key} from the plan`, async ({ office, openApp }) => {
    const resource = (await office.addFurnishedFloor())[key];
    const member = await office.addMember();
    const page = await openApp(member);

    await tapPin(page, resource.name);
    await pressButton(page, `Book till ${endTime} and check in`);

    await expect(page.getByTestId('own-booking')).toContainText(`${resource.name} is yours`);
    await expectPinState(page, resource.name, 'booked');
    expect(await fetchBookings(member)).toMatchObject([
      createExpectedBooking(resource, '08:00', endTime, 'checkedIn'),
    ]);
    await pressButton(page, 'Close');
    await openTab(page, 'My bookings');
    await expect(getCard(page, resource.name)).toContainText(`08:00 – ${endTime}`);
  });
}

test('acceptance check 3: an overlapping request is "Just taken"', async ({ office, openApp }) => {
  const { desk } = await office.addFurnishedFloor();
  const [firstMember, secondMember] = [await office.addMember(), await office.addMember()];
  const firstPage = await openApp(firstMember);
  await tapPin(firstPage, desk.name);
  await chooseTimes(firstPage, '09:00', '10:00');
  await pressButton(firstPage, 'Book 09:00 – 10:00');
  await expect(firstPage.getByTestId('own-booking')).toBeVisible();

  const secondPage = await openApp(secondMember);
  await tapPin(secondPage, desk.name);
  await chooseTimes(secondPage, '09:30', '10:30');
  await pressButton(secondPage, 'Book 09:30 – 10:30');

  await expect(secondPage.getByRole('heading', { name: 'Just taken' })).toBeVisible();
  expect(await fetchBookings(secondMember)).toEqual([]);
  expect(await fetchBookings(firstMember)).toHaveLength(1);
});

test("another member's booking updates pin and sheet but not the range", async ({
  office,
  openApp,
}) => {
  const { desk, otherDesk } = await office.addFurnishedFloor();
  const member = await office.addMember();
  const page = await openApp(member);
  await tapPin(page, desk.name);
  await expect(page.getByRole('img', { name: 'Timeline: free all day' })).toBeVisible();

  await createBooking(await office.addMember({ shareLocation: true }), desk, '08:00', '12:00');

  await expectPinState(page, desk.name, 'booked');
  await expect(page.getByText('Booked till 12:00')).toBeVisible();
  await pressButton(page, 'Book till 17:00 and check in');
  await pressButton(page, `Book ${otherDesk.name}`);
  await expect(page.getByTestId('own-booking')).toContainText('Desk 4.11 is yours');
});

test('a small phone shows Book, then its result, without scrolling', async ({
  office,
  openApp,
}) => {
  const { room } = await office.addFurnishedFloor();
  const page = await openApp(await office.addMember(), { viewport: { width: 320, height: 568 } });
  await tapPin(page, room.name);
  await expect(getBookButton(page)).toBeInViewport({ ratio: 1 });

  await page.getByRole('button', { name: 'Report fault' }).scrollIntoViewIfNeeded();
  await getBookButton(page).click();

  await expect(page.getByText('Birch is yours')).toBeInViewport();
});

test('a tap on the timeline selects the free time there', async ({ office, openApp }) => {
  const { room } = await office.addFurnishedFloor();
  await createBooking(office.admin, room, '14:45', '16:00');
  const page = await openApp(await office.addMember());
  await tapPin(page, room.name);
  const timeline = page.getByRole('img', { name: 'Timeline: booked 14:45 – 16:00' });

  const { x, y, width } = await timeline.boundingBox();
  await page.mouse.click(x + (width * 14.2) / 24, y + 15);

  await expect(getBookButton(page)).toHaveText('Book 14:00 – 14:45');
});

test('Switch desk moves the booking to the new desk', async ({ office, openApp }) => {
  const { desk, otherDesk } = await office.addFurnishedFloor();
  const member = await office.addMember();
  await createBooking(member, otherDesk, '08:00', '16:00');
  const page = await openApp(member);
  await tapPin(page, desk.name);
  await pressButton(page, 'Book till 17:00 and check in');
  await expect(page.getByRole('alertdialog')).toContainText('You already have Desk 4.11');

  await answerDialog(page, 'Switch desk');

  await expectPinState(page, desk.name, 'booked');
  await expectPinState(page, otherDesk.name, 'free');
  const { items } = await member.get('/bookings?mine=1&scope=upcoming');
  expect(items).toMatchObject([{ resourceId: desk.id, state: 'checkedIn' }]);
});

test('acceptance check 6: a booking without check-in is released', async ({
  server,
  office,
  openApp,
}) => {
  const { desk } = await office.addFurnishedFloor();
  const member = await office.addMember();
  await createBooking(member, desk, '09:00', '17:00');
  await server.setClock(getBerlinTime('09:10'));
  const page = await openApp(member);
  await expectPinState(page, desk.name, 'booked');

  await server.setClock(getBerlinTime('09:15'));

  await expectPinState(page, desk.name, 'free');
  expect(await fetchBookings(member)).toMatchObject([{ state: 'autoReleased' }]);
  await openTab(page, 'My bookings');
  await selectOption(page, 'Past');
  await expect(getCard(page, desk.name)).toContainText('No check-in');
});

test('acceptance check 10: offline, Book is disabled and bookings stay', async ({
  office,
  openApp,
}) => {
  const { desk, room } = await office.addFurnishedFloor();
  const member = await office.addMember();
  await createBooking(member, room, '14:00', '15:00');
  const page = await openApp(member);
  await expectPinState(page, desk.name, 'free');

  await setOffline(page, true);

  await expect(page.getByTestId('offline-banner')).toContainText('Offline');
  await tapPin(page, desk.name);
  await expect(getBookButton(page)).toBeDisabled();
  await expect(page.getByText('Booking and changes need a connection.')).toBeVisible();
  await pressButton(page, 'Close');
  await openTab(page, 'My bookings');
  await expect(getCard(page, room.name)).toContainText('14:00 – 15:00');
  await expect(page.getByRole('button', { name: 'Release' })).toBeDisabled();
});

test('a phone in Tokyo shows and picks Berlin times', async ({ office, openApp }) => {
  const { room } = await office.addFurnishedFloor();
  const member = await office.addMember();
  const page = await openApp(member, { timezoneId: 'Asia/Tokyo' });
  await tapPin(page, room.name);
  await expect(page.getByText('All times are Berlin time.')).toBeVisible();

  await chooseTimes(page, '09:00', '10:00');
  await pressButton(page, 'Book 09:00 – 10:00');

  await expect(page.getByTestId('own-booking')).toContainText('09:00 – 10:00 · Berlin time');
  expect(await fetchBookings(member)).toMatchObject([
    createExpectedBooking(room, '09:00', '10:00', 'booked'),
  ]);
  await pressButton(page, 'Close');
  await openTab(page, 'My bookings');
  await expect(getCard(page, room.name)).toContainText('09:00 – 10:00');
});
