import { defineConfig } from '@playwright/test';
import testConfig, { DATABASE_GLOBAL_SETUP } from './playwright.config.ts';
import type { AppOptions } from './support/fixtures.ts';

export default defineConfig<AppOptions>({
  ...testConfig,
  testDir: 'captures',
  testMatch: '*.capture.ts',
  globalSetup: [DATABASE_GLOBAL_SETUP, './support/delete-earlier-captures.ts'],
  use: { ...testConfig.use, deviceScaleFactor: 2 },
  projects: [
    { name: 'en-light', use: { language: 'en', colorScheme: 'light' } },
    { name: 'mn-dark', use: { language: 'mn', colorScheme: 'dark' } },
    {
      name: 'mn-small',
      use: { language: 'mn', colorScheme: 'light', viewport: { width: 360, height: 640 } },
    },
  ],
});
