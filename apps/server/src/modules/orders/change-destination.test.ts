import type { Address, Estimate, Order } from '@mobility/domain';
import { STATE_DEPARTMENT_STORE } from '@mobility/domain/test';
import { describe, expect, it } from 'vitest';
import { createTestServer } from '../../../test/create-test-server.ts';
import {
  createAcceptedOrder,
  createDriver,
  createDriverAt,
  createFreightBooking,
  createStartedOrder,
  driveDistance,
  FREIGHT_DRIVER,
  getPointAt,
  recordPushTitles,
  reportPosition,
  type UserClient,
} from '../../../test/index.ts';

const NEW_DROPOFF: Address = { ...getPointAt(8000), label: 'Botanical Garden' };

function estimateChange(customer: UserClient, orderId: string, dropoff = NEW_DROPOFF) {
  return customer.post<Estimate>(`/orders/${orderId}/destination/estimate`, { dropoff });
}

function confirmChange(customer: UserClient, orderId: string, estimate: Estimate) {
  return customer.put<Order>(`/orders/${orderId}/destination`, { estimateId: estimate.id });
}

async function changeDestination(customer: UserClient, orderId: string) {
  return confirmChange(customer, orderId, await estimateChange(customer, orderId));
}

describe('POST /orders/:id/destination/estimate', () => {
  it('prices the route from the pickup before Start', async () => {
    const server = await createTestServer();
    const { customer, order } = await createAcceptedOrder(server, {
      driver: await createDriverAt(server, 1000),
    });

    const estimate = await estimateChange(customer, order.id);

    expect(estimate).toMatchObject({
      distanceKm: 8,
      durationMin: 24,
      options: [{ rideClass: 'standard', estimateMin: 15_400, estimateMax: 18_800 }],
    });
  });

  it('adds the driven part to the route from the current position', async () => {
    const server = await createTestServer();
    const { customer, driver, order } = await createStartedOrder(server);
    await driveDistance(server, driver, { meters: 2000, minutes: 10 });

    const estimate = await estimateChange(customer, order.id, STATE_DEPARTMENT_STORE);

    expect(estimate).toMatchObject({ distanceKm: 4, durationMin: 16 });
  });

  it('ignores a GPS jump in the latest fix', async () => {
    const server = await createTestServer();
    const { customer, driver, order } = await createStartedOrder(server);
    await driveDistance(server, driver, { meters: 2000, minutes: 10 });
    server.clock.advanceTime({ seconds: 3 });
    await reportPosition(server, driver, getPointAt(-20_000));

    expect(await estimateChange(customer, order.id)).toMatchObject({ distanceKm: 8 });
  });

  it('uses the tariff of the order after a tariff change', async () => {
    const server = await createTestServer();
    const { customer, order } = await createStartedOrder(server);
    await server.operator.put('/operator/surge', { surgeFactor: 2 });

    const { options } = await estimateChange(customer, order.id);

    expect(options).toMatchObject([{ estimateMax: 18_800, surgeFactor: 1 }]);
  });

  it('leaves the order unchanged', async () => {
    const server = await createTestServer();
    const { customer, order } = await createStartedOrder(server);

    await estimateChange(customer, order.id);

    expect(await customer.getOrder(order.id)).toEqual(order);
  });

  it('returns an estimate that cannot book a new order', async () => {
    const server = await createTestServer();
    const { customer, order } = await createAcceptedOrder(server);
    const estimate = await estimateChange(customer, order.id);

    await expect(
      customer.createOrder({ estimateId: estimate.id, rideClass: 'standard', payment: 'cash' }),
    ).rejects.toMatchObject({ code: 'not_found' });
  });

  it('rejects the driver', async () => {
    const server = await createTestServer();
    const { driver, order } = await createStartedOrder(server);

    await expect(estimateChange(driver, order.id)).rejects.toMatchObject({ code: 'not_found' });
  });

  it('rejects a freight order', async () => {
    const server = await createTestServer();
    const driver = await createDriver(server, FREIGHT_DRIVER);
    const { customer, order } = await createStartedOrder(server, {
      ...createFreightBooking(),
      driver,
    });

    await expect(estimateChange(customer, order.id)).rejects.toMatchObject({
      code: 'invalid_order_state',
    });
  });
});

describe('PUT /orders/:id/destination', () => {
  it('sets the drop-off and the range', async () => {
    const server = await createTestServer();
    const { customer, order } = await createStartedOrder(server);

    expect(await changeDestination(customer, order.id)).toMatchObject({
      dropoff: NEW_DROPOFF,
      distanceKm: 8,
      estimateMin: 15_400,
      estimateMax: 18_800,
    });
  });

  it('caps the final fare by the new estimate', async () => {
    const server = await createTestServer();
    const { customer, driver, order } = await createStartedOrder(server);

    await changeDestination(customer, order.id);
    await driveDistance(server, driver, { meters: 15_000, minutes: 20 });

    expect(await driver.transitionOrder(order.id, 'complete')).toMatchObject({ finalFare: 22_500 });
  });

  it('updates the trip route and the leg route', async () => {
    const server = await createTestServer();
    const { customer, driver, order } = await createStartedOrder(server);
    await driveDistance(server, driver, { meters: 2000, minutes: 10 });
    await driver.get(`/orders/${order.id}/route`);

    await changeDestination(customer, order.id);

    expect(await driver.get(`/orders/${order.id}/route`)).toMatchObject({
      tripRoute: { distanceMeters: expect.closeTo(8000) },
      legRoute: { distanceMeters: expect.closeTo(6000) },
    });
  });

  it('notifies the driver', async () => {
    const server = await createTestServer();
    const { customer, driver, order } = await createStartedOrder(server);
    const listPushTitles = await recordPushTitles(server, driver);

    await changeDestination(customer, order.id);

    expect(await listPushTitles()).toEqual(['New destination']);
  });

  it('applies an estimate once', async () => {
    const server = await createTestServer();
    const { customer, order } = await createStartedOrder(server);
    const estimate = await estimateChange(customer, order.id);
    await confirmChange(customer, order.id, estimate);

    await expect(confirmChange(customer, order.id, estimate)).rejects.toMatchObject({
      code: 'estimate_used',
    });
  });

  it('rejects an expired estimate', async () => {
    const server = await createTestServer();
    const { customer, order } = await createStartedOrder(server);
    const estimate = await estimateChange(customer, order.id);
    server.clock.advanceTime({ minutes: 5 });

    await expect(confirmChange(customer, order.id, estimate)).rejects.toMatchObject({
      code: 'estimate_expired',
    });
  });

  it('rejects a change after completion', async () => {
    const server = await createTestServer();
    const { customer, driver, order } = await createStartedOrder(server);
    const estimate = await estimateChange(customer, order.id);
    await driver.transitionOrder(order.id, 'complete');

    await expect(confirmChange(customer, order.id, estimate)).rejects.toMatchObject({
      code: 'invalid_order_state',
    });
  });
});
