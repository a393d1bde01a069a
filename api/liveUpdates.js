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

function findQueries(queryClient, queryKey) {
  return queryClient.getQueryCache().findAll({ queryKey });
}

/**
 * Refetches the matching queries after their current requests, whose responses may predate the
 * event. Cancelling those instead would starve a slow connection while events keep coming.
 */
async function refetchQueries(queryClient, queryKey) {
  await Promise.allSettled(findQueries(queryClient, queryKey).map((query) => query.promise));
  await queryClient.invalidateQueries({ queryKey }, { cancelRefetch: false });
}

function patchAvailability(queryClient, event) {
  for (const { queryKey, state } of findQueries(queryClient, ['availability', event.floorId])) {
    if (state.data) {
      // The offline copy prefers the floors that were fetched last, and a patch is no fetch.
      const options = { updatedAt: state.dataUpdatedAt };
      queryClient.setQueryData(queryKey, applyBookingEvent(state.data, event), options);
    }
    // The patch replaces neither an outstanding refetch nor a response that is in flight.
    if (state.isInvalidated || state.fetchStatus === 'fetching') {
      refetchQueries(queryClient, queryKey);
    }
  }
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
      // A freed interval names nobody, but it may have been a colleague's desk.
      if (event.colleague || !event.isBusy) markStale('people');
    }
  };
}
