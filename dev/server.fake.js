const API_URL = 'http://floorspot.test';

/** Thrown by a route handler to answer with an error. */
export class FakeError extends Error {
  constructor(status, code, details) {
    super(`Fake server returned ${status} ${code}`);
    this.status = status;
    this.body = { code, message: this.message, ...details };
  }
}

/** Returns the parameters of `pathname` if it matches `template` (`/floors/{id}`), else null. */
function matchPath(template, pathname) {
  const pattern = new RegExp(`^${template.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`);
  const match = pattern.exec(pathname);
  return match && { ...match.groups };
}

/**
 * An in-memory server for screen tests, and the `network` service that reaches it.
 *
 * `setRoute('GET /floors/{id}', handler)` adds or replaces a route. `handler` is the response body,
 * or a function of `{params, query, body, headers}` that returns one or throws a `FakeError`.
 */
export function createFakeServer({ now, memberships }) {
  const routes = [];
  const sockets = new Set();
  const networkListeners = new Set();

  function findRoute(method, pathname) {
    for (const route of routes) {
      const params = route.method === method && matchPath(route.template, pathname);
      if (params) return { ...route, params };
    }
    throw new FakeError(404, 'not_found');
  }

  function createResponse(status, body) {
    const headers = { 'X-Server-Time': new Date(server.now).toISOString() };
    return new Response(JSON.stringify(body ?? null), { status, headers });
  }

  async function handleRequest(request) {
    if (!server.isReachable) throw new TypeError('The fake server is unreachable');
    const { pathname, searchParams } = new URL(request.url);
    const isJson = request.headers.get('Content-Type') === 'application/json';
    const call = {
      route: `${request.method} ${pathname}`,
      query: Object.fromEntries(searchParams),
      body: isJson ? await request.json() : null,
      headers: request.headers,
    };
    server.requests.push(call);
    try {
      const { handler, params } = findRoute(request.method, pathname);
      const body = typeof handler === 'function' ? await handler({ ...call, params }) : handler;
      return createResponse(200, body);
    } catch (error) {
      if (error instanceof FakeError) return createResponse(error.status, error.body);
      throw error;
    }
  }

  function createSocket() {
    const socket = { send() {}, close: () => sockets.delete(socket) };
    sockets.add(socket);
    return socket;
  }

  const server = {
    now,
    memberships,
    isReachable: true,
    requests: [],

    setRoute(route, handler) {
      const [method, template] = route.split(' ');
      routes.unshift({ method, template, handler });
    },

    /** Returns the received requests for `route`, such as `POST /bookings`. */
    findRequests: (route) => server.requests.filter((request) => request.route === route),

    findIdempotencyKeys: (route) =>
      server.findRequests(route).map(({ headers }) => headers.get('Idempotency-Key')),

    sendEvent(event) {
      sockets.forEach((socket) => socket.onmessage({ data: JSON.stringify(event) }));
    },

    setReachable(isReachable) {
      server.isReachable = isReachable;
      networkListeners.forEach((listener) => listener(isReachable));
    },

    network: {
      apiUrl: API_URL,
      fetch: handleRequest,
      createSocket,
      subscribe(listener) {
        networkListeners.add(listener);
        return () => networkListeners.delete(listener);
      },
    },
  };

  const emptyPage = { items: [], nextCursor: null };
  server.setRoute('GET /health', { status: 'ok' });
  server.setRoute('GET /me', () => ({
    userId: 'user-1',
    email: 'nora@example.com',
    memberships: server.memberships,
  }));
  server.setRoute('POST /auth/logout', null);
  server.setRoute('PUT /device-token', null);
  server.setRoute('GET /buildings', []);
  server.setRoute('GET /bookings', emptyPage);
  server.setRoute('GET /notifications', { ...emptyPage, unreadCount: 0 });
  return server;
}
