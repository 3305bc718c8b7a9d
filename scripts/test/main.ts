import { availableParallelism } from 'node:os';
import { startScratchCluster } from '../../apps/server/src/testing/cluster';
import { buildServer } from '../build/targets';
import { secondsSince } from '../shell';
import { provideChromium } from './chromium';
import { runSteps, summary } from './steps';

/** Longest first, so that the cores finish together. */
const CHECKS = {
  'core and server tests': 'npx vitest run',
  'native tests': 'npm test -w apps/staff',
  build: 'npm run build',
  lint: 'npm run lint',
  types: 'npm run typecheck',
  'import rules': 'npm run lint:imports',
  translations: 'npm run i18n:check -w apps/staff',
  format: 'npm run format:check',
};

/** These wait on screens, so they get the machine to themselves. The tour is among the slow tests. */
const BROWSER_TESTS = { 'browser tests': 'npm run test:e2e -- --grep-invert @tour' };

const start = performance.now();

// Whatever may install a program or ask a question goes first, while it has the terminal.
process.env.CHROMIUM_PATH = await provideChromium();
const cluster = await startScratchCluster();
process.env.TEST_DATABASE_URL = cluster.url;

try {
  await buildServer();
  const results = [
    ...(await runSteps(CHECKS, Math.min(availableParallelism(), 4))),
    ...(await runSteps(BROWSER_TESTS, 1)),
  ];
  console.log(summary(results, secondsSince(start)));
  process.exitCode = results.every(({ passed }) => passed) ? 0 : 1;
} finally {
  await cluster.stop();
}
