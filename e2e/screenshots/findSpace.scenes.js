import { TEST_LOGINS } from '../../dev/testLogins';
import { pressButton, setOffline } from '../support/app';
import { selectOption } from '../support/booking';
import { createBooking } from '../support/office';
import { expect, failRequests, stallRequests, test } from './scenes';

const SEARCH_PATH = /\/resources\/search/;
const getFirstResult = (page) => page.getByTestId('search-result').first();

test('Find space', async ({ server, openApp, capture, t }) => {
  const page = await openApp(await server.signIn(TEST_LOGINS.employee), { path: '/find' });
  await expect(getFirstResult(page)).toBeVisible();
  await capture(page, 'find-desks');
  await selectOption(page, t('resources.type.room'));
  await selectOption(page, t('bookings.mood.collaborate'));
  await pressButton(page, t('bookings.search.people'));
  await selectOption(page, t('bookings.search.minCapacity', { count: 4 }));
  await expect(page.getByText(t('bookings.search.bestMatch'))).toBeVisible();
  await capture(page, 'find-rooms');

  await pressButton(page, t('bookings.search.duration'));
  await capture(page, 'find-duration');
  await pressButton(page, t('common.done'));
  await getFirstResult(page).getByText(t('bookings.book'), { exact: true }).click();
  await capture(page, 'find-confirmation');
  await pressButton(page, t('common.cancel'));
  await setOffline(page, true);
  await capture(page, 'find-offline');
});

test('Equipment', async ({ server, openApp, capture }) => {
  const page = await openApp(await server.signIn(TEST_LOGINS.employee), { path: '/equipment' });
  await expect(getFirstResult(page)).toBeVisible();
  await capture(page, 'find-equipment');
});

test('a search that loads or fails', async ({ office, openApp, capture, t }) => {
  const member = await office.addMember();
  const loadingPage = await openApp(member, { path: '/find', prepare: stallRequests(SEARCH_PATH) });
  await expect(loadingPage.getByRole('progressbar')).toBeVisible();
  await capture(loadingPage, 'find-loading');

  const failedPage = await openApp(member, { path: '/find', prepare: failRequests(SEARCH_PATH) });
  const retryButton = failedPage.getByRole('button', { name: t('common.retry') });
  // The search runs again when the WebSocket connects, which replaces the button.
  await expect(() => retryButton.scrollIntoViewIfNeeded()).toPass();
  await capture(failedPage, 'find-error');
});

test('the panic button', async ({ server, openApp, capture, t }) => {
  const member = await server.signIn(TEST_LOGINS.housekeeper);
  const page = await openApp(member, { path: '/find' });
  await expect(getFirstResult(page)).toBeVisible();
  await pressButton(page, t('bookings.panic.title'));
  await expect(page.getByTestId('panic-booking')).toBeVisible();
  await expect(page.getByTestId('plan-image').locator('img')).toBeAttached();
  await capture(page, 'find-panic-booked');

  const { items } = await member.get('/bookings?mine=1&scope=upcoming');
  await member.post(`/bookings/${items[0].id}/release`);
});

test('no room is free', async ({ office, openApp, capture, t }) => {
  const member = await office.addMember();
  const page = await openApp(member, { path: '/find' });
  await pressButton(page, t('bookings.panic.title'));
  await capture(page, 'find-panic-no-rooms');
  await pressButton(page, t('common.close'));

  const { room } = await office.addFurnishedFloor();
  await createBooking(office.admin, room, '09:30', '10:00');
  await selectOption(page, t('resources.type.room'));
  await page.getByRole('button', { name: '10:00' }).scrollIntoViewIfNeeded();
  await capture(page, 'find-empty');
  await pressButton(page, t('bookings.panic.title'));
  await capture(page, 'find-panic-none-free');
});
