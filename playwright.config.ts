import { defineConfig } from '@playwright/test';
import { PHONE } from './scripts/browser';
import { findChromium } from './scripts/stack/prerequisites';
import { urlOf } from './scripts/stack/target';

export default defineConfig({
  testDir: 'tests/e2e',
  // Tests share a database, and skip its time.
  workers: 1,
  timeout: 240_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: urlOf('app'),
    viewport: PHONE,
    locale: 'en-GB',
    timezoneId: 'Europe/Paris',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
});
