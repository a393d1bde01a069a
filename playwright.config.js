const { existsSync } = require('node:fs');
const path = require('node:path');
const { defineConfig } = require('@playwright/test');

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
// Chromium would load these pages of its own toolbar for every test, which doubles the start-up time.
const TOOLBAR_FEATURES = [
  'InitialWebUI',
  'PreloadTopChromeWebUI',
  'WebUIOmniboxAimPopup',
  'WebUIOmniboxFullPopup',
  'WebUIOmniboxPopup',
];
const EXPORT_PORT = process.env.E2E_PREVIEW_PORT ?? '8390';

function findChromium() {
  const executablePath = process.env.PATH.split(path.delimiter)
    .flatMap((directory) => CHROMIUM_NAMES.map((name) => path.join(directory, name)))
    .find(existsSync);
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
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? findChromium(),
      args: ['--disable-quic', '--disable-gpu', `--disable-features=${TOOLBAR_FEATURES}`],
    },
  },
});
