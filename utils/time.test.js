import { HOUR, getDayRange, getInstant, getLocalDate, getLocalTime, hasOverlap } from './time';

const BERLIN = 'Europe/Berlin';

test.each([
  ['2027-01-11T08:30:00Z', BERLIN, '2027-01-11', '09:30'],
  ['2027-07-11T08:30:00Z', BERLIN, '2027-07-11', '10:30'],
  ['2027-01-12T07:30:00Z', 'America/Los_Angeles', '2027-01-11', '23:30'],
  ['2027-01-11T18:15:00Z', 'Asia/Kathmandu', '2027-01-12', '00:00'],
  ['2027-01-11T00:00:00Z', 'UTC', '2027-01-11', '00:00'],
])('%s in %s is %s %s', (instant, timezone, date, time) => {
  expect([getLocalDate(instant, timezone), getLocalTime(instant, timezone)]).toEqual([date, time]);
  expect(getInstant(date, time, timezone)).toBe(Date.parse(instant));
});

test('01:00 plus two hours is 04:00 when the clocks go forward', () => {
  const end = getInstant('2027-03-28', '01:00', BERLIN) + 2 * HOUR;
  expect(getLocalTime(end, BERLIN)).toBe('04:00');
});

test.each([
  ['2027-01-11', BERLIN, 24],
  ['2027-03-28', BERLIN, 23],
  ['2027-10-31', BERLIN, 25],
  ['2027-09-05', 'America/Santiago', 23],
])('%s in %s has %i hours', (date, timezone, expectedHourCount) => {
  const { start, end } = getDayRange(date, timezone);
  expect((end - start) / HOUR).toBe(expectedHourCount);
});

test('adjacent ranges do not overlap', () => {
  expect(hasOverlap({ start: 8, end: 9 }, { start: 9, end: 10 })).toBe(false);
});
