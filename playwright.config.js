const { defineConfig } = require('@playwright/test');

const { findChromium } = require('./e2e/support/findChromium');

module.exports = defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/support/servePreview.js',
  fullyParallel: true,
  // The default, half of the cores, leaves a two-core CI machine with one worker.
  workers: process.env.CI ? '100%' : undefined,
  forbidOnly: true,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'UTC',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'flows', testMatch: '*.spec.js' },
    // The same files run twice over: `screenshots` also saves the pictures.
    { name: 'accessibility', testMatch: '*.screens.js', timeout: 180_000 },
    { name: 'screenshots', testMatch: '*.screens.js', timeout: 300_000 },
    { name: 'benchmark', testMatch: '*.benchmark.js', timeout: 300_000 },
  ],
});
