import { defineConfig } from '@playwright/test';
import { findChromium } from './dev/stack/prerequisites';
import { readStackLayout } from './dev/stack/stackLayout';

/** The tests need a running stack: that of `npm test`, or that of `npm run dev`. */
export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 150_000,
  expect: { timeout: 30_000 },
  reporter: 'list',
  use: {
    baseURL: readStackLayout(process.env).previewUrl,
    viewport: { width: 390, height: 844 },
    colorScheme: 'dark',
    locale: 'en-GB',
    permissions: ['clipboard-read', 'clipboard-write'],
    actionTimeout: 45_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(process.env),
      // Hinting makes text about 5% wider than on a phone.
      args: ['--font-render-hinting=none'],
    },
  },
  projects: [
    { name: 'e2e', testMatch: '*.spec.ts' },
    {
      name: 'screenshots',
      testMatch: 'screenshots/*.capture.ts',
      timeout: 600_000,
      use: { deviceScaleFactor: 2 },
    },
  ],
});
