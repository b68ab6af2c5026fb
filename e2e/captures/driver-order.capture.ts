import type { Estimate } from '@mobility/domain';
import { NARANTUUL_MARKET, STATE_DEPARTMENT_STORE } from '@mobility/domain/test';
import {
  bookOrder,
  createArrivedOrder,
  createCustomer,
  createDriver,
  createDriverAt,
  createEarlyArrival,
  createLateCancellation,
  createFreightBooking,
  createRentalBooking,
  createStartedOrder,
  getPointAt,
  reportPosition,
} from '@mobility/server/test';
import { captureScreen } from '../support/capture-screen.ts';
import { setDeviceState } from '../support/device.ts';
import { expect, test } from '../support/fixtures.ts';
import { failRequests, holdRequests } from '../support/intercept-requests.ts';
import { getButton, getVisibleText } from '../support/locators.ts';
import {
  acceptOffer,
  advanceClocks,
  driveTowards,
  freezeDeviceClock,
} from '../support/steps/driver.ts';
import { closeSheet } from '../support/steps/navigation.ts';
import {
  createTaxiRequest,
  getMarketAddress,
  localizeBooking,
} from '../support/steps/sample-trips.ts';

const ZAISAN_LABELS = { en: 'Zaisan Memorial', mn: 'Зайсан толгой' };
const LONG_NAME = 'Лувсанданзангийн Мөнх-Эрдэнэбаатар Цэрэндоржийн Отгонцэцэгээ';
const LONG_LABEL =
  'Чингэлтэй дүүрэг, 3-р хороо, Энхтайваны өргөн чөлөө 44, Улсын их дэлгүүрийн арын ачааны хаалга';

test.beforeEach(({ context, server }) => freezeDeviceClock(context, server));

test('taxi ride', async ({ server, openApp, t, language }) => {
  const customer = await createCustomer(server);
  const position = { ...getPointAt(-900), heading: 85 };
  const page = await openApp(await createDriverAt(server, -900), {
    mode: 'driver',
    device: { position },
  });
  const taxiRequest = createTaxiRequest(language);
  const request = {
    ...taxiRequest,
    pickup: { ...taxiRequest.pickup, entranceNote: 'Урд хаалга' },
    dropoff: { lat: 47.8841, lng: 106.9155, label: ZAISAN_LABELS[language] },
  };
  const [order] = await Promise.all([
    bookOrder(customer, { request, payment: 'bonus' }),
    page.waitForResponse('**/route'),
  ]);
  await advanceClocks(page, server, { seconds: 4 });
  await expect(page.getByRole('timer')).toHaveText('11');
  await captureScreen(page, 'offer-taxi');

  const releaseTransitions = await holdRequests(page, /transition$/);
  await acceptOffer(page, t);
  await captureScreen(page, 'offer-accepting');
  releaseTransitions();
  await page.waitForResponse('**/route');
  await expect(getButton(page, t('driver.order.arrive'))).toBeInViewport();
  await captureScreen(page, 'accepted');

  await getButton(page, t('driver.order.arrive')).click();
  await captureScreen(page, 'confirm-far-from-pickup');
  await closeSheet(page, t('driver.confirm.notYet'));
  await getButton(page, t('driver.order.navigate')).click();
  await captureScreen(page, 'navigation-app');
  await closeSheet(page, t('common.actions.close'));

  await setDeviceState(page, { position: { ...getPointAt(-40), heading: 85 }, isOnline: false });
  await getButton(page, t('driver.order.arrive')).click();
  await expect(getVisibleText(page, t('driver.waiting.notifying'))).toBeVisible();
  await captureScreen(page, 'arrived-no-connection');
  await setDeviceState(page, { isOnline: true });
  await expect(page.getByRole('timer')).toBeVisible();
  await expect(getButton(page, t('driver.steps.taxi.start'))).toBeEnabled();
  await captureScreen(page, 'arrived');

  await advanceClocks(page, server, { minutes: 1 });
  await setDeviceState(page, { position: { ...getPointAt(0), heading: 85 } });
  await getButton(page, t('driver.steps.taxi.start')).click();
  await expect(getButton(page, t('driver.steps.taxi.complete'))).toBeEnabled();
  const estimate = await customer.post<Estimate>(`/orders/${order.id}/destination/estimate`, {
    dropoff: getMarketAddress(language),
  });
  await Promise.all([
    customer.put(`/orders/${order.id}/destination`, { estimateId: estimate.id }),
    page.waitForResponse('**/route'),
  ]);
  await expect(getVisibleText(page, t('driver.order.destinationChanged'))).toBeInViewport();
  await captureScreen(page, 'destination-changed');

  await getButton(page, t('common.actions.close')).click();
  await captureScreen(page, 'in-progress');
  await setDeviceState(page, { isOnline: false });
  await captureScreen(page, 'in-progress-no-connection');

  await getButton(page, t('driver.steps.taxi.complete')).click();
  await captureScreen(page, 'confirm-far-from-dropoff');
  await closeSheet(page, t('driver.confirm.notYet'));
  await driveTowards(page, server, { destination: NARANTUUL_MARKET, meters: 3000, minutes: 10 });
  await getButton(page, t('driver.steps.taxi.complete')).click();
  await expect(getButton(page, t('common.actions.done'))).toBeEnabled();
  await captureScreen(page, 'fare-provisional');
  await setDeviceState(page, { isOnline: true });
  await expect(getVisibleText(page, t('driver.fare.provisional'))).toBeHidden();
  await expect(getVisibleText(page, t('driver.fare.paidWithBonus'))).toBeVisible();
  await captureScreen(page, 'fare-to-collect');
});

