import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

/** A worker with two server instances holds over 20 of PostgreSQL's default 100 connections. */
const MAX_WORKER_COUNT = 3;
const DATABASE_TEST_TIMEOUT_MS = 60_000;

/** The Sentry SDK patches globals, so these files cannot share a worker with others. */
const SENTRY_TESTS = 'apps/server/src/adapters/monitoring/*.test.ts';

const serverOptions = {
  globalSetup: 'apps/server/test/global-setup.ts',
  testTimeout: DATABASE_TEST_TIMEOUT_MS,
  hookTimeout: DATABASE_TEST_TIMEOUT_MS,
};

export default defineConfig({
  test: {
    maxWorkers: Math.min(availableParallelism(), MAX_WORKER_COUNT),
    projects: [
      {
        test: {
          name: 'unit',
          include: ['{packages/domain,dev/city-map,dev/mobile}/src/**/*.test.ts'],
          isolate: false,
        },
      },
      {
        test: {
          ...serverOptions,
          name: 'server',
          include: ['{apps,dev}/server/{src,test}/**/*.test.ts'],
          exclude: [SENTRY_TESTS],
          isolate: false,
        },
      },
      { test: { ...serverOptions, name: 'monitoring', include: [SENTRY_TESTS] } },
    ],
  },
});
