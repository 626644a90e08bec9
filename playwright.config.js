const { defineConfig } = require('@playwright/test');

const { getLaunchOptions, PHONE_CONTEXT_OPTIONS } = require('./test/browser/support/chromium');

// Playwright empties outputDir on start, so concurrent runs need one each. Workers inherit the variable.
process.env.TEST_RUN_ID ??= String(process.pid);

module.exports = defineConfig({
  testDir: 'test/browser',
  testMatch: '**/*.spec.js',
  globalSetup: './test/browser/support/global-setup.js',
  outputDir: `build/test-results/${process.env.TEST_RUN_ID}`,
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 60_000,
  expect: { timeout: 10_000 },
  reporter: 'list',
  use: {
    ...PHONE_CONTEXT_OPTIONS,
    baseURL: process.env.PREVIEW_URL,
    launchOptions: getLaunchOptions(),
    screenshot: 'only-on-failure',
  },
});
