import { type City, loadCity, startDevelopmentServer } from '@mobility/dev-server';
import type { Language } from '@mobility/domain';
import { createI18n } from '@mobility/mobile/src/i18n/create-i18n.ts';
import {
  AdjustableClock,
  resetWorkerDatabase,
  type TestServer,
  type UserClient,
} from '@mobility/server/test';
import { test as base, expect, type Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import { expectLabelledControls } from './expect-labelled-controls.ts';
import { type LaunchOptions, launchApp } from './launch-app.ts';

/** Friday 8 January 2027, 17:42 in Ulaanbaatar. */
const FROZEN_TIME = new Date('2027-01-08T09:42:00Z');

export interface AppOptions {
  language: Language;
}

interface AppFixtures {
  /** The development server on the starter data. Its clock moves only with `advanceTime`. */
  server: TestServer;
  /** Opens the app in a new tab, signed in as `user` unless that is null. */
  openApp: (user: UserClient | null, options?: LaunchOptions) => Promise<Page>;
  t: TFunction;
}

export const test = base.extend<AppOptions & AppFixtures, { city: City }>({
  language: ['en', { option: true }],
  locale: ({ language }, use) => use(language),
  contextOptions: { reducedMotion: 'reduce' },
  t: ({ language }, use) => use(createI18n(language).t),

  city: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from it.
    async ({}, use) => use(await loadCity(process.env.CITY_DATA_DIRECTORY)),
    { scope: 'worker' },
  ],

  async server({ city }, use) {
    const databaseUrl = await resetWorkerDatabase();
    const clock = new AdjustableClock({ getTime: () => FROZEN_TIME });
    const server = await startDevelopmentServer(databaseUrl, city, { clock });
    await use(server);
    await server.close();
  },

  async openApp({ server, context, language }, use) {
    const uncaughtErrors: Error[] = [];
    context.on('weberror', (webError) => uncaughtErrors.push(webError.error()));
    await use(async (user, options) => {
      const page = await context.newPage();
      await launchApp(page, { server, user, language, ...options });
      return page;
    });
    expect(uncaughtErrors).toEqual([]);
    for (const page of context.pages()) {
      await expectLabelledControls(page);
      // A route handler that is still running would fail the test when the page closes.
      await page.unrouteAll({ behavior: 'ignoreErrors' });
    }
  },
});

export { expect };
