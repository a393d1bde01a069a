/**
 * The only module that converts between instants and local time. An instant is epoch milliseconds
 * (an ISO string is accepted too), a date is `YYYY-MM-DD` and a range is `{start, end}`.
 */

// Hermes on iOS mislabels the output of `formatToParts`, which dayjs needs for time zones. The
// polyfills load in dependency order, before dayjs. They replace Hermes's `NumberFormat` too, so it
// needs the data of every language of the app.
import '@formatjs/intl-getcanonicallocales/polyfill.js';
import '@formatjs/intl-locale/polyfill.js';
import '@formatjs/intl-pluralrules/polyfill.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';
import '@formatjs/intl-pluralrules/locale-data/de.js';
import '@formatjs/intl-numberformat/polyfill.js';
import '@formatjs/intl-numberformat/locale-data/en.js';
import '@formatjs/intl-numberformat/locale-data/de.js';
import '@formatjs/intl-datetimeformat/polyfill-force.js';
import '@formatjs/intl-datetimeformat/locale-data/en.js';
import '@formatjs/intl-datetimeformat/add-all-tz.js';
import dayjs from 'dayjs';
import 'dayjs/locale/de';
import timezonePlugin from 'dayjs/plugin/timezone';
import utcPlugin from 'dayjs/plugin/utc';

dayjs.extend(utcPlugin);
dayjs.extend(timezonePlugin);

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;
/** Bookings start on multiples of this step. Every UTC offset is a multiple of it too. */
export const STEP = 15 * MINUTE;

const DATE_PATTERN = 'YYYY-MM-DD';

// A lookup through the polyfill is slow, and an offset is constant within a step.
const offsetCache = new Map();
const instantCache = new Map();

export function parseInstant(instant) {
  return new Date(instant).getTime();
}

export function serializeInstant(instant) {
  return new Date(instant).toISOString();
}

/** Returns the range of an API object with ISO `start` and `end`. */
export function parseRange({ start, end }) {
  return { start: parseInstant(start), end: parseInstant(end) };
}

export function serializeRange({ start, end }) {
  return { start: serializeInstant(start), end: serializeInstant(end) };
}

/** Ranges are half-open: 08:00–09:00 does not overlap 09:00–10:00. */
export function hasOverlap(first, second) {
  return first.start < second.end && first.end > second.start;
}

export function floorToStep(instant) {
  return Math.floor(instant / STEP) * STEP;
}

export function ceilToStep(instant) {
  return Math.ceil(instant / STEP) * STEP;
}

/** Returns the UTC offset of `timezone` at `instant`, in minutes. */
function getUtcOffset(instant, timezone) {
  const stepStart = floorToStep(parseInstant(instant));
  const cacheKey = `${timezone}@${stepStart}`;
  if (!offsetCache.has(cacheKey)) {
    offsetCache.set(cacheKey, dayjs(stepStart).tz(timezone).utcOffset());
  }
  return offsetCache.get(cacheKey);
}

function formatLocal(instant, timezone, pattern) {
  return dayjs.utc(instant).add(getUtcOffset(instant, timezone), 'minute').format(pattern);
}

export function getLocalDate(instant, timezone) {
  return formatLocal(instant, timezone, DATE_PATTERN);
}

/** Returns the local time as `HH:mm`. */
export function getLocalTime(instant, timezone) {
  return formatLocal(instant, timezone, 'HH:mm');
}

/** Returns the instant of local `time` (`HH:mm`) on `date`. */
export function getInstant(date, time, timezone) {
  const cacheKey = `${timezone}@${date} ${time}`;
  if (!instantCache.has(cacheKey)) {
    instantCache.set(cacheKey, dayjs.tz(`${date} ${time}`, timezone).valueOf());
  }
  return instantCache.get(cacheKey);
}

/** Returns the range of a local day, which has 23 or 25 hours when the clocks change. */
export function getDayRange(date, timezone) {
  return {
    start: getInstant(date, '00:00', timezone),
    end: getInstant(addDays(date, 1), '00:00', timezone),
  };
}

export function addDays(date, dayCount) {
  return dayjs.utc(date).add(dayCount, 'day').format(DATE_PATTERN);
}

export function countDays(startDate, endDate) {
  return dayjs.utc(endDate).diff(dayjs.utc(startDate), 'day');
}

/** Formats `date` with a dayjs pattern. */
export function formatDate(date, pattern, language) {
  return dayjs.utc(date).locale(language).format(pattern);
}

export function differsFromDeviceOffset(instant, timezone) {
  return getUtcOffset(instant, timezone) !== -new Date(instant).getTimezoneOffset();
}
