import type { Order } from '@mobility/domain';
import { describe, expect, it } from 'vitest';
import { createTestServer } from '../../../test/create-test-server.ts';
import {
  createCompletedOrder,
  createDriver,
  createStartedOrder,
  type UserClient,
} from '../../../test/index.ts';

function rateOrder(customer: UserClient, orderId: string, stars = 5) {
  return customer.post<Order>(`/orders/${orderId}/rating`, { stars, comment: 'Warm car' });
}

describe('POST /orders/:id/rating', () => {
  it('stores the stars and the comment', async () => {
    const server = await createTestServer();
    const { customer, order } = await createCompletedOrder(server);

    const { rating } = await rateOrder(customer, order.id, 4);

    expect(rating).toEqual({ stars: 4, comment: 'Warm car' });
  });

  it('sets the rating of the driver to the mean', async () => {
    const server = await createTestServer();
    const driver = await createDriver(server);

    for (const stars of [5, 4]) {
      const { customer, order } = await createCompletedOrder(server, { driver });
      await rateOrder(customer, order.id, stars);
    }

    expect(await driver.get('/driver')).toMatchObject({ rating: 4.5 });
  });

  it('hides the rating of an order from its driver', async () => {
    const server = await createTestServer();
    const { customer, driver, order } = await createCompletedOrder(server);

    await rateOrder(customer, order.id);

    expect(await driver.getOrder(order.id)).toMatchObject({ rating: null });
  });

  it('rejects a second rating', async () => {
    const server = await createTestServer();
    const { customer, order } = await createCompletedOrder(server);
    await rateOrder(customer, order.id);

    await expect(rateOrder(customer, order.id)).rejects.toMatchObject({
      code: 'order_already_rated',
    });
  });

  it('rejects an order that is not completed', async () => {
    const server = await createTestServer();
    const { customer, order } = await createStartedOrder(server);

    await expect(rateOrder(customer, order.id)).rejects.toMatchObject({
      code: 'invalid_order_state',
    });
  });
});
