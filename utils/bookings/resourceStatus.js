import { hasOverlap, parseRange } from '../time';

/** Returns the items of one resource among a floor's `intervals`, parsed and in order. */
export function selectIntervals(intervals, resourceId) {
  return intervals
    .filter((interval) => interval.resourceId === resourceId)
    .map((interval) => ({ ...interval, ...parseRange(interval) }))
    .sort((first, second) => first.start - second.start);
}

/** Returns the end of the back-to-back intervals that begin with `interval`. */
function getBusyEnd(interval, busy) {
  const nextInterval = busy.find(({ start }) => start === interval.end);
  return nextInterval ? getBusyEnd(nextInterval, busy) : interval.end;
}

/**
 * Returns `{state, until?}` for a resource during `range`, or null while its `busy` intervals are
 * unknown. `until` is the next change of state.
 */
export function getResourceStatus(resource, busy, range) {
  if (resource.status === 'outOfService') return { state: 'outOfService' };
  if (!resource.bookable) return { state: 'notBookable' };
  if (!busy) return null;

  const overlappingInterval = busy.find((interval) => hasOverlap(interval, range));
  if (overlappingInterval) return { state: 'booked', until: getBusyEnd(overlappingInterval, busy) };
  return { state: 'free', until: busy.find(({ start }) => start >= range.end)?.start };
}
