import { type Language, offsetCoordinates } from '@mobility/domain';
import { STATE_DEPARTMENT_STORE } from '@mobility/domain/test';
import {
  bookOrder,
  createAcceptedOrder,
  createArrivedOrder,
  createCustomer,
  createDriver,
  createFreightBooking,
  createOfferedOrder,
  createRentalBooking,
  createScheduledOrder,
  createStartedOrder,
  DELIVERY_BOOKING,
  driveDistance,
  DRIVER_HIRE_BOOKING,
  DRIVER_HIRE_DRIVER,
  getPointAt,
  JUMP_START_BOOKING,
  reportPosition,
  sendMessage,
  TAXI_REQUEST,
  type TestServer,
} from '@mobility/server/test';
import type { Locator } from '@playwright/test';
import { captureScreen } from '../support/capture-screen.ts';
import { setDeviceState } from '../support/device.ts';
import { expect, test } from '../support/fixtures.ts';
import { failRequests, holdRequests } from '../support/intercept-requests.ts';
import { getButton, getHeading, getTextField, getVisibleText } from '../support/locators.ts';
import { PORTRAIT } from '../support/portrait.ts';
import { choosePlace } from '../support/steps/home.ts';
import { closeSheet } from '../support/steps/navigation.ts';
import { advanceAppTime, openOrder } from '../support/steps/orders.ts';

/** On Sambuu Street. */
const APPROACH_POSITION = offsetCoordinates(STATE_DEPARTMENT_STORE, {
  eastMeters: 420,
  northMeters: 552,
});
const MARKET_ENTRANCE = { lat: 47.9082, lng: 106.947 };
const LONG_NAME = 'Цэрэндоржийн Мөнх-Эрдэнэбаяржавхлан Лхагвасүрэнгийн Отгонбат';
const LONG_LABEL = 'БЗД, 26-р хороо, Их Монгол Улсын гудамж, Олимп хотхон, 445-р байр, 2-р орц';
/** Without the socket, no toast about an order that was set up on Home covers a capture. */
const WITHOUT_SOCKET = { device: { isWebSocketBlocked: true } };
const DURATION_PATTERN = /\d+ (min|мин)/;

async function captureWhenVisible(locator: Locator, name: string) {
  await expect(locator).toBeVisible();
  await captureScreen(locator.page(), name);
}

/** An order keeps the labels of the language in which it was booked. */
function createTaxiRequest(language: Language) {
  const pickupLabels = { en: 'State Department Store', mn: 'Улсын их дэлгүүр' };
  const dropoffLabels = { en: 'Narantuul Market', mn: 'Нарантуул зах' };
  return {
    ...TAXI_REQUEST,
    pickup: { ...STATE_DEPARTMENT_STORE, label: pickupLabels[language] },
    dropoff: { ...MARKET_ENTRANCE, label: dropoffLabels[language] },
  };
}

async function createRatedDriver(server: TestServer) {
  const driver = await createDriver(server, { position: APPROACH_POSITION, portrait: PORTRAIT });
  for (const stars of [5, 5, 5, 4]) {
    const { customer, order } = await createStartedOrder(server, { driver });
    await driver.transitionOrder(order.id, 'complete');
    await customer.post(`/orders/${order.id}/rating`, { stars });
  }
  return driver;
}

