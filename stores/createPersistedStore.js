import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

export const persistedStores = [];

/**
 * Creates a store that is kept in AsyncStorage. `options` are those of zustand's `persist`; a
 * change to the stored shape increments `version` and adds `migrate`.
 */
export function createPersistedStore(initializer, options) {
  const storage = createJSONStorage(() => AsyncStorage);
  const store = create(persist(initializer, { storage, skipHydration: true, ...options }));
  persistedStores.push(store);
  return store;
}

export function restorePersistedStores() {
  return Promise.all(persistedStores.map((store) => store.persist.rehydrate()));
}
