import { createAcceptedOrder } from '@mobility/server/test';
import { expect, test } from '../support/fixtures.ts';
import { getButton } from '../support/locators.ts';
import { openOrder } from '../support/steps/orders.ts';

test.use({ viewport: { width: 1280, height: 900 } });

test('the development panel opens the link of a shared trip', async ({
  server,
  openApp,
  context,
}) => {
  const { customer } = await createAcceptedOrder(server);
  const page = await openApp(customer);
  await openOrder(page);
  await getButton(page, 'Share trip').click();
  const newPage = context.waitForEvent('page');

  await page.getByRole('link', { name: 'Open the link' }).click();

  const tripPage = await newPage;
  await expect(tripPage.getByText('4821 УБЕ')).toBeVisible();
});
