import { bookOrder, createCustomer } from '@mobility/server/test';
import { expect, test } from '../support/fixtures.ts';
import { getButton } from '../support/locators.ts';
import { fillRegistration } from '../support/steps/driver-account.ts';
import { openMenuItem } from '../support/steps/home.ts';

test('acceptance check 8: a pending driver sees the verification screen and receives no offers', async ({
  server,
  openApp,
  t,
}) => {
  const applicant = await createCustomer(server);
  const page = await openApp(applicant);

  await openMenuItem(page, t, 'Settings');
  await getButton(page, 'Become a driver').click();
  await fillRegistration(page, t);
  await getButton(page, 'Submit for verification').click();
  await expect(page.getByText('Licence and vehicle 1234 УНА')).toBeVisible();
  await bookOrder(await createCustomer(server));
  await server.advanceTime({ seconds: 5 });

  await expect(page.getByRole('heading', { name: 'We’re checking your documents' })).toBeVisible();
  await expect(applicant.setAvailability(true)).rejects.toMatchObject({
    code: 'driver_not_approved',
  });
  expect(await applicant.listOffers()).toEqual([]);
});
