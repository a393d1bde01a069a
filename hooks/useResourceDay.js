import { useMemo } from 'react';
import { selectIntervals } from '../utils/bookings/resourceStatus';
import { useFloorAvailability } from './useFloors';

/**
 * One resource's share of its floor's availability on `date`: `busy` (undefined until it is known),
 * `colleagues` and `faults`.
 */
export function useResourceDay(resource, date) {
  const query = useFloorAvailability(resource.floorId, date);
  const availability = query.data;
  const day = useMemo(
    () => ({
      busy: availability && selectIntervals(availability.busy, resource.id),
      colleagues: selectIntervals(availability?.colleagues ?? [], resource.id),
      faults: availability?.faults.filter((fault) => fault.resourceId === resource.id) ?? [],
    }),
    [availability, resource.id],
  );
  return { query, ...day };
}
