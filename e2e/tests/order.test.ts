import type { Order, Page } from '@mobility/domain';
import {
  bookOrder,
  createAcceptedOrder,
  createArrivedOrder,
  createCustomer,
  createDriverAt,
  createStartedOrder,
  getPointAt,
  reportPosition,
} from '@mobility/server/test';
import { getDeviceState } from '../support/device.ts';
import { expect, test } from '../support/fixtures.ts';
import { getButton, getHeading, getVisibleText } from '../support/locators.ts';
import { getBookTaxiButton } from '../support/steps/booking.ts';
import { chooseDestination, choosePlace } from '../support/steps/home.ts';
import { openOrder } from '../support/steps/orders.ts';

test('acceptance check 6: without drivers the order expires after 90 s and offers Retry', async ({
  server,
  openApp,
  t,
}) => {
  const customer = await createCustomer(server);
  const page = await openApp(customer);
  await chooseDestination(page, t);
  await getBookTaxiButton(page, t).click();
  await expect(getHeading(page, 'Finding your driver')).toBeVisible();

  await server.advanceTime({ seconds: 90 });
  await expect(getHeading(page, 'No driver available')).toBeVisible();
  await getButton(page, 'Retry').click();

  await expect(getHeading(page, 'Finding your driver')).toBeVisible();
  const { items: orders } = await customer.get<Page<Order>>('/orders');
  expect(orders.map((order) => order.state)).toEqual(['searching', 'expired']);
});

test('acceptance check 9: a cancellation after 4 minutes of waiting displays and records the fee', async ({
  server,
  openApp,
}) => {
  const { customer, order } = await createArrivedOrder(server);
  await server.advanceTime({ minutes: 4 });
  const page = await openApp(customer);
  await openOrder(page);

  await getButton(page, 'Cancel').click();
  await getButton(page, 'Cancel and pay 1,200₮').click();

  await expect(getHeading(page, 'Order cancelled')).toBeVisible();
  await expect(getVisibleText(page, /^Cancellation fee\s*1,200₮$/)).toBeVisible();
  expect(await customer.getOrder(order.id)).toMatchObject({ state: 'cancelled', cancelFee: 1200 });
});

test('No driver proposes a class that has a driver', async ({ server, openApp, t }) => {
  const customer = await createCustomer(server);
  await bookOrder(customer, { rideClass: 'standard' });
  const page = await openApp(customer);
  await openOrder(page);
  server.clock.advanceTime({ seconds: 80 });
  await createDriverAt(server, 800, { classes: ['eco'] });
  await server.advanceTime({ seconds: 10 });

  await page.getByRole('button', { name: /^Eco is \d+ min away/ }).click();

  await expect(getBookTaxiButton(page, t, 'eco')).toBeEnabled();
});

test('"Step outside" appears once while the driver approaches', async ({ server, openApp }) => {
  const { customer, driver, order } = await createAcceptedOrder(server, {
    driver: await createDriverAt(server, 2500),
  });
  const page = await openApp(customer);
  await openOrder(page);
  await expect(getHeading(page, /^Arriving in/)).toBeVisible();
  const notice = getVisibleText(page, 'Time to step outside');

  await reportPosition(server, driver, getPointAt(150));
  await server.advanceTime({ seconds: 10 });
  await expect(notice).toBeVisible();
  await expect(notice).toBeHidden();

  await reportPosition(server, driver, getPointAt(50));
  await server.advanceTime({ seconds: 10 });
  // Events arrive in order, so a repeated notice would precede the arrival.
  await driver.transitionOrder(order.id, 'arrive');
  await expect(getHeading(page, 'Your driver has arrived')).toBeVisible();
  expect(await notice.count()).toBe(0);
});

test('the destination changes only after the customer confirms the new estimate', async ({
  server,
  openApp,
}) => {
  const { customer, driver, order } = await createStartedOrder(server);
  const page = await openApp(customer);
  await openOrder(page);

  await getButton(page, 'Change destination').click();
  await choosePlace(page, 'Zaisan');
  await expect(getVisibleText(page, 'New estimate for the whole trip')).toBeVisible();
  expect((await driver.getOrder(order.id)).dropoff?.label).toBe('Narantuul Market');

  await getButton(page, 'Confirm new destination').click();
  await expect(getHeading(page, /to your destination$/)).toBeVisible();
  expect((await driver.getOrder(order.id)).dropoff?.label).toContain('Zaisan');
});

test('Share trip shares a link that opens without an account', async ({
  server,
  openApp,
  context,
}) => {
  const { customer } = await createStartedOrder(server);
  const page = await openApp(customer);
  await openOrder(page);

  await getButton(page, 'Share trip').click();
  await expect.poll(async () => (await getDeviceState(page)).sharedTexts).toHaveLength(1);
  const [sharedText = ''] = (await getDeviceState(page)).sharedTexts;
  const tripPage = await context.newPage();
  await tripPage.goto(sharedText.slice(sharedText.indexOf('http')));

  await expect(tripPage.getByText('4821 УБЕ')).toBeVisible();
});

test('the safety sheet displays the location and the plate', async ({ server, openApp }) => {
  const { customer } = await createStartedOrder(server);
  const page = await openApp(customer);
  await openOrder(page);

  await getButton(page, 'Safety').click();

  const sheet = page.getByRole('dialog', { name: 'Safety' });
  await expect(sheet).toContainText('47.9169° N, 106.9062° E');
  await expect(sheet).toContainText('4821 УБЕ');
});
