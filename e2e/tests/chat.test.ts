import { createAcceptedOrder } from '@mobility/server/test';
import { expect, test } from '../support/fixtures.ts';
import { getButton, getVisibleText } from '../support/locators.ts';
import { openOrder, sendChatMessage } from '../support/steps/orders.ts';

test('the customer and the driver exchange chat messages', async ({ server, openApp, t }) => {
  const { customer, driver } = await createAcceptedOrder(server);
  const driverPage = await openApp(driver, { mode: 'driver' });
  const customerPage = await openApp(customer);
  await openOrder(customerPage);

  await getButton(customerPage, 'Message').click();
  await sendChatMessage(customerPage, t, 'South entrance, by the fountain');
  await getButton(driverPage, 'Message, 1 unread').click();
  await getButton(driverPage, 'I’m on my way').click();

  await expect(getVisibleText(driverPage, 'South entrance, by the fountain')).toBeVisible();
  await expect(getVisibleText(customerPage, 'I’m on my way')).toBeVisible();
  await expect(getVisibleText(customerPage, '17:42 · Read')).toBeVisible();
});
