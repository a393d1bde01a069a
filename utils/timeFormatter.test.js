import { getTranslator } from '../locales';
import { TODAY, getBerlinTime } from '../test/fixtures';
import { MINUTE } from './time';
import { createTimeFormatter } from './timeFormatter';

function createFormatter(language = 'en') {
  return createTimeFormatter({
    timezone: 'Europe/Berlin',
    today: TODAY,
    ...getTranslator(language),
  });
}

afterEach(() => jest.restoreAllMocks());

test.each([
  ['en', '2027-01-12', 'Tomorrow'],
  ['en', '2027-01-13', 'Wed 13 Jan'],
  ['en', '2026-12-30', '30 Dec 2026'],
  ['de', '2027-01-10', 'Gestern'],
  ['de', '2027-03-03', 'Mi., 3. März'],
])('in %s, %s is "%s"', (language, date, expected) => {
  expect(createFormatter(language).formatDay(date)).toBe(expected);
});

test.each([
  [45, '45 min'],
  [120, '2 h'],
  [90, '1 h 30 min'],
])('%i minutes are "%s"', (minuteCount, expected) => {
  expect(createFormatter().formatDuration(minuteCount * MINUTE)).toBe(expected);
});

test.each([
  [getBerlinTime('12:00'), 'Just now'],
  [getBerlinTime('11:48'), '12 min ago'],
  [getBerlinTime('08:30'), '3 h ago'],
  [getBerlinTime('18:00', '2027-01-10'), 'Yesterday'],
])('at noon, %s is "%s"', (instant, expected) => {
  expect(createFormatter().formatAge(instant, Date.parse(getBerlinTime('12:00')))).toBe(expected);
});

test.each([
  ['Tokyo', -540, 'Berlin time'],
  ['Berlin', -60, null],
])('a phone in %s gets the matching timezone note', (city, deviceOffset, expected) => {
  const formatter = createFormatter();
  jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(deviceOffset);
  expect(formatter.formatTimezoneNote(getBerlinTime('09:00'))).toBe(expected);
});
