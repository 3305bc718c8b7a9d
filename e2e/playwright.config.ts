import { defineConfig } from '@playwright/test';
import { CHROMIUM } from './support/chromium';

// Acceptance checks run at both sizes. The rest run once, to keep the suite short.
const BOTH_SIZES = /check \d+:/;
const DESK_FILES = '(offline|printing|staff|tour|updating)\\.spec';
const ON_A_COMPUTER = new RegExp(`${DESK_FILES}|a gun`);
// Whatever is left, so that a new file cannot go unrun.
const ON_A_PHONE = new RegExp(`^(?!.*${DESK_FILES})`);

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
      grep: [BOTH_SIZES, ON_A_PHONE],
      use: { viewport: { width: 360, height: 740 }, hasTouch: true, isMobile: true },
    },
    {
      name: 'desktop',
      grep: [BOTH_SIZES, ON_A_COMPUTER],
      use: { viewport: { width: 1280, height: 800 } },
    },
  ],
});
