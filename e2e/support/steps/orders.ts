import type { TestServer } from '@mobility/server/test';
import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import { setDeviceState } from '../device.ts';
import { getButton } from '../locators.ts';

/** Without the socket, no toast about an order that was set up on Home covers a capture. */
export const WITHOUT_SOCKET = { device: { isWebSocketBlocked: true } };

/** Opens the order whose card is on Home. */
export async function openOrder(page: Page) {
  await page.getByTestId('order-card').click();
}

/** Advances the server's clock, and makes the app read it by reconnecting. */
export async function advanceAppTime(
  page: Page,
  server: TestServer,
  duration: Parameters<TestServer['advanceTime']>[0],
) {
  await setDeviceState(page, { isOnline: false });
  await server.advanceTime(duration);
  const syncResponse = page.waitForResponse('**/sync');
  await setDeviceState(page, { isOnline: true });
  await syncResponse;
}

export async function sendChatMessage(page: Page, t: TFunction, text: string) {
  await page.getByRole('textbox', { name: t('chat.placeholder') }).fill(text);
  await getButton(page, t('common.actions.send')).click();
}
