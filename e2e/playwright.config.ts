import { defineConfig } from '@playwright/test';
import { LAUNCH, PHONE } from './browser.ts';

export default defineConfig({
  outputDir: '../test-results',
  reporter: 'list',
  fullyParallel: true,
  workers: process.env.CI ? 2 : 1,
  // Software WebGL on a busy machine can miss a deadline. A test that needs its retry is reported as flaky.
  retries: process.env.CI ? 2 : 0,
  forbidOnly: Boolean(process.env.CI),
  timeout: 300_000,
  expect: { timeout: 30_000 },
  use: {
    ...PHONE,
    launchOptions: LAUNCH,
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    serviceWorkers: 'block',
  },
});
