import { useQuery } from '@tanstack/react-query';
import { OFFLINE_QUERY } from '../api/offlineCache';
import { useApi } from './useApi';

/** @returns {Promise<import('../api/client').Schemas['Booking'][]>} */
async function fetchUpcomingBookings(api) {
  const bookings = [];
  let cursor;
  do {
    const query = { mine: 1, scope: 'upcoming', cursor };
    const page = await api.get('/bookings', { params: { query } });
    bookings.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return bookings;
}

/** All of the member's running and future bookings, soonest first. */
export function useUpcomingBookings() {
  const api = useApi();
  return useQuery({
    ...OFFLINE_QUERY,
    queryKey: ['bookings', 'upcoming'],
    queryFn: () => fetchUpcomingBookings(api),
  });
}
