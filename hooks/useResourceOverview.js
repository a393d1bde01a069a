import { useState } from 'react';
import { findViewedBooking } from '../utils/bookings/bookingState';
import { getResourceStatus } from '../utils/bookings/resourceStatus';
import { getLocalDate, hasOverlap } from '../utils/time';
import { getCurrentRange } from '../utils/timeRanges';
import { useMembership } from './useAccount';
import { useActiveBookings } from './useBookings';
import { useNow, useOfficeTime } from './useClock';
import { useResourceDay } from './useResourceDay';

/** What the sheet shows of `resource` for the Map's `range`, or for now when that is null. */
export function useResourceOverview(resource, range) {
  const now = useNow();
  const { timezone } = useOfficeTime();
  const membership = useMembership();
  const viewedRange = range ?? getCurrentRange(now);
  const day = useResourceDay(resource, getLocalDate(viewedRange.start, timezone));
  const ownBookings = useActiveBookings().bookings.filter(
    (booking) => booking.resourceId === resource.id,
  );
  const colleague = day.colleagues.find(
    ({ membershipId, end }) => membershipId !== membership.id && end > viewedRange.start,
  );
  const isColleaguePresent = Boolean(colleague) && hasOverlap(colleague, viewedRange);

  // A colleague who books while the sheet is open must not replace the member's form.
  const [wasColleaguePresent, setWasColleaguePresent] = useState(null);
  if (wasColleaguePresent === null && day.busy) setWasColleaguePresent(isColleaguePresent);

  return {
    faults: day.faults,
    status: getResourceStatus(resource, day.busy, viewedRange),
    ownBookings,
    viewedBooking: findViewedBooking({ bookings: ownBookings, resource, range, now, timezone }),
    /** The colleague who has the desk during the viewed range, else later that day. */
    colleague,
    isColleaguePresent: isColleaguePresent && wasColleaguePresent,
  };
}
