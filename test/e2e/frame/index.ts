/* eslint-disable no-empty-pattern -- Playwright requires a fixture to destructure its first parameter. */
import { test as base, expect } from '@playwright/test';
import { writeFile } from 'node:fs/promises';

import { startFakeServer, type FakeServer } from '../../fakeServer';
import { App } from './app';
import { startRealServer, type RealServer } from './realServer';
import { startSite, type Site } from './site';

interface TestFixtures {
  /** Which server the app talks to: `test.use({ backend: 'real' })`. */
  backend: 'fake' | 'real';
  fakeServer: FakeServer;
  site: Site;
  /** A fresh install, open on Home. */
  app: App;
  /** Uncaught errors of the page. Any that is left here at the end fails the test. */
  pageErrors: Error[];
}

export const test = base.extend<TestFixtures, { realServer: () => Promise<RealServer> }>({
  backend: ['fake', { option: true }],

  // Starts with the first test that needs it, and serves the rest of the worker's tests.
  realServer: [
    async ({}, provide) => {
      let started: Promise<RealServer> | undefined;
      await provide(() => (started ??= startRealServer()));
      await (await started)?.stop();
    },
    { scope: 'worker' },
  ],

  async fakeServer({}, provide) {
    const server = await startFakeServer();
    await provide(server);
    await server.close();
  },

  site: [
    async ({ backend, fakeServer, realServer }, provide, testInfo) => {
      const server = backend === 'real' ? await realServer() : fakeServer;
      const site = await startSite(server.url);
      await provide(site);
      site.close();
      if ('output' in server && testInfo.status !== testInfo.expectedStatus) {
        const logPath = testInfo.outputPath('server.log');
        await writeFile(logPath, server.output.join('\n'));
        await testInfo.attach('server log', { path: logPath });
      }
    },
    // In a fresh clone the real server first builds its models.
    { timeout: 600_000 },
  ],

  baseURL: ({ site }, provide) => provide(site.url),

  async app({ page }, provide) {
    await page.goto('/');
    await provide(new App(page));
  },

  pageErrors: [
    async ({ context }, provide) => {
      const errors: Error[] = [];
      context.on('weberror', (event) => errors.push(event.error()));
      await provide(errors);
      expect(errors, 'uncaught errors in the page').toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };
