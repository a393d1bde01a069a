const { existsSync } = require('node:fs');
const path = require('node:path');
const { defineConfig } = require('@playwright/test');

// The headless shell comes first, because it opens a page with less CPU time.
const CHROMIUM_NAMES = ['chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome'];
// Chromium would load these pages of its own toolbar for every test, which doubles the start-up time.
const TOOLBAR_FEATURES = [
  'InitialWebUI',
  'PreloadTopChromeWebUI',
  'WebUIOmniboxAimPopup',
  'WebUIOmniboxFullPopup',
  'WebUIOmniboxPopup',
];
// A test's page closes before V8's optimising compilers would repay their CPU time.
const V8_FLAGS = '--no-opt --no-maglev';
const EXPORT_PORT = process.env.E2E_PREVIEW_PORT ?? '8390';

function findChromium() {
  const directories = process.env.PATH.split(path.delimiter);
  const executablePath = CHROMIUM_NAMES.flatMap((name) =>
    directories.map((directory) => path.join(directory, name)),
  ).find(existsSync);
  if (!executablePath) throw new Error('Chromium is not on PATH; set CHROMIUM_PATH');
  return executablePath;
}

/** Exports and serves the preview, unless PREVIEW_URL names one that is already running. */
const previewServer = {
  command: `npm run export:preview && sirv dev/dist --single --quiet --port ${EXPORT_PORT}`,
  cwd: __dirname,
  port: Number(EXPORT_PORT),
  timeout: 600_000,
};

module.exports = defineConfig({
  testDir: 'e2e',
  testMatch: '*.spec.js',
  fullyParallel: true,
  workers: 2,
  retries: 0,
  forbidOnly: Boolean(process.env.CI),
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  webServer: process.env.PREVIEW_URL ? undefined : previewServer,
  use: {
    baseURL: process.env.PREVIEW_URL ?? `http://localhost:${EXPORT_PORT}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/Berlin',
    // Animations are drawn in software. The booking and Map tests turn them on again.
    reducedMotion: 'reduce',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? findChromium(),
      args: [
        '--disable-quic',
        '--disable-gpu',
        `--disable-features=${TOOLBAR_FEATURES}`,
        `--js-flags=${V8_FLAGS}`,
      ],
    },
  },
});
