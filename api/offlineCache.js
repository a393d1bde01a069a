import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { getServerTime } from '../stores/clockStore';
import { parseInstant } from '../utils/time';

const STORAGE_KEY = 'floorspot.cache';
// Increment when the shape of a cached query changes; the stored copy is then refetched.
const FORMAT_VERSION = 1;

/** Android cannot read an AsyncStorage entry above 2 MB. */
const MAX_CACHE_BYTES = 1_800_000;

/** Query options that put a query into the offline copy. */
export const OFFLINE_QUERY = { meta: { isPersisted: true }, gcTime: Infinity };

const PRIORITY_KEYS = ['bookings', 'buildings'];
// The second element of these query keys is a floor's id, and the third, if any, a date.
const FLOOR_KEYS = ['floor', 'floorResources', 'availability'];

function isPastDay({ queryKey, state }) {
  return queryKey[0] === 'availability' && parseInstant(state.data.dayEnd) <= getServerTime();
}

/**
 * Returns bookings and buildings, then the other queries from the most recently fetched on. A
 * floor's queries stay together, its layout first, because a day is useless without the layout.
 */
function sortByPriority(queries) {
  const getGroupId = ({ queryKey: [name, floorId] }) =>
    FLOOR_KEYS.includes(name) ? floorId : name;
  const groupTimes = new Map();
  for (const query of queries) {
    const groupId = getGroupId(query);
    groupTimes.set(groupId, Math.max(groupTimes.get(groupId) ?? 0, query.state.dataUpdatedAt));
  }

  const getPriority = (query) => Number(PRIORITY_KEYS.includes(query.queryKey[0]));
  const getTime = (query) => groupTimes.get(getGroupId(query));
  const getDate = (query) => query.queryKey[2] ?? '';
  return [...queries].sort(
    (first, second) =>
      getPriority(second) - getPriority(first) ||
      getTime(second) - getTime(first) ||
      getDate(first).localeCompare(getDate(second)),
  );
}

/** Serialises the queries that fit into `MAX_CACHE_BYTES`, by priority and without past days. */
export function serializeCache(persistedClient) {
  const encoder = new TextEncoder();
  const queries = [];
  let byteCount = 0;
  const candidates = persistedClient.clientState.queries.filter((query) => !isPastDay(query));
  for (const query of sortByPriority(candidates)) {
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
