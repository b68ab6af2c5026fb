import { formatFareRange, offsetCoordinates } from '@mobility/domain';
import { STATE_DEPARTMENT_STORE } from '@mobility/domain/test';
import {
  bookOrder,
  createCompletedOrder,
  createCustomer,
  createDriver,
  createDriverAt,
  createRentalBooking,
  createScheduledOrder,
  DELIVERY_BOOKING,
  DRIVER_HIRE_BOOKING,
  JUMP_START_BOOKING,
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
  freezeDeviceClock,
  getOnlineSwitch,
} from '../support/steps/driver.ts';
import {
  createTaxiRequest,
  getMarketAddress,
  localizeBooking,
} from '../support/steps/sample-trips.ts';

const POSITION = {
  ...offsetCoordinates(STATE_DEPARTMENT_STORE, { eastMeters: -900, northMeters: -150 }),
  heading: 85,
};
const LAUNCH_OPTIONS = { mode: 'driver', device: { position: POSITION } } as const;

test.beforeEach(({ context, server }) => freezeDeviceClock(context, server));

test('home', async ({ server, openApp, t, language }) => {
  const request = createTaxiRequest(language);
  const driver = await createDriver(server);
  const customer = await createCustomer(server);
  for (const daysLater of [3, 0, 1, 0, 0, 1, 1, 0, 0, 0, 1, 0, 0]) {
    await server.advanceTime({ days: daysLater });
    await driver.setAvailability(true);
    await reportPosition(server, driver, STATE_DEPARTMENT_STORE);
    await createCompletedOrder(server, { customer, driver, request, payment: 'bonus' });
  }
  await createScheduledOrder(server, { customer, driver, request });
  const page = await openApp(driver, {
    ...LAUNCH_OPTIONS,
    device: { position: POSITION, isOnline: false },
  });
  await expect(getButton(page, t('common.actions.retry'))).toBeVisible();
  await captureScreen(page, 'home-load-error');

  const releaseDriver = await holdRequests(page, '/driver');
  const restoreEarnings = await failRequests(page, '/driver/earnings', 'forbidden');
  await setDeviceState(page, { isOnline: true });
  await expect(page.getByRole('progressbar', { name: t('common.loading') })).toBeVisible();
  await captureScreen(page, 'home-skeleton');

  releaseDriver();
  await expect(getVisibleText(page, t('driver.home.earningsFailed'))).toBeVisible();
  await captureScreen(page, 'home-earnings-error');

  await restoreEarnings();
  await getButton(page, t('common.actions.retry')).click();
  await page.getByRole('switch', { name: t('device.traffic') }).click();
  await expect(getVisibleText(page, t('driver.home.todaysEarnings'))).toBeVisible();
  await captureScreen(page, 'home-online');

  await setDeviceState(page, { isOnline: false });
  await captureScreen(page, 'home-no-connection');

  await setDeviceState(page, { isOnline: true });
  await page.getByRole('switch', { name: t('device.traffic') }).click();
  await getOnlineSwitch(page, t).click();
  await expect(getOnlineSwitch(page, t)).toBeEnabled();
  await captureScreen(page, 'home-offline');

  await setDeviceState(page, { locationPermission: 'denied' });
  await captureScreen(page, 'home-location-denied');

  await setDeviceState(page, { locationPermission: 'granted', isMapFailing: true });
  await failRequests(page, '/driver/availability');
  await getOnlineSwitch(page, t).click();
  await expect(getVisibleText(page, t('errors.internal_error'))).toBeInViewport();
  await captureScreen(page, 'home-could-not-save');
});

test('offer of each service', async ({ server, openApp, t, language }) => {
  const driver = await createDriver(server, {
    position: POSITION,
    services: ['taxi', 'delivery', 'rental', 'service'],
    classes: ['driverHire'],
    canDriveManual: true,
    serviceTypeIds: ['jump-start'],
  });
  const customer = await createCustomer(server);
  const page = await openApp(driver, LAUNCH_OPTIONS);
  const bookings = {
    'driver-hire': DRIVER_HIRE_BOOKING,
    delivery: DELIVERY_BOOKING,
    rental: createRentalBooking(server, { hours: 720, withDriver: true }),
    service: JUMP_START_BOOKING,
  };

  for (const [name, booking] of Object.entries(bookings)) {
    const [order] = await Promise.all([
      bookOrder(customer, localizeBooking(booking, language)),
      page.waitForResponse('**/route'),
    ]);
    await expect(getButton(page, t('driver.offer.decline'))).toBeInViewport();
    await captureScreen(page, `offer-${name}`);
    await Promise.all([acceptOffer(page, t), page.waitForResponse('**/route')]);
    await expect(getButton(page, t('driver.order.arrive'))).toBeInViewport();
    await captureScreen(page, `accepted-${name}`);
    await customer.cancelOrder(order.id);
  }
});

test('widened offers', async ({ server, openApp, t, language }) => {
  const order = await bookOrder(await createCustomer(server), {
    request: createTaxiRequest(language),
    payment: 'bonus',
  });
  const request = {
    service: 'taxi',
    pickup: getMarketAddress(language),
    dropoff: { lat: 47.8841, lng: 106.9155, label: '' },
  } as const;
  await bookOrder(await createCustomer(server), { request });
  await server.advanceTime({ seconds: 45 });
  const otherDriver = await createDriverAt(server, 500);
  const page = await openApp(await createDriver(server, { position: POSITION }), LAUNCH_OPTIONS);
  await expect(getOnlineSwitch(page, t)).toBeVisible();

  await Promise.all([
    advanceClocks(page, server, { seconds: 2 }),
    page.waitForResponse('**/route'),
  ]);
  await page.getByRole('radio', { name: formatFareRange(order) }).click();
  await advanceClocks(page, server, { seconds: 4 });
  await expect(page.getByRole('timer')).toHaveText('11');
  await captureScreen(page, 'offer-several');

  await otherDriver.transitionOrder(order.id, 'accept');
  await expect(getVisibleText(page, t('driver.offer.takenTitle'))).toBeVisible();
  await captureScreen(page, 'offer-taken');

  await setDeviceState(page, { isOnline: false });
  await expect(getButton(page, t('driver.offer.noConnection'))).toBeVisible();
  await captureScreen(page, 'offer-no-connection');
});
