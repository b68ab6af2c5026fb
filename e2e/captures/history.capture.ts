import { NARANTUUL_MARKET } from '@mobility/domain/test';
import {
  type BookingOptions,
  bookOrder,
  createClaimedOrder,
  createCompletedOrder,
  createCustomer,
  createDriver,
  createFreightBooking,
  createLateCancellation,
  createRentalBooking,
  createStartedOrder,
  DELIVERY_BOOKING,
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
import { getButton } from '../support/locators.ts';
import { getSupportMessageField, openPastOrder } from '../support/steps/history.ts';
import { openMenuItem } from '../support/steps/home.ts';
import { goBack, pressSheetButton } from '../support/steps/navigation.ts';

const LONG_NAME = 'Лувсаншаравын Эрдэнэбилэгтнэмэхмөнхзоригт Цэрэндоржпагмадула';
const LONG_ADDRESS = {
  ...NARANTUUL_MARKET,
  label: 'Баянзүрх дүүрэг, 26-р хороо, Олимп хотхоны 45-р байр, 2-р орцны урд талын зогсоол',
};

test('history and the receipt of each service', async ({ server, openApp, t }) => {
  test.slow();
  const customer = await createCustomer(server);
  async function completeOrder(
    booking: BookingOptions,
    driverOptions: DriverOptions,
    durationMin?: number,
  ) {
    const driver = await createDriver(server, driverOptions);
    const { order } = await createStartedOrder(server, { customer, driver, ...booking });
    // Without a trace, the receipt shows the planned route.
    server.clock.advanceTime({ minutes: durationMin ?? order.durationMin });
    await driver.transitionOrder(order.id, 'complete');
  }
  const freight = createFreightBooking({
    scope: 'intercity',
    cityId: 'darkhan',
    vehicleSize: 'truck5',
    weightKg: 9000,
    withLoaders: true,
  });
  await completeOrder(freight, {
    name: LONG_NAME,
    services: ['freight'],
    vehicle: { category: 'truck5' },
  });
  await completeOrder(
    createRentalBooking(server, { hours: 27, withDriver: true }),
    RENTAL_DRIVER,
    29 * 60,
  );
  await completeOrder(DRIVER_HIRE_BOOKING, DRIVER_HIRE_DRIVER);
  await completeOrder(JUMP_START_BOOKING, JUMP_START_DRIVER, 12);
  await createLateCancellation(server, { customer });
  await server.advanceTime({ days: 2 });
  await completeOrder(
    { ...DELIVERY_BOOKING, request: { ...DELIVERY_BOOKING.request, dropoff: LONG_ADDRESS } },
    DELIVERY_DRIVER,
  );
  await completeOrder({ payment: 'bonus' }, {});
  await createClaimedOrder(server, { customer, startsIn: { hours: 15 } });
  const page = await openApp(customer);
  await openMenuItem(page, t, 'History');
  await expect(page.getByRole('heading', { name: t('calendar.today') })).toBeVisible();
  await captureScreen(page, 'history');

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
  await expect(page.getByText(t('history.detail.yourRating'), { exact: true })).toBeVisible();
  await captureScreen(page, 'rated');
});

test('orders without a fare, and support', async ({ server, openApp, t }) => {
  const { customer, driver, order } = await createStartedOrder(server);
  server.clock.advanceTime({ minutes: order.durationMin });
  await driver.transitionOrder(order.id, 'complete');
  await server.operator.post(`/operator/orders/${order.id}/void`);
  await driver.delete('/profile');
  await bookOrder(customer);
  await server.advanceTime({ minutes: 2 });
  await createLateCancellation(server, { customer });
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

  await openPastOrder(page, t, outcomes.cancelled);
  await getButton(page, t('history.detail.getHelp')).click();
  const sendButton = getButton(page, t('common.actions.send'));
  await captureScreen(page, 'support');
  await sendButton.click();
  await page.getByText(t('history.support.messageError')).scrollIntoViewIfNeeded();
  await captureScreen(page, 'support-field-error');

  await getSupportMessageField(page, t).fill('Хар бээлийгээ арын суудал дээр мартчихлаа.');
  const restoreRequests = await failRequests(page, /support$/);
  await sendButton.click();
  await expect(page.getByText(t('errors.internal_error'))).toBeVisible();
  await captureScreen(page, 'support-not-saved');
  await restoreRequests();
  const releaseRequests = await holdRequests(page, /support$/);
  await sendButton.click();
  await expect(page.getByText(t('errors.internal_error'))).toBeHidden();
  await captureScreen(page, 'support-sending');
  releaseRequests();
  await expect(page.getByText(t('history.support.sentTitle'))).toBeVisible();
  await captureScreen(page, 'support-sent');
});

test('empty, loading and failed history', async ({ server, openApp, t }) => {
  const customer = await createCustomer(server);
  const page = await openApp(customer);
  await openMenuItem(page, t, 'History');
  await expect(page.getByText(t('history.emptyTitle'))).toBeVisible();
  await captureScreen(page, 'empty');

  const { order } = await createCompletedOrder(server, { customer });
  await failRequests(page, `/orders/${order.id}`);
  const releaseOrder = await holdRequests(page, `/orders/${order.id}`);
  await page.getByRole('button', { name: '7,500₮' }).click();
  // The toast that announces the completed order covers the header.
  await expect(page.getByRole('alert')).toBeHidden();
  await captureScreen(page, 'detail-loading');
  releaseOrder();
  await expect(getButton(page, t('common.actions.retry'))).toBeVisible();
  await captureScreen(page, 'detail-error');
  await goBack(page, t);

  await holdRequests(page, '/orders');
  await page.getByRole('radio', { name: t('common.services.taxi') }).click();
  await captureScreen(page, 'loading');
  await setDeviceState(page, { isOnline: false });
  await page.getByRole('radio', { name: t('common.services.delivery') }).click();
  await expect(getButton(page, t('common.actions.retry'))).toBeVisible();
  await captureScreen(page, 'offline');
});
