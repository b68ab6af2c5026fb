import { createCustomer } from '@mobility/server/test';
import { captureScreen } from '../support/capture-screen.ts';
import { setDeviceState } from '../support/device.ts';
import { expect, test } from '../support/fixtures.ts';
import { failRequests, holdRequests } from '../support/intercept-requests.ts';
import { getButton } from '../support/locators.ts';
import { completeProfile, getCodeField, signIn, submitPhone } from '../support/steps/auth.ts';

const PHONE = '99000001';

test('first sign-in', async ({ server, openApp, t }) => {
  const page = await openApp(null);
  await expect(page.getByText(t('auth.signIn.title'))).toBeVisible();
  await captureScreen(page, 'sign-in');

  await submitPhone(page, t, '9900');
  await expect(page.getByText(t('auth.signIn.phoneError'))).toBeVisible();
  await captureScreen(page, 'sign-in-invalid-phone');

  await signIn(page, t, server, PHONE);
  await expect(page.getByText(t('auth.profile.title'))).toBeVisible();
  await captureScreen(page, 'profile');

  await getButton(page, t('auth.privacy.title')).click();
  await expect(page.getByText(t('auth.privacy.subtitle'))).toBeVisible();
  await captureScreen(page, 'privacy-notice');

  await getButton(page, t('common.actions.back')).click();
  await completeProfile(page, t, ' ');
  await expect(page.getByText(t('auth.profile.nameError'))).toBeVisible();
  await captureScreen(page, 'profile-invalid-name');

  const releaseRequests = await holdRequests(page, '/profile/complete');
  await completeProfile(page, t, 'Сараа');
  await captureScreen(page, 'profile-submitting');

  const releasePlaceRequests = await holdRequests(page, '/places/saved');
  releaseRequests();
  await expect(page.getByText(t('auth.bonus.title'))).toBeVisible();
  await captureScreen(page, 'home-loading');

  releasePlaceRequests();
  await expect(page.getByText(t('places.add.home'))).toBeVisible();
  await captureScreen(page, 'bonus-received');
});

test('sign-in failures', async ({ server, openApp, t }) => {
  const customer = await createCustomer(server);
  const page = await openApp(customer);
  await customer.post('/auth/sign-out');
  await expect(page.getByText(t('errors.unauthenticated'))).toBeVisible();
  await captureScreen(page, 'sign-in-expired-session');

  await setDeviceState(page, { isOnline: false });
  await expect(page.getByText(t('common.noConnection'))).toBeVisible();
  await captureScreen(page, 'sign-in-offline');

  await setDeviceState(page, { isOnline: true });
  const restoreRequests = await failRequests(page, '/auth/code', 'provider_unavailable');
  const releaseCodeRequests = await holdRequests(page, '/auth/code');
  await submitPhone(page, t, PHONE);
  await captureScreen(page, 'sign-in-submitting');

  releaseCodeRequests();
  await expect(page.getByText(t('auth.code.failed'))).toBeVisible();
  await captureScreen(page, 'code-not-sent');

  await restoreRequests();
  await getButton(page, t('auth.code.changeNumber')).click();
  await submitPhone(page, t, PHONE);
  await getCodeField(page, t).fill('482');
  await captureScreen(page, 'code');

  const wrongCode = server.codeSender.findLatestCode(PHONE) === '000000' ? '111111' : '000000';
  const releaseVerifications = await holdRequests(page, '/auth/verify');
  await getCodeField(page, t).fill(wrongCode);
  await captureScreen(page, 'code-submitting');

  releaseVerifications();
  await expect(page.getByText(t('errors.code_incorrect'))).toBeVisible();
  await captureScreen(page, 'code-wrong');

  await getButton(page, t('auth.code.changeNumber')).click();
  await submitPhone(page, t, PHONE);
  await expect(page.getByText(t('auth.code.rateLimited'))).toBeVisible();
  await captureScreen(page, 'code-rate-limited');

  await server.advanceTime({ minutes: 6 });
  await getCodeField(page, t).fill(wrongCode);
  await expect(page.getByText(t('errors.code_expired'))).toBeVisible();
  await captureScreen(page, 'code-expired');

  await getButton(page, t('auth.code.changeNumber')).click();
  await signIn(page, t, server, PHONE);
  await failRequests(page, '/profile/complete');
  await completeProfile(page, t, 'Сараа');
  await expect(page.getByText(t('errors.internal_error'))).toBeVisible();
  await captureScreen(page, 'profile-not-saved');
});
