import { defineConfig } from '@playwright/test';

import { launchOptions } from './test/support/browser/phone.js';

export default defineConfig({
  testDir: 'test/browser',
  globalSetup: './test/support/browser/exportWeb.js',
  fullyParallel: true,
  forbidOnly: true,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: { launchOptions: launchOptions(), actionTimeout: 15_000, screenshot: 'only-on-failure' },
});
