import { openTab, setOffline } from './support/app';
import { expect, test } from './support/fixtures';
import { expectPinState } from './support/map';
import { createBooking } from './support/office';

function waitForOfflineCopy(page, text) {
  const readCache = () => page.evaluate(() => localStorage.getItem('floorspot.cache') ?? '');
  return expect.poll(readCache).toContain(text);
}

test('a cold start without a network shows the plan and the bookings', async ({
  office,
  openApp,
}) => {
  const { desk } = await office.addFurnishedFloor();
  const member = await office.addMember();
  await createBooking(member, desk, '08:00', '17:00');
  const page = await openApp(member);
  await expect(page.getByTestId('plan-floor').locator('img')).toBeAttached();
  await waitForOfflineCopy(page, 'dayStart');

  await setOffline(page, true);
  await page.reload();

  await expect(page.getByTestId('offline-banner')).toContainText('Last update: Today, 08:00');
  await expect(page.getByTestId('plan-floor').locator('img')).toBeAttached();
  await expectPinState(page, 'Desk 4.12', 'booked');
  await openTab(page, 'My bookings');
  await expect(page.getByText('08:00 – 17:00').last()).toBeVisible();
});

test('reconnecting fetches what changed while offline', async ({ office, openApp }) => {
  const { desk } = await office.addFurnishedFloor();
  const page = await openApp(await office.addMember());
  await expectPinState(page, 'Desk 4.12', 'free');
  await setOffline(page, true);
  await createBooking(office.admin, desk, '08:00', '17:00');

  await setOffline(page, false);

  await expectPinState(page, 'Desk 4.12', 'booked');
  await expect(page.getByTestId('offline-banner')).toHaveCount(0);
});

test('an unreachable server counts as offline until it answers again', async ({
  server,
  office,
  openApp,
}) => {
  const page = await openApp(await office.addMember());
  await expect(page.getByText('No floors yet')).toBeVisible();

  await page.route(`${server.url}/**`, (route) =>
    route.fulfill({ status: 502, body: 'Bad Gateway' }),
  );
  await page.reload();
  await expect(page.getByTestId('offline-banner')).toBeVisible();
  await page.unrouteAll();

  await expect(page.getByTestId('offline-banner')).toHaveCount(0);
  await expect(page.getByText('No floors yet')).toBeVisible();
});
