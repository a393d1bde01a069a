import { useCallback, useEffect, useState } from 'react';
import { clearOfflineCache } from '../api/offlineCache';
import { useServices } from '../context/ServicesContext';
import { restorePersistedStores } from '../stores/createPersistedStore';
import { useMapStore } from '../stores/mapStore';
import { cancelPendingActions } from '../stores/overlayStore';
import { useSessionStore } from '../stores/sessionStore';

/** Loads the stored session and preferences, and returns true when they are ready. */
export function useRestoreSession() {
  const { tokenStorage } = useServices();
  const [isRestored, setIsRestored] = useState(false);

  useEffect(() => {
    async function restoreSession() {
      await restorePersistedStores();
      useSessionStore.getState().setToken(await tokenStorage.loadToken());
    }
    // An unreadable keychain leaves the token null, which opens the sign-in screens.
    const finish = () => setIsRestored(true);
    restoreSession().then(finish, finish);
  }, [tokenStorage]);

  return isRestored;
}

/** Returns a function that signs in with the token from `POST /auth/verify`. */
export function useStartSession() {
  const { tokenStorage } = useServices();
  return useCallback(
    async (token) => {
      await tokenStorage.saveToken(token);
      useSessionStore.setState({ token, account: null });
    },
    [tokenStorage],
  );
}

/** Discards the state that belongs to the screens of the open organisation. */
export function resetScreenState() {
  useMapStore.getState().resetMap();
  cancelPendingActions();
}

/** Returns a function that removes the offline copy, downloads and notifications from this phone. */
export function useClearOfficeData() {
  const { files, pushGateway } = useServices();
  return useCallback(
    () => Promise.all([clearOfflineCache(), files.clearDownloads(), pushGateway.clear()]),
    [files, pushGateway],
  );
}

/** Returns a function that removes the session and its data from this phone. */
export function useEndSession() {
  const { tokenStorage } = useServices();
  const clearOfficeData = useClearOfficeData();
  return useCallback(async () => {
    useSessionStore.getState().clearSession();
    resetScreenState();
    await Promise.all([tokenStorage.clearToken(), clearOfficeData()]);
  }, [tokenStorage, clearOfficeData]);
}