test('taxi ride', async ({ server, openApp, t, language }) => {
  const driver = await createRatedDriver(server);
  await createDriver(server, { position: getPointAt(-400), classes: ['eco'] });
  const { customer, order } = await createOfferedOrder(server, {
    driver,
    request: createTaxiRequest(language),
    payment: 'bonus',
  });
  const page = await openApp(customer);
  await openOrder(page);
  await advanceAppTime(page, server, { seconds: 10 });
  await captureWhenVisible(getHeading(page, t('orders.searching.title')), 'searching');

  await driver.transitionOrder(order.id, 'accept');
  await captureWhenVisible(getHeading(page, DURATION_PATTERN), 'accepted');

  await getButton(page, t('orders.safety.title')).click();
  await captureWhenVisible(getHeading(page, t('orders.safety.title')), 'safety');
  await closeSheet(page, t('common.actions.close'));

  await advanceAppTime(page, server, { seconds: 45 });
  await setDeviceState(page, { isOnline: false });
  await captureWhenVisible(
    getVisibleText(page, t('common.noConnection')),
    'offline-stale-position',
  );

  await reportPosition(server, driver, getPointAt(40));
  await driver.transitionOrder(order.id, 'arrive');
  await sendMessage(driver, order.id);
  await advanceAppTime(page, server, { seconds: 20 });
  await expect(page.getByRole('timer')).toBeVisible();
  const unreadLabel = t('orders.contact.unreadMessages', { unreadCount: 1 });
  await captureWhenVisible(getButton(page, unreadLabel), 'arrived-unread-chat');

  await driver.transitionOrder(order.id, 'start');
  await captureWhenVisible(getHeading(page, DURATION_PATTERN), 'in-progress');

  await driveDistance(server, driver, { meters: 5500, minutes: 24 });
  await driver.transitionOrder(order.id, 'complete');
  await page.getByRole('radio', { name: t('common.units.stars', { count: 4 }) }).click();
  await captureScreen(page, 'rating');

  await getTextField(page, t('orders.rating.comment')).fill('Машин дулаахан, цэвэрхэн байлаа');
  await getButton(page, t('common.actions.skip')).click();
  await captureWhenVisible(getHeading(page, t('orders.rating.discardTitle')), 'rating-discard');
  await closeSheet(page, t('booking.discard.cancel'));

  await failRequests(page, /\/rating$/);
  await getButton(page, t('orders.rating.send')).click();
  await captureWhenVisible(getVisibleText(page, t('common.couldNotSave')), 'rating-not-saved');
});

test('destination change', async ({ server, openApp, t, language }) => {
  const { customer } = await createStartedOrder(server, { request: createTaxiRequest(language) });
  const page = await openApp(customer);
  await openOrder(page);
  await getButton(page, t('orders.destination.change')).click();
  const restoreEstimates = await failRequests(page, /\/destination\/estimate$/);
  await choosePlace(page, 'Zaisan');
  await captureWhenVisible(getButton(page, t('common.actions.retry')), 'destination-error');

  await restoreEstimates();
  const releaseEstimates = await holdRequests(page, /\/destination\/estimate$/);
  await getButton(page, t('common.actions.retry')).click();
  await captureWhenVisible(page.getByRole('progressbar'), 'destination-skeleton');

  releaseEstimates();
  await captureWhenVisible(getVisibleText(page, t('orders.destination.estimate')), 'destination');
});

test('no driver', async ({ server, openApp, t, language }) => {
  const driver = await createDriver(server, { position: getPointAt(-400) });
  const request = createTaxiRequest(language);
  const { customer, order } = await createAcceptedOrder(server, { driver, request });
  await driver.cancelOrder(order.id, { reason: 'Flat tyre' });
  await server.advanceTime({ seconds: 20 });
  const page = await openApp(customer);
  await openOrder(page);
  await captureWhenVisible(
    getVisibleText(page, t('orders.searching.driverCancelled')),
    'driver-cancelled',
  );

  server.clock.advanceTime({ seconds: 60 });
  await createDriver(server, { position: APPROACH_POSITION, classes: ['eco'] });
  await advanceAppTime(page, server, { seconds: 10 });
  const alternativeButton = page.getByRole('button', { name: t('common.rideClasses.eco') });
  await captureWhenVisible(alternativeButton, 'no-driver');

  await server.operator.put('/operator/surge', { surgeFactor: 1.5 });
  await advanceAppTime(page, server, { minutes: 6 });
  await captureWhenVisible(
    getButton(page, t('orders.noDriver.retryAtNewPrice')),
    'no-driver-new-price',
  );
});

test('cancellations', async ({ server, openApp, t, language }) => {
  const driver = await createDriver(server, { portrait: PORTRAIT });
  const request = createTaxiRequest(language);
  const { customer } = await createArrivedOrder(server, { driver, request });
  await server.advanceTime({ minutes: 4 });
  await reportPosition(server, driver, getPointAt(40));
  const page = await openApp(customer, WITHOUT_SOCKET);
  await openOrder(page);
  await captureWhenVisible(getVisibleText(page, t('orders.waiting.ended.title')), 'waiting-ended');

  await getButton(page, t('orders.cancel.action')).click();
  await captureWhenVisible(getHeading(page, t('orders.cancel.title')), 'fee-warning');

  await closeSheet(page, t('orders.cancel.confirmWithFee', { amount: '1,200₮' }));
  await captureWhenVisible(getHeading(page, t('orders.cancelled.title')), 'cancelled-with-fee');

  await getButton(page, t('common.actions.done')).click();
  const { order } = await createArrivedOrder(server, { customer, driver, payment: 'bonus' });
  await openOrder(page);
  await server.advanceTime({ minutes: 5 });
  await driver.transitionOrder(order.id, 'reportNoShow');
  await captureWhenVisible(getHeading(page, t('orders.cancelled.title')), 'no-show');
});

