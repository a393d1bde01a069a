import NetInfo from '@react-native-community/netinfo';

export function createNetwork(apiUrl) {
  if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL must be set when the app is built');

  // Only the server's reachability matters, so NetInfo must not probe a third party's address.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    apiUrl: apiUrl.replace(/\/+$/, ''),
    fetch: (request) => fetch(request),
    createSocket: (url) => new WebSocket(url),
    /** Calls `listener(isConnected)` on each change; returns the function that unsubscribes. */
    subscribe: (listener) =>
      NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
  };
}
