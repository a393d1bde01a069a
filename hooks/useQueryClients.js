import { useEffect, useState } from 'react';
import { createPersistOptions } from '../api/offlineCache';
import { createQueryClient } from '../api/queryClient';
import { selectMembership, useSessionStore } from '../stores/sessionStore';

/** Returns a query client that lives as long as the calling component. */
export function useOwnQueryClient() {
  const [queryClient] = useState(createQueryClient);
  return queryClient;
}

// The persister throttles its writes, so one can follow the end of its screens or its session.
const mountedClients = new Set();

/** Returns the props of the `PersistQueryClientProvider` that keeps `membershipId`'s offline copy. */
export function usePersistedClient(membershipId) {
  const client = useOwnQueryClient();
  const [persistOptions] = useState(() =>
    createPersistOptions({
      membershipId,
      isActive: () =>
        mountedClients.has(client) &&
        selectMembership(useSessionStore.getState())?.id === membershipId,
    }),
  );

  useEffect(() => {
    mountedClients.add(client);
    return () => mountedClients.delete(client);
  }, [client]);

  // However recent the restored copy is, it has missed the events since it was stored.
  const onSuccess = () => client.invalidateQueries({ refetchType: 'none' });

  return { client, persistOptions, onSuccess };
}
