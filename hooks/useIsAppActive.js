import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function subscribeToAppState(listener) {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** False while the app is in the background. */
export function useIsAppActive() {
  return useSyncExternalStore(subscribeToAppState, () => AppState.currentState !== 'background');
}
