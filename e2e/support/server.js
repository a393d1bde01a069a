import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { expect } from '@playwright/test';

const SERVER_DIRECTORY = path.join(__dirname, '../../server');
const FIRST_PORT = Number(process.env.E2E_API_PORT ?? 8300);

/** Returns `get`, `post`, `put`, `patch` and `delete`, which reject on an error status. */
export function createClient(url, token, orgId) {
  const createMethod = (method) => async (route, body) => {
    const isForm = body instanceof FormData;
    const response = await fetch(url + route, {
      method,
      headers: {
        ...(token && { Authorization: `Bearer ${token}` }),
        ...(orgId && { 'X-Org-Id': orgId }),
        ...(!isForm && { 'Content-Type': 'application/json' }),
      },
      body: isForm ? body : JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok) throw new Error(`${method} ${route} returned ${response.status}: ${text}`);
    return text ? JSON.parse(text) : null;
  };
  return {
    get: createMethod('GET'),
    post: createMethod('POST'),
    put: createMethod('PUT'),
    patch: createMethod('PATCH'),
    delete: createMethod('DELETE'),
    selectOrganisation: (id) => createClient(url, token, id),
  };
}

/** Starts the server's dev entry on a new database. Each worker has its own, and its own clock. */
export async function startServer({ workerIndex, hasDemoData }) {
  const port = FIRST_PORT + workerIndex;
  const databaseUrl = new URL(process.env.DATABASE_URL ?? 'postgresql://');
  databaseUrl.pathname = `/floorspot_e2e_${port}`;
  const option = hasDemoData ? '--reset' : '--empty';
  const serverProcess = spawn('.venv/bin/python', ['-m', 'dev', option], {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, API_PORT: port, DATABASE_URL: databaseUrl.href },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  const url = `http://127.0.0.1:${port}`;
  const client = createClient(url);
  await expect(() => client.get('/health')).toPass({ timeout: 120_000, intervals: [250] });

  async function readCode(email) {
    const [mail] = await client.get(`/dev/mail?to=${encodeURIComponent(email)}`);
    return mail.text.match(/\b\d{6}\b/)[0];
  }

  return {
    ...client,
    url,
    readCode,

    /** Freezes the server's clock at `instant` and runs the jobs that are due. */
    setClock: (instant) => client.put('/dev/clock', { now: new Date(instant).toISOString() }),

    /** Signs in through the API and returns `{email, token, membership}` with a client's methods. */
    async signIn(email) {
      await client.post('/auth/code', { email });
      const { token } = await client.post('/auth/verify', { email, code: await readCode(email) });
      const memberClient = createClient(url, token);
      const { memberships } = await memberClient.get('/me');
      return { ...memberClient, email, token, membership: memberships[0] };
    },

    async stop() {
      serverProcess.kill();
      await once(serverProcess, 'exit');
    },
  };
}
