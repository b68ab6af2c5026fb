import { sql } from 'kysely';
import { describe, expect, it, vi } from 'vitest';
import { createSecondInstance, createTestServer } from '../../test/create-test-server.ts';
import {
  bookOrder,
  createAcceptedOrder,
  createCustomer,
  createDriver,
  createOfferedOrder,
  reportPosition,
  type TestServer,
  type UserClient,
} from '../../test/index.ts';
import { WAIT_OPTIONS } from '../../test/wait-options.ts';

async function connectToSecondInstance(server: TestServer, user: UserClient) {
  return user.withServer(await createSecondInstance(server)).connectRealtime();
}

describe('a socket on another instance', () => {
  it('receives an offer', async () => {
    const server = await createTestServer();
    const driver = await createDriver(server);
    const realtime = await connectToSecondInstance(server, driver);

    const order = await bookOrder(await createCustomer(server));

    expect(await realtime.waitForEvent('offer')).toMatchObject({
      offer: { orderId: order.id, expiresAt: '2027-01-08T04:00:15.000Z' },
    });
  });

  it('receives the withdrawal of a cancelled offer', async () => {
    const server = await createTestServer();
    const { customer, driver, order } = await createOfferedOrder(server);
    const realtime = await connectToSecondInstance(server, driver);

    await customer.cancelOrder(order.id);

    expect(await realtime.waitForEvent('offerWithdrawn')).toMatchObject({
      orderId: order.id,
      reason: 'ended',
    });
  });

  it('receives the withdrawal of an offer that another driver accepted', async () => {
    const server = await createTestServer();
    const { driver, order } = await createOfferedOrder(server);
    const realtime = await connectToSecondInstance(server, await createDriver(server));
    await server.advanceTime({ seconds: 45 });
    await realtime.waitForEvent('offer');

    await driver.transitionOrder(order.id, 'accept');

    expect(await realtime.waitForEvent('offerWithdrawn')).toMatchObject({
      orderId: order.id,
      reason: 'taken',
    });
  });

  it('receives a changed order', async () => {
    const server = await createTestServer();
    const { customer, driver, order } = await createOfferedOrder(server);
    const realtime = await connectToSecondInstance(server, customer);

    await driver.transitionOrder(order.id, 'accept');

    expect(await realtime.waitForEvent('order')).toMatchObject({
      order: { state: 'accepted', driver: { phone: driver.phone } },
    });
  });

  it('receives the position of the driver', async () => {
    const server = await createTestServer();
    const { customer, driver } = await createAcceptedOrder(server);
    const realtime = await connectToSecondInstance(server, customer);

    await reportPosition(server, driver, { lat: 47.92, lng: 106.91 });

    expect(await realtime.waitForEvent('driverPosition')).toMatchObject({
      position: { lat: 47.92, lng: 106.91 },
    });
  });
});

describe('a notification from another application', () => {
  it.each(['not JSON', '{}'])('with the payload %j is reported', async (payload) => {
    const reportError = vi.fn();
    const server = await createTestServer({ errorReporter: { reportError } });

    await sql`SELECT pg_notify('events', ${payload})`.execute(server.context.db);

    await vi.waitUntil(() => reportError.mock.calls.length > 0, WAIT_OPTIONS);
    expect(reportError).toHaveBeenCalledWith(expect.any(Error), { operation: 'eventBus' });
  });
});
