import { useMemo } from 'react';
import { createPins, parseAvailability } from '../utils/map/pinState';
import { getLocalDate, parseRange } from '../utils/time';
import { getCurrentRange } from '../utils/timeRanges';
import { useNow, useOfficeTime } from './useClock';
import { useFloor, useFloorAvailability, useFloorResources } from './useFloors';
import { useUpcomingBookings } from './useUpcomingBookings';

/** Presents `queries` as one query, whose `data` the caller has merged. */
function combineQueries(queries, data) {
  const failedQuery = queries.find((query) => query.isError);
  return {
    data,
    isError: Boolean(failedQuery),
    error: failedQuery?.error,
    refetch: () => Promise.all(queries.map((query) => query.refetch())),
  };
}

function useLayoutQuery(floorId) {
  const queries = [useFloor(floorId), useFloorResources(floorId)];
  const [floor, resources] = queries.map((query) => query.data);
  return combineQueries(queries, floor && resources && { floor, zones: floor.zones, resources });
}

/** A range that crosses midnight needs two days. */
function useAvailabilityQuery(floorId, range) {
  const { timezone } = useOfficeTime();
  const firstQuery = useFloorAvailability(floorId, getLocalDate(range.start, timezone));
  const lastQuery = useFloorAvailability(floorId, getLocalDate(range.end - 1, timezone));
  const firstDay = firstQuery.data;
  const lastDay = lastQuery.data;
  const data = useMemo(
    () => firstDay && lastDay && parseAvailability([...new Set([firstDay, lastDay])]),
    [firstDay, lastDay],
  );
  return combineQueries(firstDay && !lastDay ? [lastQuery] : [firstQuery], data);
}

/** Loads a floor and derives its pins for `range`, or for now when `range` is null. */
export function useFloorPins(floorId, range) {
  const now = useNow();
  const { start, end } = range ?? getCurrentRange(now);
  const layoutQuery = useLayoutQuery(floorId);
  const availabilityQuery = useAvailabilityQuery(floorId, { start, end });
  const bookings = useUpcomingBookings().data;

  const resources = layoutQuery.data?.resources;
  const availability = availabilityQuery.data;
  const pins = useMemo(() => {
    const ownBookings = bookings?.map((booking) => ({ ...booking, ...parseRange(booking) }));
    const pinRange = { start, end };
    return createPins({ resources: resources ?? [], availability, ownBookings, range: pinRange });
  }, [resources, availability, bookings, start, end]);

  return { layoutQuery, availabilityQuery, pins };
}
