import { getServerTime } from '../stores/clockStore';
import { parseRange } from '../utils/time';
import { useCentreOnResource } from './useCentreOnResource';

/** Returns a function that opens the Map at the time of a booking, with its resource's sheet. */
export function useShowBooking() {
  const centreOnResource = useCentreOnResource();
  return function showBooking(booking) {
    const range = parseRange(booking);
    const isRunning = range.start <= getServerTime();
    centreOnResource(booking.resource, { shouldOpenSheet: true, range: isRunning ? null : range });
  };
}
