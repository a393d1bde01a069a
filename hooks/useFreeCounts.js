import { useQuery } from '@tanstack/react-query';
import { floorToStep, serializeRange } from '../utils/time';
import { getCurrentRange } from '../utils/timeRanges';
import { useApi } from './useApi';
import { useNow } from './useClock';

function indexByFloorId(counts) {
  return new Map(counts.map(({ floorId, freeCount }) => [floorId, freeCount]));
}

/** `data` maps each floor's ID to its free resources in `range`, or now when `range` is null. */
export function useFreeCounts(range) {
  const api = useApi();
  const now = useNow();
  const query = serializeRange(range ?? getCurrentRange(floorToStep(now)));
  return useQuery({
    queryKey: ['freeCounts', query],
    queryFn: () => api.get('/availability/free-counts', { params: { query } }),
    select: indexByFloorId,
  });
}
