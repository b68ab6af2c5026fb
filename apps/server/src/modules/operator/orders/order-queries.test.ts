import { describe, expect, it } from 'vitest';
import { createTestServer } from '../../../../test/create-test-server.ts';
import { bookOrder, createCompletedOrder, createCustomer } from '../../../../test/index.ts';

describe('order search', () => {
  it('returns both phone numbers of a completed order', async () => {
    const server = await createTestServer();
    const { customer, driver, order } = await createCompletedOrder(server);

    expect(await server.operator.get(`/operator/orders/${order.id}`)).toMatchObject({
      customer: { phone: customer.phone },
      driver: { phone: driver.phone },
    });
  });

  it.each(['customer', 'driver'] as const)(
    'filters by the phone number of the %s',
    async (role) => {
      const server = await createTestServer();
      const { order, ...parties } = await createCompletedOrder(server);
      await bookOrder(await createCustomer(server));

      const page = await server.operator.get('/operator/orders', {
        phone: `+976 ${parties[role].phone}`,
      });

      expect(page).toMatchObject({ items: [{ id: order.id }] });
    },
  );

  it('filters by state', async () => {
    const server = await createTestServer();
    await createCompletedOrder(server);
    const searchingOrder = await bookOrder(await createCustomer(server));

    const page = await server.operator.get('/operator/orders', { state: 'searching' });

    expect(page).toMatchObject({ items: [{ id: searchingOrder.id }] });
  });

  it('returns no order for a number without an account', async () => {
    const server = await createTestServer();
    await bookOrder(await createCustomer(server));

    const page = await server.operator.get('/operator/orders', { phone: '99112233' });

    expect(page).toEqual({ items: [], nextCursor: null });
  });
});
