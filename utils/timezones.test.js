import { formatUtcOffset, searchTimezones } from './timezones';

const OPTIONS = [
  { name: 'America/Sao_Paulo', country: 'Brazil', utcOffsetMinutes: -180 },
  { name: 'Asia/Kolkata', country: 'India', utcOffsetMinutes: 330 },
  { name: 'Europe/Berlin', country: 'Germany', utcOffsetMinutes: 60 },
];

const searchNames = (...parameters) =>
  searchTimezones(OPTIONS, ...parameters).map((option) => option.name);

test.each([
  [0, 'UTC'],
  [60, 'UTC+1'],
  [345, 'UTC+5:45'],
  [-210, 'UTC−3:30'],
])('an offset of %i minutes reads %s', (offsetMinutes, expected) => {
  expect(formatUtcOffset(offsetMinutes)).toBe(expected);
});

test.each([' São  PAULO ', 'america/sao_paulo', 'brazil', 'utc-3'])(
  '"%s" finds São Paulo',
  (searchText) => {
    expect(searchNames(searchText)).toEqual(['America/Sao_Paulo']);
  },
);

test('the selected timezone comes first, then the others by city', () => {
  expect(searchNames('', 'Asia/Kolkata')).toEqual([
    'Asia/Kolkata',
    'Europe/Berlin',
    'America/Sao_Paulo',
  ]);
});
