import { defineConfig } from '@playwright/test';

// These tests need Chromium to print the sheet, but no web build, server or database.
export default defineConfig({
  outputDir: '../../test-results/omr',
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  fullyParallel: true,
  timeout: 600_000,
  reporter: 'list',
  reportSlowTests: null,
});
