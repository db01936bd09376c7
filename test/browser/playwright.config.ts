import { defineConfig } from '@playwright/test';
import { LAUNCH_OPTIONS, PHONE_VIEWPORT } from './support/chromium';

export default defineConfig({
  outputDir: '../../test-results',
  fullyParallel: true,
  workers: 3,
  retries: 0,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    launchOptions: LAUNCH_OPTIONS,
    viewport: PHONE_VIEWPORT,
    timezoneId: 'America/New_York',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
  },
});
