import { STATE_DEPARTMENT_STORE } from '@mobility/domain/test';
import { range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';
import { createTestServer } from '../../../test/create-test-server.ts';
import {
  bookOrder,
  createCustomer,
  createDriver,
  createDriverAt,
  createOfferedOrder,
  createScheduledOrder,
  reportPosition,
  type TestServer,
  type UserClient,
} from '../../../test/index.ts';

/** Returns the drivers by ascending distance to the pickup. */
function createDrivers(server: TestServer, driverCount: number) {
  return Promise.all(range(driverCount).map((index) => createDriverAt(server, (index + 1) * 200)));
}

function countOffers(drivers: UserClient[]) {
  return Promise.all(drivers.map(async (driver) => (await driver.listOffers()).length));
}

/** Creates the 30-minute search of a scheduled order, whose widened offer the driver holds. */
async function createWidenedScheduledSearch(server: TestServer) {
  const { driver, order } = await createScheduledOrder(server, { startsIn: { minutes: 30 } });
  await server.runJobs();
  await server.advanceTime({ seconds: 45 });
  return { driver, order };
}

describe('offer sequence', () => {
  it('offers a new order to the nearest driver only', async () => {
    const server = await createTestServer();
    const drivers = await createDrivers(server, 2);

    await bookOrder(await createCustomer(server));

    expect(await countOffers(drivers)).toEqual([1, 0]);
  });

  it.each([
    { seconds: 14, offerCounts: [1, 0] },
    { seconds: 15, offerCounts: [0, 1] },
  ])(
    'has the offer counts $offerCounts after $seconds s without an answer',
    async ({ seconds, offerCounts }) => {
      const server = await createTestServer();
      const drivers = await createDrivers(server, 2);
      await bookOrder(await createCustomer(server));

      await server.advanceTime({ seconds });

      expect(await countOffers(drivers)).toEqual(offerCounts);
    },
  );

  it('widens to every eligible driver after three unanswered offers', async () => {
    const server = await createTestServer();
    const drivers = await createDrivers(server, 4);
    await bookOrder(await createCustomer(server));

    await server.advanceTime({ seconds: 15 });
    await server.advanceTime({ seconds: 15 });
    await server.advanceTime({ seconds: 15 });

    expect(await countOffers(drivers)).toEqual([1, 1, 1, 1]);
  });

  it('widens to the remaining drivers after three declines', async () => {
    const server = await createTestServer();
    const drivers = await createDrivers(server, 5);
    const order = await bookOrder(await createCustomer(server));

    for (const driver of drivers.slice(0, 3)) {
      await driver.transitionOrder(order.id, 'decline');
    }

    expect(await countOffers(drivers)).toEqual([0, 0, 0, 1, 1]);
  });

  it('sends the widened offers of two orders to one driver', async () => {
    const server = await createTestServer();
    const { driver } = await createOfferedOrder(server);
    await bookOrder(await createCustomer(server));

    await server.advanceTime({ seconds: 45 });

    expect(await driver.listOffers()).toHaveLength(2);
  });

  it.each([10, 60])('includes a driver who becomes eligible after %i s', async (seconds) => {
    const server = await createTestServer();
    const order = await bookOrder(await createCustomer(server));
    await server.advanceTime({ seconds });

    const driver = await createDriver(server);
    await server.advanceTime({ seconds: 1 });

    expect(await driver.listOffers()).toMatchObject([{ orderId: order.id }]);
  });

  it.each([
    { seconds: 134, offerCount: 0 },
    { seconds: 135, offerCount: 1 },
  ])(
    'has $offerCount repeats of an unanswered widened offer after $seconds s',
    async ({ seconds, offerCount }) => {
      const server = await createTestServer();
      const { driver } = await createWidenedScheduledSearch(server);
      await server.advanceTime({ seconds: seconds - 1 });

      await reportPosition(server, driver, STATE_DEPARTMENT_STORE);
      await server.advanceTime({ seconds: 1 });

      expect(await driver.listOffers()).toHaveLength(offerCount);
    },
  );

  it('does not repeat a declined widened offer', async () => {
    const server = await createTestServer();
    const { driver, order } = await createWidenedScheduledSearch(server);
    await driver.transitionOrder(order.id, 'decline');
    await server.advanceTime({ minutes: 5 });

    await reportPosition(server, driver, STATE_DEPARTMENT_STORE);
    await server.advanceTime({ seconds: 1 });

    expect(await driver.listOffers()).toEqual([]);
  });

  it('ends a late offer together with the search', async () => {
    const server = await createTestServer();
    await bookOrder(await createCustomer(server));
    await server.advanceTime({ seconds: 80 });

    const driver = await createDriver(server);
    await server.advanceTime({ seconds: 1 });

    expect(await driver.listOffers()).toMatchObject([{ expiresAt: '2027-01-08T04:01:30.000Z' }]);
  });
});
