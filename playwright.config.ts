import { defineConfig } from '@playwright/test';

import { findChromium } from './scripts/findChromium';

const port = Number(process.env.PREVIEW_PORT ?? 8090);

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  workers: 2,
  timeout: 120_000,
  reporter: 'line',
  use: {
    baseURL: `http://127.0.0.1:${port}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    actionTimeout: 10_000,
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: { executablePath: findChromium(), args: ['--disable-gpu'] },
  },
  projects: [
    // A reused context is emptied between tests, and keeps the compiled bundle.
    { name: 'tests', testIgnore: 'screenshots.spec.ts', use: { reuseContext: true } },
    { name: 'screenshots', testMatch: 'screenshots.spec.ts' },
  ],
  webServer: { command: `npm run serve:preview -- --port ${port}`, port },
});
