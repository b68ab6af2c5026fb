import type { Address } from '@mobility/domain';
import { NARANTUUL_MARKET } from '@mobility/domain/test';
import { describe, expect, it } from 'vitest';
import { createTestServer } from '../../../test/create-test-server.ts';
import {
  bookOrder,
  createCustomer,
  INTERCITY_FREIGHT_BOOKING,
  JUMP_START_BOOKING,
  TAXI_REQUEST,
  type UserClient,
} from '../../../test/index.ts';

const ZAISAN = { lat: 47.8839, lng: 106.9155, label: 'Zaisan' };

async function bookAndCancel(customer: UserClient, dropoff: Address) {
  const order = await bookOrder(customer, { request: { ...TAXI_REQUEST, dropoff } });
  await customer.cancelOrder(order.id);
}

describe('GET /places/recent', () => {
  it('lists each drop-off once, latest first', async () => {
    const customer = await createCustomer(await createTestServer());
    for (const dropoff of [NARANTUUL_MARKET, ZAISAN, NARANTUUL_MARKET, ZAISAN]) {
      await bookAndCancel(customer, dropoff);
    }

    expect(await customer.get('/places/recent')).toMatchObject({
      items: [ZAISAN, NARANTUUL_MARKET],
    });
  });

  it('omits orders without a drop-off in the city', async () => {
    const customer = await createCustomer(await createTestServer());
    await bookOrder(customer, JUMP_START_BOOKING);
    await bookOrder(customer, INTERCITY_FREIGHT_BOOKING);

    expect(await customer.get('/places/recent')).toMatchObject({ items: [] });
  });

  it('omits the drop-offs of other users', async () => {
    const server = await createTestServer();
    await bookOrder(await createCustomer(server));
    const otherUser = await createCustomer(server);

    expect(await otherUser.get('/places/recent')).toMatchObject({ items: [] });
  });
});
