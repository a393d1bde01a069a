const OFFLINE_KEY = 'floorspot.dev.isOffline';

/** The browser's network. `setOffline(true)` is flight mode, and lasts across reloads. */
export function createNetwork(apiUrl) {
  const isConnected = () => navigator.onLine && !localStorage.getItem(OFFLINE_KEY);

  return {
    apiUrl,

    fetch: (request) =>
      isConnected() ? fetch(request) : Promise.reject(new TypeError('The network is offline')),

    createSocket: (url) => (isConnected() ? new WebSocket(url) : { close() {} }),

    subscribe(listener) {
      const controller = new AbortController();
      const notifyListener = () => listener(isConnected());
      window.addEventListener('online', notifyListener, { signal: controller.signal });
      window.addEventListener('offline', notifyListener, { signal: controller.signal });
      notifyListener();
      return () => controller.abort();
    },

    setOffline(isOffline) {
      localStorage.setItem(OFFLINE_KEY, isOffline ? 'true' : '');
      window.dispatchEvent(new Event(isOffline ? 'offline' : 'online'));
    },
  };
}
