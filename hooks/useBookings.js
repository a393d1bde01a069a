import { useMemo } from 'react';
import { OFFLINE_QUERY } from '../api/offlineCache';
import { isActive } from '../utils/bookings/bookingState';
import { useApi } from './useApi';
import { useNow } from './useClock';
import { usePagedQuery } from './usePagedQuery';
import { useUpcomingBookings } from './useUpcomingBookings';

/** The upcoming bookings without those that have expired since they were fetched. */
export function useActiveBookings() {
  const query = useUpcomingBookings();
  const now = useNow();
  const fetchedBookings = query.data;
  const bookings = useMemo(
    () => fetchedBookings?.filter((booking) => isActive(booking, now)) ?? [],
    [fetchedBookings, now],
  );
  return { query, bookings };
}

/** The member's ended bookings, newest first. */
export function usePastBookings({ enabled }) {
  const api = useApi();
  return usePagedQuery({
    ...OFFLINE_QUERY,
    queryKey: ['bookings', 'past'],
    fetchPage: (cursor) =>
      api.get('/bookings', { params: { query: { mine: 1, scope: 'past', cursor } } }),
    enabled,
  });
}
