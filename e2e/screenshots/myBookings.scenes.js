import { TOMORROW, getBerlinTime } from '../../test/fixtures';
import { pressButton, setOffline } from '../support/app';
import { getCard, selectOption } from '../support/booking';
import { createBooking } from '../support/office';
import { expect, failRequests, stallRequests, test } from './scenes';

const path = '/bookings';

test('upcoming and past bookings', async ({ server, office, openApp, capture, t }) => {
  const { desk, otherDesk, room, printer } = await office.addFurnishedFloor();
  await server.setClock(getBerlinTime('07:30'));
  const member = await office.addMember();
  await createBooking(member, room, '07:30', '08:30');
  await createBooking(member, otherDesk, '08:00', '09:00');
  await createBooking(member, desk, '09:30', '17:00');
  await createBooking(member, room, '14:00', '15:30');
  await createBooking(member, printer, '10:00', '12:00', TOMORROW);
  await server.setClock(getBerlinTime('09:37'));
  const page = await openApp(member, { path });

  await expect(page.getByTestId('plan-thumbnail')).toBeVisible();
  await capture(page, 'bookings-upcoming');
  await pressButton(page, t('bookings.release.action'));
  await capture(page, 'bookings-release');
  await pressButton(page, t('bookings.release.cancel'));
  await setOffline(page, true);
  await capture(page, 'bookings-offline');
  await setOffline(page, false);

  await office.admin.patch(`/resources/${room.id}/status`, { status: 'outOfService' });
  await pressButton(page, t('bookings.checkIn.action', { time: '09:45' }));
  await expect(page.getByTestId('toast')).toBeVisible();
  await getCard(page, 'Birch').click();
  await expect(page.getByTestId('toast')).toBeHidden();
  await capture(page, 'bookings-out-of-service');
  await selectOption(page, t('bookings.list.scope.past'));
  await expect(getCard(page, 'Desk 4.11')).toBeVisible();
  await capture(page, 'bookings-past');
});

test('no bookings to show', async ({ office, openApp, capture, t }) => {
  const member = await office.addMember();
  const emptyPage = await openApp(member, { path: `${path}?notice=resourceDeleted` });
  await expect(
    emptyPage.getByText(t('bookings.list.emptyTitle.upcoming'), { exact: true }),
  ).toBeVisible();
  await capture(emptyPage, 'bookings-empty');

  const loadingPage = await openApp(member, { path, prepare: stallRequests(/\/bookings$/) });
  await expect(loadingPage.getByRole('progressbar')).toBeVisible();
  await capture(loadingPage, 'bookings-loading');

  const failedPage = await openApp(member, { path, prepare: failRequests(/\/bookings$/) });
  await expect(failedPage.getByText(t('common.loadFailed'))).toBeVisible();
  await capture(failedPage, 'bookings-error');
});
