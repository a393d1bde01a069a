import { getBerlinTime } from '../../test/fixtures';
import { setOffline } from '../support/app';
import { createBooking } from '../support/office';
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
