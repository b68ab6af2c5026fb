import { createCompletedOrder } from '@mobility/server/test';
import { captureScreen } from '../support/capture-screen.ts';
import { setDeviceState } from '../support/device.ts';
import { expect, test } from '../support/fixtures.ts';

test('wallet after a ride', async ({ server, openApp, t }) => {
  const { customer } = await createCompletedOrder(server, { payment: 'bonus' });
  const page = await openApp(customer);

  await expect(page.getByText(t('wallet.reasons.ride_reward'))).toBeVisible();
  await captureScreen(page, 'wallet');

  await setDeviceState(page, { isOnline: false });
  await expect(page.getByText(t('common.noConnection'))).toBeVisible();
  await captureScreen(page, 'offline');
});
