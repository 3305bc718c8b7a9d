import { spawnSync } from 'node:child_process';
import { createRequire } from 'node:module';
import { provideChromium } from './chromium';

const playwright = createRequire(import.meta.url).resolve('@playwright/test/cli');
const args = ['test', '--config', 'e2e/playwright.config.ts', ...process.argv.slice(2)];

const { status } = spawnSync(process.execPath, [playwright, ...args], {
  stdio: 'inherit',
  env: { ...process.env, CHROMIUM_PATH: await provideChromium() },
});
process.exitCode = status ?? 1;
