import { useQuery, useQueryClient } from '@tanstack/react-query';
import { containsQuery } from '../utils/textSearch';
import { useApi } from './useApi';
import { useIsOnline } from './useIsOnline';
import { useResourcesByName } from './useResourcesByName';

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
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const query = useResourcesByName(text);
  if (isOnline) return query;

  const matches = listCachedResources(queryClient).filter(({ name }) => containsQuery(name, text));
  return {
    data: { items: matches.slice(0, MAX_MATCH_COUNT) },
    hasNextPage: matches.length > MAX_MATCH_COUNT,
  };
}
