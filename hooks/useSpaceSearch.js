import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { getServerTime } from '../stores/clockStore';
import { serializeRequestRange } from '../utils/bookings/requestRange';
import { useApi } from './useApi';
import { usePagedQuery } from './usePagedQuery';

/**
 * The ranked resources for `range` and `filters`, which are query parameters of the search. The
 * previous results stay while those for the same resource type load.
 */
export function useSpaceSearch(filters, range) {
  const api = useApi();
  const isFocused = useIsFocused();
  return usePagedQuery({
    // A hidden tab must not search again after every booking in the organisation.
    subscribed: isFocused,
    queryKey: ['spaceSearch', filters.type, filters, range],
    fetchPage(cursor) {
      const query = { ...filters, ...serializeRequestRange(range, getServerTime()), cursor };
      return api.get('/resources/search', { params: { query } });
    },
    placeholderData: (data, query) => (query?.queryKey[1] === filters.type ? data : undefined),
  });
}

/** Up to three resources like the one with `resourceId` that are free during `range`. */
export function useAlternatives(resourceId, range) {
  const api = useApi();
  return useQuery({
    queryKey: ['spaceSearch', 'alternatives', resourceId, range],
    queryFn() {
      const query = serializeRequestRange(range, getServerTime());
      const params = { path: { resource_id: resourceId }, query };
      return api.get('/resources/{resource_id}/alternatives', { params });
    },
  });
}
