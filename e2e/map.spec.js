import { getBerlinTime, TOMORROW } from '../test/fixtures';
import { pressButton } from './support/app';
import { expect, test } from './support/fixtures';
import { addLargeFloor } from './support/largeFloor';
import {
  expectCentredOn,
  expectPinState,
  findDefectiveLabels,
  getCanvas,
  locateResource,
  pinchPlan,
  selectMapView,
  tapPin,
  tapPinOnce,
} from './support/map';
import { createBooking } from './support/office';
import { signIn } from './support/signIn';

test.use({ reducedMotion: 'no-preference' });

async function fetchBookings(member) {
  const { items } = await member.get('/bookings?mine=1');
  return items.map(({ resource, start, end }) => ({
    name: resource.name,
    start: new Date(start).toISOString(),
    end: new Date(end).toISOString(),
  }));
}

test('acceptance check 1: an invited member sees "No floors yet" without "Add floor"', async ({
  server,
  office,
  openApp,
  t,
}) => {
  const email = `invited-${office.admin.email}`;
  await office.admin.post('/admin/members', { email, role: 'employee', displayName: 'Nora Berg' });
  const page = await openApp(null);

  await signIn(page, { server, t }, email);

  await expect(page.getByText('No floors yet')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Add floor' })).toHaveCount(0);
});

test('a room is booked from the rotated 3D view', async ({ office, openApp }) => {
  await office.addFurnishedFloor();
  const page = await openApp(office.admin);
  await selectMapView(page, '3D');
  await pressButton(page, 'Rotate the floor');

  await tapPin(page, 'Birch');
  await page.getByTestId('book-button').click();

  await expectPinState(page, 'Birch', 'booked');
  await expect(getCanvas(page).getByText('You')).toBeVisible();
  expect(await fetchBookings(office.admin)).toEqual([
    { name: 'Birch', start: getBerlinTime('08:00'), end: getBerlinTime('09:00') },
  ]);
});

test('a desk that is taken today is booked for tomorrow from the 2D view', async ({
  office,
  openApp,
}) => {
  const { desk } = await office.addFurnishedFloor();
  await createBooking(await office.addMember(), desk, '08:00', '17:00');
  const page = await openApp(office.admin);
  await expectPinState(page, 'Desk 4.12', 'booked');

  await page.getByTestId('time-bar').click();
  await page.getByRole('radio', { name: 'Tomorrow' }).click();
  await page.getByRole('radio', { name: 'Afternoon' }).click();
  await pressButton(page, 'Show 4 free');
  await tapPin(page, 'Desk 4.12');
  await expectPinState(page, 'Desk 4.12', 'free');
  await page.getByTestId('book-button').click();

  await expectPinState(page, 'Desk 4.12', 'booked');
  const [start, end] = ['13:00', '17:00'].map((time) => getBerlinTime(time, TOMORROW));
  expect(await fetchBookings(office.admin)).toEqual([{ name: 'Desk 4.12', start, end }]);
});

test("a pin at the plan's lower edge stays visible above the sheet, in both views", async ({
  office,
  openApp,
}) => {
  await office.addResource(await office.addFloor(), { name: 'Desk 4.54', x: 23.6, y: 37.8 });
  const page = await openApp(office.admin, { viewport: { width: 320, height: 568 } });

  await tapPin(page, 'Desk 4.54');

  await expect(page.getByTestId('book-button')).toBeAttached();
  await expectCentredOn(page, 'Desk 4.54');
  await selectMapView(page, '3D');
  await expectCentredOn(page, 'Desk 4.54');
});

test('the plan does not jump when the redraw follows a pan', async ({ office, openApp }) => {
  await office.addFurnishedFloor();
  const page = await openApp(office.admin);
  const start = await locateResource(page, 'Desk 4.12');
  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  await page.mouse.move(start.x + 60, start.y + 90, { steps: 10 });
  const heldPoint = await locateResource(page, 'Desk 4.12');

  await page.mouse.move(start.x + 60, start.y + 90, { steps: 10 });
  await page.mouse.up();

  await expect(page.getByRole('button', { name: 'Show the whole floor' })).toBeVisible();
  expect(heldPoint.y).toBeGreaterThan(start.y + 60);
  expect(await locateResource(page, 'Desk 4.12')).toEqual(heldPoint);
  await expectPinState(page, 'Desk 4.12', 'free');
});

test('a pinch zooms in', async ({ office, openApp }) => {
  await office.addFurnishedFloor();
  const page = await openApp(office.admin, { hasTouch: true });
  const measureDeskDistance = async () =>
    (await locateResource(page, 'Desk 4.12')).x - (await locateResource(page, 'Desk 4.11')).x;
  const fittedDistance = await measureDeskDistance();

  await pinchPlan(page, 2);

  expect(await measureDeskDistance()).toBeGreaterThan(fittedDistance * 1.8);
});

test('among 500 desks, one tap zooms in and the next selects', async ({
  browser,
  office,
  openApp,
}) => {
  await addLargeFloor(browser, office, 500);
  const page = await openApp(office.admin);
  await expect(getCanvas(page).getByText('50 free')).toHaveCount(10);

  await tapPinOnce(page, 'Desk 226');
  await expect(getCanvas(page).getByText('226', { exact: true })).toBeVisible();
  await tapPinOnce(page, 'Desk 226');

  await expect(page.getByRole('dialog').getByText('Desk 226')).toBeVisible();
  expect(await findDefectiveLabels(page)).toEqual([]);
});
