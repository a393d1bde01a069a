import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';

const STORAGE_KEY = 'floorspot.cache';
// Increment when the shape of a cached query changes; the stored copy is then refetched.
const FORMAT_VERSION = 1;

/** Android cannot read an AsyncStorage entry above 2 MB. */
export const MAX_CACHE_BYTES = 1_800_000;

/** Query options that put a query into the offline copy. */
export const OFFLINE_QUERY = { meta: { isPersisted: true }, gcTime: Infinity };

const PRIORITY_KEYS = ['bookings', 'buildings'];

function compareQueries(first, second) {
  const getPriority = (query) => Number(PRIORITY_KEYS.includes(query.queryKey[0]));
  return (
    getPriority(second) - getPriority(first) ||
    second.state.dataUpdatedAt - first.state.dataUpdatedAt
  );
}

/** Serialises bookings and buildings, then the most recently updated queries that still fit. */
export function serializeCache(persistedClient) {
  const encoder = new TextEncoder();
  const queries = [];
  let byteCount = 0;
  for (const query of [...persistedClient.clientState.queries].sort(compareQueries)) {
    const queryByteCount = encoder.encode(JSON.stringify(query)).length;
    if (byteCount + queryByteCount <= MAX_CACHE_BYTES) {
      // A failed refetch keeps its data, and the stored copy omits the failure.
      const state = { ...query.state, status: 'success', error: null, fetchFailureReason: null };
      queries.push({ ...query, state });
      byteCount += queryByteCount;
    }
  }
  return JSON.stringify({ ...persistedClient, clientState: { mutations: [], queries } });
}

/**
 * Returns the options that persist one membership's queries. A copy of another membership is
 * discarded on restore. `isActive` stops a throttled write that would follow the sign-out.
 */
export function createPersistOptions({ membershipId, isActive }) {
  const storage = {
    getItem: (key) => AsyncStorage.getItem(key),
    removeItem: (key) => AsyncStorage.removeItem(key),
    setItem: (key, value) => isActive() && AsyncStorage.setItem(key, value),
  };
  return {
    persister: createAsyncStoragePersister({
      storage,
      key: STORAGE_KEY,
      serialize: serializeCache,
    }),
    buster: `${FORMAT_VERSION}:${membershipId}`,
    maxAge: Infinity,
    dehydrateOptions: {
      shouldDehydrateQuery: (query) => query.meta?.isPersisted && query.state.data !== undefined,
      shouldDehydrateMutation: () => false,
    },
    hydrateOptions: { defaultOptions: { queries: OFFLINE_QUERY } },
  };
}

export function clearOfflineCache() {
  return AsyncStorage.removeItem(STORAGE_KEY);
}
