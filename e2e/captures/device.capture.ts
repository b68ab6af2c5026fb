import { createAcceptedOrder } from '@mobility/server/test';
import { captureScreen } from '../support/capture-screen.ts';
import { expect, test } from '../support/fixtures.ts';
import { getButton } from '../support/locators.ts';
import { openMenuItem } from '../support/steps/home.ts';

test('in-app notification and failure screen', async ({ server, openApp, t }) => {
  const { customer, driver, order } = await createAcceptedOrder(server);
  const page = await openApp(customer);
  await openMenuItem(page, t, 'Wallet');
  await expect(page.getByText(t('wallet.reasons.signup'))).toBeVisible();
  await driver.post(`/orders/${order.id}/transition`, { action: 'arrive' });
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'notification');

  // An invalid snapshot makes the first render throw.
  await page.addInitScript(() => {
    const snapshot = JSON.parse(sessionStorage.getItem('persist:snapshot') ?? '{}') as object;
    sessionStorage.setItem('persist:snapshot', JSON.stringify({ ...snapshot, orders: '{}' }));
  });
  await page.reload();
  await expect(getButton(page, t('common.actions.retry'))).toBeVisible();
  await captureScreen(page, 'failure');
});
