import { describe, expect, it } from 'vitest';
import { createSecondInstance, createTestServer } from '../../../test/create-test-server.ts';
import {
  createAcceptedOrder,
  createClaimedOrder,
  createDriverAt,
  getPointAt,
  getTimeAfter,
  recordPushTitles,
  reportPosition,
  type TestServer,
} from '../../../test/index.ts';

const TITLE = 'Time to step outside';

/** Creates an accepted order whose driver is 3 km from the pickup. */
async function createDistantApproach(server: TestServer) {
  const driver = await createDriverAt(server, 3000);
  const { customer, order } = await createAcceptedOrder(server, { driver });
  return { driver, order, listPushTitles: await recordPushTitles(server, customer) };
}

describe('approach notification', () => {
  it.each([
    { meters: 600, expectedTitles: [] },
    { meters: 400, expectedTitles: [TITLE] },
  ])(
    'sends $expectedTitles at $meters m and the typical speed',
    async ({ meters, expectedTitles }) => {
      const server = await createTestServer();
      const { driver, listPushTitles } = await createDistantApproach(server);

      await reportPosition(server, driver, getPointAt(meters));
      await server.runJobs();

      expect(await listPushTitles()).toEqual(expectedTitles);
    },
  );

  it('follows the planned route where it is faster than the typical speed', async () => {
    const server = await createTestServer();
    const { driver, order, listPushTitles } = await createDistantApproach(server);
    await driver.get(`/orders/${order.id}/route`);

    await reportPosition(server, driver, getPointAt(600));
    await server.runJobs();

    expect(await listPushTitles()).toEqual([TITLE]);
  });

  it('is sent once by two instances that run the job repeatedly', async () => {
    const server = await createTestServer();
    const instances = [server, await createSecondInstance(server)];
    const { driver, listPushTitles } = await createDistantApproach(server);
    await reportPosition(server, driver, getPointAt(400));

    await Promise.all(instances.map((instance) => instance.advanceTime({ seconds: 1 })));
    await server.advanceTime({ seconds: 1 });

    expect(await listPushTitles()).toEqual([TITLE]);
  });

  it('is sent again for the next driver after a driver cancels', async () => {
    const server = await createTestServer();
    const { customer, driver, order } = await createAcceptedOrder(server);
    await server.runJobs();
    const nextDriver = await createDriverAt(server, 400);
    await driver.cancelOrder(order.id, { reason: 'Flat tyre' });
    const listPushTitles = await recordPushTitles(server, customer);

    await nextDriver.transitionOrder(order.id, 'accept');
    await server.runJobs();

    expect(await listPushTitles()).toContain(TITLE);
  });

  it('is not sent for a position older than 30 s', async () => {
    const server = await createTestServer();
    const { driver, listPushTitles } = await createDistantApproach(server);
    server.clock.advanceTime({ minutes: 5 });

    await driver.reportLocations([
      { ...getPointAt(400), recordedAt: getTimeAfter(server, { seconds: -31 }) },
    ]);
    await server.runJobs();

    expect(await listPushTitles()).toEqual([]);
  });

  it.each([
    { remainingMinutes: 10, expectedTitles: [] },
    { remainingMinutes: 2, expectedTitles: [TITLE] },
  ])(
    'sends $expectedTitles $remainingMinutes minutes before the scheduled time',
    async ({ remainingMinutes, expectedTitles }) => {
      const server = await createTestServer();
      const { customer, driver } = await createClaimedOrder(server, { startsIn: { minutes: 60 } });
      await server.advanceTime({ minutes: 60 - remainingMinutes });
      const listPushTitles = await recordPushTitles(server, customer);

      await reportPosition(server, driver, getPointAt(400));
      await server.runJobs();

      expect(await listPushTitles()).toEqual(expectedTitles);
    },
  );
});
