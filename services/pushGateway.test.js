import * as Notifications from 'expo-notifications';
import { createPushGateway } from './pushGateway';

jest.mock('expo-crypto', () => ({ randomUUID: jest.fn(() => String(Math.random())) }));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const NOW = Date.parse('2027-01-11T07:00:00Z');
const REMINDER = {
  id: 'reminder-booking-1',
  body: 'Desk 4.12 from 09:00 — tap to view',
  payload: { bookingId: 'booking-1', resourceId: 'desk-12' },
  showAt: Date.parse('2027-01-11T07:50:00Z'),
};
const TAP_RESPONSE = { notification: { request: { content: { data: REMINDER.payload } } } };

let gateway;
/** The ids in the phone's scheduler. A test deletes one to fire its alarm. */
let pendingIds;

function mockScheduler() {
  pendingIds = new Set();
  Notifications.scheduleNotificationAsync.mockImplementation(async ({ identifier, trigger }) => {
    if (trigger.date) pendingIds.add(identifier);
  });
  Notifications.cancelScheduledNotificationAsync.mockImplementation(async (id) =>
    pendingIds.delete(id),
  );
  Notifications.getAllScheduledNotificationsAsync.mockImplementation(async () =>
    [...pendingIds].map((identifier) => ({ identifier })),
  );
}

beforeEach(async () => {
  jest.useFakeTimers({ now: NOW });
  gateway = createPushGateway();
  await gateway.clear();
  jest.clearAllMocks();
  mockScheduler();
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: true });
});

afterEach(() => jest.useRealTimers());

describe('permission', () => {
  test('is undetermined before the question and denied after a refusal', async () => {
    Notifications.requestPermissionsAsync.mockResolvedValue({ granted: false });
    expect(await gateway.getPermission()).toBe('undetermined');

    await gateway.register('Bookings');

    expect(await gateway.getPermission()).toBe('denied');
  });

  test('a refusal leaves the token null', async () => {
    Notifications.requestPermissionsAsync.mockResolvedValue({ granted: false });
    expect(await gateway.register('Bookings')).toBeNull();
  });

  test('the token is the same on every registration', async () => {
    Notifications.requestPermissionsAsync.mockResolvedValue({ granted: true });
    const token = await gateway.register('Bookings');
    expect(token).toEqual(expect.any(String));
    expect(await gateway.register('Bookings')).toBe(token);
  });

  test('a granted permission is not requested again', async () => {
    Notifications.getPermissionsAsync.mockResolvedValue({ granted: true });
    await gateway.register('Bookings');
    expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
  });

  test('registering creates the Android channel', async () => {
    Notifications.requestPermissionsAsync.mockResolvedValue({ granted: true });
    await gateway.register('Bookings');
    expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledWith('default', {
      name: 'Bookings',
      importance: Notifications.AndroidImportance.HIGH,
    });
  });
});

describe('scheduling', () => {
  test('passes the time, text and payload, and no category', async () => {
    await gateway.replaceScheduled([REMINDER]);
    expect(Notifications.scheduleNotificationAsync.mock.calls).toEqual([
      [
        {
          identifier: REMINDER.id,
          content: { body: REMINDER.body, data: REMINDER.payload, sound: true },
          trigger: { type: 'date', date: REMINDER.showAt, channelId: 'default' },
        },
      ],
    ]);
  });

  test('cancels a message that is no longer listed', async () => {
    await gateway.replaceScheduled([REMINDER]);
    await gateway.replaceScheduled([]);
    expect(Notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith(REMINDER.id);
  });

  test('skips a message whose time has passed', async () => {
    await gateway.replaceScheduled([{ ...REMINDER, showAt: NOW - 1 }]);
    expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
  });

  test('a failed call does not block the next one', async () => {
    Notifications.getAllScheduledNotificationsAsync.mockRejectedValueOnce(new Error('Unavailable'));
    await expect(gateway.replaceScheduled([REMINDER])).rejects.toThrow('Unavailable');

    await gateway.replaceScheduled([REMINDER]);

    expect([...pendingIds]).toEqual([REMINDER.id]);
  });

  test('clear removes waiting and shown notifications', async () => {
    await gateway.clear();
    expect(Notifications.cancelAllScheduledNotificationsAsync).toHaveBeenCalled();
    expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalled();
  });
});

describe('duplicates', () => {
  test('a message is shown once', async () => {
    await Promise.all([gateway.show(REMINDER), gateway.show(REMINDER)]);
    expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledTimes(1);
  });

  test("the server's reminder is not shown after the scheduled one", async () => {
    await gateway.replaceScheduled([REMINDER]);
    jest.setSystemTime(REMINDER.showAt);
    pendingIds.delete(REMINDER.id);
    await gateway.replaceScheduled([]);

    await gateway.show(REMINDER);

    expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledTimes(1);
  });

  test("the server's reminder cancels the scheduled one when it arrives first", async () => {
    await gateway.replaceScheduled([REMINDER]);
    await gateway.show(REMINDER);
    expect(Notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith(REMINDER.id);
  });

  test('a shown message is not scheduled again', async () => {
    await gateway.show(REMINDER);
    await gateway.replaceScheduled([REMINDER]);
    expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledTimes(1);
  });
});

describe('an alarm that is late', () => {
  beforeEach(async () => {
    await gateway.replaceScheduled([REMINDER]);
    jest.setSystemTime(REMINDER.showAt + 5000);
    Notifications.scheduleNotificationAsync.mockClear();
  });

  test("is replaced by the server's reminder", async () => {
    await gateway.show(REMINDER);
    expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledTimes(1);
    expect(pendingIds.size).toBe(0);
  });

  test('is cancelled when it is no longer listed', async () => {
    await gateway.replaceScheduled([]);
    expect(pendingIds.size).toBe(0);
  });

  test('does not count as shown after it was cancelled', async () => {
    await Promise.all([gateway.replaceScheduled([]), gateway.show(REMINDER)]);
    expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledTimes(1);
  });
});

describe('taps', () => {
  test('a tap while the app runs reaches the handler', () => {
    const handler = jest.fn();
    gateway.onTap(handler);

    Notifications.addNotificationResponseReceivedListener.mock.calls[0][0](TAP_RESPONSE);

    expect(handler).toHaveBeenCalledWith(REMINDER.payload);
  });

  test('the tap that started the app reaches the handler and is cleared', () => {
    Notifications.getLastNotificationResponse.mockReturnValueOnce(TAP_RESPONSE);
    const handler = jest.fn();

    gateway.onTap(handler);

    expect(handler).toHaveBeenCalledWith(REMINDER.payload);
    expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
  });
});
