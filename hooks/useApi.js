import { useMemo } from 'react';
import { createApi } from '../api/client';
import { useServices } from '../context/ServicesContext';
import { useClockStore } from '../stores/clockStore';
import { useConnectionStore } from '../stores/connectionStore';
import { selectMembership, useSessionStore } from '../stores/sessionStore';
import { useEndSession } from './useSession';

function recordResponse(serverTime) {
  useClockStore.getState().synchroniseClock(serverTime);
  useConnectionStore.getState().markOnline(serverTime);
}

/** Returns the HTTP client of the current session and organisation. */
export function useApi() {
  const { network } = useServices();
  const token = useSessionStore((state) => state.token);
  const orgId = useSessionStore((state) => selectMembership(state)?.orgId);
  const endSession = useEndSession();

  return useMemo(
    () =>
      createApi({
        network,
        token,
        orgId,
        onResponse: recordResponse,
        onUnreachable: useConnectionStore.getState().markOffline,
        // A late 401 for an earlier session must not end the current one.
        onUnauthenticated: () => token === useSessionStore.getState().token && endSession(),
      }),
    [network, token, orgId, endSession],
  );
}