test('scheduled order', async ({ server, openApp, t, language }) => {
  const driver = await createDriver(server, { portrait: PORTRAIT });
  const { customer, order } = await createScheduledOrder(server, {
    driver,
    request: createTaxiRequest(language),
    startsIn: { hours: 14, minutes: 48 },
  });
  const page = await openApp(customer);
  await openOrder(page);
  await captureWhenVisible(getVisibleText(page, t('orders.scheduled.unconfirmed')), 'scheduled');

  await driver.transitionOrder(order.id, 'claim');
  await captureWhenVisible(getVisibleText(page, t('orders.verifiedDriver')), 'scheduled-confirmed');

  await driver.transitionOrder(order.id, 'release');
  await advanceAppTime(page, server, { hours: 14, minutes: 20 });
  await setDeviceState(page, { isMapFailing: true });
  await captureWhenVisible(page.getByRole('timer'), 'long-search-without-map');

  await server.operator.post(`/operator/orders/${order.id}/void`);
  await captureWhenVisible(getHeading(page, t('orders.cancelled.title')), 'cancelled-by-operator');
});

test('order that is not stored', async ({ server, openApp, t }) => {
  const order = await bookOrder(await createCustomer(server));
  const page = await openApp(await createCustomer(server));
  await expect(getButton(page, t('home.whereTo'))).toBeVisible();
  const releaseOrder = await holdRequests(page, `/orders/${order.id}`);
  await setDeviceState(page, { tappedNotification: { kind: 'order', orderId: order.id } });
  await captureWhenVisible(getButton(page, t('common.actions.back')), 'skeleton');

  releaseOrder();
  await captureWhenVisible(getButton(page, t('common.actions.retry')), 'error');
});

test('other services', async ({ server, openApp, t, language }) => {
  const customer = await createCustomer(server);
  const driver = await createDriver(server, {
    name: LONG_NAME,
    portrait: PORTRAIT,
    ...DRIVER_HIRE_DRIVER,
    services: ['taxi', 'delivery', 'rental', 'service'],
    serviceTypeIds: ['jump-start'],
    vehicle: { model: 'Toyota Land Cruiser Prado 150 TX-L', colour: 'silver' },
  });
  const request = {
    ...DELIVERY_BOOKING.request,
    dropoff: { ...MARKET_ENTRANCE, label: LONG_LABEL },
  };
  const bookings = {
    delivery: { ...DELIVERY_BOOKING, request },
    'driver-hire': { ...DRIVER_HIRE_BOOKING, request: createTaxiRequest(language) },
    rental: createRentalBooking(server),
    'jump-start': JUMP_START_BOOKING,
    freight: {
      ...createFreightBooking({
        scope: 'intercity',
        cityId: 'darkhan',
        vehicleSize: 'truck5',
        weightKg: 12_000,
        withLoaders: true,
      }),
      driver: await createDriver(server, {
        portrait: PORTRAIT,
        services: ['freight'],
        vehicle: { model: 'Isuzu Forward', colour: 'white', category: 'truck5' },
      }),
    },
  };
  const page = await openApp(customer, WITHOUT_SOCKET);

  for (const [name, booking] of Object.entries(bookings)) {
    const parties = await createStartedOrder(server, {
      customer,
      driver,
      payment: 'bonus',
      ...booking,
      request: { ...booking.request, pickup: createTaxiRequest(language).pickup },
    });
    await openOrder(page);
    await captureWhenVisible(getButton(page, t('orders.share.action')), name);

    await parties.driver.transitionOrder(parties.order.id, 'complete');
    await captureWhenVisible(getButton(page, t('common.actions.skip')), `${name}-rating`);
    await getButton(page, t('common.actions.skip')).click();
  }
});
