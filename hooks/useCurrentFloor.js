import { useEffect, useMemo } from 'react';
import { useMapStore } from '../stores/mapStore';
import { chooseOpeningFloorId } from '../utils/map/openingFloor';
import { useMembership } from './useAccount';
import { useOfficeTime } from './useClock';
import { useBuildings } from './useFloors';
import { useUpcomingBookings } from './useUpcomingBookings';

function listFloors(buildings = []) {
  return buildings.flatMap(({ name, floors }) =>
    floors.map((floor) => ({ ...floor, buildingName: name })),
  );
}

/**
 * Returns the floor on the Map, with its `buildingName`. Selects the opening floor when there is no
 * selection yet or the selected floor was deleted; `floor` is undefined until then.
 */
export function useCurrentFloor() {
  const buildingsQuery = useBuildings();
  const bookingsQuery = useUpcomingBookings();
  const { homeZone } = useMembership();
  const { today, timezone } = useOfficeTime();
  const floorId = useMapStore((state) => state.floorId);
  const floors = useMemo(() => listFloors(buildingsQuery.data), [buildingsQuery.data]);
  const floor = floors.find(({ id }) => id === floorId);

  // A floor that is missing from a list being refetched may be new rather than deleted.
  const isFloorExpected = floorId !== null && buildingsQuery.isFetching;
  const shouldChoose = !floor && floors.length > 0 && !isFloorExpected && !bookingsQuery.isPending;
  const bookings = bookingsQuery.data;
  useEffect(() => {
    if (!shouldChoose) return;
    const { lastViewedFloorId, selectFloor } = useMapStore.getState();
    const preferences = { bookings: bookings ?? [], lastViewedFloorId, homeZone };
    selectFloor(chooseOpeningFloorId({ floors, today, timezone, ...preferences }));
  }, [shouldChoose, floors, bookings, homeZone, today, timezone]);

  return { buildingsQuery, floor, hasFloors: floors.length > 0 };
}
