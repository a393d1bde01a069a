import { keepPreviousData, useQuery, useQueryClient } from '@tanstack/react-query';
import { useApi } from './useApi';
import { useIsOnline } from './useIsOnline';

const MAX_MATCH_COUNT = 20;

/** Returns the resources of all floors in the offline copy, each with its `floorName`. */
function listCachedResources(queryClient) {
  const buildings = queryClient.getQueryData(['buildings']) ?? [];
  return buildings
    .flatMap((building) => building.floors)
    .flatMap((floor) => {
      const resources = queryClient.getQueryData(['floorResources', floor.id]) ?? [];
      return resources.map((resource) => ({ ...resource, floorName: floor.name }));
    });
}

function searchCachedResources(queryClient, text) {
  const matches = listCachedResources(queryClient).filter(({ name }) =>
    name.toLowerCase().includes(text.toLowerCase()),
  );
  return { items: matches.slice(0, MAX_MATCH_COUNT), hasMore: matches.length > MAX_MATCH_COUNT };
}

async function searchServerResources(api, text) {
  const query = { q: text, limit: MAX_MATCH_COUNT };
  const page = await api.get('/resources', { params: { query } });
  return { items: page.items, hasMore: page.nextCursor !== null };
}

/** The resource that a report starts with, from the offline copy if it is there. */
export function useReportResource(resourceId) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: ['resources', 'report', resourceId],
    queryFn: () =>
      api.get('/resources/{resource_id}', { params: { path: { resource_id: resourceId } } }),
    initialData: () => listCachedResources(queryClient).find(({ id }) => id === resourceId),
  });
}

/** Finds resources by name: on the server, or in the offline copy while offline. */
export function useResourceMatches(text) {
  const api = useApi();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  return useQuery({
    queryKey: ['resources', 'matches', text, isOnline],
    queryFn: () =>
      isOnline ? searchServerResources(api, text) : searchCachedResources(queryClient, text),
    placeholderData: keepPreviousData,
  });
}
