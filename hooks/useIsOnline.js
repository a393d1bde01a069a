import { useConnectionStore } from '../stores/connectionStore';

/** False while the phone has no network or the server is unreachable. */
export function useIsOnline() {
  return useConnectionStore((state) => state.isOnline);
}
