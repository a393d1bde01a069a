import { DAY, getLocalTime, parseInstant } from './time';

/** @typedef {import('../api/client').Schemas['Notification']} Notification */

// iOS keeps 64 waiting notifications per app.
const MAX_SCHEDULED_COUNT = 60;
// Older or further missed notifications are only listed on the Notifications screen.
const MAX_MISSED_AGE = 7 * DAY;
const MAX_MISSED_COUNT = 3;

const getReminderId = (bookingId) => `reminder-${bookingId}`;

/** Returns the sentence of a notification's `kind` and `values`. */
export function formatNotification({ kind, values }, { t, timezone }) {
  return t(`notifications.kinds.${kind === 'faultStatusChanged' ? values.status : kind}`, {
    name: values.resourceName,
    time: values.start && getLocalTime(values.start, timezone),
  });
}

/** @param {Notification} notification */
export function getPayload({ bookingId, faultId, resourceId }) {
  return faultId ? { faultId, resourceId } : { bookingId, resourceId };
}

/**
 * Returns the push message of a notification from the server. A reminder has the same id as the
 * one that the phone schedules, so that only one of the two is shown.
 */
export function createPushMessage(notification, textOptions) {
  const isReminder = notification.kind === 'bookingReminder';
  return {
    id: isReminder ? getReminderId(notification.bookingId) : notification.id,
    body: formatNotification(notification, textOptions),
    payload: getPayload(notification),
  };
}

/** A reminder is obsolete once its booking has started. */
export function isObsolete({ kind, values }, now) {
  return kind === 'bookingReminder' && parseInstant(values.start) <= now;
}

/** Returns those of `notifications` (newest first) to show on opening the app, oldest first. */
export function listMissedNotifications(notifications, now) {
  return notifications
    .filter(({ readAt, createdAt }) => !readAt && parseInstant(createdAt) > now - MAX_MISSED_AGE)
    .filter((notification) => !isObsolete(notification, now))
    .slice(0, MAX_MISSED_COUNT)
    .reverse();
}

function listBookingMessages(booking, textOptions) {
  const payload = { bookingId: booking.id, resourceId: booking.resourceId };
  const values = { resourceName: booking.resource.name, start: booking.start };
  const createMessage = (id, kind, showAt) => ({
    id,
    body: formatNotification({ kind, values }, textOptions),
    payload,
    showAt: parseInstant(showAt),
  });

  const deadline = createMessage(
    `deadline-${booking.id}`,
    'checkInMissed',
    booking.checkInWindowEnd,
  );
  if (!booking.reminderAt) return [deadline];
  return [
    createMessage(getReminderId(booking.id), 'bookingReminder', booking.reminderAt),
    deadline,
  ];
}

/**
 * Returns the nearest reminders and check-in deadlines of the `bookings` that are not checked in.
 * `getTimezone(orgId)` returns the timezone of a booking's organisation.
 */
export function listScheduledMessages(bookings, { t, getTimezone, now }) {
  return bookings
    .filter((booking) => booking.state === 'booked')
    .flatMap((booking) => listBookingMessages(booking, { t, timezone: getTimezone(booking.orgId) }))
    .filter((message) => message.showAt > now)
    .sort((first, second) => first.showAt - second.showAt)
    .slice(0, MAX_SCHEDULED_COUNT);
}
