import { createCustomer, createDriverAt, createLateCancellation } from '@mobility/server/test';
import { captureScreen } from '../support/capture-screen.ts';
import { setDeviceState } from '../support/device.ts';
import { expect, test } from '../support/fixtures.ts';
import {
  dropResponse,
  failRequests,
  holdRequests,
  overrideResponses,
} from '../support/intercept-requests.ts';
import { getButton, getOption, getPicker, getTextField } from '../support/locators.ts';
import { getBookTaxiButton } from '../support/steps/booking.ts';
import { chooseDestination, choosePlace } from '../support/steps/home.ts';
import { closeSheet } from '../support/steps/navigation.ts';

const ZAISAN_MEMORIAL = { lat: 47.8839, lng: 106.9155 };

test('options and sheets', async ({ server, openApp, t }) => {
  await createDriverAt(server, 400, { classes: ['standard', 'basic'] });
  await createDriverAt(server, -900, { classes: ['eco', 'driverHire'] });
  await createDriverAt(server, 1300, { classes: ['premium'] });
  const page = await openApp(await createCustomer(server));
  await chooseDestination(page, t);
  await expect(getBookTaxiButton(page, t)).toBeEnabled();
  await captureScreen(page, 'options');

  await getPicker(page, t('booking.payment')).click();
  await captureScreen(page, 'payment');
  await closeSheet(page, t('common.actions.close'));

  await getButton(page, t('common.note')).click();
  await getTextField(page, t('booking.noteForDriver')).fill('2-р орцны урд хүлээж байна');
  await captureScreen(page, 'note');
  await closeSheet(page, t('common.actions.done'));

  await getOption(page, t('common.rideClasses.driverHire')).click();
  await captureScreen(page, 'driver-hire-selected');
  await getButton(page, t('booking.driverHire.addCar')).click();
  await getButton(page, t('booking.driverHire.book')).click();
  await expect(page.getByText(t('booking.driverHire.plateError'))).toBeVisible();
  await captureScreen(page, 'driver-hire-error');
  await getTextField(page, t('booking.driverHire.plate')).fill('1234 una');
  await captureScreen(page, 'driver-hire');
  await closeSheet(page, t('common.actions.close'));
  await getOption(page, t('common.rideClasses.standard')).click();

  await getPicker(page, t('booking.traffic.title')).click();
  await expect(getButton(page, t('booking.traffic.goNow'))).toBeVisible();
  await captureScreen(page, 'traffic-ahead');
  await getOption(page, '17:42').click();
  await captureScreen(page, 'traffic-now');
  await getOption(page, '18:00').click();
  await captureScreen(page, 'traffic-too-soon');
  await getOption(page, '20:00').click();
  await getButton(page, t('booking.traffic.schedule', { time: '20:00' })).click();
  await expect(getOption(page, t('common.rideClasses.standard'))).toBeVisible();
  await captureScreen(page, 'scheduled');

  await getButton(page, '20:00').click();
  await captureScreen(page, 'pickup-time');
  await closeSheet(page, t('calendar.now'));

  await getButton(page, t('common.actions.back')).click();
  await expect(getButton(page, t('booking.discard.confirm'))).toBeVisible();
  await captureScreen(page, 'discard');
});

test('price notices and unbookable trips', async ({ server, openApp, t }) => {
  const { customer } = await createLateCancellation(server);
  const page = await openApp(customer);
  await chooseDestination(page, t, 'Zaisan Memorial');
  await expect(getBookTaxiButton(page, t)).toBeEnabled();
  await captureScreen(page, 'outstanding-fee');

  await setDeviceState(page, { position: ZAISAN_MEMORIAL });
  await expect(page.getByText(t('booking.taxi.tooCloseTitle'))).toBeVisible();
  await captureScreen(page, 'points-too-close');

  await setDeviceState(page, { position: { lat: 48.2, lng: 106.4 } });
  await expect(page.getByText(t('booking.taxi.outsideMessage'))).toBeVisible();
  await captureScreen(page, 'outside-service-area');

  const restoreEstimates = await overrideResponses(page, '/estimate', { isApproximate: true });
  await getButton(page, t('booking.choosePickup')).click();
  await choosePlace(page, 'Chinggis Khaan International Airport');
  await expect(page.getByText(t('booking.notices.approximate'))).toBeVisible();
  await captureScreen(page, 'approximate-no-cars');
  await restoreEstimates();

  await setDeviceState(page, { isOnline: false });
  await expect(getBookTaxiButton(page, t)).toBeDisabled();
  await captureScreen(page, 'offline');

  await server.operator.put('/operator/surge', { service: 'taxi', surgeFactor: 1.5 });
  await server.advanceTime({ minutes: 6 });
  await setDeviceState(page, { isOnline: true });
  await expect(page.getByText(t('booking.priceChanged'))).toBeVisible();
  await captureScreen(page, 'expired-estimate-surge');
});

test('loading and failures', async ({ server, openApp, t }) => {
  const page = await openApp(await createCustomer(server));
  const retryButton = getButton(page, t('common.actions.retry'));
  const restoreEstimates = await failRequests(page, '/estimate');
  const releaseEstimates = await holdRequests(page, '/estimate');
  await chooseDestination(page, t);
  await expect(getBookTaxiButton(page, t)).toBeDisabled();
  await captureScreen(page, 'skeleton');
  releaseEstimates();
  await expect(retryButton).toBeVisible();
  await captureScreen(page, 'error');
  await restoreEstimates();
  await retryButton.click();

  await failRequests(page, /forecast$/);
  const releaseForecasts = await holdRequests(page, /forecast$/);
  await getPicker(page, t('booking.traffic.title')).click();
  await captureScreen(page, 'traffic-skeleton');
  releaseForecasts();
  await expect(retryButton).toBeVisible();
  await captureScreen(page, 'traffic-error');
  await getButton(page, t('common.actions.back')).click();

  await setDeviceState(page, { isMapFailing: true });
  await expect(getButton(page, t('device.reloadMap'))).toBeVisible();
  await captureScreen(page, 'map-unavailable');
  await setDeviceState(page, { isMapFailing: false });
  await getButton(page, t('device.reloadMap')).click();

  await failRequests(page, '/orders');
  const releaseOrders = await holdRequests(page, '/orders');
  await getBookTaxiButton(page, t).click();
  await captureScreen(page, 'submitting');
  await expect(page.getByText(t('device.retryingAfterTimeout'))).toBeVisible();
  await captureScreen(page, 'timeout');
  releaseOrders();
  await expect(page.getByText(t('errors.internal_error'))).toBeVisible();
  await captureScreen(page, 'could-not-save');
});

test('a changed booking after a lost response', async ({ server, openApp, t }) => {
  const page = await openApp(await createCustomer(server), {
    device: { isWebSocketBlocked: true },
  });
  await failRequests(page, '/sync');
  await page.route('**/orders', dropResponse);
  await chooseDestination(page, t);
  await getBookTaxiButton(page, t).click();
  await expect(page.getByText(t('errors.network'))).toBeVisible();
  await page.unroute('**/orders');

  await getOption(page, t('common.rideClasses.eco')).click();
  await getBookTaxiButton(page, t, 'eco').click();
  await expect(page.getByText(t('booking.alreadyBooked'))).toBeVisible();
  await captureScreen(page, 'already-booked');
});
