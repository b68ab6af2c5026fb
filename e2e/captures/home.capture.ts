import {
  bookOrder,
  createAcceptedOrder,
  createClaimedOrder,
  createCompletedOrder,
  createCustomer,
  createDriver,
  createPendingDriver,
  DELIVERY_BOOKING,
} from '@mobility/server/test';
import { captureScreen } from '../support/capture-screen.ts';
import { setDeviceState } from '../support/device.ts';
import { expect, test } from '../support/fixtures.ts';
import { getButton, getOption } from '../support/locators.ts';
import { choosePlace } from '../support/steps/home.ts';
import { HOME_PLACE, OUTSIDE_POSITION, savePlace } from '../support/steps/places.ts';
import { createTaxiRequest, localizeBooking } from '../support/steps/sample-trips.ts';

const LONG_NAME = 'Энхтүвшингийн Мөнх-Эрдэнэбаяр Алтанцэцэг Лхагвасүрэнжавын Од';
/** On Peace Avenue, Juulchin Street and Tömörchin Street of the sample city. */
const VEHICLE_FIXES = [
  { lat: 47.9156, lng: 106.9012, heading: 83 },
  { lat: 47.9197, lng: 106.9098, heading: 263 },
  { lat: 47.9204, lng: 106.903, heading: 175 },
];

test('Home of a returning customer', async ({ server, openApp, t, language }) => {
  const request = createTaxiRequest(language);
  const { customer } = await createCompletedOrder(server, { request });
  await savePlace(customer, HOME_PLACE);
  for (const fix of VEHICLE_FIXES) {
    const driver = await createDriver(server, { position: fix, services: ['taxi', 'delivery'] });
    await server.advanceTime({ seconds: 1 });
    await driver.reportLocations([{ ...fix, recordedAt: server.clock.getTime().toISOString() }]);
  }
  const page = await openApp(customer);
  await expect(page.getByText(t('places.recent'))).toBeVisible();
  await expect(page.getByTestId('vehicle-marker')).toHaveCount(3);
  await captureScreen(page, 'home');

  await page.getByRole('switch').click();
  await expect(page.getByTestId('traffic-layer')).toBeVisible();
  await captureScreen(page, 'home-traffic');

  await page.getByRole('switch').click();
  await getButton(page, t('home.menu.title')).click();
  await expect(getButton(page, t('home.menu.Settings'))).toBeInViewport();
  await captureScreen(page, 'menu');

  await getButton(page, t('common.actions.close')).click();
  await getButton(page, t('home.scheduleRide')).click();
  await expect(getButton(page, t('common.actions.confirm'))).toBeInViewport();
  await captureScreen(page, 'schedule');

  await getOption(page, t('calendar.tomorrow')).click();
  await captureScreen(page, 'schedule-tomorrow');

  await getButton(page, t('common.actions.confirm')).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await captureScreen(page, 'schedule-destination');

  await getButton(page, t('common.actions.back')).click();
  await setDeviceState(page, { isOnline: false });
  await expect(page.getByText(t('home.offlineMessage'))).toBeVisible();
  await captureScreen(page, 'offline');

  await setDeviceState(page, { isOnline: true });
  await setDeviceState(page, { isMapFailing: true });
  await expect(page.getByText(t('device.mapUnavailable'))).toBeVisible();
  await captureScreen(page, 'map-unavailable');
});

test('Home without a usable location', async ({ server, openApp, t }) => {
  const user = await createPendingDriver(server, { name: LONG_NAME });
  const page = await openApp(user, { device: { locationPermission: 'denied' } });
  await expect(page.getByText(t('places.add.home'))).toBeVisible();
  await captureScreen(page, 'location-denied');

  await setDeviceState(page, { locationPermission: 'granted', position: OUTSIDE_POSITION });
  await expect(page.getByText(t('home.outsideAreaTitle'))).toBeVisible();
  await captureScreen(page, 'outside-area');

  await getButton(page, t('home.choosePickup')).click();
  await choosePlace(page, 'Sukhbaatar Square');
  await expect(getButton(page, t('common.services.taxi'))).toBeEnabled();
  await captureScreen(page, 'outside-area-chosen-pickup');

  await getButton(page, t('home.menu.title')).click();
  await expect(getButton(page, t('home.menu.Settings'))).toBeInViewport();
  await captureScreen(page, 'menu-long-name');
});

test('Home with orders', async ({ server, openApp, t, language }) => {
  const request = createTaxiRequest(language);
  const customer = await createCustomer(server);
  const driver = await createDriver(server, { position: VEHICLE_FIXES.at(-1) });
  await createClaimedOrder(server, {
    customer,
    driver,
    request,
    startsIn: { hours: 15, minutes: 18 },
  });
  const page = await openApp(customer);
  await expect(page.getByTestId('order-card')).toHaveCount(1);
  await captureScreen(page, 'orders-upcoming');

  const { order } = await createAcceptedOrder(server, { customer, driver, request });
  await bookOrder(customer, localizeBooking(DELIVERY_BOOKING, language));
  await expect(page.getByTestId('order-card')).toHaveCount(3);
  await expect(page.getByRole('alert')).toBeHidden();
  await captureScreen(page, 'orders-active');

  await driver.transitionOrder(order.id, 'arrive');
  await driver.transitionOrder(order.id, 'start');
  await server.advanceTime({ minutes: 20 });
  await getButton(page, t('common.actions.retry')).waitFor();
  await driver.transitionOrder(order.id, 'complete');
  await page.waitForFunction(() =>
    sessionStorage.getItem('persist:snapshot')?.includes('completed'),
  );
  // An order that ends opens its own screen. After a restart, Home displays a card for it.
  await page.reload();
  await expect(page.getByText(t('home.orders.rate'))).toBeVisible();
  await captureScreen(page, 'orders-ended');
});
