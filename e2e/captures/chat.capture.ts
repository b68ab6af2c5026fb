import {
  createAcceptedOrder,
  createCustomer,
  createDriver,
  sendMessage,
} from '@mobility/server/test';
import { setDeviceState } from '../support/device.ts';
import { expect, test } from '../support/fixtures.ts';
import { failRequests, holdRequests } from '../support/intercept-requests.ts';
import { getButton, getHeading, getVisibleText } from '../support/locators.ts';
import { PORTRAIT } from '../support/portrait.ts';
import { captureWhenVisible } from '../support/steps/capture-when-visible.ts';
import { openOrder, sendChatMessage } from '../support/steps/orders.ts';
import { LONG_NAME } from '../support/steps/sample-trips.ts';

test('customer chat', async ({ server, openApp, t }) => {
  const driver = await createDriver(server, { portrait: PORTRAIT });
  const { customer, order } = await createAcceptedOrder(server, { driver });
  const page = await openApp(customer);
  const restoreMessages = await failRequests(page, /\/messages$/);
  await openOrder(page);
  await getButton(page, t('common.actions.message')).click();
  await captureWhenVisible(getButton(page, t('common.actions.retry')), 'error');

  await restoreMessages();
  const releaseMessages = await holdRequests(page, /\/messages$/);
  await getButton(page, t('common.actions.retry')).click();
  await captureWhenVisible(page.getByRole('progressbar'), 'skeleton');

  releaseMessages();
  await captureWhenVisible(getHeading(page, t('chat.emptyTitle')), 'empty');

  await setDeviceState(page, { isOnline: false });
  await sendMessage(driver, order.id, t('chat.quickReplies.onMyWay'));
  await sendMessage(
    customer,
    order.id,
    'Их дэлгүүрийн урд хаалга, усан оргилуурын хажууд улаан куртиктэй зогсож байна',
  );
  await driver.post(`/orders/${order.id}/messages/read`);
  await sendMessage(driver, order.id, t('chat.quickReplies.arrived'));
  await setDeviceState(page, { isOnline: true });
  await expect(getVisibleText(page, t('chat.quickReplies.arrived'))).toBeVisible();
  await setDeviceState(page, { isOnline: false });
  await sendChatMessage(page, t, t('chat.quickReplies.comingOut'));
  await captureWhenVisible(getButton(page, t('chat.status.failed')), 'unsent-message');

  await setDeviceState(page, { isOnline: true });
  await expect(getVisibleText(page, `· ${t('chat.status.sent')}`)).toBeVisible();
  await customer.cancelOrder(order.id);
  await captureWhenVisible(getVisibleText(page, t('chat.closedTitle')), 'closed');
});

test('driver chat', async ({ server, openApp, t }) => {
  const { driver } = await createAcceptedOrder(server, {
    customer: await createCustomer(server, { name: LONG_NAME }),
  });
  const page = await openApp(driver, { mode: 'driver' });
  await getButton(page, t('common.actions.message')).click();
  await getButton(page, t('chat.quickReplies.onMyWay')).click();
  await captureWhenVisible(getVisibleText(page, `· ${t('chat.status.sent')}`), 'driver');
});
