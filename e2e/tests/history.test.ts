import { createCompletedOrder } from '@mobility/server/test';
import { expect, test } from '../support/fixtures.ts';
import { getButton } from '../support/locators.ts';
import { getSupportMessageField, openPastOrder } from '../support/steps/history.ts';
import { openMenuItem } from '../support/steps/home.ts';

test('Get help on a past order reaches the operator by mail', async ({ server, openApp, t }) => {
  const { customer, order } = await createCompletedOrder(server);
  const page = await openApp(customer);

  await openMenuItem(page, t, 'History');
  await openPastOrder(page, t, 'Narantuul Market');
  await getButton(page, 'Get help').click();
  await page.getByRole('radio', { name: 'Fare or payment' }).click();
  await getSupportMessageField(page, t).fill('I paid twice');
  await getButton(page, 'Send').click();
  await expect(page.getByText('We’ve got your message')).toBeVisible();
  await server.runJobs();

  await expect
    .poll(() => server.mailSender.mails)
    .toContainEqual(
      expect.objectContaining({
        to: 'operator@example.com',
        subject: 'Support request: fare',
        text: expect.stringMatching(new RegExp(`${order.id}.*I paid twice`, 's')),
      }),
    );
});
