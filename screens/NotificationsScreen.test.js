import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { createFakePushGateway } from '../dev/push.fake';
import { FakeError } from '../dev/server.fake';
import { useMapStore } from '../stores/mapStore';
import { usePreferencesStore } from '../stores/preferencesStore';
import { createOffice, desk } from '../test/bookingOffice';
import { NOW, createBooking, createMembership, getBerlinTime } from '../test/fixtures';
import { pressButton } from '../test/pressButton';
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

test('reading a missed notification does not show an older one', async () => {
  const removals = ['A', 'B', 'C'].map((resourceName) => ({
    ...REMINDER,
    id: resourceName,
    kind: 'resourceDeleted',
    values: { resourceName },
  }));
  const { server, pushGateway } = await renderNotifications({
    notifications: [...removals, REMINDER],
  });
  await waitFor(() => expect(pushGateway.shown).toHaveLength(3));

  const items = [...removals.map((removal) => ({ ...removal, readAt: NOW })), REMINDER];
  server.setRoute('GET /notifications', { items, nextCursor: null, unreadCount: 1 });
  server.sendEvent({ type: 'notification', notification: items[0] });

  await screen.findByText('1 unread');
  expect(pushGateway.shown).toHaveLength(3);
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

describe('tapping a notification', () => {
  const UNCACHED_PAYLOAD = { bookingId: 'ended-booking', resourceId: desk.id };
  let server;
  let payload;
  let resourceResponse;

  beforeEach(() => {
    const office = createOffice({ time: '08:50' });
    server = office.server;
    payload = { bookingId: office.addOwnBooking(desk, '09:00', '17:00').id, resourceId: desk.id };
    const promise = new Promise((resolve, reject) => {
      resourceResponse = { resolve, reject };
    });
    server.setRoute('GET /resources/{id}', () => promise);
  });

  // An unanswered request would keep its timeout running.
  afterEach(() => act(async () => resourceResponse.resolve(desk)));

  async function openAndTap(tappedPayload) {
    const { services } = await renderApp({ server, path: 'bookings' });
    await screen.findByText('Desk 4.12');
    await act(async () => services.pushGateway.tap(tappedPayload));
  }

  const findSheet = () => screen.findByRole('heading', { name: 'Desk 4.12' });
  const answerNotFound = () =>
    act(async () => resourceResponse.reject(new FakeError(404, 'not_found')));

  test('a cached booking opens before the server answers', async () => {
    await openAndTap(payload);
    expect(await findSheet()).toBeOnTheScreen();
  });

  test('a tap that starts the app opens the booking', async () => {
    const pushGateway = createFakePushGateway({ launchPayload: payload });
    await renderApp({ server, services: { pushGateway } });
    expect(await findSheet()).toBeOnTheScreen();
  });

  test('a reminder leaves the Map at "now"', async () => {
    resourceResponse.resolve(desk);
    await openAndTap(payload);
    await findSheet();
    expect(useMapStore.getState().range).toBeNull();
  });

  test('a cached booking whose resource was deleted leads to My bookings', async () => {
    await openAndTap(payload);
    await findSheet();

    await answerNotFound();

    expect(await screen.findByText('Resource no longer exists')).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'My bookings' })).toBeOnTheScreen();
  });

  test('a deletion that is found after the sheet has closed is only a toast', async () => {
    await openAndTap(payload);
    await findSheet();
    await act(async () => useMapStore.getState().selectResource(null));

    await answerNotFound();

    expect(await screen.findByTestId('toast')).toHaveTextContent('Resource no longer exists');
  });

  test('any other booking shows progress until the server answers', async () => {
    await openAndTap(UNCACHED_PAYLOAD);
    await screen.findByText('Opening…');

    resourceResponse.resolve(desk);

    expect(await findSheet()).toBeOnTheScreen();
  });

  test('an answer that arrives after Cancel opens nothing', async () => {
    await openAndTap(UNCACHED_PAYLOAD);
    await pressButton('Cancel');

    await act(async () => resourceResponse.resolve(desk));

    expect(useMapStore.getState().selectedResourceId).toBeNull();
  });

  test("only that booking's notifications are marked as read", async () => {
    const items = [
      { ...REMINDER, ...payload },
      { ...REMINDER, id: 'notification-2', bookingId: 'other-booking' },
    ];
    server.setRoute('GET /notifications', { items, nextCursor: null, unreadCount: 2 });
    server.setRoute('POST /notifications/read', null);

    await openAndTap(payload);

    await waitFor(() =>
      expect(server.findRequests('POST /notifications/read')).toMatchObject([
        { body: { ids: [REMINDER.id] } },
      ]),
    );
  });

  describe('of another organisation, with unsaved input', () => {
    beforeEach(async () => {
      server.memberships.push(createMembership({ id: 'membership-2', orgId: 'org-2' }));
      server.setRoute('GET /resources/{id}', ({ headers }) => {
        if (headers.get('X-Org-Id') === 'org-2') return desk;
        throw new FakeError(404, 'not_found');
      });
      const { services } = await renderApp({ server, path: 'profile' });
      fireEvent.changeText(await screen.findByLabelText('Team'), 'Research');
      await act(async () => services.pushGateway.tap(UNCACHED_PAYLOAD));
    });

    test('"Keep editing" keeps the input', async () => {
      await pressButton('Keep editing');
      expect(screen.getByLabelText('Team')).toHaveDisplayValue('Research');
    });

    test('"Discard" opens the resource', async () => {
      fireEvent.press(await screen.findByRole('button', { name: 'Discard' }));
      expect(await findSheet()).toBeOnTheScreen();
    });
  });
});
