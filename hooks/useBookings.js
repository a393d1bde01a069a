import { useEffect, useMemo, useRef } from 'react';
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

/**
 * A ref to the number of bookings that have left the upcoming list since the caller mounted. Among
 * a request's variables, it keeps the key of an unanswered request from being reused after that
 * booking was released, when the server would answer with the released booking.
 */
export function useEndedCountRef() {
  const bookings = useUpcomingBookings().data;
  const seenIdsRef = useRef(new Set());
  const endedCountRef = useRef(0);
  useEffect(() => {
    if (!bookings) return;
    bookings.forEach(({ id }) => seenIdsRef.current.add(id));
    endedCountRef.current = seenIdsRef.current.size - bookings.length;
  }, [bookings]);
  return endedCountRef;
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
