import { defineConfig } from '@playwright/test';
import { CHROMIUM } from './dev/chromium';

export default defineConfig({
  testDir: 'test/journeys',
  globalSetup: './test/journeys/support/buildPreview.ts',
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-IE',
    // Far from Paris, so that a day taken from the phone's clock would show.
    timezoneId: 'Pacific/Auckland',
    contextOptions: { reducedMotion: 'reduce' },
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: CHROMIUM,
  },
});
