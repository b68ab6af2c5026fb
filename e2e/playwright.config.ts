import { defineConfig } from '@playwright/test';
import { findChromium } from './support/find-chromium.ts';

const PREVIEW_PORT = 8190;

/** The address of a preview that is already running, such as the one of `npm run dev`. */
const runningPreviewUrl = process.env.PREVIEW_URL;
const previewUrl = runningPreviewUrl ?? `http://localhost:${PREVIEW_PORT}`;

export const DATABASE_GLOBAL_SETUP = '../apps/server/test/global-setup.ts';

export default defineConfig({
  testDir: 'tests',
  globalSetup: DATABASE_GLOBAL_SETUP,
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: previewUrl,
    viewport: { width: 390, height: 844 },
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: ['--disable-gpu', '--disable-quic', '--font-render-hinting=none'],
    },
  },
  webServer: runningPreviewUrl
    ? undefined
    : {
        command: `npx expo export --platform web --no-minify && npx expo serve --port ${PREVIEW_PORT}`,
        cwd: '../dev/mobile',
        env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
        url: previewUrl,
        timeout: 600_000,
      },
});
