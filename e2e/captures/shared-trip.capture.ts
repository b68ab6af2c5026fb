import { getRoutePoints, type OrderRoutes } from '@mobility/domain';
import { STATE_DEPARTMENT_STORE } from '@mobility/domain/test';
import { createStartedOrder, reportPosition, shareOrder } from '@mobility/server/test';
import { captureScreen } from '../support/capture-screen.ts';
import { test } from '../support/fixtures.ts';

test('shared trip page', async ({ server, page }) => {
  const { customer, driver, order } = await createStartedOrder(server);
  const tripUrl = await shareOrder(customer, order.id);
  const { tripRoute } = await customer.get<OrderRoutes>(`/orders/${order.id}/route`);
  const routePoints = tripRoute ? getRoutePoints(tripRoute) : [];
  const midpoint = routePoints[Math.floor(routePoints.length / 2)] ?? STATE_DEPARTMENT_STORE;

  async function capturePage(name: string) {
    await page.goto(tripUrl);
    await captureScreen(page, name);
  }

  server.clock.advanceTime({ minutes: 12 });
  await reportPosition(server, driver, midpoint);
  await capturePage('active');

  server.clock.advanceTime({ minutes: 2 });
  await capturePage('stale-position');

  server.clock.advanceTime({ minutes: 12 });
  await driver.transitionOrder(order.id, 'complete');
  await capturePage('ended');

  server.clock.advanceTime({ hours: 25 });
  await capturePage('not-found');
});
