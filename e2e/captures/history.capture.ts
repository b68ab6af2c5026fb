import { STATE_DEPARTMENT_STORE } from '@mobility/domain/test';
import {
  type BookingOptions,
  bookOrder,
  createClaimedOrder,
  createCompletedOrder,
  createCustomer,
  createDriver,
  createLateCancellation,
  createRentalBooking,
  createStartedOrder,
  DELIVERY_DRIVER,
  DRIVER_HIRE_BOOKING,
  DRIVER_HIRE_DRIVER,
  type DriverOptions,
  JUMP_START_BOOKING,
  JUMP_START_DRIVER,
  RENTAL_DRIVER,
} from '@mobility/server/test';
import { captureScreen } from '../support/capture-screen.ts';
import { setDeviceState } from '../support/device.ts';
import { expect, test } from '../support/fixtures.ts';
import { failRequests, holdRequests } from '../support/intercept-requests.ts';
import { getButton, getOption } from '../support/locators.ts';
import { captureWhenVisible } from '../support/steps/capture-when-visible.ts';
import { drivePath, getTripPoints } from '../support/steps/drive-path.ts';
import { openPastOrder } from '../support/steps/history.ts';
import { openMenuItem } from '../support/steps/home.ts';
import { goBack, pressSheetButton } from '../support/steps/navigation.ts';
import {
  createTaxiRequest,
  INTERCITY_FREIGHT,
  localizeBooking,
  LONG_ADDRESS_DELIVERY,
  LONG_NAME,
} from '../support/steps/sample-trips.ts';

/** Points on the highway from Ulaanbaatar to Darkhan. */
const HIGHWAY_POINTS = [
  STATE_DEPARTMENT_STORE,
  { lat: 47.899, lng: 106.69 },
  { lat: 47.95, lng: 106.5 },
  { lat: 48.3, lng: 106.2 },
  { lat: 48.9, lng: 106.08 },
  { lat: 49.487, lng: 105.923 },
];

test('history and the receipt of each service', async ({ server, openApp, t, language }) => {
  test.slow();
  const customer = await createCustomer(server, { language });
  const request = createTaxiRequest(language);
  async function completeOrder(
    booking: BookingOptions,
    driverOptions: DriverOptions,
    minutes: number,
  ) {
    const driver = await createDriver(server, driverOptions);
    const { order } = await createStartedOrder(server, {
      customer,
      driver,
      ...localizeBooking(booking, language),
    });
    const path =
      order.service === 'freight' ? HIGHWAY_POINTS : await getTripPoints(customer, order.id);
    await drivePath(server, driver, { path, minutes });
    await driver.transitionOrder(order.id, 'complete');
  }
  await completeOrder(
    INTERCITY_FREIGHT,
    { name: LONG_NAME, services: ['freight'], vehicle: { category: 'truck5' } },
    4 * 60,
  );
  await server.advanceTime({ hours: 12 });
  await completeOrder(
    createRentalBooking(server, { hours: 27, withDriver: true }),
    RENTAL_DRIVER,
    29 * 60,
  );
  await completeOrder({ ...DRIVER_HIRE_BOOKING, request }, DRIVER_HIRE_DRIVER, 22);
  await completeOrder(JUMP_START_BOOKING, JUMP_START_DRIVER, 12);
  await createLateCancellation(server, { customer, request });
  await server.advanceTime({ days: 2 });
  await completeOrder(LONG_ADDRESS_DELIVERY, DELIVERY_DRIVER, 18);
  await completeOrder({ payment: 'bonus' }, {}, 24);
  await createClaimedOrder(server, { customer, request, startsIn: { hours: 16, minutes: 28 } });
  const page = await openApp(customer);
  await openMenuItem(page, t, 'History');
  await captureWhenVisible(page.getByRole('heading', { name: t('calendar.today') }), 'history');

  for (const service of ['service', 'freight', 'rental', 'delivery', 'taxi'] as const) {
    await page.getByRole('radio', { name: t(`common.services.${service}`) }).click();
    await openPastOrder(page, t, '₮');
    await captureScreen(page, `receipt-${service}`);
    if (service === 'freight') {
      await page.getByRole('radiogroup').scrollIntoViewIfNeeded();
      await captureScreen(page, 'receipt-freight-payment');
    }
    await goBack(page, t);
  }
  await openPastOrder(page, t, t('common.rideClasses.driverHire'));
  await captureScreen(page, 'receipt-driver-hire');
  await page.getByRole('radio', { name: t('common.units.stars', { count: 4 }) }).click();
  await captureScreen(page, 'rating');
  await pressSheetButton(page, t('orders.rating.send'));
  await captureWhenVisible(
    page.getByText(t('history.detail.yourRating'), { exact: true }),
    'rated',
  );
});

test('orders without a fare', async ({ server, openApp, t, language }) => {
  const request = createTaxiRequest(language);
  const { customer, driver, order } = await createStartedOrder(server, { request });
  server.clock.advanceTime({ minutes: order.durationMin });
  await driver.transitionOrder(order.id, 'complete');
  await server.operator.post(`/operator/orders/${order.id}/void`);
  await driver.delete('/profile');
  await bookOrder(customer, { request });
  await server.advanceTime({ minutes: 2 });
  await createLateCancellation(server, { customer, request });
  const page = await openApp(customer);
  await openMenuItem(page, t, 'History');
  const outcomes = {
    voided: t('history.voided'),
    expired: t('common.orderStates.expired'),
    cancelled: t('common.orderStates.cancelled'),
  };
  for (const [name, text] of Object.entries(outcomes)) {
    await openPastOrder(page, t, text);
    await captureScreen(page, name);
    await goBack(page, t);
  }
});

test('empty, loading and failed history', async ({ server, openApp, t }) => {
  const customer = await createCustomer(server);
  const page = await openApp(customer);
  await openMenuItem(page, t, 'History');
  await captureWhenVisible(page.getByText(t('history.emptyTitle')), 'empty');

  const { order } = await createCompletedOrder(server, { customer });
  await failRequests(page, `/orders/${order.id}`);
  const releaseOrder = await holdRequests(page, `/orders/${order.id}`);
  await page.getByRole('button', { name: '7,500₮' }).click();
  // Waits for the toast that announces the completed order.
  await expect(page.getByRole('alert')).toBeHidden();
  await captureScreen(page, 'detail-loading');
  releaseOrder();
  await captureWhenVisible(getButton(page, t('common.actions.retry')), 'detail-error');
  await goBack(page, t);

  await getOption(page, t('common.services.rental')).click();
  await captureWhenVisible(getButton(page, t('history.emptyServiceAction')), 'empty-service');
  await failRequests(page, '/orders');
  await getOption(page, t('common.services.freight')).click();
  await captureWhenVisible(getButton(page, t('common.actions.retry')), 'error');

  await holdRequests(page, '/orders');
  await page.getByRole('radio', { name: t('common.services.taxi') }).click();
  await captureScreen(page, 'loading');
  await setDeviceState(page, { isOnline: false });
  await page.getByRole('radio', { name: t('common.services.delivery') }).click();
  await captureWhenVisible(getButton(page, t('common.actions.retry')), 'offline');
});
