const MIN_RECONNECT_DELAY = 1000;
const MAX_RECONNECT_DELAY = 30_000;
// The server pings every 25 s; a longer silence means that the connection is dead.
const SILENCE_TIMEOUT = 60_000;

/**
 * Keeps a WebSocket open until the returned function is called. `onReady` runs after each
 * successful connection and `onDisconnect` after each loss.
 */
export function connectSocket({ network, token, orgId, onReady, onEvent, onDisconnect }) {
  let socket;
  let timer;
  let failureCount = 0;

  function restartTimer(callback, delay) {
    clearTimeout(timer);
    timer = setTimeout(callback, delay);
  }

  function closeSocket() {
    clearTimeout(timer);
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
  }

  function scheduleReconnect() {
    closeSocket();
    const delay = Math.min(MIN_RECONNECT_DELAY * 2 ** failureCount, MAX_RECONNECT_DELAY);
    failureCount += 1;
    // Jitter spreads the reconnections of all phones after a server restart.
    restartTimer(openSocket, delay * (0.5 + Math.random() / 2));
    onDisconnect();
  }

  function handleMessage({ data }) {
    restartTimer(scheduleReconnect, SILENCE_TIMEOUT);
    const event = JSON.parse(data);
    if (event.type === 'ready') {
      failureCount = 0;
      onReady();
    } else if (event.type !== 'ping') {
      onEvent(event);
    }
  }

  function openSocket() {
    socket = network.createSocket(`${network.apiUrl.replace(/^http/, 'ws')}/ws`);
    socket.onopen = () => socket.send(JSON.stringify({ token, orgId }));
    socket.onmessage = handleMessage;
    socket.onclose = scheduleReconnect;
    restartTimer(scheduleReconnect, SILENCE_TIMEOUT);
  }

  openSocket();
  return closeSocket;
}
