import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { chromiumOptions } from './dev/browser/chromium';
import { DEV_SITE_PORT } from './dev/stack';

export default defineConfig({
  testDir: 'test/e2e',
  outputDir: '.local/test/results',
  fullyParallel: true,
  workers: Math.max(2, Math.min(availableParallelism() - 1, 4)),
  forbidOnly: Boolean(process.env.CI),
  timeout: 180_000,
  expect: { timeout: 30_000 },
  reporter: 'list',
  use: {
    // Run by hand, the tests use a running `npm run dev`.
    baseURL: process.env.SITE_URL ?? `http://localhost:${DEV_SITE_PORT}`,
    launchOptions: chromiumOptions(),
    viewport: { width: 1280, height: 800 },
    locale: 'en-GB',
    serviceWorkers: 'block',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
});
