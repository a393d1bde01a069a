import { createPersistedStore } from './createPersistedStore';

/** Settings of this phone. A null `language` follows the phone's language. */
export const usePreferencesStore = createPersistedStore(
  (set) => ({
    language: null,
    areNotificationsEnabled: true,
    setLanguage: (language) => set({ language }),
    setNotificationsEnabled: (areNotificationsEnabled) => set({ areNotificationsEnabled }),
  }),
  { name: 'floorspot.preferences', version: 1 },
);
