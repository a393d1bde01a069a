import { test as baseTest, expect } from '@playwright/test';
import { getTranslator } from '../../locales';
import { createOffice } from './office';
import { startServer } from './server';
import { getBerlinTime } from '../../test/fixtures';

export { expect };

// Chromium logs every refused or failed request, and tests cause those on purpose.
const NETWORK_MESSAGE = /Failed to load resource|WebSocket connection to/;

function storeSession({ apiUrl, token }) {
  if (localStorage.getItem('floorspot.dev.apiUrl')) return;
  localStorage.setItem('floorspot.dev.apiUrl', apiUrl);
  if (token) localStorage.setItem('floorspot.dev.token', token);
}

export const test = baseTest.extend({
  hasDemoData: [false, { scope: 'worker', option: true }],

  workerServer: [
    async ({ hasDemoData }, use, { parallelIndex }) => {
      const server = await startServer({ workerIndex: parallelIndex, hasDemoData });
      await use(server);
      await server.stop();
    },
    { scope: 'worker', timeout: 150_000 },
  ],

  /** The real server, with its clock frozen at 08:00 in Berlin. */
  server: async ({ workerServer }, use) => {
    await workerServer.setClock(getBerlinTime('08:00'));
    await use(workerServer);
  },

  office: async ({ server }, use) => use(await createOffice(server)),

  t: async ({ locale }, use) => use(getTranslator(locale.slice(0, 2)).t),

  /**
   * `openApp(member, {path, prepare})` returns the page of a new phone, signed in as `member` (or
   * signed out for null). `prepare(page)` runs before loading. A console error fails the test.
   */
  openApp: async ({ browser, server }, use) => {
    const contexts = [];
    const consoleErrors = [];

    await use(async (member, { path = '/', prepare, ...contextOptions } = {}) => {
      const context = await browser.newContext(contextOptions);
      contexts.push(context);
      await context.addInitScript(storeSession, { apiUrl: server.url, token: member?.token });
      const page = await context.newPage();
      page.on('pageerror', (error) => consoleErrors.push(error.stack));
      page.on('console', (message) => {
        const isProblem = message.type() === 'error' && !NETWORK_MESSAGE.test(message.text());
        if (isProblem) consoleErrors.push(message.text());
      });
      await prepare?.(page);
      await page.goto(path);
      return page;
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect(consoleErrors).toEqual([]);
  },
});
