import { defineConfig } from '@playwright/test';
import { MINUTE, SECOND } from '@storm/core/time';
import { LAUNCH, PHONE } from './browser.ts';

const STEP_MS = 30 * SECOND;

export default defineConfig({
  outputDir: '../test-results',
  reporter: 'list',
  fullyParallel: true,
  workers: process.env.CI ? 2 : 1,
  forbidOnly: Boolean(process.env.CI),
  // No step waits longer than STEP_MS, so broken tests cost minutes, and CI ends within 30.
  globalTimeout: process.env.CI ? 20 * MINUTE : 0,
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
