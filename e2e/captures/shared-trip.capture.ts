import {
  createCustomer,
  createDriver,
  createOfferedOrder,
  createStartedOrder,
  shareOrder,
} from '@mobility/server/test';
import { captureScreen } from '../support/capture-screen.ts';
import { test } from '../support/fixtures.ts';
import { failRequests } from '../support/intercept-requests.ts';
import { captureWhenVisible } from '../support/steps/capture-when-visible.ts';
import { drivePath, getTripPoints } from '../support/steps/drive-path.ts';
import {
  APPROACH_POSITION,
  createTaxiRequest,
  INTERCITY_FREIGHT,
  localizeBooking,
} from '../support/steps/sample-trips.ts';

const DESKTOP_VIEWPORT = { width: 1280, height: 800 };

test('shared taxi trip', async ({ server, page, language }) => {
  const { customer, driver, order } = await createOfferedOrder(server, {
    driver: await createDriver(server, { position: APPROACH_POSITION }),
    request: createTaxiRequest(language),
  });
  const tripUrl = await shareOrder(customer, order.id);
  const tripPoints = await getTripPoints(customer, order.id);

  async function capturePage(name: string) {
    await page.goto(tripUrl);
    await captureScreen(page, name);
  }

  await capturePage('searching');

  await driver.transitionOrder(order.id, 'accept');
  await capturePage('accepted');

  await driver.transitionOrder(order.id, 'arrive');
  await driver.transitionOrder(order.id, 'start');
  await drivePath(server, driver, {
    path: tripPoints.slice(0, tripPoints.length / 2),
    minutes: 12,
  });
  await capturePage('active');

  server.clock.advanceTime({ minutes: 2 });
  await capturePage('stale-position');

  const restoreRequests = await failRequests(page, /^\/trip\//);
  await captureWhenVisible(page.getByRole('status'), 'offline');
  await restoreRequests();

  server.clock.advanceTime({ minutes: 12 });
  await driver.transitionOrder(order.id, 'complete');
  await capturePage('ended');

  server.clock.advanceTime({ hours: 25 });
  await capturePage('not-found');
});

test('shared intercity freight', async ({ server, page, language }) => {
  const driver = await createDriver(server, {
    services: ['freight'],
    vehicle: { model: 'Isuzu Forward', colour: 'red', category: 'truck5' },
  });
  const { customer, order } = await createStartedOrder(server, {
    customer: await createCustomer(server, { language }),
    driver,
    ...localizeBooking(INTERCITY_FREIGHT, language),
  });
  await page.goto(await shareOrder(customer, order.id));
  await captureScreen(page, 'intercity');
});

test('shared trip in a desktop window', async ({ server, page, language }) => {
  const { customer, order } = await createStartedOrder(server, {
    request: createTaxiRequest(language),
  });
  await page.setViewportSize(DESKTOP_VIEWPORT);
  await page.goto(await shareOrder(customer, order.id));
  await captureScreen(page, 'desktop');
});
