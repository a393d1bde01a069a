import { connectSocket } from './socket';

function connect() {
  const sockets = [];
  const callbacks = { onReady: jest.fn(), onEvent: jest.fn(), onDisconnect: jest.fn() };
  const network = {
    apiUrl: 'https://example.com',
    createSocket(url) {
      sockets.push({ url, send: jest.fn(), close: jest.fn() });
      return sockets.at(-1);
    },
  };
  const disconnect = connectSocket({ network, token: 'token-1', orgId: 'org-1', ...callbacks });
  const receiveEvent = (event) => sockets.at(-1).onmessage({ data: JSON.stringify(event) });
  return { sockets, disconnect, receiveEvent, ...callbacks };
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(1);
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

test('the token is sent in the first message, not in the URL', () => {
  const [socket] = connect().sockets;
  socket.onopen();
  expect(socket.url).toBe('wss://example.com/ws');
  expect(socket.send).toHaveBeenCalledWith('{"token":"token-1","orgId":"org-1"}');
});

test('events reach the handler, pings do not', () => {
  const { receiveEvent, onEvent } = connect();
  receiveEvent({ type: 'ping' });
  receiveEvent({ type: 'people' });
  expect(onEvent.mock.calls).toEqual([[{ type: 'people' }]]);
});

test('the delay before reconnecting doubles after each failure', () => {
  const { sockets } = connect();
  const delays = Array.from({ length: 3 }, () => {
    const closedAt = Date.now();
    sockets.at(-1).onclose();
    jest.advanceTimersToNextTimer();
    return Date.now() - closedAt;
  });
  expect(delays).toEqual([1000, 2000, 4000]);
});

test('a silent connection is replaced', () => {
  const { sockets, receiveEvent } = connect();
  receiveEvent({ type: 'ready' });
  jest.advanceTimersByTime(61_000);
  expect(sockets).toHaveLength(2);
});

test('no connection opens after disconnecting', () => {
  const { sockets, disconnect } = connect();
  sockets[0].onclose();
  disconnect();
  jest.runAllTimers();
  expect(sockets).toHaveLength(1);
});
