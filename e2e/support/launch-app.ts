import type { Language, OrderRole, User } from '@mobility/domain';
import type { DeviceState } from '@mobility/mobile/test/fakes/fake-device.ts';
import type { TestServer, UserClient } from '@mobility/server/test';
import type { Page } from '@playwright/test';

export interface LaunchOptions {
  mode?: OrderRole;
  device?: Partial<DeviceState>;
}

interface Launch extends LaunchOptions {
  server: TestServer;
  user: UserClient | null;
  language: Language;
}

/** Returns the storage items of a device on which `client` has signed in before. */
async function createStoredSession(client: UserClient, language: Language, mode: OrderRole) {
  const user = await client.patch<User>('/profile', { language });
  const session = JSON.stringify({ user, mode, language, hasExpired: false });
  const snapshot = JSON.stringify({ session, _persist: JSON.stringify({ version: 1 }) });
  return { sessionToken: client.token, 'persist:snapshot': snapshot };
}

export async function launchApp(
  page: Page,
  { server, user, language, mode = 'customer', device }: Launch,
) {
  const storedItems = user ? await createStoredSession(user, language, mode) : {};
  await page.addInitScript(
    ({ settings, items }) => {
      globalThis.previewSettings = settings;
      // After a reload, the app finds what it stored itself.
      if (location.protocol === 'http:' && sessionStorage.length === 0) {
        Object.assign(sessionStorage, items);
      }
    },
    { settings: { serverUrl: server.url, device }, items: storedItems },
  );
  if (process.env.PREVIEW_URL) {
    // Metro's sockets would reload the app when a source file changes during the test.
    await page.routeWebSocket(/\/(hot|message)$/, () => undefined);
  }
  await page.goto('/');
}
