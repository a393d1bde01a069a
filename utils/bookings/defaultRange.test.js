import fc from 'fast-check';
import { getBerlinRange } from '../../test/bookingOffice';
import { TODAY, TOMORROW, createBooking, getBerlinTime } from '../../test/fixtures';
import { HOUR, MINUTE, STEP, floorToStep, hasOverlap, parseInstant } from '../time';
import {
  changeRangeStart,
  getDefaultRange,
  getNextFreeRange,
  getRepeatRange,
  getSearchRange,
} from './defaultRange';

const timezone = 'Europe/Berlin';
const getTime = (time, date) => parseInstant(getBerlinTime(time, date));

function getRangeAt(time, options) {
  return getDefaultRange({ type: 'desk', date: TODAY, now: getTime(time), timezone, ...options });
}

describe('getDefaultRange', () => {
  test.each([
    ['desk', '09:07', '09:00', '17:00'],
    ['desk', '05:30', '05:30', '15:30'],
    ['desk', '16:40', '16:30', '17:30'],
    ['desk', '19:00', '19:00', '20:00'],
    ['room', '09:07', '09:00', '10:00'],
    ['equipment', '09:15', '09:15', '10:15'],
  ])('a %s at %s is offered from %s to %s', (type, time, startTime, endTime) => {
    expect(getRangeAt(time, { type })).toEqual(getBerlinRange(startTime, endTime));
  });

  test('tomorrow, chosen at 15:00, starts at 09:00', () => {
    expect(getRangeAt('15:00', { date: TOMORROW })).toEqual(
      getBerlinRange('09:00', '17:00', TOMORROW),
    );
  });

  test('at 23:50 it crosses midnight', () => {
    expect(getRangeAt('23:50')).toEqual({
      start: getTime('23:45'),
      end: getTime('00:45', TOMORROW),
    });
  });

  test('starts at the first step after a booking that ends between steps', () => {
    const busy = [getBerlinRange('08:37', '09:07')];

    expect(getRangeAt('09:00', { type: 'room', busy })).toEqual(getBerlinRange('09:15', '10:15'));
  });

  test('is shortened to the free gap', () => {
    const busy = [getBerlinRange('13:00', '14:00'), getBerlinRange('11:30', '12:00')];

    expect(getRangeAt('09:00', { busy })).toEqual(getBerlinRange('09:00', '11:30'));
  });

  test('skips a gap that is shorter than a step', () => {
    const busy = [getBerlinRange('08:50', '09:20'), getBerlinRange('09:30', '10:00')];

    expect(getRangeAt('09:00', { type: 'room', busy })).toEqual(getBerlinRange('10:00', '11:00'));
  });

  test('ignores the bookings when the rest of the day is taken', () => {
    const busy = [{ start: getTime('20:00'), end: getTime('02:00', TOMORROW) }];

    expect(getRangeAt('21:00', { busy })).toEqual(getBerlinRange('21:00', '22:00'));
  });

  test('never starts before the current step', () => {
    const options = { type: 'room', earliestStart: getTime('08:00') };

    expect(getRangeAt('11:20', options)).toEqual(getBerlinRange('11:15', '12:15'));
  });

  test('two hours from 01:00 end at 04:00 when the clocks go forward', () => {
    const earliestStart = parseInstant('2027-03-28T01:00+01:00');

    const { end } = getRangeAt('09:00', { date: '2027-03-28', earliestStart, duration: 2 * HOUR });

    expect(end).toBe(parseInstant('2027-03-28T04:00+02:00'));
  });

  test('is bookable for any time and any bookings that leave the evening free', () => {
    const instant = fc.integer({ min: 0, max: 20 * 60 }).map((n) => getTime('00:00') + n * MINUTE);
    const interval = fc
      .tuple(instant, fc.integer({ min: 15, max: 180 }))
      .map(([start, minuteCount]) => ({ start, end: start + minuteCount * MINUTE }));
    const type = fc.constantFrom('desk', 'room');

    const property = fc.property(type, instant, fc.array(interval), (type, now, busy) => {
      const range = getDefaultRange({ type, date: TODAY, now, timezone, busy });

      expect(range.start % STEP).toBe(0);
      expect(range.start).toBeGreaterThanOrEqual(floorToStep(now));
      expect(range.end - range.start).toBeGreaterThanOrEqual(STEP);
      expect(range.end - range.start).toBeLessThanOrEqual(10 * HOUR);
      expect(busy.filter((other) => hasOverlap(other, range))).toEqual([]);
    });
    fc.assert(property, { seed: 1 });
  });
});

