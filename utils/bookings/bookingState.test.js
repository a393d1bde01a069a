import { desk, getBerlinRange, room } from '../../test/bookingOffice';
import { TODAY, TOMORROW, createBooking, getBerlinTime } from '../../test/fixtures';
import { parseInstant } from '../time';
import {
  canCheckIn,
  createDayRows,
  findViewedBooking,
  isActive,
  mergeBooking,
} from './bookingState';

const timezone = 'Europe/Berlin';
const getTime = (time) => parseInstant(getBerlinTime(time));

test.each([
  ['08:44', false],
  ['08:45', true],
  ['09:14', true],
  ['09:15', false],
])('check-in for 09:00 at %s: %s', (time, expected) => {
  expect(canCheckIn(createBooking(), getTime(time))).toBe(expected);
});

test.each([
  ['booked', '09:14', true],
  ['booked', '09:15', false],
  ['checkedIn', '16:59', true],
  ['checkedIn', '17:00', false],
  ['released', '08:00', false],
])('a %s booking from 09:00 to 17:00 is active at %s: %s', (state, time, expected) => {
  expect(isActive(createBooking({ state }), getTime(time))).toBe(expected);
});

describe('mergeBooking', () => {
  const booking = createBooking();

  test('inserts a new booking by its start', () => {
    const earlierBooking = createBooking({ id: 'booking-2', start: getBerlinTime('08:00') });

    expect(mergeBooking([booking], earlierBooking)).toEqual([earlierBooking, booking]);
  });

  test('removes a booking that has ended', () => {
    expect(mergeBooking([booking], { ...booking, state: 'released' })).toEqual([]);
  });
});

describe('findViewedBooking', () => {
  const booking = createBooking();
  const findAt = (time, resource, range = null) =>
    findViewedBooking({ bookings: [booking], resource, range, now: getTime(time), timezone });

  test("finds today's desk before its check-in opens", () => {
    expect(findAt('07:00', desk)).toBe(booking);
  });

  test('finds a room only once its check-in opens', () => {
    expect(findAt('08:44', room)).toBeUndefined();
    expect(findAt('08:45', room)).toBe(booking);
  });

  test('prefers a booking that needs its check-in to the running one before it', () => {
    const runningBooking = createBooking({
      id: 'booking-0',
      state: 'checkedIn',
      start: getBerlinTime('08:00'),
      end: getBerlinTime('09:00'),
    });
    const options = { resource: room, range: null, now: getTime('08:50'), timezone };
    expect(findViewedBooking({ ...options, bookings: [runningBooking, booking] })).toBe(booking);
  });

  test('ignores a booking outside the viewed range', () => {
    expect(findAt('09:00', desk, getBerlinRange('09:00', '17:00', TOMORROW))).toBeUndefined();
  });

  test('finds any booking of a resource that is out of service', () => {
    expect(findAt('07:00', { ...room, status: 'outOfService' })).toBe(booking);
  });
});

describe('createDayRows', () => {
  const listDates = (starts, earliestDate) =>
    createDayRows(
      starts.map((start) => createBooking({ start })),
      timezone,
      earliestDate,
    ).map(({ date }) => date);

  test('heads each local day once', () => {
    const starts = [
      getBerlinTime('09:00'),
      getBerlinTime('23:45'),
      getBerlinTime('00:15', TOMORROW),
    ];

    expect(listDates(starts)).toEqual([TODAY, null, TOMORROW]);
  });

  test("lists last night's running booking under today", () => {
    expect(listDates([getBerlinTime('22:00')], TOMORROW)).toEqual([TOMORROW]);
  });
});
