import { containsQuery } from './textSearch';

/** "America/Argentina/Buenos_Aires" gives "Buenos Aires". */
export function getTimezoneCity(timezone) {
  return timezone.split('/').at(-1).replaceAll('_', ' ');
}

/** "UTC", "UTC+1" or "UTC−3:30" */
export function formatUtcOffset(offsetMinutes) {
  if (offsetMinutes === 0) return 'UTC';
  const hours = Math.floor(Math.abs(offsetMinutes) / 60);
  const minutes = Math.abs(offsetMinutes) % 60;
  return `UTC${offsetMinutes > 0 ? '+' : '−'}${hours}${minutes > 0 ? `:${minutes}` : ''}`;
}

/**
 * Returns the `options` whose name, country or offset contains every word of `searchText`:
 * `selectedName` first, then by city.
 */
export function searchTimezones(options, searchText, selectedName) {
  const getSortKey = ({ name }) => (name === selectedName ? '' : getTimezoneCity(name));
  return options
    .filter(({ name, country, utcOffsetMinutes }) =>
      containsQuery(`${name} ${country} ${formatUtcOffset(utcOffsetMinutes)}`, searchText),
    )
    .sort((first, second) => (getSortKey(first) < getSortKey(second) ? -1 : 1));
}
