import { createAcceptedOrder, createCustomer } from '@mobility/server/test';
import { expect, test } from '../support/fixtures.ts';
import { getButton } from '../support/locators.ts';
import { captureWhenVisible } from '../support/steps/capture-when-visible.ts';
import { openMenuItem } from '../support/steps/home.ts';

test('in-app notification and failure screen', async ({ server, openApp, t }) => {
  const { customer, driver, order } = await createAcceptedOrder(server);
  const page = await openApp(customer);
  await openMenuItem(page, t, 'Wallet');
  await expect(page.getByText(t('wallet.reasons.signup'))).toBeVisible();
  await driver.transitionOrder(order.id, 'arrive');
  await captureWhenVisible(page.getByRole('alert'), 'notification');

  // An invalid snapshot makes the first render throw.
  await page.addInitScript(() => {
    const snapshot = JSON.parse(sessionStorage.getItem('persist:snapshot') ?? '{}') as object;
    sessionStorage.setItem('persist:snapshot', JSON.stringify({ ...snapshot, orders: '{}' }));
  });
  await page.reload();
  await captureWhenVisible(getButton(page, t('common.actions.retry')), 'failure');
});

test.describe('in a desktop window', () => {
  test.use({ viewport: { width: 1280, height: 900 } });

  test('phone frame and development panel', async ({ server, openApp, t }) => {
    const page = await openApp(await createCustomer(server));
    await captureWhenVisible(getButton(page, t('home.whereTo')), 'desktop-preview');
  });
});
