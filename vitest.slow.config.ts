import { defineConfig } from 'vitest/config';

const SOURCES = '{apps/*/src,packages/*/src,scripts}';

const withDatabase = { globalSetup: ['apps/server/src/testing/cluster.ts'] };

function project(name: string, include: string, options = {}) {
  const patience = { testTimeout: 900_000, hookTimeout: 900_000 };
  return { test: { name, include: [include], ...patience, ...options } };
}

export default defineConfig({
  test: {
    // Each of these tests keeps every core busy.
    fileParallelism: false,
    projects: [
      project('faults', `${SOURCES}/**/*.slow.test.ts`, withDatabase),
      // Short here. `npm run drill` sets DRILL=full, which each drill reads.
      project('drills', `${SOURCES}/**/*.drill.test.ts`, withDatabase),
      project('native', 'apps/staff/checks/**/*.slow.test.ts'),
    ],
  },
});
