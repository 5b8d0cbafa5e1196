import { defineConfig } from '@playwright/test';

import { findChromium } from './support/chromium';
import type { Options } from './support/fixtures';

export default defineConfig<Options>({
  outputDir: '../.local/test-results',
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  reporter: 'list',
  timeout: 120_000,
  // The app polls every 5 s, so a change can need two polls to appear.
  expect: { timeout: 20_000 },
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    // Not the homes' zone, so that a time shown in the phone's zone fails its test.
    timezoneId: 'Asia/Tokyo',
    contextOptions: { reducedMotion: 'reduce' },
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: [
        '--disable-quic',
        '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
      ],
    },
  },
  projects: [
    { name: 'features', testDir: 'features' },
    { name: 'accessibility', testDir: 'screens' },
    {
      name: 'screenshots',
      testDir: 'screens',
      timeout: 300_000,
      use: {
        screenshotDirectory: '../.local/screenshots',
        deviceScaleFactor: 2,
      },
    },
  ],
});
