import type { Order, Page as OrderPage } from '@mobility/domain';
import {
  createCustomer,
  createDriver,
  DELIVERY_DRIVER,
  driveDistance,
  DRIVER_HIRE_DRIVER,
  JUMP_START_DRIVER,
  RENTAL_DRIVER,
  type TestServer,
  type UserClient,
} from '@mobility/server/test';
import type { Page } from '@playwright/test';
import { setDeviceState } from '../support/device.ts';
import { expect, test } from '../support/fixtures.ts';
import { dropResponse, failRequests } from '../support/intercept-requests.ts';
import {
  getButton,
  getHeading,
  getOption,
  getTextField,
  getVisibleText,
} from '../support/locators.ts';
import { chooseCity, chooseTimeTomorrow } from '../support/steps/booking.ts';
import { chooseDestination, choosePlace, openService } from '../support/steps/home.ts';

/** Accepts the booked order through the API and starts it. Returns its id. */
async function startBookedOrder(page: Page, driver: UserClient) {
  await expect(getHeading(page, 'Finding your driver')).toBeVisible();
  await expect.poll(() => driver.listOffers()).toHaveLength(1);
  const [{ orderId } = { orderId: '' }] = await driver.listOffers();
  for (const action of ['accept', 'arrive', 'start'] as const) {
    await driver.transitionOrder(orderId, action);
  }
  return orderId;
}

async function completeBookedOrder(page: Page, driver: UserClient) {
  await driver.transitionOrder(await startBookedOrder(page, driver), 'complete');
}

/** Completes the booked order after a drive of 3 km in 10 minutes. */
async function driveBookedOrder(page: Page, server: TestServer, driver: UserClient) {
  const orderId = await startBookedOrder(page, driver);
  await driveDistance(server, driver, { meters: 3000, minutes: 10 });
  await driver.transitionOrder(orderId, 'complete');
}

async function expectReceipt(page: Page, { total, details }: { total: string; details: string[] }) {
  await getButton(page, 'Receipt').click();
  await expect(getVisibleText(page, /^Total$/).locator('..')).toHaveText(`Total${total}`);
  for (const detail of details) {
    await expect(getVisibleText(page, detail).first()).toBeVisible();
  }
}

test('acceptance check 10: a rental that ends before its start displays an error and disables Book', async ({
  server,
  openApp,
  t,
}) => {
  const page = await openApp(await createCustomer(server));
  await openService(page, t, 'rental');
  await chooseTimeTomorrow(page, t, 'Start', '10');
  await expect(getButton(page, 'Book')).toBeEnabled();

  await chooseTimeTomorrow(page, t, 'End', '08');

  await expect(page.getByRole('alert')).toHaveText(
    'The end must be at least 1 hour after the start.',
  );
  await expect(getButton(page, 'Book')).toBeDisabled();
});

test('a driver hire leads from the form to the receipt', async ({ server, openApp, t }) => {
  const driver = await createDriver(server, DRIVER_HIRE_DRIVER);
  const page = await openApp(await createCustomer(server));

  await chooseDestination(page, t);
  await getOption(page, 'Driver hire').click();
  await getButton(page, 'Add your car').click();
  await getTextField(page, 'Plate number').fill('1234 өмү');
  await getOption(page, 'Manual').click();
  await getButton(page, 'Book a driver').click();
  await driveBookedOrder(page, server, driver);

  await expectReceipt(page, { total: '25,500₮', details: ['1234 ӨМҮ · Manual'] });
});

test('a delivery leads from the form to the receipt', async ({ server, openApp, t }) => {
  const driver = await createDriver(server, DELIVERY_DRIVER);
  const page = await openApp(await createCustomer(server));

  await openService(page, t, 'delivery');
  await choosePlace(page, 'Narantuul Market');
  await getOption(page, 'Medium').click();
  await getTextField(page, 'Recipient’s name').fill('Болд');
  await getTextField(page, 'Recipient’s phone').pressSequentially('+976 9911 2233');
  await getButton(page, 'Send parcel').click();
  await driveBookedOrder(page, server, driver);

  await expectReceipt(page, { total: '7,500₮', details: ['Medium parcel', 'Болд', '9911 2233'] });
});

