import { createAcceptedOrder, sendMessage } from '@mobility/server/test';
import { setDeviceState } from '../support/device.ts';
import { expect, test } from '../support/fixtures.ts';
import { holdRequests } from '../support/intercept-requests.ts';
import { getButton, getHeading, getVisibleText } from '../support/locators.ts';
import { openOrder } from '../support/steps/orders.ts';

test('acceptance check 11: an active order keeps its last state offline and updates on reconnection', async ({
  server,
  openApp,
}) => {
  const { customer, driver, order } = await createAcceptedOrder(server);
  const page = await openApp(customer);
  await openOrder(page);
  await expect(getHeading(page, 'Arriving in 1 min')).toBeVisible();

  await setDeviceState(page, { isOnline: false });
  await driver.transitionOrder(order.id, 'arrive');
  await expect(getVisibleText(page, 'No connection')).toBeVisible();
  await expect(getHeading(page, 'Arriving in 1 min')).toBeVisible();
  await expect(getVisibleText(page, '4821 УБЕ')).toBeVisible();

  await setDeviceState(page, { isOnline: true });
  await expect(getHeading(page, 'Your driver has arrived')).toBeVisible();
});

test('a blocked WebSocket falls back to polling', async ({ server, openApp }) => {
  const { customer, driver, order } = await createAcceptedOrder(server);
  const page = await openApp(customer, { device: { isWebSocketBlocked: true } });
  await openOrder(page);
  await expect(getHeading(page, 'Arriving in 1 min')).toBeVisible();

  await driver.transitionOrder(order.id, 'arrive');
  await sendMessage(driver, order.id);

  await expect(getHeading(page, 'Your driver has arrived')).toBeVisible();
  await expect(getButton(page, 'Message, 1 unread')).toBeVisible();
});

test('a restart during an order reopens it from the snapshot and resyncs', async ({
  server,
  openApp,
}) => {
  const { customer, driver, order } = await createAcceptedOrder(server);
  const page = await openApp(customer);
  await openOrder(page);
  await expect(getHeading(page, 'Arriving in 1 min')).toBeVisible();
  await page.waitForFunction(() =>
    sessionStorage.getItem('persist:snapshot')?.includes('legRoute'),
  );
  await page.goto('about:blank');
  await driver.transitionOrder(order.id, 'arrive');
  const releaseRequests = await holdRequests(page, /^\/(sync|orders)/);

  await page.goto('/');
  await expect(getHeading(page, 'Arriving in 1 min')).toBeVisible();

  releaseRequests();
  await expect(getHeading(page, 'Your driver has arrived')).toBeVisible();
});
