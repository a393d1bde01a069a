import { create } from 'zustand';

/** The number of mounted forms and editors that hold unsaved input. */
const useUnsavedInputStore = create(() => ({ formCount: 0 }));

export function changeUnsavedFormCount(difference) {
  useUnsavedInputStore.setState(({ formCount }) => ({ formCount: formCount + difference }));
}

export function hasUnsavedInput() {
  return useUnsavedInputStore.getState().formCount > 0;
}
