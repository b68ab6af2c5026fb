import {
  bookOrder,
  createCustomer,
  createDriver,
  createOfferedOrder,
  createStartedOrder,
  driveDistance,
  getPointAt,
  reportPosition,
  sendMessage,
  type TestServer,
} from '@mobility/server/test';
import { captureScreen } from '../support/capture-screen.ts';
import { setDeviceState } from '../support/device.ts';
import { expect, test } from '../support/fixtures.ts';
import { failRequests, holdRequests } from '../support/intercept-requests.ts';
import { getButton, getHeading, getTextField, getVisibleText } from '../support/locators.ts';
import { PORTRAIT } from '../support/portrait.ts';
import { captureWhenVisible } from '../support/steps/capture-when-visible.ts';
import { choosePlace } from '../support/steps/home.ts';
import { closeSheet } from '../support/steps/navigation.ts';
import { advanceAppTime, openOrder } from '../support/steps/orders.ts';
import { APPROACH_POSITION, createTaxiRequest } from '../support/steps/sample-trips.ts';

const DURATION_PATTERN = /\d+ (min|мин)/;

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

  await getButton(page, t('orders.cancel.action')).click();
  await captureWhenVisible(getHeading(page, t('orders.cancel.title')), 'free-cancellation');
  await closeSheet(page, t('orders.cancel.keep'));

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

test('order that is not stored', async ({ server, openApp, t }) => {
  const order = await bookOrder(await createCustomer(server));
  const page = await openApp(await createCustomer(server));
  await expect(getButton(page, t('home.whereTo'))).toBeVisible();
  const restoreOrder = await failRequests(page, `/orders/${order.id}`);
  const releaseOrder = await holdRequests(page, `/orders/${order.id}`);
  await setDeviceState(page, { tappedNotification: { kind: 'order', orderId: order.id } });
  await captureWhenVisible(getButton(page, t('common.actions.back')), 'skeleton');

  releaseOrder();
  const retryButton = getButton(page, t('common.actions.retry'));
  await captureWhenVisible(retryButton, 'error');

  await restoreOrder();
  await retryButton.click();
  await captureWhenVisible(getVisibleText(page, t('history.notFoundTitle')), 'not-found');
});
