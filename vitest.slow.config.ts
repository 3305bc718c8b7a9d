import { defineConfig } from 'vitest/config';

const patience = { testTimeout: 900_000, hookTimeout: 900_000 };

export default defineConfig({
  test: {
    // Each of these tests keeps every core busy.
    fileParallelism: false,
    projects: [
      {
        test: {
          name: 'faults',
          include: ['{apps/*/src,packages/*/src,scripts}/**/*.slow.test.ts'],
          globalSetup: ['apps/server/src/testing/cluster.ts'],
          ...patience,
        },
      },
      { test: { name: 'native', include: ['apps/staff/checks/**/*.slow.test.ts'], ...patience } },
    ],
  },
});
