import { defineConfig } from '@playwright/test';
import path from 'node:path';

import { launchOptions, PHONE } from './test/e2e/frame/browser';
import { RUN_FOLDER } from './test/e2e/frame/folders';

export default defineConfig({
  testDir: 'test/e2e',
  testMatch: '**/*.spec.ts',
  outputDir: path.join(RUN_FOLDER, 'results'),
  globalSetup: './test/e2e/frame/globalSetup.ts',
  forbidOnly: Boolean(process.env.CI),
  // On a busy machine expo-router can take its own `history.go` for a press on Back (expo/expo#50374).
  retries: 1,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000, toPass: { timeout: 15_000 } },
  use: { ...PHONE, launchOptions: launchOptions(), actionTimeout: 30_000, screenshot: 'only-on-failure' },
});