test('freight with long texts', async ({ server, openApp, t, language }) => {
  const customer = await createCustomer(server, { name: LONG_NAME, language });
  await createLateCancellation(server, { customer });
  const driver = await createDriver(server, {
    services: ['freight'],
    vehicle: { category: 'truck5' },
  });
  const page = await openApp(driver, { mode: 'driver' });
  const booking = createFreightBooking({
    scope: 'intercity',
    cityId: 'darkhan',
    vehicleSize: 'truck5',
    weightKg: 12_000,
    withLoaders: true,
  });
  const request = { ...booking.request, pickup: { ...STATE_DEPARTMENT_STORE, label: LONG_LABEL } };
  await Promise.all([
    bookOrder(customer, {
      ...localizeBooking(booking, language),
      request,
      note: 'Шилэн эдлэл байгаа тул болгоомжтой ачаарай.',
    }),
    page.waitForResponse('**/route'),
  ]);
  await expect(getButton(page, t('driver.offer.decline'))).toBeInViewport();
  await captureScreen(page, 'offer-freight');

  await acceptOffer(page, t);
  await expect(getButton(page, t('driver.order.arrive'))).toBeEnabled();
  await captureScreen(page, 'accepted-freight');
  await getButton(page, t('driver.order.arrive')).click();
  await expect(getButton(page, t('driver.steps.freight.start'))).toBeEnabled();
  await captureScreen(page, 'freight-deposit');
  await getButton(page, t('driver.steps.freight.start')).click();
  await captureScreen(page, 'confirm-deposit');
  await closeSheet(page, t('driver.confirm.depositReceived'));

  await setDeviceState(page, { locationPermission: 'denied' });
  await expect(getButton(page, t('driver.steps.freight.complete'))).toBeEnabled();
  await captureScreen(page, 'location-denied');
  await advanceClocks(page, server, { hours: 26 });
  await getButton(page, t('driver.steps.freight.complete')).click();
  await expect(getButton(page, t('common.actions.done'))).toBeEnabled();
  await captureScreen(page, 'fare-freight');
});

test('self-drive rental', async ({ server, openApp, t, language }) => {
  const driver = await createDriver(server, { services: ['rental'] });
  await createStartedOrder(server, {
    driver,
    ...localizeBooking(createRentalBooking(server, { hours: 8, withDriver: false }), language),
  });
  const page = await openApp(driver, { mode: 'driver' });
  await getButton(page, t('driver.home.currentOrder')).click();
  await expect(getButton(page, t('driver.steps.rental.complete'))).toBeEnabled();
  await captureScreen(page, 'rental-in-progress');

  await getButton(page, t('driver.steps.rental.complete')).click();
  await captureScreen(page, 'confirm-rental-return');
  await closeSheet(page, t('driver.steps.rental.complete'));
  await expect(getVisibleText(page, t('driver.fare.paysCash'))).toBeVisible();
  await captureScreen(page, 'fare-cash');
});

test('waiting and cancellations', async ({ server, openApp, t, language }) => {
  const request = createTaxiRequest(language);
  const { customer, driver } = await createEarlyArrival(server, { request, minutesEarly: 25 });
  const page = await openApp(driver, { mode: 'driver' });
  await expect(getButton(page, t('driver.steps.taxi.start'))).toBeInViewport();
  await captureScreen(page, 'start-too-early');

  await getButton(page, t('driver.order.options')).click();
  await captureScreen(page, 'options');
  await page.getByRole('button', { name: t('driver.order.goHome') }).click();
  await expect(getButton(page, t('driver.home.currentOrder'))).toBeVisible();
  await captureScreen(page, 'home-with-order');
  await getButton(page, t('driver.home.currentOrder')).click();
  await getButton(page, t('driver.order.options')).click();
  await getButton(page, t('driver.cancel.action')).click();
  await page.getByRole('radio', { name: t('driver.cancel.reasons.vehicleProblem') }).click();
  await captureScreen(page, 'cancel-reason');
  const restoreTransitions = await failRequests(page, /transition$/, 'rate_limited');
  await getButton(page, t('driver.cancel.action')).click();
  await expect(getVisibleText(page, t('errors.rate_limited'))).toBeVisible();
  await captureScreen(page, 'cancel-failed');
  await restoreTransitions();
  await closeSheet(page, t('driver.cancel.keep'));

  await advanceClocks(page, server, { minutes: 28, seconds: 20 });
  await expect(getVisibleText(page, t('driver.waiting.over'))).toBeVisible();
  await captureScreen(page, 'free-waiting-ended');
  await advanceClocks(page, server, { minutes: 2 });
  await expect(getButton(page, t('driver.waiting.noShow'))).toBeVisible();
  await captureScreen(page, 'no-show-allowed');
  await getButton(page, t('driver.waiting.noShow')).click();
  await captureScreen(page, 'confirm-no-show');
  await getButton(page, t('driver.waiting.reportNoShow')).click();
  await expect(getButton(page, t('common.actions.done'))).toBeEnabled();
  await captureScreen(page, 'no-show-reported');

  await getButton(page, t('common.actions.done')).click();
  await reportPosition(server, driver, STATE_DEPARTMENT_STORE);
  const { order } = await createArrivedOrder(server, { customer, driver, request });
  await expect(getButton(page, t('driver.steps.taxi.start'))).toBeVisible();
  await setDeviceState(page, { isOnline: false });
  await customer.cancelOrder(order.id);
  await getButton(page, t('driver.steps.taxi.start')).click();
  await setDeviceState(page, { isOnline: true });
  await expect(getVisibleText(page, t('driver.cancelled.conflict'))).toBeVisible();
  await expect(getButton(page, t('common.actions.done'))).toBeEnabled();
  await captureScreen(page, 'customer-cancelled');
});
