import { TOMORROW, getBerlinTime } from '../test/fixtures';
import { applyBookingEvent } from './availabilityEvents';

const INTERVAL = {
  resourceId: 'desk-12',
  start: getBerlinTime('09:00'),
  end: getBerlinTime('10:00'),
};
const COLLEAGUE = { membershipId: 'membership-2', displayName: 'Mina Kim' };
const FREE_DAY = {
  dayStart: getBerlinTime('00:00'),
  dayEnd: getBerlinTime('00:00', TOMORROW),
  busy: [],
  colleagues: [],
};
const BOOKED_DAY = { ...FREE_DAY, busy: [INTERVAL], colleagues: [{ ...INTERVAL, ...COLLEAGUE }] };

test('a booking adds its interval and its colleague', () => {
  const event = { ...INTERVAL, isBusy: true, colleague: COLLEAGUE };
  expect(applyBookingEvent(FREE_DAY, event)).toEqual(BOOKED_DAY);
});

test('a release removes its interval and its colleague', () => {
  expect(applyBookingEvent(BOOKED_DAY, { ...INTERVAL, isBusy: false })).toEqual(FREE_DAY);
});

test('an extension replaces its interval', () => {
  const extendedInterval = { ...INTERVAL, end: getBerlinTime('10:30') };
  const { busy } = applyBookingEvent(BOOKED_DAY, { ...extendedInterval, isBusy: true });
  expect(busy).toEqual([extendedInterval]);
});

test('a booking on another day changes nothing', () => {
  const event = {
    ...INTERVAL,
    start: getBerlinTime('09:00', TOMORROW),
    end: getBerlinTime('10:00', TOMORROW),
    isBusy: true,
  };
  expect(applyBookingEvent(FREE_DAY, event)).toEqual(FREE_DAY);
});
