import { createCustomer } from '@mobility/server/test';
import { expect, test } from '../support/fixtures.ts';
import { getButton } from '../support/locators.ts';
import { completeProfile, signIn } from '../support/steps/auth.ts';
import { openMenuItem } from '../support/steps/home.ts';
import { pressSheetButton } from '../support/steps/navigation.ts';

test('acceptance check 2: a deleted number registers again with 0₮ and no signup transaction', async ({
  server,
  openApp,
  t,
}) => {
  const customer = await createCustomer(server);
  // The number can request its next code after a minute.
  await server.advanceTime({ minutes: 2 });
  const page = await openApp(customer);

  await openMenuItem(page, t, 'Settings');
  await getButton(page, 'Delete account').click();
  await pressSheetButton(page, 'Delete account');
  await signIn(page, t, server, customer.phone);
  await completeProfile(page, t, 'Saraa');
  await openMenuItem(page, t, 'Wallet');

  await expect(page.getByText('No bonus activity yet')).toBeVisible();
  await expect(page.getByText('0₮', { exact: true }).filter({ visible: true })).toHaveCount(1);
  await expect(page.getByText('Signup bonus', { exact: true })).toHaveCount(0);
});
