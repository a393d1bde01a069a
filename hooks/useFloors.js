import { useQuery } from '@tanstack/react-query';
import { OFFLINE_QUERY } from '../api/offlineCache';
import { useApi } from './useApi';

export function useBuildings() {
  const api = useApi();
  return useQuery({
    ...OFFLINE_QUERY,
    queryKey: ['buildings'],
    queryFn: () => api.get('/buildings'),
  });
}

export function useFloor(floorId) {
  const api = useApi();
  return useQuery({
    ...OFFLINE_QUERY,
    queryKey: ['floor', floorId],
    queryFn: () => api.get('/floors/{floor_id}', { params: { path: { floor_id: floorId } } }),
    enabled: Boolean(floorId),
  });
}

/** The phone's HTTP cache revalidates this response by its ETag. */
export function useFloorResources(floorId) {
  const api = useApi();
  return useQuery({
    ...OFFLINE_QUERY,
    queryKey: ['floorResources', floorId],
    queryFn: () =>
      api.get('/floors/{floor_id}/resources', { params: { path: { floor_id: floorId } } }),
    enabled: Boolean(floorId),
  });
}

export function useFloorAvailability(floorId, date) {
  const api = useApi();
  return useQuery({
    ...OFFLINE_QUERY,
    queryKey: ['availability', floorId, date],
    queryFn: () =>
      api.get('/floors/{floor_id}/availability', {
        params: { path: { floor_id: floorId }, query: { date } },
      }),
    enabled: Boolean(floorId && date),
  });
}
