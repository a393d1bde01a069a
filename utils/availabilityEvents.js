import { hasOverlap, parseInstant, parseRange } from './time';

/** Returns one day's floor availability after a `booking` event from the WebSocket. */
export function applyBookingEvent(availability, { resourceId, start, end, isBusy, colleague }) {
  const startInstant = parseInstant(start);
  const isOtherInterval = (interval) =>
    interval.resourceId !== resourceId || parseInstant(interval.start) !== startInstant;
  const busy = availability.busy.filter(isOtherInterval);
  const colleagues = availability.colleagues.filter(isOtherInterval);

  const day = parseRange({ start: availability.dayStart, end: availability.dayEnd });
  if (isBusy && hasOverlap(day, parseRange({ start, end }))) {
    busy.push({ resourceId, start, end });
    if (colleague) colleagues.push({ resourceId, start, end, ...colleague });
  }
  return { ...availability, busy, colleagues };
}
