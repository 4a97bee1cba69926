import { defineConfig } from '@playwright/test';
import { MINUTE, SECOND } from '@storm/core/time';
import { LAUNCH, PHONE } from './browser.ts';

const STEP_MS = 30 * SECOND;

export default defineConfig({
  outputDir: '../test-results',
  reporter: 'list',
  fullyParallel: true,
  workers: process.env.CI ? 2 : 1,
  // Software WebGL on a busy machine can miss a deadline. A test that needs its retry is reported as flaky.
  retries: process.env.CI ? 2 : 0,
  forbidOnly: Boolean(process.env.CI),
  // No step waits longer than STEP_MS, so a broken test and its retries cost minutes, and CI ends within 20.
  globalTimeout: process.env.CI ? 14 * MINUTE : 0,
  timeout: 3 * MINUTE,
  expect: { timeout: STEP_MS, toPass: { timeout: STEP_MS } },
  use: {
    ...PHONE,
    launchOptions: LAUNCH,
    actionTimeout: STEP_MS,
    navigationTimeout: STEP_MS,
    screenshot: 'only-on-failure',
    serviceWorkers: 'block',
  },
});
