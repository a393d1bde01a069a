/** The fake server's bookings: kept in memory, with the real server's overlap and desk rules. */
import { isActive } from '../utils/bookings/bookingState';
import {
  MINUTE,
  STEP,
  floorToStep,
  hasOverlap,
  parseInstant,
  parseRange,
  serializeInstant,
  serializeRange,
} from '../utils/time';
import { FakeError } from './server.fake';

const SIGNED_IN_USER_ID = 'user-1';
const EXTENSION = 30 * MINUTE;

/** `getNow()` returns the server's time as an instant. */
export function createFakeBookings(getNow) {
  const bookings = [];

  const listActive = () => bookings.filter((booking) => isActive(booking, getNow()));
  const listOverlapping = (range) =>
    listActive().filter((booking) => hasOverlap(parseRange(booking), range));

  function requireFree({ resource, range, userId }, ignoredBooking) {
    if (resource.status === 'outOfService') throw new FakeError(409, 'resource_out_of_service');
    const others = listOverlapping(range).filter((booking) => booking !== ignoredBooking);
    const conflict = others.find((booking) => booking.resourceId === resource.id);
    if (conflict) {
      throw new FakeError(409, 'resource_conflict', { isOwnBooking: conflict.userId === userId });
    }
    const ownDesk = others.find(
      (booking) => booking.userId === userId && booking.resource.type === 'desk',
    );
    if (ownDesk && resource.type === 'desk') {
      throw new FakeError(409, 'desk_conflict', { booking: ownDesk });
    }
  }

  function addBooking({ resource, range, userId = SIGNED_IN_USER_ID, source = 'normal' }) {
    requireFree({ resource, range, userId });
    const booking = {
      id: `booking-${bookings.length + 1}`,
      orgId: 'org-1',
      userId,
      resourceId: resource.id,
      resource,
      ...serializeRange(range),
      state: range.start <= getNow() ? 'checkedIn' : 'booked',
      source,
      createdAt: serializeInstant(getNow()),
      checkInWindowStart: serializeInstant(range.start - STEP),
      checkInWindowEnd: serializeInstant(range.start + STEP),
      reminderAt: null,
    };
    bookings.push(booking);
    return booking;
  }

  function extendBooking(booking) {
    const range = {
      start: parseInstant(booking.start),
      end: parseInstant(booking.end) + EXTENSION,
    };
    requireFree({ ...booking, range }, booking);
    return Object.assign(booking, serializeRange(range));
  }

  function releaseBooking(booking) {
    const isRunning = booking.state === 'checkedIn' && parseInstant(booking.start) <= getNow();
    const completion = { state: 'completed', end: serializeInstant(getNow()) };
    return Object.assign(booking, isRunning ? completion : { state: 'released' });
  }

  function switchDesk(booking, resource) {
    const { start, end } = parseRange(booking);
    const range = { start: Math.max(start, floorToStep(getNow())), end };
    requireFree({ resource, range, userId: booking.userId }, booking);
    releaseBooking(booking);
    return addBooking({ resource, range });
  }

  return {
    addBooking,
    extendBooking,
    releaseBooking,
    switchDesk,
    listOverlapping,
    checkIn: (booking) => Object.assign(booking, { state: 'checkedIn' }),
    findBooking: (bookingId) => bookings.find(({ id }) => id === bookingId),
    listOwnBookings: () => bookings.filter(({ userId }) => userId === SIGNED_IN_USER_ID),
  };
}
