import { useQuery } from '@tanstack/react-query';
import { OFFLINE_QUERY } from '../api/offlineCache';
import { canReturnToService } from '../utils/faults';
import { useApi } from './useApi';
import { useApiMutation } from './useApiMutation';
import { usePagedQuery } from './usePagedQuery';
import { useServiceStatus } from './useServiceStatus';

// The Map's warning markers come from the floor's availability.
const FAULT_KEYS = ['faults', 'availability'];

export function invalidateFaults(queryClient) {
  FAULT_KEYS.forEach((key) => queryClient.invalidateQueries({ queryKey: [key] }));
}

/** The faults with one of `statuses`, grouped by status. `floorId` is optional. */
export function useFaultList({ statuses, floorId }) {
  const api = useApi();
  return usePagedQuery({
    queryKey: ['faults', 'list', statuses, floorId],
    fetchPage: (cursor) =>
      api.get('/faults', { params: { query: { status: statuses, floorId, cursor } } }),
  });
}

export function useFaultCounts(floorId) {
  const api = useApi();
  return useQuery({
    queryKey: ['faults', 'counts', floorId],
    queryFn: () => api.get('/faults/counts', { params: { query: { floorId } } }),
  });
}

export function useMyReports() {
  const api = useApi();
  return usePagedQuery({
    ...OFFLINE_QUERY,
    queryKey: ['faults', 'mine'],
    fetchPage: (cursor) => api.get('/faults', { params: { query: { mine: true, cursor } } }),
  });
}

export function useFault(faultId) {
  const api = useApi();
  return useQuery({
    queryKey: ['faults', 'detail', faultId],
    queryFn: () => api.get('/faults/{fault_id}', { params: { path: { fault_id: faultId } } }),
  });
}

/** Closing the last fault of an out-of-service resource offers to put it back in service. */
export function useChangeFaultStatus() {
  const api = useApi();
  const { offerReturnToService } = useServiceStatus();
  return useApiMutation({
    sendRequest: ({ faultId, ...body }, idempotencyKey) =>
      api.patch('/faults/{fault_id}', {
        params: { path: { fault_id: faultId } },
        headers: { 'Idempotency-Key': idempotencyKey },
        body,
      }),
    invalidatedKeys: FAULT_KEYS,
    onSuccess(fault) {
      if (canReturnToService(fault)) offerReturnToService(fault.resource);
    },
  });
}
