import { createPersistedStore } from './createPersistedStore';

const INITIAL_STATE = {
  /** The floor on the Map, which is also the current floor of the panic button and Find space. */
  floorId: null,
  lastViewedFloorId: null,
  /** The viewed range; null is "now". */
  range: null,
  /** The resource whose sheet is open. */
  selectedResourceId: null,
  /** The latest request to centre the Map: `{resourceId, panicBookingId?}`. */
  focus: null,
};

export const useMapStore = createPersistedStore(
  (set) => ({
    ...INITIAL_STATE,
    selectFloor: (floorId) =>
      set({ floorId, lastViewedFloorId: floorId, selectedResourceId: null, focus: null }),
    setRange: (range) => set({ range }),
    selectResource: (selectedResourceId) => set({ selectedResourceId, focus: null }),
    focusResource: (resource, { shouldOpenSheet = false, range = null, ...details } = {}) =>
      set({
        floorId: resource.floorId,
        lastViewedFloorId: resource.floorId,
        range,
        selectedResourceId: shouldOpenSheet ? resource.id : null,
        focus: { resourceId: resource.id, ...details },
      }),
    resetMap: () => set(INITIAL_STATE),
  }),
  {
    name: 'floorspot.map',
    version: 1,
    partialize: ({ lastViewedFloorId }) => ({ lastViewedFloorId }),
  },
);
