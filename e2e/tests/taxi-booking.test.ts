import { type Order, type Page, RIDE_CLASSES } from '@mobility/domain';
import { createCustomer } from '@mobility/server/test';
import type { Locator } from '@playwright/test';
import { expect, test } from '../support/fixtures.ts';
import { getButton, getOption, getPicker } from '../support/locators.ts';
import { chooseDestination } from '../support/steps/home.ts';

const ROUNDED_RANGE_PATTERN = /([\d,]+00)–[\d,]+00₮/;

async function getMinimumFare(option: Locator) {
  const [, minimumFare = ''] = ROUNDED_RANGE_PATTERN.exec(await option.innerText()) ?? [];
  return Number(minimumFare.replaceAll(',', ''));
}

test('acceptance check 3: on a 10 km route every class has a range rounded to 100₮, and premium exceeds basic', async ({
  server,
  openApp,
  t,
}) => {
  const page = await openApp(await createCustomer(server));

  await chooseDestination(page, t, 'Amgalan Station');

  await expect(page.getByRole('heading', { name: /· (9|10)\.\d km$/ })).toBeVisible();
  for (const rideClass of RIDE_CLASSES) {
    await expect(getOption(page, t(`common.rideClasses.${rideClass}`))).toContainText(
      ROUNDED_RANGE_PATTERN,
    );
  }
  const basicFare = await getMinimumFare(getOption(page, 'Basic'));
  expect(await getMinimumFare(getOption(page, 'Premium'))).toBeGreaterThan(basicFare);
});

test('Traffic ahead schedules the taxi for the recommended time', async ({
  server,
  openApp,
  t,
}) => {
  const customer = await createCustomer(server);
  const page = await openApp(customer);
  await chooseDestination(page, t);

  await getPicker(page, 'Traffic ahead').click();
  await expect(page.getByRole('heading', { name: 'Leave at 19:30, save' })).toBeVisible();
  await getButton(page, 'Schedule for 19:30').click();
  await getButton(page, 'Schedule Standard').click();

  await expect(page.getByText(t('orders.scheduled.subtitle'))).toBeVisible();
  expect((await customer.get<Page<Order>>('/orders')).items).toMatchObject([
    { state: 'scheduled', scheduledAt: '2027-01-08T11:30:00.000Z' },
  ]);
});
