import { expect, test } from '../support/fixtures.ts';
import { completeProfile, signIn } from '../support/steps/auth.ts';
import { openMenuItem } from '../support/steps/home.ts';

test('acceptance check 1: a new number has 10,000₮ and one signup transaction in the Wallet', async ({
  server,
  openApp,
  t,
}) => {
  const page = await openApp(null);

  await signIn(page, t, server, '99112233');
  await completeProfile(page, t, 'Saraa');
  await expect(page.getByText('Bonus received')).toBeVisible();
  await openMenuItem(page, t, 'Wallet');

  await expect(page.getByText('10,000₮', { exact: true }).filter({ visible: true })).toHaveCount(1);
  await expect(page.getByText('Signup bonus')).toHaveCount(1);
  await expect(page.getByText('+10,000₮')).toBeVisible();
});
