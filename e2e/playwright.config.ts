import { defineConfig } from '@playwright/test';
import { CHROMIUM } from './support/chromium';

export default defineConfig({
  testDir: '.',
  outputDir: '../test-results',
  globalSetup: '../apps/server/src/testing/cluster.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: '50%',
  timeout: 90_000,
  expect: { timeout: 10_000 },
  reporter: 'list',
  use: {
    launchOptions: CHROMIUM,
    locale: 'zh-CN',
    // Not the company's zone, so that any use of the device's own shows up.
    timezoneId: 'America/Los_Angeles',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    {
      name: 'phone',
      use: { viewport: { width: 360, height: 740 }, hasTouch: true, isMobile: true },
    },
    { name: 'desktop', use: { viewport: { width: 1280, height: 800 } } },
  ],
});
