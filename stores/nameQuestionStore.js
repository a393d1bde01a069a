import { createPersistedStore } from './createPersistedStore';

/** The memberships whose owner skipped the name question on this phone. */
export const useNameQuestionStore = createPersistedStore(
  (set) => ({
    skippedIds: [],
    skipQuestion: (membershipId) =>
      set(({ skippedIds }) => ({ skippedIds: [...skippedIds, membershipId] })),
  }),
  { name: 'floorspot.nameQuestion', version: 1 },
);
