import { getBerlinTime, TODAY, TOMORROW } from '../test/fixtures';
import { parseInstant } from './time';
import {
  getCurrentRange,
  getPresetRange,
  moveRangeEnd,
  moveRangeStart,
  moveRangeToDate,
  RANGE_PRESETS,
} from './timeRanges';

const TIMEZONE = 'Europe/Berlin';
const [MORNING] = RANGE_PRESETS;

const getTime = (time, date) => parseInstant(getBerlinTime(time, date));
const getRange = (start, end, date) => ({ start: getTime(start, date), end: getTime(end, date) });
const NOW = getTime('09:37');

test('"now" lasts until the end of the current step', () => {
  expect(getCurrentRange(NOW)).toEqual(getRange('09:37', '09:45'));
});

test('a preset that has begun starts at the current step', () => {
  expect(getPresetRange(MORNING, TODAY, TIMEZONE, NOW)).toEqual(getRange('09:30', '13:00'));
});

test('a preset that is over has no range', () => {
  expect(getPresetRange(MORNING, TODAY, TIMEZONE, getTime('13:00'))).toBeNull();
});

test('tomorrow chosen at 15:00 runs from 09:00 to 17:00', () => {
  const range = moveRangeToDate(null, TOMORROW, TIMEZONE, getTime('15:00'));

  expect(range).toEqual(getRange('09:00', '17:00', TOMORROW));
});

test('a range keeps its local times across a clock change', () => {
  const range = moveRangeToDate(getRange('10:00', '12:00'), '2027-03-29', TIMEZONE, NOW);

  expect(new Date(range.start).toISOString()).toBe('2027-03-29T08:00:00.000Z');
});

test('moving a range to times that are over gives "now"', () => {
  expect(moveRangeToDate(getRange('07:00', '08:00', TOMORROW), TODAY, TIMEZONE, NOW)).toBeNull();
});

test.each([
  ['14:00', '14:00', '16:00'],
  ['06:00', '09:30', '11:30'],
])('a start of %s moves 10:00-12:00 to %s-%s', (time, start, end) => {
  const range = moveRangeStart(getRange('10:00', '12:00'), getTime(time), NOW);

  expect(range).toEqual(getRange(start, end));
});

test.each([
  ['15:00', '15:00'],
  ['09:00', '10:15'],
  ['23:00', '20:00'],
])('an end of %s ends a range from 10:00 at %s', (time, end) => {
  const range = moveRangeEnd(getRange('10:00', '12:00'), getTime(time), TIMEZONE, NOW);

  expect(range).toEqual(getRange('10:00', end));
});

test('an end of 02:00 ends a range from 22:00 on the next day', () => {
  const range = moveRangeEnd(getRange('22:00', '23:00'), getTime('02:00'), TIMEZONE, NOW);

  expect(range.end).toBe(getTime('02:00', TOMORROW));
});
