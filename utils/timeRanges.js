import { addDays, floorToStep, getInstant, getLocalDate, getLocalTime, HOUR, STEP } from './time';

export const MAX_DURATION = 10 * HOUR;

export const RANGE_PRESETS = [
  { name: 'morning', startTime: '09:00', endTime: '13:00' },
  { name: 'afternoon', startTime: '13:00', endTime: '17:00' },
  { name: 'allDay', startTime: '09:00', endTime: '17:00' },
];

/** "Now" lasts until the end of the current step, the shortest time that can be booked. */
export function getCurrentRange(now) {
  return { start: now, end: floorToStep(now) + STEP };
}

/** Returns `range` with a start that is not in the past and a duration that can be booked. */
export function clampRange(range, now) {
  const start = Math.max(range.start, floorToStep(now));
  return { start, end: Math.min(Math.max(range.end, start + STEP), start + MAX_DURATION) };
}

/** Returns the rest of `preset` on `date`, or null when it is over. */
export function getPresetRange({ startTime, endTime }, date, timezone, now) {
  const end = getInstant(date, endTime, timezone);
  return end > now ? clampRange({ start: getInstant(date, startTime, timezone), end }, now) : null;
}

/** Keeps the duration. */
export function moveRangeStart(range, start, now) {
  const validStart = Math.max(start, floorToStep(now));
  return clampRange({ start: validStart, end: validStart + range.end - range.start }, now);
}

/**
 * Ends `range` at the local time of `instant`. A time before the start means the next day if that
 * gives a bookable duration (22:00 to 02:00), and otherwise the shortest duration.
 */
export function moveRangeEnd({ start }, instant, timezone, now) {
  const date = getLocalDate(start, timezone);
  const time = getLocalTime(instant, timezone);
  const nextDayEnd = getInstant(addDays(date, 1), time, timezone);
  const end = nextDayEnd - start <= MAX_DURATION ? nextDayEnd : getInstant(date, time, timezone);
  return clampRange({ start, end }, now);
}

/**
 * Returns the same local times on `date`. From "now" (null), a later day starts as the whole
 * working day; times that are over on `date` give "now".
 */
export function moveRangeToDate(range, date, timezone, now) {
  if (!range) {
    const isToday = date === getLocalDate(now, timezone);
    return isToday ? null : getPresetRange(RANGE_PRESETS.at(-1), date, timezone, now);
  }
  const start = getInstant(date, getLocalTime(range.start, timezone), timezone);
  const end = start + range.end - range.start;
  return end > now ? clampRange({ start, end }, now) : null;
}
