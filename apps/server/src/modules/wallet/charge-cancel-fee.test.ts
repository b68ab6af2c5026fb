import { describe, expect, it } from 'vitest';
import { createTestServer } from '../../../test/create-test-server.ts';
import {
  createCompletedOrder,
  createCustomer,
  createDriver,
  createLateCancellation,
  JUMP_START_BOOKING,
  JUMP_START_DRIVER,
} from '../../../test/index.ts';

describe('payment of a 1,200₮ cancel fee', () => {
  it.each([
    { payment: 'bonus', bonusBalance: 8800, outstandingFeeAmount: 0 },
    { payment: 'cash', bonusBalance: 10_000, outstandingFeeAmount: 1200 },
  ] as const)(
    'leaves $outstandingFeeAmount outstanding with payment=$payment',
    async ({ payment, ...expectedWallet }) => {
      const server = await createTestServer();

      const { customer } = await createLateCancellation(server, { payment });

      expect(await customer.getWallet()).toEqual(expectedWallet);
    },
  );

  it('leaves outstanding what a balance of 600₮ does not cover', async () => {
    const server = await createTestServer();
    const driver = await createDriver(server, JUMP_START_DRIVER);
    const { customer } = await createCompletedOrder(server, {
      ...JUMP_START_BOOKING,
      driver,
      payment: 'bonus',
    });

    await createLateCancellation(server, { customer, payment: 'bonus' });

    expect(await customer.getWallet()).toEqual({ bonusBalance: 0, outstandingFeeAmount: 600 });
  });

  it('tells the customer that an outstanding fee changed the wallet', async () => {
    const server = await createTestServer();
    const customer = await createCustomer(server);
    const realtime = await customer.connectRealtime();

    await createLateCancellation(server, { customer, payment: 'cash' });

    expect(await realtime.waitForEvent('resourceChanged')).toMatchObject({ resource: 'wallet' });
  });
});
