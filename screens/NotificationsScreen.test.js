import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { createFakePushGateway } from '../dev/push.fake';
import { usePreferencesStore } from '../stores/preferencesStore';
import { NOW, createBooking, getBerlinTime } from '../test/fixtures';
import { createServer, renderApp } from '../test/renderApp';

const REMINDER_TEXT = 'Desk 4.12 from 09:00 — tap to view';
const REMINDER = {
  id: 'notification-1',
  orgId: 'org-1',
  kind: 'bookingReminder',
  values: { resourceName: 'Desk 4.12', start: getBerlinTime('09:00') },
  bookingId: 'booking-1',
  faultId: null,
  resourceId: 'desk-12',
  createdAt: NOW,
  readAt: null,
};

async function renderNotifications({ notifications = [], bookings = [], ...pushOptions } = {}) {
  const server = createServer();
  const unreadCount = notifications.filter(({ readAt }) => !readAt).length;
  server.setRoute('GET /notifications', { items: notifications, nextCursor: null, unreadCount });
  server.setRoute('POST /notifications/read', null);
  server.setRoute('GET /bookings', { items: bookings, nextCursor: null });
  const pushGateway = createFakePushGateway(pushOptions);
  await renderApp({ server, path: 'notifications', services: { pushGateway } });
  await screen.findByText(notifications.length > 0 ? REMINDER_TEXT : 'Nothing new');
  return { server, pushGateway };
}

function expectDeviceToken(server, token) {
  return waitFor(() =>
    expect(server.findRequests('PUT /device-token').at(-1).body).toEqual({
      token,
      platform: 'ios',
    }),
  );
}

test('"Mark all as read" marks every notification', async () => {
  const { server } = await renderNotifications({ notifications: [REMINDER] });
  await userEvent.press(screen.getByRole('button', { name: 'Mark all as read' }));
  expect(server.findRequests('POST /notifications/read')[0].body).toEqual({});
});

test('permission is not requested before the first booking', async () => {
  const { pushGateway } = await renderNotifications();
  expect(pushGateway.permission).toBe('undetermined');
});

test('the first booking registers the device', async () => {
  const { server } = await renderNotifications({ bookings: [createBooking()] });
  await expectDeviceToken(server, 'fake-installation');
});

test('a refusal leaves the device token null', async () => {
  const { server } = await renderNotifications({ bookings: [createBooking()], answer: 'denied' });
  await expectDeviceToken(server, null);
});

test('a notification that was missed is shown on opening', async () => {
  const { pushGateway } = await renderNotifications({ notifications: [REMINDER] });
  await waitFor(() => expect(pushGateway.shown).toMatchObject([{ body: REMINDER_TEXT }]));
});

describe('with a scheduled reminder', () => {
  let server;
  let pushGateway;

  beforeEach(async () => {
    ({ server, pushGateway } = await renderNotifications({ bookings: [createBooking()] }));
    await waitFor(() => expect(pushGateway.scheduled[0].body).toBe(REMINDER_TEXT));
  });

  test('releasing the booking cancels it', async () => {
    server.setRoute('GET /bookings', { items: [], nextCursor: null });
    server.sendEvent({ type: 'myBookings' });
    await waitFor(() => expect(pushGateway.scheduled).toEqual([]));
  });

  test('changing the language translates it', async () => {
    await act(async () => usePreferencesStore.getState().setLanguage('de'));
    expect(pushGateway.scheduled[0].body).toBe('Desk 4.12 ab 09:00 — zum Ansehen tippen');
  });

  test('turning notifications off cancels it', async () => {
    await act(async () => usePreferencesStore.getState().setNotificationsEnabled(false));
    expect(pushGateway.scheduled).toEqual([]);
  });

  test("turning notifications off hides the server's notifications", async () => {
    await act(async () => usePreferencesStore.getState().setNotificationsEnabled(false));
    server.sendEvent({ type: 'notification', notification: REMINDER });
    expect(pushGateway.shown).toEqual([]);
  });
});
