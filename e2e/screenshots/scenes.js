import path from 'node:path';
import { expect, test as baseTest } from '../support/fixtures';
import { PLAN_PATH, createOffice } from '../support/office';
import { getBerlinTime } from '../../test/fixtures';

export { expect };

const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots');
const ANIMATION_DURATION = 700;

// The status bar and home indicator of a large and of a small phone.
const SAFE_AREA_INSETS = { 'en-390': { top: 47, bottom: 34 }, 'de-320': { top: 20, bottom: 0 } };

/** The end-to-end fixtures on a server that also has the demo office, at 09:37 in Berlin. */
export const test = baseTest.extend({
  hasDemoData: [true, { scope: 'worker', option: true }],

  server: async ({ workerServer }, use) => {
    await workerServer.setClock(getBerlinTime('09:37'));
    await use(workerServer);
  },

  office: async ({ server }, use) => use(await createOffice(server, { planPath: PLAN_PATH })),

  openApp: async ({ openApp }, use, { project }) => {
    await use((member, { prepare, ...options } = {}) =>
      openApp(member, {
        ...options,
        async prepare(page) {
          const session = await page.context().newCDPSession(page);
          const insets = SAFE_AREA_INSETS[project.name];
          await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
          await prepare?.(page);
        },
      }),
    );
  },

  /** `capture(page, name)` writes `screenshots/<project>/<name>.png`. */
  capture: async ({ locale, viewport }, use) => {
    const directory = path.join(OUTPUT_DIRECTORY, `${locale.slice(0, 2)}-${viewport.width}`);
    await use(async (page, name) => {
      await page.waitForTimeout(ANIMATION_DURATION);
      await page.screenshot({ path: path.join(directory, `${name}.png`) });
    });
  },
});

/** Returns a `prepare` function that never answers requests whose path matches `pattern`. */
export function stallRequests(pattern) {
  return (page) => routeRequests(page, pattern, () => {});
}

/** Returns a `prepare` function that answers requests whose path matches `pattern` with `code`. */
export function failRequests(pattern, { status = 503, code = 'service_unavailable' } = {}) {
  const response = {
    status,
    headers: { 'Access-Control-Allow-Origin': '*' },
    json: { code, message: `The scene answers with status ${status}` },
  };
  return (page) => routeRequests(page, pattern, (route) => route.fulfill(response));
}

function routeRequests(page, pattern, handleRoute) {
  return page.route(
    (url) => pattern.test(url.pathname),
    (route) => (route.request().resourceType() === 'fetch' ? handleRoute(route) : route.fallback()),
  );
}
