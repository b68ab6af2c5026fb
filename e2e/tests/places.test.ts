import { createCustomer, createDriver } from '@mobility/server/test';
import { expect, test } from '../support/fixtures.ts';
import { getButton } from '../support/locators.ts';
import { openService, searchPlaces } from '../support/steps/home.ts';
import { HOME_PLACE, savePlace } from '../support/steps/places.ts';

test('the place search finds a Cyrillic name from an informal Latin spelling', async ({
  server,
  openApp,
  t,
}) => {
  const page = await openApp(await createCustomer(server));
  await openService(page, t, 'taxi');

  const results = await searchPlaces(page, 'svhbaatariin talbai');

  await expect(results.first()).toContainText('Сүхбаатарын талбай');
});

test('two taps book a ride to a saved place, whose entrance note reaches the driver', async ({
  server,
  openApp,
}) => {
  const customer = await createCustomer(server);
  const driver = await createDriver(server);
  await savePlace(customer, HOME_PLACE);
  const page = await openApp(customer);

  await page.getByRole('button', { name: /^Home/ }).click();
  await getButton(page, 'Book Standard').click();

  await expect.poll(() => driver.listOffers()).toHaveLength(1);
  const [offer] = await driver.listOffers();
  const order = await driver.transitionOrder(offer?.orderId ?? '', 'accept');
  expect(order.dropoff?.entranceNote).toBe('2-р орц, код 1234');
});
