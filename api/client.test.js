import { FakeError, createFakeServer } from '../dev/server.fake';
import { NOW } from '../test/fixtures';
import { REQUEST_TIMEOUT, createApi } from './client';

function createClient(networkOverrides) {
  const server = createFakeServer({ now: NOW, memberships: [] });
  const callbacks = {
    onResponse: jest.fn(),
    onUnreachable: jest.fn(),
    onUnauthenticated: jest.fn(),
  };
  const network = { ...server.network, ...networkOverrides };
  const api = createApi({ network, token: 'token-1', orgId: 'org-1', ...callbacks });
  return { api, server, ...callbacks };
}

function refuseHealth(server, ...errorArguments) {
  server.setRoute('GET /health', () => {
    throw new FakeError(...errorArguments);
  });
}

function waitForAbort({ signal }) {
  return new Promise((resolve, reject) =>
    signal.addEventListener('abort', () => reject(signal.reason)),
  );
}

afterEach(() => jest.useRealTimers());

test('a request carries the token and the organisation', async () => {
  const { api, server } = createClient();
  await api.get('/health');
  const [{ headers }] = server.requests;
  expect([headers.get('Authorization'), headers.get('X-Org-Id')]).toEqual([
    'Bearer token-1',
    'org-1',
  ]);
});

test("a response reports the server's time", async () => {
  const { api, onResponse } = createClient();
  await api.get('/health');
  expect(onResponse).toHaveBeenCalledWith(Date.parse(NOW));
});

test('a refusal rejects with its code and details', async () => {
  const { api, server } = createClient();
  refuseHealth(server, 409, 'desk_conflict', { bookingId: 'booking-1' });
  await expect(api.get('/health')).rejects.toMatchObject({
    code: 'desk_conflict',
    details: { bookingId: 'booking-1' },
    isTransient: false,
  });
});

test('a 401 ends the session', async () => {
  const { api, server, onUnauthenticated } = createClient();
  refuseHealth(server, 401, 'unauthenticated');
  await expect(api.get('/health')).rejects.toMatchObject({ status: 401 });
  expect(onUnauthenticated).toHaveBeenCalled();
});

test("a proxy's 401 page counts as unreachable and keeps the session", async () => {
  const fetch = async () => new Response('<h1>Sign in to the Wi-Fi</h1>', { status: 401 });
  const { api, onUnauthenticated } = createClient({ fetch });
  await expect(api.get('/health')).rejects.toMatchObject({ code: 'unreachable' });
  expect(onUnauthenticated).not.toHaveBeenCalled();
});

test('a network failure reports the server as unreachable', async () => {
  const { api, server, onUnreachable } = createClient();
  server.setReachable(false);
  await expect(api.get('/health')).rejects.toMatchObject({ code: 'unreachable' });
  expect(onUnreachable).toHaveBeenCalled();
});

test('a request times out after 15 seconds', async () => {
  jest.useFakeTimers();
  const request = createClient({ fetch: waitForAbort }).api.get('/health');

  jest.advanceTimersByTime(REQUEST_TIMEOUT);

  await expect(request).rejects.toMatchObject({ code: 'timeout', isTransient: true });
});

test.each([
  { network: 'drops every request', stalledUrl: /./, unreachableCount: 1 },
  { network: 'is slow for one route', stalledUrl: /buildings/, unreachableCount: 0 },
])(
  'a timeout on a network that $network reports it as unreachable $unreachableCount times',
  async ({ stalledUrl, unreachableCount }) => {
    jest.useFakeTimers();
    const fetch = (request) =>
      stalledUrl.test(request.url) ? waitForAbort(request) : new Response('{}');
    const { api, onUnreachable } = createClient({ fetch });

    await Promise.allSettled([api.get('/buildings'), jest.runAllTimersAsync()]);

    expect(onUnreachable).toHaveBeenCalledTimes(unreachableCount);
  },
);
