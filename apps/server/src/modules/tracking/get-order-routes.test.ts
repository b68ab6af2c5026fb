import type { OrderRoutes } from '@mobility/domain';
import { describe, expect, it } from 'vitest';
import { createTestServer } from '../../../test/create-test-server.ts';
import {
  createAcceptedOrder,
  createCompletedOrder,
  createDriver,
  createDriverAt,
  createOfferedOrder,
  createStartedOrder,
  driveDistance,
  FREIGHT_DRIVER,
  getPointAt,
  getTimeAfter,
  INTERCITY_FREIGHT_BOOKING,
  overrideRouting,
  reportPosition,
  type UserClient,
} from '../../../test/index.ts';

function getRoutes(user: UserClient, orderId: string) {
  return user.get<OrderRoutes>(`/orders/${orderId}/route`);
}

describe('trip route', () => {
  it('is visible to a driver who holds the offer', async () => {
    const server = await createTestServer();
    const { driver, order } = await createOfferedOrder(server);

    const { tripRoute } = await getRoutes(driver, order.id);

    expect(tripRoute?.distanceMeters).toBeCloseTo(3208, 0);
  });

  it('is the driven route after completion', async () => {
    const server = await createTestServer();
    const { customer, order } = await createCompletedOrder(server);

    const { tripRoute } = await getRoutes(customer, order.id);

    expect(tripRoute?.distanceMeters).toBeCloseTo(3000, -2);
  });

  it('omits a GPS jump from the driven route', async () => {
    const server = await createTestServer();
    const { customer, driver, order } = await createStartedOrder(server);
    const jump = { ...getPointAt(-20_000), recordedAt: getTimeAfter(server, { seconds: 100 }) };
    await driveDistance(server, driver, { meters: 3000, minutes: 10 });
    await driver.reportLocations([jump]);
    await driver.transitionOrder(order.id, 'complete');

    const { tripRoute } = await getRoutes(customer, order.id);

    expect(tripRoute?.distanceMeters).toBeCloseTo(3000, -2);
  });
});

describe('leg route', () => {
  it('leads to the pickup in the accepted state', async () => {
    const server = await createTestServer();
    const driver = await createDriverAt(server, 1000);
    const { customer, order } = await createAcceptedOrder(server, { driver });

    const { legRoute } = await getRoutes(customer, order.id);

    expect(legRoute?.distanceMeters).toBeCloseTo(1000, 0);
  });

  it('leads to the drop-off in the in_progress state', async () => {
    const server = await createTestServer();
    const { driver, order } = await createStartedOrder(server);

    const { legRoute } = await getRoutes(driver, order.id);

    expect(legRoute?.distanceMeters).toBeCloseTo(3208, 0);
  });

  it.each([
    {
      title: 'is kept while the driver follows it',
      positionMeters: 500,
      seconds: 60,
      routeMeters: 1000,
    },
    {
      title: 'is kept off route for the first 30 s',
      positionMeters: 1300,
      seconds: 29,
      routeMeters: 1000,
    },
    {
      title: 'is replanned off route after 30 s',
      positionMeters: 1300,
      seconds: 30,
      routeMeters: 1300,
    },
  ])('$title', async ({ positionMeters, seconds, routeMeters }) => {
    const server = await createTestServer();
    const driver = await createDriverAt(server, 1000);
    const { order } = await createAcceptedOrder(server, { driver });
    await getRoutes(driver, order.id);
    server.clock.advanceTime({ seconds });
    await reportPosition(server, driver, getPointAt(positionMeters));

    const { legRoute } = await getRoutes(driver, order.id);

    expect(legRoute?.distanceMeters).toBeCloseTo(routeMeters, 0);
  });

  it('uses the road distance of the catalog at 55 km/h for an intercity trip without a provider route', async () => {
    const server = await createTestServer(
      overrideRouting({ findRoute: () => Promise.resolve(null) }),
    );
    const driver = await createDriver(server, FREIGHT_DRIVER);
    const { order } = await createStartedOrder(server, { ...INTERCITY_FREIGHT_BOOKING, driver });

    const { legRoute } = await getRoutes(driver, order.id);

    expect(legRoute).toMatchObject({ distanceMeters: 220_000, durationSeconds: 14_400 });
  });
});
