import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { OFFLINE_QUERY } from '../api/offlineCache';
import { useAccount, useMembership } from './useAccount';
import { useApi } from './useApi';

/** @returns {Promise<import('../api/client').Schemas['Booking'][]>} */
async function fetchUpcomingBookings(api, headers) {
  const bookings = [];
  let cursor;
  do {
    const query = { mine: 1, scope: 'upcoming', cursor };
    const page = await api.get('/bookings', { params: { query }, headers });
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

/** The upcoming bookings of every membership of the account; undefined until all are loaded. */
export function useBookingsOfAllOrganisations() {
  const api = useApi();
  const { orgId } = useMembership();
  const otherOrgIds = useAccount()
    .memberships.map((membership) => membership.orgId)
    .filter((otherOrgId) => otherOrgId !== orgId);

  const bookings = useUpcomingBookings().data;
  const otherBookings = useQuery({
    queryKey: ['bookings', 'otherOrganisations', otherOrgIds],
    queryFn: () =>
      Promise.all(otherOrgIds.map((id) => fetchUpcomingBookings(api, { 'X-Org-Id': id }))),
  }).data;

  return useMemo(
    () => bookings && otherBookings && bookings.concat(...otherBookings),
    [bookings, otherBookings],
  );
}
