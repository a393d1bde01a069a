import { applyBookingEvent } from '../utils/availabilityEvents';

// A burst of events, such as the morning's bookings, causes one refetch per interval.
const REFETCH_INTERVAL = 500;

/** The first elements of the query keys that each event type makes stale. */
const STALE_KEYS = {
  booking: ['spaceSearch', 'freeCounts'],
  myBookings: ['bookings'],
  notification: ['notifications'],
  fault: ['faults', 'availability'],
  people: ['me', 'people', 'availability', 'admin'],
  organisation: ['me', 'availability'],
  layout: [
    'me',
    'buildings',
    'floor',
    'floorResources',
    'zones',
    'resources',
    'spaceSearch',
    'freeCounts',
    'bookings',
    'faults',
  ],
};

function patchAvailability(queryClient, event) {
  const queries = queryClient
    .getQueryCache()
    .findAll({ queryKey: ['availability', event.floorId] });
  for (const { queryKey, state } of queries) {
    if (state.fetchStatus === 'fetching') {
      // The response in flight may predate the event.
      refetchQueries(queryClient, queryKey);
    } else if (state.data) {
      queryClient.setQueryData(queryKey, applyBookingEvent(state.data, event));
      // Setting data clears the invalidation, but this event does not replace the missed ones.
      if (state.isInvalidated) queryClient.invalidateQueries({ queryKey });
    }
  }
}

/** Refetches the matching queries. Unlike a plain invalidation, this also restarts a first fetch. */
export async function refetchQueries(queryClient, queryKey) {
  await queryClient.cancelQueries({ queryKey, type: 'active' });
  await queryClient.invalidateQueries({ queryKey });
}

/** Returns the function that applies a WebSocket event to the cached queries. */
export function createEventHandler(queryClient) {
  const staleKeys = new Set();

  function refetchStaleKeys() {
    staleKeys.forEach((key) => refetchQueries(queryClient, [key]));
    staleKeys.clear();
  }

  function markStale(key) {
    if (staleKeys.size === 0) setTimeout(refetchStaleKeys, REFETCH_INTERVAL);
    staleKeys.add(key);
  }

  return function handleEvent(event) {
    STALE_KEYS[event.type]?.forEach(markStale);
    if (event.type === 'booking') {
      patchAvailability(queryClient, event);
      if (event.colleague) markStale('people');
    }
  };
}
