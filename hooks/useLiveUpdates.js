import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { createEventHandler } from '../api/liveUpdates';
import { connectSocket } from '../api/socket';
import { useServices } from '../context/ServicesContext';
import { useSessionStore } from '../stores/sessionStore';
import { useMembership } from './useAccount';
import { useIsAppActive } from './useIsAppActive';
import { useIsOnline } from './useIsOnline';
import { useShowNotification } from './usePushDelivery';

/** Keeps the cached queries current through the WebSocket while the app is open and online. */
export function useLiveUpdates() {
  const queryClient = useQueryClient();
  const { network } = useServices();
  const token = useSessionStore((state) => state.token);
  const { orgId } = useMembership();
  const isOnline = useIsOnline();
  const isAppActive = useIsAppActive();
  const showNotification = useEffectEvent(useShowNotification());

  useEffect(() => {
    if (!isOnline || !isAppActive) return undefined;
    const updateCache = createEventHandler(queryClient);
    return connectSocket({
      network,
      token,
      orgId,
      onEvent(event) {
        updateCache(event);
        if (event.type === 'notification') showNotification(event.notification);
      },
      // Events were missed while the socket was closed.
      onReady: () => queryClient.invalidateQueries(),
      // The answer tells a revoked session, a changed membership and a lost network apart.
      onDisconnect: () => queryClient.invalidateQueries({ queryKey: ['me'] }),
    });
  }, [queryClient, network, token, orgId, isOnline, isAppActive]);
}
