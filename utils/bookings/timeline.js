import { HOUR, getDayRange, getInstant, getLocalDate, getLocalTime } from '../time';

/** How much of a day a timeline shows at once. */
export const VISIBLE_DURATION = 11 * HOUR;

const FIRST_VISIBLE_TIME = '08:00';
// A quarter of an hour is narrower than a fingertip.
const TAP_RESOLUTION = HOUR / 2;

/** Returns the local day of `selection`, extended when the selection crosses midnight. */
export function getTimelineExtent(selection, timezone) {
  const day = getDayRange(getLocalDate(selection.start, timezone), timezone);
  return { start: day.start, end: Math.max(day.end, selection.end) };
}

/** Returns the part of the timeline to show: office hours, unless `selection` lies outside. */
export function getVisibleRange(selection, timezone) {
  const extent = getTimelineExtent(selection, timezone);
  const date = getLocalDate(selection.start, timezone);
  const officeStart = getInstant(date, FIRST_VISIBLE_TIME, timezone);
  const earliestStart = Math.max(officeStart, selection.end - VISIBLE_DURATION);
  const start = Math.min(earliestStart, selection.start, extent.end - VISIBLE_DURATION);
  return { start, end: start + VISIBLE_DURATION };
}

/** Returns `{instant, label}` for each hour of `extent`. */
export function listHourMarks(extent, timezone) {
  const hourCount = Math.ceil((extent.end - extent.start) / HOUR);
  return Array.from({ length: hourCount }, (_, index) => {
    const instant = extent.start + index * HOUR;
    return { instant, label: getLocalTime(instant, timezone).slice(0, 2) };
  });
}

/** Returns the position of `instant` in `extent`, from 0 to 1. */
export function getFraction(instant, extent) {
  return Math.min(Math.max((instant - extent.start) / (extent.end - extent.start), 0), 1);
}

/** Returns the half hour at the position `fraction` of `extent`. */
export function getTappedInstant(fraction, extent) {
  const offset = fraction * (extent.end - extent.start);
  return extent.start + Math.floor(offset / TAP_RESOLUTION) * TAP_RESOLUTION;
}
