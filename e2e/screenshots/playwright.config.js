const { defineConfig } = require('@playwright/test');
const baseConfig = require('../../playwright.config');

module.exports = defineConfig({
  ...baseConfig,
  testDir: '.',
  testMatch: '*.scenes.js',
  outputDir: '../../test-results',
  use: { ...baseConfig.use, deviceScaleFactor: 2, reducedMotion: 'no-preference' },
  projects: [
    { name: 'en-390', use: { viewport: { width: 390, height: 844 }, locale: 'en-GB' } },
    { name: 'de-320', use: { viewport: { width: 320, height: 568 }, locale: 'de-DE' } },
  ],
});
