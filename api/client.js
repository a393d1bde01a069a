import createClient from 'openapi-fetch';
import { ApiError } from './ApiError';

export const REQUEST_TIMEOUT = 15_000;
const HEALTH_PATH = '/health';
const HEALTH_TIMEOUT = 5000;

/** @typedef {import('./schema').components['schemas']} Schemas */

/**
 * Creates the HTTP client of one session and organisation. Its methods take openapi-fetch's
 * options, resolve with the response body and reject with an `ApiError`.
 */
export function createApi({ network, token, orgId, onResponse, onUnreachable, onUnauthenticated }) {
  const headers = {
    ...(token && { Authorization: `Bearer ${token}` }),
    ...(orgId && { 'X-Org-Id': orgId }),
  };

  /** @type {import('openapi-fetch').Client<import('./schema').paths>} */
  const client = createClient({ baseUrl: network.apiUrl, fetch: network.fetch, headers });

  function createUnreachableError(message) {
    onUnreachable();
    return new ApiError({ code: 'unreachable', message });
  }

  /** Returns the error for a response with an error `status` and the parsed `body`. */
  function createResponseError(status, body) {
    // A body without a code comes from a proxy or a captive portal, not from the server.
    if (!body?.code) {
      return status === 413
        ? new ApiError({ code: 'payload_too_large', message: 'Proxy returned status 413' }, status)
        : createUnreachableError(`Status ${status} without an error code`);
    }
    if (status === 401) onUnauthenticated();
    return new ApiError(body, status);
  }

  /** Tells a slow request from a network that drops packets, where every request times out. */
  function checkReachability() {
    sendRequest('GET', HEALTH_PATH, { timeout: HEALTH_TIMEOUT }).catch((error) => {
      if (error.code === 'timeout') onUnreachable();
    });
  }

  async function sendWithTimeout(method, path, { timeout = REQUEST_TIMEOUT, ...options }) {
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), timeout);
    try {
      return await client.request(method, path, { ...options, signal: controller.signal });
    } catch (error) {
      const request = `${method} ${path}`;
      if (!controller.signal.aborted)
        throw createUnreachableError(`${request} failed: ${error.message}`);
      if (path !== HEALTH_PATH) checkReachability();
      throw new ApiError({ code: 'timeout', message: `${request} took more than ${timeout} ms` });
    } finally {
      clearTimeout(timer);
    }
  }

  async function sendRequest(method, path, options = {}) {
    const { data, error, response } = await sendWithTimeout(method, path, options);
    const serverTime = response.headers.get('X-Server-Time');
    if (serverTime) onResponse(Date.parse(serverTime));
    if (!response.ok) throw createResponseError(response.status, error);
    return data;
  }

  return {
    headers,
    createResponseError,
    createUnreachableError,
    resolveUrl: (path) => network.apiUrl + path,
    get: (path, options) => sendRequest('GET', path, options),
    post: (path, options) => sendRequest('POST', path, options),
    put: (path, options) => sendRequest('PUT', path, options),
    patch: (path, options) => sendRequest('PATCH', path, options),
    delete: (path, options) => sendRequest('DELETE', path, options),
  };
}