test('a rental leads from the form to the receipt', async ({ server, openApp, t }) => {
  const driver = await createDriver(server, RENTAL_DRIVER);
  const page = await openApp(await createCustomer(server));

  await openService(page, t, 'rental');
  await getOption(page, '4 hours').click();
  await page.getByRole('switch', { name: 'Include a driver' }).click();
  await expect(getVisibleText(page, '140,000₮')).toBeVisible();
  await getButton(page, 'Book').click();
  await completeBookedOrder(page, driver);

  await expectReceipt(page, { total: '140,000₮', details: ['With a driver'] });
});

test('intercity freight with a deposit leads from the form to the receipt', async ({
  server,
  openApp,
  t,
}) => {
  const driver = await createDriver(server, {
    services: ['freight'],
    vehicle: { category: 'truck1_5' },
  });
  const page = await openApp(await createCustomer(server));

  await openService(page, t, 'freight');
  await getOption(page, 'Intercity').click();
  await chooseCity(page, t, 'Дархан');
  await getTextField(page, 'Weight').fill('1,200');
  await getTextField(page, 'What are you moving?').fill('Furniture');
  await expect(page.getByText('Includes a 93,600₮ cash deposit')).toBeVisible();
  await getButton(page, 'Request truck').click();
  await completeBookedOrder(page, driver);

  await expectReceipt(page, { total: '520,000₮', details: ['Darkhan', '1,200 kg', '93,600₮'] });
});

test('a roadside service leads from the form to the receipt', async ({ server, openApp, t }) => {
  const driver = await createDriver(server, JUMP_START_DRIVER);
  const page = await openApp(await createCustomer(server));

  await openService(page, t, 'service');
  await getOption(page, 'Jump-start').click();
  await getTextField(page, 'Note for the driver').fill('White Prius in the car park');
  await getButton(page, 'Request help').click();
  await completeBookedOrder(page, driver);

  await expectReceipt(page, { total: '30,000₮', details: ['Jump-start'] });
});

// Not a taxi, because the server's limit of one immediate taxi order would hide a duplicate.
test('a booking whose response was lost creates one order, even after its estimate was refreshed', async ({
  server,
  openApp,
  t,
}) => {
  const customer = await createCustomer(server);
  const page = await openApp(customer, { device: { isWebSocketBlocked: true } });
  await failRequests(page, '/sync');
  await page.route('**/orders', dropResponse);
  await openService(page, t, 'service');
  await getButton(page, 'Request help').click();
  await expect(page.getByText('Could not save. No connection.')).toBeVisible();

  await setDeviceState(page, { isOnline: false });
  await page.unroute('**/orders');
  const refreshedEstimate = page.waitForResponse('**/estimate');
  await server.advanceTime({ minutes: 6 });
  await setDeviceState(page, { isOnline: true });
  await refreshedEstimate;
  await getButton(page, 'Request help').click();

  await expect(getHeading(page, 'No driver available')).toBeVisible();
  expect((await customer.get<OrderPage<Order>>('/orders')).items).toHaveLength(1);
});

test('a delayed booking request creates no order after the customer has booked with other inputs', async ({
  server,
  openApp,
  t,
}) => {
  const customer = await createCustomer(server);
  const page = await openApp(customer);
  const restoreRequests = await failRequests(page, '/orders', 'server_unavailable');
  const firstRequest = page.waitForRequest('**/orders');
  await openService(page, t, 'service');
  await getButton(page, 'Request help').click();
  await expect(page.getByText(t('errors.server_unavailable'))).toBeVisible();
  await restoreRequests();
  await getOption(page, 'Towing').click();
  await getButton(page, 'Request help').click();
  await expect(getHeading(page, 'Finding your driver')).toBeVisible();

  const delayedResponse = await page.request.fetch(await firstRequest);

  expect(await delayedResponse.json()).toMatchObject({ error: { code: 'idempotency_key_reused' } });
  expect((await customer.get<OrderPage<Order>>('/orders')).items).toMatchObject([
    { details: { serviceTypeId: 'towing' } },
  ]);
});
