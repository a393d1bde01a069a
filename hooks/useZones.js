import { useQuery } from '@tanstack/react-query';
import { useApi } from './useApi';

function groupByFloor(zones) {
  const floors = new Map();
  for (const zone of zones) {
    const { floorId, floorName, buildingName } = zone;
    if (!floors.has(floorId)) {
      floors.set(floorId, { id: floorId, name: floorName, buildingName, zones: [] });
    }
    floors.get(floorId).zones.push(zone);
  }
  return [...floors.values()];
}

/** The organisation's floors that have zones, as `{id, name, buildingName, zones}`. */
export function useZonesByFloor() {
  const api = useApi();
  return useQuery({ queryKey: ['zones'], queryFn: () => api.get('/zones'), select: groupByFloor });
}
