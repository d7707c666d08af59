import { defineConfig } from '@playwright/test';

import { findChromiumPath } from './scripts/chromiumPath';

const PORT = 8090;
const baseURL = `http://localhost:${PORT}`;

// Journeys need React's development warnings; screenshots must not show its error overlay.
const bundleOption = process.env.SCREENSHOT_DIRECTORY ? '--no-dev' : '';

export default defineConfig({
  timeout: 240_000,
  expect: { timeout: 20_000 },
  fullyParallel: true,
  reporter: 'list',
  webServer: {
    command: `npm run dev -- --localhost --port ${PORT} ${bundleOption}`,
    url: baseURL,
    // CI turns off Metro's reloading on file changes.
    env: { CI: '1' },
    timeout: 120_000,
  },
  use: {
    baseURL,
    actionTimeout: 30_000,
    viewport: { width: 390, height: 844 },
    deviceScaleFactor: 2,
    locale: 'en-GB',
    timezoneId: 'Europe/Berlin',
    launchOptions: { executablePath: findChromiumPath() },
  },
  projects: [
    { name: 'journeys', testMatch: 'e2e/journeys.spec.ts' },
    { name: 'screenshots-light', testDir: 'e2e/screenshots', use: { colorScheme: 'light' } },
    { name: 'screenshots-dark', testDir: 'e2e/screenshots', use: { colorScheme: 'dark' } },
    {
      name: 'screenshots-german',
      testDir: 'e2e/screenshots',
      use: { locale: 'de-DE', viewport: { width: 320, height: 640 } },
    },
  ],
});
