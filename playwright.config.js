const { defineConfig } = require('@playwright/test');
const which = require('which');
const { TEST_SEED } = require('./test/testSeed');

const PREVIEW_PORT = 8083;
const EXPORT_DIRECTORY = 'dev/browser/dist';

// E2E_BASE_URL points the tests at a preview that is already running, which skips the export.
const runningPreviewUrl = process.env.E2E_BASE_URL;

const exportedPreview = {
  command: `expo export --platform web dev/browser && sirv ${EXPORT_DIRECTORY} --port ${PREVIEW_PORT} --quiet`,
  port: PREVIEW_PORT,
  timeout: 600_000,
};

module.exports = defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/support/globalSetup.mjs',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  webServer: runningPreviewUrl ? undefined : exportedPreview,
  use: {
    baseURL: runningPreviewUrl ?? `http://localhost:${PREVIEW_PORT}`,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
      args: [`--js-flags=--random-seed=${TEST_SEED}`],
    },
  },
});
