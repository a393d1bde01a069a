import { useState } from 'react';
import { createPersistOptions } from '../api/offlineCache';
import { createQueryClient } from '../api/queryClient';
import { selectMembership, useSessionStore } from '../stores/sessionStore';

/** Returns a query client that lives as long as the calling component. */
export function useOwnQueryClient() {
  const [queryClient] = useState(createQueryClient);
  return queryClient;
}

/** Returns the options that keep the offline copy of `membershipId`. */
export function usePersistOptions(membershipId) {
  const [persistOptions] = useState(() =>
    createPersistOptions({
      membershipId,
      isActive: () => selectMembership(useSessionStore.getState())?.id === membershipId,
    }),
  );
  return persistOptions;
}
