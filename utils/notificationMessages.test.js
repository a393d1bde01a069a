import { getTranslator } from '../locales';
import { NOW, createBooking, getBerlinTime } from '../test/fixtures';
import {
  createPushMessage,
  isObsolete,
  listMissedNotifications,
  listScheduledMessages,
} from './notificationMessages';
import { DAY } from './time';

const { t } = getTranslator('en');
const TEXT_OPTIONS = { t, timezone: 'Europe/Berlin' };
const PAYLOAD = { bookingId: 'booking-1', resourceId: 'desk-12' };
const REMINDER = {
  id: 'notification-1',
  kind: 'bookingReminder',
  values: { resourceName: 'Desk 4.12', start: getBerlinTime('09:00') },
  faultId: null,
  ...PAYLOAD,
};

function listMessages(bookings, now = NOW) {
  const getTimezone = () => 'Europe/Berlin';
  return listScheduledMessages(bookings, { t, getTimezone, now: Date.parse(now) });
}

test('a booking schedules its reminder and its check-in deadline', () => {
  expect(listMessages([createBooking()])).toEqual([
    {
      id: 'reminder-booking-1',
      body: 'Desk 4.12 from 09:00 — tap to view',
      payload: PAYLOAD,
      showAt: Date.parse(getBerlinTime('08:50')),
    },
    {
      id: 'deadline-booking-1',
      body: 'Check-in time has passed for Desk 4.12',
      payload: PAYLOAD,
      showAt: Date.parse(getBerlinTime('09:15')),
    },
  ]);
});

test('a checked-in booking schedules nothing', () => {
  expect(listMessages([createBooking({ state: 'checkedIn' })])).toEqual([]);
});

test('a booking without a reminder time schedules only its deadline', () => {
  const messages = listMessages([createBooking({ reminderAt: null })]);
  expect(messages.map(({ id }) => id)).toEqual(['deadline-booking-1']);
});

test('only the nearest 60 messages are scheduled', () => {
  const bookings = Array.from({ length: 100 }, (_, index) =>
    createBooking({
      id: `booking-${100 - index}`,
      reminderAt: null,
      checkInWindowEnd: Date.parse(NOW) + (100 - index) * DAY,
    }),
  );
  expect(listMessages(bookings).at(-1).id).toBe('deadline-booking-60');
});

test("the server's reminder has the id of the scheduled one", () => {
  expect(createPushMessage(REMINDER, TEXT_OPTIONS).id).toBe(listMessages([createBooking()])[0].id);
});

test('a reminder is obsolete once its booking has started', () => {
  expect(isObsolete(REMINDER, Date.parse(getBerlinTime('09:00')))).toBe(true);
});

test("a fault's notification names the new status and carries the fault", () => {
  const notification = {
    id: 'notification-2',
    kind: 'faultStatusChanged',
    values: { resourceName: 'Printer 4A', status: 'resolved' },
    bookingId: null,
    faultId: 'fault-1',
    resourceId: 'printer-1',
  };
  expect(createPushMessage(notification, TEXT_OPTIONS)).toEqual({
    id: 'notification-2',
    body: 'Your report on Printer 4A is resolved',
    payload: { faultId: 'fault-1', resourceId: 'printer-1' },
  });
});

describe('listMissedNotifications', () => {
  const now = Date.parse(getBerlinTime('10:00'));
  const removal = { ...REMINDER, kind: 'resourceDeleted', createdAt: NOW, readAt: null };

  test.each([
    ['obsolete reminders', { kind: 'bookingReminder' }],
    ['read notifications', { readAt: NOW }],
  ])('%s do not hide an older unread one', (_, fields) => {
    const newerNotifications = Array(3).fill({ ...removal, ...fields });
    expect(listMissedNotifications([...newerNotifications, removal], now)).toEqual([removal]);
  });

  test('returns the latest three, oldest first', () => {
    const notifications = [4, 3, 2, 1].map((id) => ({ ...removal, id }));
    expect(listMissedNotifications(notifications, now).map(({ id }) => id)).toEqual([2, 3, 4]);
  });

  test('skips a notification that is older than seven days', () => {
    expect(listMissedNotifications([removal], now + 7 * DAY)).toEqual([]);
  });
});
