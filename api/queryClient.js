import { QueryClient } from '@tanstack/react-query';

export function createQueryClient() {
  return new QueryClient({
    defaultOptions: {
      // With `always`, a request fails at once while offline instead of waiting for the network.
      // Live updates invalidate what changes, so data stays fresh for a while.
      queries: { networkMode: 'always', retry: false, staleTime: 60_000 },
      mutations: { networkMode: 'always' },
    },
  });
}
