import { defineConfig } from '@playwright/test';

import { CHROMIUM_ARGUMENTS, findChromium } from './scripts/support/launchChromium';

export default defineConfig({
  testDir: 'test/browser',
  testMatch: '*.spec.ts',
  globalSetup: './test/browser/servePreview.ts',
  forbidOnly: Boolean(process.env.CI),
  workers: 1,
  reporter: 'list',
  // The WebAssembly engines can take a minute per page on a busy machine.
  timeout: 300_000,
  expect: { timeout: 30_000 },
  use: {
    // Set by the global setup, before the worker process loads this file.
    baseURL: process.env.PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium(), args: CHROMIUM_ARGUMENTS },
  },
});