test.each([
  ['desk', '11:00', '11:00', '12:00'],
  ['desk', '13:00', '13:00', '16:00'],
  ['room', '11:00', '11:00', '14:00'],
  ['room', '06:00', '08:00', '11:00'],
])('a %s range of 09:00–12:00 moved to %s becomes %s–%s', (type, time, startTime, endTime) => {
  const range = getBerlinRange('09:00', '12:00');

  const movedRange = changeRangeStart({ type, range, start: getTime(time), now: getTime('08:00') });

  expect(movedRange).toEqual(getBerlinRange(startTime, endTime));
});

describe('getRepeatRange', () => {
  const createPastBooking = (startTime, endTime, date = '2027-01-04') =>
    createBooking({ start: getBerlinTime(startTime, date), end: getBerlinTime(endTime, date) });
  const repeatAtNoon = (booking) => getRepeatRange(booking, getTime('12:00'), timezone);

  test('is today when the time of day is still ahead', () => {
    expect(repeatAtNoon(createPastBooking('14:00', '15:30'))).toEqual(
      getBerlinRange('14:00', '15:30'),
    );
  });

  test('is tomorrow when the time of day has passed', () => {
    expect(repeatAtNoon(createPastBooking('09:00', '17:00'))).toEqual(
      getBerlinRange('09:00', '17:00', TOMORROW),
    );
  });

  test('puts a panic booking on a step', () => {
    expect(repeatAtNoon(createPastBooking('14:37', '15:07'))).toEqual(
      getBerlinRange('14:30', '15:00'),
    );
  });

  test('keeps the date of a released booking that is still ahead', () => {
    expect(repeatAtNoon(createPastBooking('14:00', '15:00', '2027-01-20'))).toEqual(
      getBerlinRange('14:00', '15:00', '2027-01-20'),
    );
  });
});

describe('getNextFreeRange', () => {
  test.each([
    ['room', ['15:00', '15:30'], ['15:00', '16:00'], ['16:00', '16:30']],
    ['desk', ['09:00', '13:00'], ['09:00', '11:00'], ['11:00', '13:00']],
    ['desk', ['09:00', '12:00'], ['09:00', '13:00'], ['13:00', '17:00']],
  ])('a %s for %j that is busy %j is offered for %j', (type, times, busyTimes, expectedTimes) => {
    const busy = [getBerlinRange(...busyTimes)];
    const options = { type, date: TODAY, now: getTime('08:00'), timezone, busy };
    expect(getNextFreeRange(getBerlinRange(...times), options)).toEqual(
      getBerlinRange(...expectedTimes),
    );
  });
});

describe('getSearchRange', () => {
  const getRoomRange = (startTime, now) =>
    getSearchRange({ type: 'room', date: TODAY, startTime, now, timezone });

  test.each([
    ['09:50', '10:00', '11:00'],
    ['10:16', '10:15', '11:00'],
    ['11:20', '11:15', '12:15'],
  ])('at %s, a chosen hour from 10:00 is searched from %s to %s', (time, startTime, endTime) => {
    expect(getRoomRange('10:00', getTime(time))).toEqual(getBerlinRange(startTime, endTime));
  });

  test('a chosen range keeps its end after midnight', () => {
    expect(getRoomRange('23:30', getTime('00:10', TOMORROW))).toEqual(
      getBerlinRange('00:00', '00:30', TOMORROW),
    );
  });

  test('without a chosen start, the range follows the clock', () => {
    expect(getRoomRange(undefined, getTime('10:16'))).toEqual(getBerlinRange('10:15', '11:15'));
  });
});
