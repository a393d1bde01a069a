import { getBerlinTime } from '../../test/fixtures';
import { openTab, setOffline } from '../support/app';
import { createBooking, createOffice } from '../support/office';
import { tapNotification } from '../support/push';
import { expect, failRequests, stallRequests, test } from './scenes';

const path = '/notifications';

test('notifications', async ({ server, office, openApp, capture }) => {
  const { floor, desk, room } = await office.addFurnishedFloor();
  const name = 'Besprechungsraum Zugspitze Nordwest';
  const otherRoom = await office.addResource(floor, { type: 'room', name, x: 4, y: 3 });
  const member = await office.addMember();
  await createBooking(member, desk, '10:00', '17:00');
  await createBooking(member, room, '14:00', '15:00');
  await createBooking(member, otherRoom, '15:00', '16:00');
  await office.admin.delete(`/admin/resources/${otherRoom.id}`);
  await server.setClock(getBerlinTime('09:50'));
  await member.post('/notifications/read', {});
  await server.setClock(getBerlinTime('10:15'));
  await office.admin.patch(`/resources/${room.id}/status`, { status: 'outOfService' });

  const page = await openApp(member, { path });
  await expect(page.getByText(name)).toBeVisible();
  await capture(page, 'notifications-filled');
  await setOffline(page, true);
  await capture(page, 'notifications-offline');
});

test('notification states', async ({ office, openApp, capture, t }) => {
  const member = await office.addMember();
  const states = {
    empty: undefined,
    loading: stallRequests(/^\/notifications/),
    failed: failRequests(/^\/notifications/),
  };
  for (const [state, prepare] of Object.entries(states)) {
    const page = await openApp(member, { path, prepare });
    await expect(page.getByRole('heading', { name: t('notifications.title') })).toBeVisible();
    await capture(page, `notifications-${state}`);
  }
});

test('a tapped notification whose subject loads slowly', async ({
  office,
  openApp,
  capture,
  t,
}) => {
  const { desk } = await office.addFurnishedFloor();
  const page = await openApp(await office.addMember(), {
    prepare: stallRequests(/^\/resources\/[^/]+$/),
  });
  await expect(page.getByTestId('pins-free').first()).toBeVisible();

  await tapNotification(page, { bookingId: 'past-booking', resourceId: desk.id });

  await expect(page.getByText(t('notifications.opening'))).toBeVisible();
  await capture(page, 'notifications-opening');
});

test("another organisation's notification over a typed report", async ({
  server,
  office,
  openApp,
  capture,
  t,
}) => {
  const { printer } = await office.addFurnishedFloor();
  const member = await office.addMember();
  const otherOffice = await createOffice(server, { name: 'Zenith Labs' });
  const { desk } = await otherOffice.addFurnishedFloor();
  await otherOffice.admin.post('/admin/members', { email: member.email, role: 'employee' });
  const page = await openApp(member, { path: `/report/${printer.id}` });
  await page.getByLabel(t('faults.report.description')).fill('Tray 2 jams.');

  await tapNotification(page, { bookingId: 'other-booking', resourceId: desk.id });

  await expect(page.getByText(t('common.discard.title'))).toBeVisible();
  await capture(page, 'notifications-discard');
});

test('a deletion that is found after leaving the sheet', async ({
  office,
  openApp,
  capture,
  t,
}) => {
  const { desk } = await office.addFurnishedFloor();
  const member = await office.addMember();
  const booking = await createBooking(member, desk, '09:45', '17:00');
  const page = await openApp(member);
  await expect(page.getByTestId('pins-free').first()).toBeVisible();
  const heldRoutes = [];
  await page.route(`**/resources/${desk.id}`, (route) => heldRoutes.push(route));
  await tapNotification(page, { bookingId: booking.id, resourceId: desk.id });
  await page.getByRole('button', { name: t('common.close') }).click();
  await openTab(page, t('common.tabs.More'));

  await office.admin.delete(`/admin/resources/${desk.id}`);
  await Promise.all(heldRoutes.map((route) => route.continue()));

  await expect(page.getByText(t('bookings.resourceDeleted'))).toBeVisible();
  await capture(page, 'notifications-deleted');
});
