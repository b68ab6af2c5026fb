import { describe, expect, it } from 'vitest';
import { createTestServer } from '../../../test/create-test-server.ts';
import { createCompletedOrder, createStartedOrder } from '../../../test/index.ts';

describe('settlement', () => {
  it('leaves 2,650₮ of the signup bonus after a 7,500₮ ride paid with bonus', async () => {
    const server = await createTestServer();

    const { customer } = await createCompletedOrder(server, { payment: 'bonus' });

    expect(await customer.getWallet()).toEqual({ bonusBalance: 2650, outstandingFeeAmount: 0 });
  });

  it('collects the whole fare of a cash ride', async () => {
    const server = await createTestServer();

    const { order } = await createCompletedOrder(server, { payment: 'cash' });

    expect(order).toMatchObject({ finalFare: 7500, bonusUsed: 0, cashToCollect: 7500 });
  });

  it('sends the completed order to the socket of the customer', async () => {
    const server = await createTestServer();
    const { customer, driver, order } = await createStartedOrder(server);
    const realtime = await customer.connectRealtime();

    await driver.transitionOrder(order.id, 'complete');

    expect(await realtime.waitForEvent('order')).toMatchObject({ order: { state: 'completed' } });
  });
});
