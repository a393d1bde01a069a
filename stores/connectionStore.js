import { MINUTE } from '../utils/time';
import { createPersistedStore } from './createPersistedStore';

/** Whether the server is reachable, and the minute in which it last sent anything. */
export const useConnectionStore = createPersistedStore(
  (set, get) => ({
    isOnline: true,
    updatedAt: null,
    markOffline: () => set({ isOnline: false }),
    markOnline(serverTime) {
      const updatedAt = serverTime - (serverTime % MINUTE);
      if (!get().isOnline || get().updatedAt !== updatedAt) set({ isOnline: true, updatedAt });
    },
  }),
  { name: 'floorspot.connection', version: 1, partialize: ({ updatedAt }) => ({ updatedAt }) },
);
