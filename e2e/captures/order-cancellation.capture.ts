import {
  createAcceptedOrder,
  createArrivedOrder,
  createDriver,
  createScheduledOrder,
  getPointAt,
  reportPosition,
} from '@mobility/server/test';
import { setDeviceState } from '../support/device.ts';
import { test } from '../support/fixtures.ts';
import { getButton, getHeading, getVisibleText } from '../support/locators.ts';
import { PORTRAIT } from '../support/portrait.ts';
import { captureWhenVisible } from '../support/steps/capture-when-visible.ts';
import { closeSheet } from '../support/steps/navigation.ts';
import { advanceAppTime, openOrder, WITHOUT_SOCKET } from '../support/steps/orders.ts';
import { APPROACH_POSITION, createTaxiRequest } from '../support/steps/sample-trips.ts';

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
  const driver = await createDriver(server, {
    portrait: PORTRAIT,
    vehicle: { model: 'Toyota Camry', colour: 'black' },
  });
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
