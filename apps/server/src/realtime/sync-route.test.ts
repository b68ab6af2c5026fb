import { describe, expect, it } from 'vitest';
import { createTestServer } from '../../test/create-test-server.ts';
import {
  bookOrder,
  createAcceptedOrder,
  createClaimedOrder,
  createCompletedOrder,
  createOfferedOrder,
  createScheduledOrder,
  DELIVERY_BOOKING,
} from '../../test/index.ts';

describe('GET /sync', () => {
  it('returns every open order of a customer, oldest first', async () => {
    const server = await createTestServer();
    const { customer, order: scheduledOrder } = await createScheduledOrder(server);
    const delivery = await bookOrder(customer, DELIVERY_BOOKING);

    expect(await customer.get('/sync')).toMatchObject({
      orders: [{ id: scheduledOrder.id }, { id: delivery.id }],
    });
  });

  it('returns the position of the assigned driver', async () => {
    const server = await createTestServer();
    const { customer, order } = await createAcceptedOrder(server);

    expect(await customer.get('/sync')).toMatchObject({
      driverPositions: [{ orderId: order.id, position: { lat: 47.9169, lng: 106.9062 } }],
    });
  });

  it('returns the offer of a driver without its order', async () => {
    const server = await createTestServer();
    const { driver, order } = await createOfferedOrder(server);

    expect(await driver.get('/sync')).toMatchObject({
      orders: [],
      offers: [{ orderId: order.id }],
    });
  });

  it('returns the active order of a driver, but no claimed job', async () => {
    const server = await createTestServer();
    const { driver } = await createClaimedOrder(server);
    const { order } = await createAcceptedOrder(server, { driver });

    expect(await driver.get('/sync')).toEqual({ orders: [order], offers: [], driverPositions: [] });
  });

  it('omits an order that has ended', async () => {
    const server = await createTestServer();
    const { customer } = await createCompletedOrder(server);

    expect(await customer.get('/sync')).toEqual({ orders: [], offers: [], driverPositions: [] });
  });
});
