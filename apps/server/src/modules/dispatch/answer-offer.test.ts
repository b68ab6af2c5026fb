import { describe, expect, it } from 'vitest';
import { createTestServer } from '../../../test/create-test-server.ts';
import {
  bookOrder,
  createCustomer,
  createDriver,
  createDriverAt,
  createOfferedOrder,
} from '../../../test/index.ts';

describe('accept', () => {
  it('assigns the driver', async () => {
    const server = await createTestServer();
    const { customer, driver, order } = await createOfferedOrder(server);

    await driver.transitionOrder(order.id, 'accept');

    expect(await customer.getOrder(order.id)).toMatchObject({
      state: 'accepted',
      driverId: driver.id,
      driver: { name: 'Бат-Эрдэнэ', vehicle: { plate: '4821 УБЕ' } },
      search: null,
    });
  });

  it('rejects an expired offer', async () => {
    const server = await createTestServer();
    const { driver, order } = await createOfferedOrder(server);
    server.clock.advanceTime({ seconds: 15 });

    await expect(driver.transitionOrder(order.id, 'accept')).rejects.toMatchObject({
      code: 'offer_unavailable',
    });
  });

  it('rejects a driver without an offer', async () => {
    const server = await createTestServer();
    const { order } = await createOfferedOrder(server);
    const otherDriver = await createDriver(server);

    await expect(otherDriver.transitionOrder(order.id, 'accept')).rejects.toMatchObject({
      code: 'offer_unavailable',
    });
  });

  it('rejects the second accept of a widened offer', async () => {
    const server = await createTestServer();
    const { driver, order } = await createOfferedOrder(server);
    const otherDriver = await createDriver(server);
    await server.advanceTime({ seconds: 45 });
    await otherDriver.transitionOrder(order.id, 'accept');

    await expect(driver.transitionOrder(order.id, 'accept')).rejects.toMatchObject({
      code: 'offer_unavailable',
    });
  });

  it('withdraws the other offers of the driver', async () => {
    const server = await createTestServer();
    const { driver, order } = await createOfferedOrder(server);
    await bookOrder(await createCustomer(server));
    await server.advanceTime({ seconds: 45 });

    await driver.transitionOrder(order.id, 'accept');

    expect(await driver.listOffers()).toEqual([]);
  });
});

describe('decline', () => {
  it('advances to the next driver immediately', async () => {
    const server = await createTestServer();
    const nextDriver = await createDriverAt(server, 500);
    const { driver, order } = await createOfferedOrder(server);

    await driver.transitionOrder(order.id, 'decline');

    expect(await nextDriver.listOffers()).toMatchObject([{ orderId: order.id }]);
  });

  it('returns no order to the driver', async () => {
    const server = await createTestServer();
    const { driver, order } = await createOfferedOrder(server);

    expect(await driver.transitionOrder(order.id, 'decline')).toBeNull();
  });
});
