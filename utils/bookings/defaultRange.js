import {
  HOUR,
  STEP,
  addDays,
  ceilToStep,
  floorToStep,
  getDayRange,
  getInstant,
  getLocalDate,
  getLocalTime,
  hasOverlap,
  parseRange,
} from '../time';
import { MAX_DURATION, clampRange, moveRangeStart } from '../timeRanges';

const WORKDAY_START = '09:00';
const WORKDAY_END = '17:00';

/** A desk runs until the end of the workday, for 1 to 10 hours; anything else for 1 hour. */
function getDefaultDuration(type, start, timezone) {
  if (type !== 'desk') return HOUR;
  const workdayEnd = getInstant(getLocalDate(start, timezone), WORKDAY_END, timezone);
  return Math.min(Math.max(workdayEnd - start, HOUR), MAX_DURATION);
}

/** Returns the first step from `earliestStart` and before `dayEnd` that is free, or null. */
function findFreeStart(earliestStart, dayEnd, busy) {
  for (let start = earliestStart; start < dayEnd; start += STEP) {
    const shortestRange = { start, end: start + STEP };
    if (!busy.some((interval) => hasOverlap(interval, shortestRange))) return start;
  }
  return null;
}

function shortenToGap({ start, end }, busy) {
  const laterStarts = busy.map((interval) => interval.start).filter((other) => other > start);
  return { start, end: Math.min(end, ...laterStarts) };
}

/**
 * Returns the first free range on `date` from `earliestStart`, shortened to the free gap. Both
 * `earliestStart` (now, or 09:00 on a later day) and `duration` have defaults. When the rest of the
 * day is busy, the range ignores `busy`, so that alternatives can be offered for it.
 */
export function getDefaultRange({ type, date, now, timezone, busy = [], earliestStart, duration }) {
  const isToday = date === getLocalDate(now, timezone);
  const preferredStart =
    earliestStart ?? (isToday ? now : getInstant(date, WORKDAY_START, timezone));
  const validStart = floorToStep(Math.max(preferredStart, now));
  const freeStart = findFreeStart(validStart, getDayRange(date, timezone).end, busy);

  const start = freeStart ?? validStart;
  const range = { start, end: start + (duration ?? getDefaultDuration(type, start, timezone)) };
  return freeStart === null ? range : shortenToGap(range, busy);
}

/**
 * Returns the first free range from the start of `range`; `options` are those of `getDefaultRange`.
 * A desk keeps an end that is still ahead; all else its duration.
 */
export function getNextFreeRange(range, options) {
  const { start } = getDefaultRange({ ...options, earliestStart: range.start });
  const deskDuration = range.end > start ? range.end - start : undefined;
  const duration = options.type === 'desk' ? deskDuration : range.end - range.start;
  return getDefaultRange({ ...options, earliestStart: start, duration });
}

/**
 * Returns the range of a search. `date`, `startTime` and `duration` are undefined until chosen. A
 * chosen start that passes becomes now, and the end stays while it is ahead.
 */
export function getSearchRange({ type, date, startTime, duration, now, timezone }) {
  if (startTime) {
    const start = getInstant(date, startTime, timezone);
    const end = start + (duration ?? getDefaultDuration(type, start, timezone));
    if (end > now) return clampRange({ start, end }, now);
  }
  const today = getLocalDate(now, timezone);
  const validDate = date > today ? date : today;
  const earliestStart = startTime && getInstant(validDate, startTime, timezone);
  return getDefaultRange({ type, date: validDate, now, timezone, earliestStart, duration });
}

/** Moves the start of `range`. A desk keeps an end that is still ahead; all else its duration. */
export function changeRangeStart({ type, range, start, now }) {
  const validStart = floorToStep(Math.max(start, now));
  return type === 'desk' && range.end > validStart
    ? clampRange({ start: validStart, end: range.end }, now)
    : moveRangeStart(range, validStart, now);
}

/** Returns the next range with the local start time and the duration of a past `booking`. */
export function getRepeatRange(booking, now, timezone) {
  const pastRange = parseRange(booking);
  const today = getLocalDate(now, timezone);
  const startTime = getLocalTime(floorToStep(pastRange.start), timezone);
  const start = [
    floorToStep(pastRange.start),
    getInstant(today, startTime, timezone),
    getInstant(addDays(today, 1), startTime, timezone),
  ].find((candidate) => candidate >= floorToStep(now));
  return clampRange({ start, end: start + ceilToStep(pastRange.end - pastRange.start) }, now);
}
