import type { Order, OrderFilter, Page } from '@mobility/domain';
import { describe, expect, it } from 'vitest';
import { createTestServer } from '../../../test/create-test-server.ts';
import {
  bookOrder,
  createAcceptedOrder,
  createCustomer,
  DELIVERY_BOOKING,
  type TestServer,
  type UserClient,
} from '../../../test/index.ts';

async function listOrderIds(user: UserClient, filter: OrderFilter = {}) {
  const { items } = await user.get<Page<Order>>('/orders', filter);
  return items.map((order) => order.id);
}

/** Creates a cancelled taxi order, then an open delivery. */
async function createHistory(server: TestServer) {
  const customer = await createCustomer(server);
  const pastTaxi = await bookOrder(customer);
  await customer.cancelOrder(pastTaxi.id);
  return { customer, pastTaxi, openDelivery: await bookOrder(customer, DELIVERY_BOOKING) };
}

describe('GET /orders', () => {
  it('lists the orders of the caller in every state, newest first', async () => {
    const server = await createTestServer();
    const { customer, pastTaxi, openDelivery } = await createHistory(server);
    await bookOrder(await createCustomer(server));

    expect(await listOrderIds(customer)).toEqual([openDelivery.id, pastTaxi.id]);
  });

  it.each([
    { status: 'open', expectedOrder: 'openDelivery' },
    { status: 'past', expectedOrder: 'pastTaxi' },
  ] as const)('filters by status=$status', async ({ status, expectedOrder }) => {
    const server = await createTestServer();
    const { customer, ...orders } = await createHistory(server);

    expect(await listOrderIds(customer, { status })).toEqual([orders[expectedOrder].id]);
  });

  it('filters by service', async () => {
    const server = await createTestServer();
    const { customer, pastTaxi } = await createHistory(server);

    expect(await listOrderIds(customer, { service: 'taxi' })).toEqual([pastTaxi.id]);
  });

  it('omits the booking of a driver with role=driver', async () => {
    const server = await createTestServer();
    const { driver, order } = await createAcceptedOrder(server);
    await bookOrder(driver, DELIVERY_BOOKING);

    expect(await listOrderIds(driver, { role: 'driver' })).toEqual([order.id]);
  });

  it('omits the accepted order of a driver with role=customer', async () => {
    const server = await createTestServer();
    const { driver } = await createAcceptedOrder(server);
    const bookedOrder = await bookOrder(driver, DELIVERY_BOOKING);

    expect(await listOrderIds(driver, { role: 'customer' })).toEqual([bookedOrder.id]);
  });

  it('continues after the cursor although an order was added', async () => {
    const server = await createTestServer();
    const { customer, pastTaxi } = await createHistory(server);
    const { nextCursor } = await customer.get<Page<Order>>('/orders', { limit: 1 });
    await bookOrder(customer);

    const page = await customer.get('/orders', { limit: 1, cursor: String(nextCursor) });

    expect(page).toMatchObject({ items: [{ id: pastTaxi.id }], nextCursor: null });
  });
});
