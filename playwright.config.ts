import { defineConfig } from '@playwright/test';
import { CHROMIUM_LAUNCH_OPTIONS } from './e2e/support/chromium';

export default defineConfig({
  globalSetup: './e2e/support/globalSetup.ts',
  fullyParallel: true,
  forbidOnly: true,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    actionTimeout: 20_000,
    launchOptions: CHROMIUM_LAUNCH_OPTIONS,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'America/Chicago',
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'flows', testDir: 'e2e/flows' },
    // Needs REFERENCE_DATA_DIR.
    { name: 'reference', testDir: 'e2e/reference' },
    { name: 'screenshots', testDir: 'e2e/screenshots', timeout: 240_000 },
    { name: 'bench', testDir: 'bench/screens', testMatch: '*.bench.ts', timeout: 900_000 },
  ],
});
