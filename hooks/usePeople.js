import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useApi } from './useApi';
import { usePagedQuery } from './usePagedQuery';

const PAGE_SIZE = 30;

/**
 * `filter` is `everyone`, `inToday` or `myTeam`. A tab stays mounted, so the query is subscribed
 * only while its screen is focused; otherwise every booking in the office would refetch it.
 */
export function usePeopleSearch(searchText, filter) {
  const api = useApi();
  return usePagedQuery({
    queryKey: ['people', 'search', searchText, filter],
    fetchPage: (cursor) =>
      api.get('/people', {
        params: { query: { q: searchText, filter, cursor, limit: PAGE_SIZE } },
      }),
    placeholderData: keepPreviousData,
    subscribed: useIsFocused(),
  });
}

export function useInTodayCount() {
  const api = useApi();
  return useQuery({
    queryKey: ['people', 'inTodayCount'],
    queryFn: () => api.get('/people/in-today-count'),
    select: ({ count }) => count,
    subscribed: useIsFocused(),
  });
}

export function usePerson(membershipId) {
  const api = useApi();
  return useQuery({
    queryKey: ['people', 'person', membershipId],
    queryFn: () =>
      api.get('/people/{membership_id}', { params: { path: { membership_id: membershipId } } }),
  });
}
