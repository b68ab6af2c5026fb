import { createCompletedOrder } from '@mobility/server/test';
import { captureScreen } from '../support/capture-screen.ts';
import { expect, test } from '../support/fixtures.ts';
import { failRequests, holdRequests } from '../support/intercept-requests.ts';
import { getButton } from '../support/locators.ts';
import { captureWhenVisible } from '../support/steps/capture-when-visible.ts';
import { getSupportMessageField, openPastOrder } from '../support/steps/history.ts';
import { openMenuItem } from '../support/steps/home.ts';
import { createTaxiRequest } from '../support/steps/sample-trips.ts';

test('support request', async ({ server, openApp, t, language }) => {
  const { customer } = await createCompletedOrder(server, { request: createTaxiRequest(language) });
  const page = await openApp(customer);
  await openMenuItem(page, t, 'History');
  await openPastOrder(page, t, '₮');
  await getButton(page, t('history.detail.getHelp')).click();
  const sendButton = getButton(page, t('common.actions.send'));
  await captureScreen(page, 'support');
  await sendButton.click();
  await page.getByText(t('history.support.messageError')).scrollIntoViewIfNeeded();
  await captureScreen(page, 'support-field-error');

  await getSupportMessageField(page, t).fill('Хар бээлийгээ арын суудал дээр мартчихлаа.');
  const restoreRequests = await failRequests(page, /support$/);
  await sendButton.click();
  await captureWhenVisible(page.getByText(t('errors.internal_error')), 'support-not-saved');
  await restoreRequests();
  const releaseRequests = await holdRequests(page, /support$/);
  await sendButton.click();
  await expect(page.getByText(t('errors.internal_error'))).toBeHidden();
  await captureScreen(page, 'support-sending');
  releaseRequests();
  await captureWhenVisible(page.getByText(t('history.support.sentTitle')), 'support-sent');
});
