import { getLocalDate, hasOverlap, parseInstant, parseRange } from '../time';

/** @typedef {import('../../api/client').Schemas['Booking']} Booking */

export function isHolding(booking) {
  return booking.state === 'booked' || booking.state === 'checkedIn';
}

/** False once the booking is over, which a cached copy does not say by itself. */
export function isActive(booking, now) {
  const expiry = booking.state === 'booked' ? booking.checkInWindowEnd : booking.end;
  return isHolding(booking) && now < parseInstant(expiry);
}

export function canCheckIn(booking, now) {
  const hasWindowOpened = now >= parseInstant(booking.checkInWindowStart);
  return booking.state === 'booked' && hasWindowOpened && isActive(booking, now);
}

/** Returns the upcoming `bookings` with `booking` added, replaced or, if it has ended, removed. */
export function mergeBooking(bookings, booking) {
  const otherBookings = bookings.filter(({ id }) => id !== booking.id);
  if (!isHolding(booking)) return otherBookings;
  return [...otherBookings, booking].sort(
    (first, second) => parseInstant(first.start) - parseInstant(second.start),
  );
}

/**
 * Returns the one of the member's `bookings` of a resource that its sheet opens with, if any.
 * `range` is the range viewed on the Map, or null for now.
 */
export function findViewedBooking({ bookings, resource, range, now, timezone }) {
  const isToday = (booking) =>
    getLocalDate(booking.start, timezone) === getLocalDate(now, timezone);
  const isViewed = (booking) =>
    range
      ? hasOverlap(parseRange(booking), range)
      : now >= parseInstant(booking.checkInWindowStart) ||
        (resource.type === 'desk' && isToday(booking));
  const viewedBookings = bookings.filter(isViewed);
  return (
    viewedBookings.find((booking) => canCheckIn(booking, now)) ??
    viewedBookings[0] ??
    (resource.status === 'outOfService' ? bookings[0] : undefined)
  );
}

/**
 * Returns `{id, booking, date}` rows, with `date` set on the first row of each local day. A booking
 * that started before `earliestDate` is listed under that date.
 */
export function createDayRows(bookings, timezone, earliestDate = '') {
  const dates = bookings.map((booking) => {
    const date = getLocalDate(booking.start, timezone);
    return date < earliestDate ? earliestDate : date;
  });
  return bookings.map((booking, index) => ({
    id: booking.id,
    booking,
    date: dates[index] === dates[index - 1] ? null : dates[index],
  }));
}
