import { useEffect } from 'react';
import { useServices } from '../context/ServicesContext';
import { useConnectionStore } from '../stores/connectionStore';
import { useAnnouncement } from './useAnnouncement';
import { useApi } from './useApi';
import { useIsAppActive } from './useIsAppActive';
import { useIsOnline } from './useIsOnline';
import { useTranslation } from './useTranslation';

const PROBE_INTERVAL = 4000;

// The client marks the app online or offline after every request, so the result is not needed.
const probeServer = (api) => api.get('/health').catch(() => {});

/** Goes offline with the phone's network and probes the server until it answers again. */
export function useConnectionMonitor() {
  const api = useApi();
  const { network } = useServices();
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isAppActive = useIsAppActive();
  useAnnouncement(!isOnline && t('common.offline.title'));

  useEffect(() => {
    const { markOffline } = useConnectionStore.getState();
    return network.subscribe((isConnected) => (isConnected ? probeServer(api) : markOffline()));
  }, [api, network]);

  // The system cancels requests in the background, which marks the app offline.
  useEffect(() => {
    if (isAppActive && !useConnectionStore.getState().isOnline) probeServer(api);
  }, [api, isAppActive]);

  useEffect(() => {
    if (isOnline || !isAppActive) return undefined;
    const timer = setInterval(() => probeServer(api), PROBE_INTERVAL);
    return () => clearInterval(timer);
  }, [api, isOnline, isAppActive]);
}
