import { defineConfig } from '@playwright/test';

import { findChromium } from './support/chromium';

export default defineConfig({
  globalSetup: './support/globalSetup.ts',
  outputDir: '../test-results',
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  // Each failure restarts the worker and its server, so a broken build stops early.
  maxFailures: process.env.CI ? 10 : 3,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  reportSlowTests: null,
  use: {
    launchOptions: { executablePath: findChromium(), args: ['--disable-gpu'] },
    viewport: {
      width: Number(process.env.VIEWPORT_WIDTH ?? 390),
      height: Number(process.env.VIEWPORT_HEIGHT ?? 844),
    },
    // An English phone in another timezone: the app must still use Arabic and the school's time.
    locale: 'en-US',
    timezoneId: 'America/New_York',
    contextOptions: { reducedMotion: 'reduce' },
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'flows', testDir: 'flows' },
    { name: 'screens', testDir: 'screens', testMatch: '*.ts' },
  ],
});
