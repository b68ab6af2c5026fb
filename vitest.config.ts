import { defineConfig } from 'vitest/config';

const DATABASE_TEST_TIMEOUT_MS = 60_000;

export default defineConfig({
  test: {
    projects: [
      { test: { name: 'domain', include: ['packages/domain/**/*.test.ts'], isolate: false } },
      {
        test: {
          name: 'map',
          include: ['dev/city-map/**/*.test.ts', 'dev/mobile/src/map/*.test.ts'],
          isolate: false,
        },
      },
      {
        test: {
          name: 'server',
          include: ['apps/server/**/*.test.ts', 'dev/server/**/*.test.ts'],
          globalSetup: 'apps/server/test/global-setup.ts',
          testTimeout: DATABASE_TEST_TIMEOUT_MS,
          hookTimeout: DATABASE_TEST_TIMEOUT_MS,
        },
      },
    ],
  },
});
