import { STATE_DEPARTMENT_STORE } from '@mobility/domain/test';
import { describe, expect, it } from 'vitest';
import { createTestServer } from '../../../test/create-test-server.ts';
import {
  bookOrder,
  createCompletedOrder,
  createLateCancellation,
  DELIVERY_BOOKING,
  reportPosition,
} from '../../../test/index.ts';

describe('an outstanding fee of 1,200₮', () => {
  it('is attached to the next order only', async () => {
    const server = await createTestServer();
    const { customer } = await createLateCancellation(server);

    const orders = [await bookOrder(customer), await bookOrder(customer, DELIVERY_BOOKING)];

    expect(orders.map((order) => order.outstandingFeeAmount)).toEqual([1200, 0]);
  });

  it('is collected in cash even with a ride paid with bonus', async () => {
    const server = await createTestServer();
    const { customer, driver } = await createLateCancellation(server);
    await reportPosition(server, driver, STATE_DEPARTMENT_STORE);

    const { order } = await createCompletedOrder(server, { customer, driver, payment: 'bonus' });

    expect(order).toMatchObject({ finalFare: 7500, bonusUsed: 7500, cashToCollect: 1200 });
  });

  it('is not attached again after its collection', async () => {
    const server = await createTestServer();
    const { customer } = await createLateCancellation(server);
    await createCompletedOrder(server, { customer });

    expect(await bookOrder(customer)).toMatchObject({ outstandingFeeAmount: 0 });
  });

  it('is released if the next order expires', async () => {
    const server = await createTestServer();
    const { customer } = await createLateCancellation(server);
    await bookOrder(customer);

    await server.advanceTime({ seconds: 90 });

    expect(await customer.getWallet()).toMatchObject({ outstandingFeeAmount: 1200 });
  });

  it('is released and added to the new fee if the next order is cancelled late', async () => {
    const server = await createTestServer();
    const { customer } = await createLateCancellation(server);

    await createLateCancellation(server, { customer });

    expect(await customer.getWallet()).toMatchObject({ outstandingFeeAmount: 2400 });
  });

  it('sends a wallet event when it is attached', async () => {
    const server = await createTestServer();
    const { customer } = await createLateCancellation(server);
    const realtime = await customer.connectRealtime();

    await bookOrder(customer);

    expect(await realtime.waitForEvent('resourceChanged')).toMatchObject({ resource: 'wallet' });
  });

  it('sends a wallet event when it is released', async () => {
    const server = await createTestServer();
    const { customer } = await createLateCancellation(server);
    await bookOrder(customer);
    const realtime = await customer.connectRealtime();

    await server.advanceTime({ seconds: 90 });

    expect(await realtime.waitForEvent('resourceChanged')).toMatchObject({ resource: 'wallet' });
  });
});
