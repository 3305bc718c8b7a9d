import { configDefaults, defineConfig } from 'vitest/config';

const SLOW_TESTS = '**/*.{slow,drill}.test.ts';

const withDatabase = {
  globalSetup: ['apps/server/src/testing/cluster.ts'],
  // They share one PostgreSQL and the machine with every other check.
  testTimeout: 120_000,
  hookTimeout: 120_000,
};

function project(name: string, include: string, options = {}) {
  const exclude = [...configDefaults.exclude, SLOW_TESTS];
  return { test: { name, include: [include], exclude, ...options } };
}

export default defineConfig({
  test: {
    projects: [
      project('core', 'packages/core/src/**/*.test.ts', { testTimeout: 30_000 }),
      project('stand-ins', 'packages/stand-ins/src/**/*.test.ts', { testTimeout: 30_000 }),
      project('mall', 'apps/mall/**/*.test.ts'),
      project('server', 'apps/server/src/**/*.test.ts', withDatabase),
      project('staff-data', 'apps/staff/src/**/*.node.test.ts', withDatabase),
      project('scripts', 'scripts/**/*.test.ts', { testTimeout: 30_000 }),
    ],
  },
});
