import { defineConfig } from '@playwright/test';

import { BROWSER_OPTIONS, PHONE_VIEWPORT, STATIC_PREVIEW_URL } from './e2e/support/browser';

export default defineConfig({
  outputDir: 'build/playwright',
  fullyParallel: true,
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    // Set PREVIEW_URL to use a running `npm run dev` instead of the static build.
    baseURL: process.env.PREVIEW_URL ?? STATIC_PREVIEW_URL,
    actionTimeout: 20_000,
    viewport: PHONE_VIEWPORT,
    locale: 'en-US',
    launchOptions: BROWSER_OPTIONS,
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testMatch: '*.spec.ts' },
    { name: 'screenshots', testDir: 'e2e/screenshots', testMatch: '*.scenes.ts' },
  ],
});
