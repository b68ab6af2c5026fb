import {
  createCompletedOrder,
  createCustomer,
  createLateCancellation,
} from '@mobility/server/test';
import { captureScreen } from '../support/capture-screen.ts';
import { setDeviceState } from '../support/device.ts';
import { test } from '../support/fixtures.ts';
import { failRequests, holdRequests } from '../support/intercept-requests.ts';
import { getButton } from '../support/locators.ts';
import { captureWhenVisible } from '../support/steps/capture-when-visible.ts';
import { openMenuItem } from '../support/steps/home.ts';
import { createTaxiRequest } from '../support/steps/sample-trips.ts';

test('wallet after a ride', async ({ server, openApp, t, language }) => {
  const { customer } = await createCompletedOrder(server, {
    payment: 'bonus',
    request: createTaxiRequest(language),
  });
  const page = await openApp(customer);
  await openMenuItem(page, t, 'Wallet');
  await captureWhenVisible(page.getByText(t('wallet.reasons.ride_reward')), 'wallet');

  await setDeviceState(page, { isOnline: false });
  await captureWhenVisible(page.getByText(t('common.noConnection')), 'offline');

  await createLateCancellation(server, { customer });
  await setDeviceState(page, { isOnline: true });
  await captureWhenVisible(page.getByText(t('wallet.outstandingFeeHint')), 'outstanding-fee');

  await failRequests(page, '/profile');
  await page.getByRole('radio', { checked: false }).click();
  await captureWhenVisible(page.getByText(t('errors.internal_error')), 'not-saved');
});

test('wallet of a number that had the bonus before', async ({ server, openApp, t }) => {
  const deletedCustomer = await createCustomer(server);
  await deletedCustomer.delete('/profile');
  const page = await openApp(await createCustomer(server, { phone: deletedCustomer.phone }));
  const restoreRequests = await failRequests(page, '/wallet/transactions');
  const releaseRequests = await holdRequests(page, '/wallet/transactions');
  await openMenuItem(page, t, 'Wallet');
  await captureWhenVisible(page.getByRole('progressbar'), 'loading');

  releaseRequests();
  await getButton(page, t('common.actions.retry')).scrollIntoViewIfNeeded();
  await captureScreen(page, 'error');

  await restoreRequests();
  await getButton(page, t('common.actions.retry')).click();
  await getButton(page, t('wallet.emptyAction')).scrollIntoViewIfNeeded();
  await captureScreen(page, 'empty');
});
