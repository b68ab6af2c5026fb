import { createArrivedOrder, createCompletedOrder, createCustomer } from '@mobility/server/test';
import { captureScreen } from '../support/capture-screen.ts';
import { setDeviceState } from '../support/device.ts';
import { expect, test } from '../support/fixtures.ts';
import { failRequests, holdRequests } from '../support/intercept-requests.ts';
import { getButton } from '../support/locators.ts';
import { openMenuItem } from '../support/steps/home.ts';

test('wallet after a ride', async ({ server, openApp, t }) => {
  const { customer } = await createCompletedOrder(server, { payment: 'bonus' });
  const page = await openApp(customer);
  await openMenuItem(page, t, 'Wallet');
  await expect(page.getByText(t('wallet.reasons.ride_reward'))).toBeVisible();
  await captureScreen(page, 'wallet');

  await setDeviceState(page, { isOnline: false });
  await expect(page.getByText(t('common.noConnection'))).toBeVisible();
  await captureScreen(page, 'offline');

  const { order } = await createArrivedOrder(server, { customer });
  await server.advanceTime({ minutes: 4 });
  await customer.cancelOrder(order.id, { expectedCancelFee: 1200 });
  await setDeviceState(page, { isOnline: true });
  await expect(page.getByText(t('wallet.outstandingFeeHint'))).toBeVisible();
  await captureScreen(page, 'outstanding-fee');

  await failRequests(page, '/profile');
  await page.getByRole('radio', { checked: false }).click();
  await expect(page.getByText(t('errors.internal_error'))).toBeVisible();
  await captureScreen(page, 'not-saved');
});

test('wallet of a number that had the bonus before', async ({ server, openApp, t }) => {
  const deletedCustomer = await createCustomer(server);
  await deletedCustomer.delete('/profile');
  const page = await openApp(await createCustomer(server, { phone: deletedCustomer.phone }));
  const restoreRequests = await failRequests(page, '/wallet/transactions');
  const releaseRequests = await holdRequests(page, '/wallet/transactions');
  await openMenuItem(page, t, 'Wallet');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(page, 'loading');

  releaseRequests();
  await getButton(page, t('common.actions.retry')).scrollIntoViewIfNeeded();
  await captureScreen(page, 'error');

  await restoreRequests();
  await getButton(page, t('common.actions.retry')).click();
  await getButton(page, t('wallet.emptyAction')).scrollIntoViewIfNeeded();
  await captureScreen(page, 'empty');
});
