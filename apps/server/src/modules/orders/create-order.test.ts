import type { Estimate } from '@mobility/domain';
import { NARANTUUL_MARKET, STATE_DEPARTMENT_STORE } from '@mobility/domain/test';
import { range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';
import { createTestServer } from '../../../test/create-test-server.ts';
import {
  bookOrder,
  createCustomer,
  createFreightBooking,
  createScheduledOrder,
  DELIVERY_BOOKING,
  DRIVER_HIRE_BOOKING,
  signIn,
  TAXI_REQUEST,
  type UserClient,
} from '../../../test/index.ts';

function bookEstimate(customer: UserClient, estimate: Estimate) {
  return customer.createOrder({ estimateId: estimate.id, rideClass: 'standard', payment: 'cash' });
}

describe('POST /orders', () => {
  it('starts a 90 s search with the points and price of the estimate', async () => {
    const server = await createTestServer();

    const order = await bookOrder(await createCustomer(server));

    expect(order).toMatchObject({
      state: 'searching',
      pickup: STATE_DEPARTMENT_STORE,
      dropoff: NARANTUUL_MARKET,
      estimateMin: 7000,
      estimateMax: 8600,
      search: { startedAt: '2027-01-08T04:00:00.000Z', expiresAt: '2027-01-08T04:01:30.000Z' },
    });
  });

  it('keeps a scheduled order beyond the search timeout', async () => {
    const server = await createTestServer();
    const { customer, order } = await createScheduledOrder(server);

    await server.advanceTime({ seconds: 90 });

    expect(await customer.getOrder(order.id)).toMatchObject({ state: 'scheduled', search: null });
  });

  it('ignores a tariff change after the estimate', async () => {
    const server = await createTestServer();
    const customer = await createCustomer(server);
    const estimate = await customer.createEstimate(TAXI_REQUEST);
    await server.operator.put('/operator/surge', { surgeFactor: 2 });

    const order = await bookEstimate(customer, estimate);

    expect(order).toMatchObject({ estimateMax: 8600, tariff: { surgeFactor: 1 } });
  });

  it('ignores priced details in the request', async () => {
    const server = await createTestServer();
    const details = { ...DELIVERY_BOOKING.details, parcelSize: 'L' };

    const order = await bookOrder(await createCustomer(server), { ...DELIVERY_BOOKING, details });

    expect(order.details).toEqual({
      parcelSize: 'M',
      recipientName: 'Болд',
      recipientPhone: '99112233',
    });
  });

  it('rejects an estimate after 5 minutes', async () => {
    const server = await createTestServer();
    const customer = await createCustomer(server);
    const estimate = await customer.createEstimate(TAXI_REQUEST);
    server.clock.advanceTime({ minutes: 5 });

    await expect(bookEstimate(customer, estimate)).rejects.toMatchObject({
      code: 'estimate_expired',
    });
  });

  it('rejects an estimate that already has an order', async () => {
    const server = await createTestServer();
    const customer = await createCustomer(server);
    const estimate = await customer.createEstimate(TAXI_REQUEST);
    const order = await bookEstimate(customer, estimate);
    await customer.cancelOrder(order.id);

    await expect(bookEstimate(customer, estimate)).rejects.toMatchObject({ code: 'estimate_used' });
  });

  it.each([
    { field: 'rideClass', booking: { rideClass: null } },
    { field: 'details.plate', booking: { ...DRIVER_HIRE_BOOKING, details: {} } },
    { field: 'details.recipientName', booking: { ...DELIVERY_BOOKING, details: {} } },
    { field: 'details.cargoDescription', booking: { ...createFreightBooking(), details: {} } },
  ])('requires $field where the service uses it', async ({ field, booking }) => {
    const server = await createTestServer();
    const customer = await createCustomer(server);

    await expect(bookOrder(customer, booking)).rejects.toMatchObject({
      code: 'validation_failed',
      details: { field },
    });
  });

  it('requires a complete profile', async () => {
    const server = await createTestServer();
    const user = await signIn(server);

    await expect(bookOrder(user)).rejects.toMatchObject({ code: 'profile_incomplete' });
  });

  it('rejects a second immediate taxi order', async () => {
    const server = await createTestServer();
    const customer = await createCustomer(server);
    await bookOrder(customer);

    await expect(bookOrder(customer)).rejects.toMatchObject({ code: 'active_order_exists' });
  });

  it('accepts a delivery alongside a taxi order', async () => {
    const server = await createTestServer();
    const customer = await createCustomer(server);
    await bookOrder(customer);

    expect(await bookOrder(customer, DELIVERY_BOOKING)).toMatchObject({ state: 'searching' });
  });

  it('rejects an order beyond 20 open orders', async () => {
    const server = await createTestServer();
    const customer = await createCustomer(server);
    await Promise.all(range(20).map(() => bookOrder(customer, DELIVERY_BOOKING)));

    await expect(bookOrder(customer, DELIVERY_BOOKING)).rejects.toMatchObject({
      code: 'active_order_exists',
    });
  });
});
