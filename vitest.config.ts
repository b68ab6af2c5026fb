import { defineConfig } from 'vitest/config';

/** A worker with two server instances holds over 20 of PostgreSQL's default 100 connections. */
const WORKER_COUNT = 3;
const TIMEOUT_MS = 60_000;
const SERVER_GLOBAL_SETUP = 'apps/server/test/global-setup.ts';

/** The Sentry SDK patches globals, so these files cannot share a worker with others. */
const SENTRY_TESTS = 'apps/server/src/adapters/monitoring/*.test.ts';

export default defineConfig({
  test: {
    maxWorkers: WORKER_COUNT,
    testTimeout: TIMEOUT_MS,
    hookTimeout: TIMEOUT_MS,
    projects: [
      {
        extends: true,
        test: {
          name: 'unit',
          include: ['{packages/domain,dev/city-map,dev/mobile}/src/**/*.test.ts'],
          isolate: false,
        },
      },
      {
        extends: true,
        test: {
          name: 'server',
          include: ['{apps,dev}/server/{src,test}/**/*.test.ts'],
          exclude: [SENTRY_TESTS],
          globalSetup: SERVER_GLOBAL_SETUP,
          isolate: false,
        },
      },
      {
        extends: true,
        test: { name: 'monitoring', include: [SENTRY_TESTS], globalSetup: SERVER_GLOBAL_SETUP },
      },
    ],
  },
});
