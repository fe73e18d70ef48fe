import { defineConfig } from '@playwright/test';
import journeys from '../../playwright.config';

export default defineConfig({
  globalSetup: './startDemoBank.ts',
  outputDir: '../../.cache/screenshots',
  fullyParallel: true,
  workers: '100%',
  timeout: 240_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: { ...journeys.use, timezoneId: 'Europe/Paris' },
});
