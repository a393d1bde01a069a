import { createPersistedStore } from './createPersistedStore';

// Smaller differences are network latency, not a wrong clock.
const OFFSET_TOLERANCE = 2000;

/** The server's clock: `offset` corrects the phone's, and `now` is its value at the last tick. */
export const useClockStore = createPersistedStore(
  (set, get) => ({
    offset: 0,
    now: Date.now(),
    updateNow: () => set({ now: getServerTime() }),
    synchroniseClock(serverTime) {
      const offset = serverTime - Date.now();
      if (Math.abs(offset - get().offset) > OFFSET_TOLERANCE) set({ offset, now: serverTime });
    },
  }),
  { name: 'floorspot.clock', version: 1, partialize: ({ offset }) => ({ offset }) },
);

export function getServerTime() {
  return Date.now() + useClockStore.getState().offset;
}
