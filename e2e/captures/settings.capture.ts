import { bookOrder, createCustomer } from '@mobility/server/test';
import { captureScreen } from '../support/capture-screen.ts';
import { setDeviceState } from '../support/device.ts';
import { expect, test } from '../support/fixtures.ts';
import { failRequests, holdRequests } from '../support/intercept-requests.ts';
import { openMenuItem } from '../support/steps/home.ts';
import { pressSheetButton } from '../support/steps/navigation.ts';

test('settings', async ({ server, openApp, t }) => {
  const customer = await createCustomer(server);
  const page = await openApp(customer);
  const openRow = (name: string) => page.getByRole('button', { name }).click();
  const closeSheet = () => pressSheetButton(page, t('common.actions.close'));
  await openMenuItem(page, t, 'Settings');
  await captureScreen(page, 'settings');

  await openRow(t('auth.language'));
  await captureScreen(page, 'language');
  await closeSheet();
  await openRow(t('settings.deletion.action'));
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'deletion');
  await bookOrder(customer);
  await expect(page.getByText(t('settings.deletion.openOrder'))).toBeVisible();
  await captureScreen(page, 'deletion-refused');
  await closeSheet();

  await openRow(t('settings.signOut.action'));
  await captureScreen(page, 'sign-out');
  await failRequests(page, '/auth/sign-out');
  await pressSheetButton(page, t('settings.signOut.action'));
  await expect(page.getByText(t('settings.signOut.failed'))).toBeVisible();
  await expect(page.getByText(t('device.retryingWrite'))).toBeHidden();
  await captureScreen(page, 'sign-out-failed');
  await closeSheet();

  await openRow(t('settings.name.label'));
  await page
    .getByRole('textbox')
    .fill('Лувсаншаравын Эрдэнэбилэгтнэмэхмөнхзоригт Цэрэндоржпагмадула');
  await captureScreen(page, 'name');
  const releaseRequests = await holdRequests(page, '/profile');
  await pressSheetButton(page, t('common.actions.save'));
  await expect(page.getByText(t('device.retryingAfterTimeout'))).toBeVisible();
  await captureScreen(page, 'name-timeout');
  releaseRequests();

  await setDeviceState(page, { notificationPermission: 'denied' });
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(page.getByText(t('settings.saved'), { exact: true })).toBeHidden();
  await page.getByText(t('settings.notifications.deniedMessage')).scrollIntoViewIfNeeded();
  await captureScreen(page, 'notifications-denied');

  await openRow(t('settings.email.label'));
  await page.getByRole('textbox').fill('saraa@');
  await pressSheetButton(page, t('common.actions.save'));
  await expect(page.getByText(t('settings.email.error'))).toBeVisible();
  await captureScreen(page, 'email-error');
  await failRequests(page, '/profile');
  await page.getByRole('textbox').fill('saraa@example.com');
  await pressSheetButton(page, t('common.actions.save'));
  await expect(page.getByText(t('errors.internal_error'))).toBeVisible();
  await captureScreen(page, 'not-saved');
});
