import { bookOrder, createCustomer } from '@mobility/server/test';
import { captureScreen } from '../support/capture-screen.ts';
import { setDeviceState } from '../support/device.ts';
import { expect, test } from '../support/fixtures.ts';
import { failRequests, holdRequests } from '../support/intercept-requests.ts';
import { captureWhenVisible } from '../support/steps/capture-when-visible.ts';
import { openMenuItem } from '../support/steps/home.ts';
import { pressSheetButton } from '../support/steps/navigation.ts';
import { LONG_NAME } from '../support/steps/sample-trips.ts';

test('settings', async ({ server, openApp, t }) => {
  const customer = await createCustomer(server);
  const page = await openApp(customer);
  const openRow = (name: string) => page.getByRole('button', { name }).click();
  const pressClose = () => pressSheetButton(page, t('common.actions.close'));
  await openMenuItem(page, t, 'Settings');
  await captureScreen(page, 'settings');

  await openRow(t('auth.language'));
  await captureScreen(page, 'language');
  await pressClose();
  await openRow(t('settings.deletion.action'));
  await captureWhenVisible(page.getByRole('alert'), 'deletion');
  await bookOrder(customer);
  await captureWhenVisible(page.getByText(t('settings.deletion.openOrder')), 'deletion-refused');
  await pressClose();

  await openRow(t('settings.signOut.action'));
  await captureScreen(page, 'sign-out');
  await failRequests(page, '/auth/sign-out');
  await pressSheetButton(page, t('settings.signOut.action'));
  await expect(page.getByText(t('settings.signOut.failed'))).toBeVisible();
  await expect(page.getByText(t('device.retryingWrite'))).toBeHidden();
  await captureScreen(page, 'sign-out-failed');
  await pressClose();

  await openRow(t('settings.name.label'));
  await page.getByRole('textbox').fill(LONG_NAME);
  await captureScreen(page, 'name');
  const releaseRequests = await holdRequests(page, '/profile');
  await pressSheetButton(page, t('common.actions.save'));
  await captureWhenVisible(page.getByText(t('device.retryingAfterTimeout')), 'name-timeout');
  releaseRequests();

  await setDeviceState(page, { notificationPermission: 'denied' });
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(page.getByText(t('settings.saved'), { exact: true })).toBeHidden();
  await page.getByText(t('settings.notifications.deniedMessage')).scrollIntoViewIfNeeded();
  await captureScreen(page, 'notifications-denied');

  await openRow(t('settings.email.label'));
  await page.getByRole('textbox').fill('saraa@');
  await pressSheetButton(page, t('common.actions.save'));
  await captureWhenVisible(page.getByText(t('settings.email.error')), 'email-error');
  await failRequests(page, '/profile');
  await page.getByRole('textbox').fill('saraa@example.com');
  await pressSheetButton(page, t('common.actions.save'));
  await captureWhenVisible(page.getByText(t('errors.internal_error')), 'not-saved');
});
