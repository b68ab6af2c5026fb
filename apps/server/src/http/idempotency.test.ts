import { describe, expect, it } from 'vitest';
import { createSecondInstance, createTestServer } from '../../test/create-test-server.ts';
import {
  createArrivedOrder,
  createCustomer,
  createDriver,
  createOfferedOrder,
  createStartedOrder,
  driveDistance,
  TAXI_REQUEST,
  type TestServer,
} from '../../test/index.ts';

const WRITE_OPTIONS = { idempotencyKey: 'key-1' };

async function prepareBooking(server: TestServer) {
  const customer = await createCustomer(server);
  const estimate = await customer.createEstimate(TAXI_REQUEST);
  const request = { estimateId: estimate.id, rideClass: 'standard', payment: 'cash' } as const;
  return { customer, request };
}

describe('Idempotency-Key', () => {
  it('returns the first response to a repeated booking, on any instance', async () => {
    const server = await createTestServer();
    const { customer, request } = await prepareBooking(server);
    const order = await customer.createOrder(request, WRITE_OPTIONS);
    const secondClient = customer.withServer(await createSecondInstance(server));

    expect(await secondClient.createOrder(request, WRITE_OPTIONS)).toEqual(order);
  });

  it('ignores the order of the JSON keys in a repeat', async () => {
    const server = await createTestServer();
    const { customer, request } = await prepareBooking(server);
    const order = await customer.createOrder(request, WRITE_OPTIONS);
    const { payment, ...otherFields } = request;

    expect(await customer.createOrder({ payment, ...otherFields }, WRITE_OPTIONS)).toEqual(order);
  });

  it('settles a repeated Complete once', async () => {
    const server = await createTestServer();
    const { customer, driver, order } = await createStartedOrder(server, { payment: 'bonus' });
    await driveDistance(server, driver, { meters: 3000, minutes: 10 });

    await driver.transitionOrder(order.id, 'complete', {}, WRITE_OPTIONS);
    await driver.transitionOrder(order.id, 'complete', {}, WRITE_OPTIONS);

    expect(await customer.getWallet()).toMatchObject({ bonusBalance: 2650 });
  });

  it('repeats a response without a body', async () => {
    const server = await createTestServer();
    const { driver, order } = await createOfferedOrder(server);
    await driver.transitionOrder(order.id, 'decline', {}, WRITE_OPTIONS);

    expect(await driver.transitionOrder(order.id, 'decline', {}, WRITE_OPTIONS)).toBeNull();
  });

  it('rejects the same key with another body', async () => {
    const server = await createTestServer();
    const { customer, request } = await prepareBooking(server);
    await customer.createOrder(request, WRITE_OPTIONS);

    await expect(
      customer.createOrder({ ...request, payment: 'bonus' }, WRITE_OPTIONS),
    ).rejects.toMatchObject({ status: 422, code: 'idempotency_key_reused' });
  });

  it('is scoped to the user', async () => {
    const server = await createTestServer();
    const driver = await createDriver(server);
    await driver.put('/driver/availability', { online: false }, WRITE_OPTIONS);
    const { customer, request } = await prepareBooking(server);

    expect(await customer.createOrder(request, WRITE_OPTIONS)).toMatchObject({
      customerId: customer.id,
    });
  });

  it('is not stored by a failed write', async () => {
    const server = await createTestServer();
    const { driver, order } = await createArrivedOrder(server);
    const reportNoShow = () => driver.transitionOrder(order.id, 'reportNoShow', {}, WRITE_OPTIONS);
    await expect(reportNoShow()).rejects.toMatchObject({ code: 'no_show_too_early' });
    server.clock.advanceTime({ minutes: 5 });

    expect(await reportNoShow()).toMatchObject({ state: 'cancelled' });
  });

  it('expires after 24 hours', async () => {
    const server = await createTestServer();
    const driver = await createDriver(server);
    await driver.put('/driver/availability', { online: false }, WRITE_OPTIONS);
    server.clock.advanceTime({ hours: 24 });

    const response = await driver.put('/driver/availability', { online: true }, WRITE_OPTIONS);

    expect(response).toMatchObject({ online: true });
  });
});
