import { test as base, expect } from '@playwright/test';

import { Backend } from './Backend';
import { Phone } from './Phone';
import { serveWebBuild } from './webBuild';

interface TestFixtures {
  /** Shared by the tests of one file; the next file gets a new database. */
  backend: Backend;
  phone: Phone;
  /** For flows between two users. */
  secondPhone: Phone;
}

interface WorkerFixtures {
  appUrl: string;
  currentFile: { name?: string; backend?: Backend };
}

const BACKEND_TIMEOUT_MS = 240_000;

export const test = base.extend<TestFixtures, WorkerFixtures>({
  appUrl: [
    async ({}, provide) => {
      const { url, server } = await serveWebBuild();
      await provide(url);
      server.close();
    },
    { scope: 'worker' },
  ],

  currentFile: [
    async ({}, provide) => {
      const currentFile: WorkerFixtures['currentFile'] = {};
      await provide(currentFile);
      await currentFile.backend?.stop();
    },
    { scope: 'worker', timeout: BACKEND_TIMEOUT_MS },
  ],

  backend: [
    async ({ currentFile }, provide, { titlePath: [fileName] }) => {
      if (!currentFile.backend || currentFile.name !== fileName) {
        await currentFile.backend?.stop();
        currentFile.name = fileName;
        currentFile.backend = new Backend();
        await currentFile.backend.start();
      }
      await provide(currentFile.backend);
    },
    { timeout: BACKEND_TIMEOUT_MS },
  ],

  phone: async ({ backend, page, appUrl }, provide) => {
    const phone = new Phone(page, backend, appUrl);
    await provide(phone);
    expect(phone.pageErrors, 'uncaught errors in the app').toEqual([]);
  },

  secondPhone: async ({ backend, browser, appUrl }, provide) => {
    const page = await browser.newPage();
    const phone = new Phone(page, backend, appUrl);
    await provide(phone);
    await page.close();
    expect(phone.pageErrors, 'uncaught errors in the app').toEqual([]);
  },
});

export { expect };
