import { defineConfig } from '@playwright/test';

import { BROWSER_OPTIONS, PHONE_VIEWPORT } from './e2e/support/browser';

const STATIC_PREVIEW_PORT = 8791;

/** Set PREVIEW_URL to use a running `npm run dev` instead of the static build in build/preview. */
const previewUrl = process.env.PREVIEW_URL;

export default defineConfig({
  outputDir: 'build/playwright',
  fullyParallel: true,
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL: previewUrl ?? `http://127.0.0.1:${STATIC_PREVIEW_PORT}`,
    actionTimeout: 20_000,
    viewport: PHONE_VIEWPORT,
    locale: 'en-US',
    launchOptions: BROWSER_OPTIONS,
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testMatch: '*.spec.ts' },
    { name: 'screenshots', testDir: 'e2e/screenshots', testMatch: '*.scenes.ts' },
  ],
  webServer: previewUrl
    ? []
    : [
        {
          command: `sirv build/preview --quiet --host 127.0.0.1 --port ${STATIC_PREVIEW_PORT}`,
          port: STATIC_PREVIEW_PORT,
        },
      ],
});
