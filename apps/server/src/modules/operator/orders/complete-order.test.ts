import { describe, expect, it } from 'vitest';
import { createTestServer } from '../../../../test/create-test-server.ts';
import { FREIGHT_DRIVER, INTERCITY_FREIGHT_BOOKING } from '../../../../test/factories/services.ts';
import {
  createAcceptedOrder,
  createCompletedOrder,
  createDriver,
  createOfferedOrder,
  createStartedOrder,
  type TestServer,
} from '../../../../test/index.ts';

function completeOrder(server: TestServer, orderId: string, finalFare: number) {
  return server.operator.post(`/operator/orders/${orderId}/complete`, { finalFare });
}

describe('completion by the operator', () => {
  it.each([
    ['accepted', createAcceptedOrder],
    ['in_progress', createStartedOrder],
  ])(
    'gives an order in state=%s a receipt with the stated fare only',
    async (_state, createOrder) => {
      const server = await createTestServer();
      const { customer, order } = await createOrder(server);

      await completeOrder(server, order.id, 6000);

      expect(await customer.getOrder(order.id)).toMatchObject({
        state: 'completed',
        finalFare: 6000,
        fareLines: [{ kind: 'operatorFare', amount: 6000 }],
      });
    },
  );

  it('splits the fare between bonus and cash', async () => {
    const server = await createTestServer();
    const { order } = await createStartedOrder(server, { payment: 'bonus' });

    const result = await completeOrder(server, order.id, 12_000);

    expect(result).toMatchObject({ bonusUsed: 10_000, cashToCollect: 2000, rewardAmount: 240 });
  });

  it('rejects a fare below the deposit', async () => {
    const server = await createTestServer();
    const driver = await createDriver(server, FREIGHT_DRIVER);
    const { order } = await createStartedOrder(server, { driver, ...INTERCITY_FREIGHT_BOOKING });

    await expect(completeOrder(server, order.id, 72_300)).rejects.toThrow(
      'finalFare=72300 must not be below deposit=72400',
    );
  });

  it.each([
    ['searching', createOfferedOrder],
    ['completed', createCompletedOrder],
  ])('rejects an order in state=%s', async (_state, createOrder) => {
    const server = await createTestServer();
    const { order } = await createOrder(server);

    await expect(completeOrder(server, order.id, 6000)).rejects.toMatchObject({
      code: 'invalid_order_state',
    });
  });

  it('settles once when the driver completes concurrently', async () => {
    const server = await createTestServer();
    const { driver, order } = await createStartedOrder(server, { payment: 'bonus' });

    const results = await Promise.allSettled([
      completeOrder(server, order.id, 6000),
      driver.transitionOrder(order.id, 'complete'),
    ]);

    expect(results.filter(({ status }) => status === 'fulfilled')).toHaveLength(1);
  });
});
