import { getServerTime } from '../stores/clockStore';
import { parseInstant, parseRange } from '../utils/time';
import { useCentreOnResource } from './useCentreOnResource';

/**
 * Returns a function that opens the Map with the sheet of a booking's resource: at the time of the
 * booking, or at "now" once its check-in window has opened.
 */
export function useShowBooking() {
  const centreOnResource = useCentreOnResource();
  return function showBooking(booking) {
    const hasWindowOpened = parseInstant(booking.checkInWindowStart) <= getServerTime();
    const range = hasWindowOpened ? null : parseRange(booking);
    centreOnResource(booking.resource, { shouldOpenSheet: true, range });
  };
}
