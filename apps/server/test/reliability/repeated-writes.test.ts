import { range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';
import { createTestServer } from '../create-test-server.ts';
import {
  createCompletedOrder,
  createCustomer,
  createDriver,
  createOfferedOrder,
  createStartedOrder,
  DELIVERY_BOOKING,
  DELIVERY_DRIVER,
  getPointAt,
  getTimeAfter,
  TAXI_REQUEST,
} from '../index.ts';
import { countOutcomes } from './get-outcome.ts';

const WRITE_OPTIONS = { idempotencyKey: 'key-1' };

async function createRepeatableAccept() {
  const server = await createTestServer();
  const { customer, driver, order } = await createOfferedOrder(server, {
    ...DELIVERY_BOOKING,
    note: 'Ring twice',
    driver: await createDriver(server, DELIVERY_DRIVER),
  });
  const sendAccept = () => driver.transitionOrder(order.id, 'accept', {}, WRITE_OPTIONS);
  return { customer, driver, order: await sendAccept(), sendAccept };
}

describe('a repeated write', () => {
  it('returns an estimate whose start has become too soon', async () => {
    const server = await createTestServer();
    const customer = await createCustomer(server);
    const request = { ...TAXI_REQUEST, scheduledAt: getTimeAfter(server, { minutes: 30 }) };
    const estimate = await customer.post('/estimate', request, WRITE_OPTIONS);
    server.clock.advanceTime({ seconds: 1 });

    expect(await customer.post('/estimate', request, WRITE_OPTIONS)).toEqual(estimate);
  });

  it('returns a destination estimate after the order has ended', async () => {
    const { customer, driver, order } = await createStartedOrder(await createTestServer());
    const path = `/orders/${order.id}/destination/estimate`;
    const request = { dropoff: getPointAt(2000) };
    const estimate = await customer.post(path, request, WRITE_OPTIONS);
    await driver.transitionOrder(order.id, 'complete');

    expect(await customer.post(path, request, WRITE_OPTIONS)).toEqual(estimate);
  });

  it('does not count towards a rate limit', async () => {
    const { customer, order } = await createCompletedOrder(await createTestServer());
    const sendRequest = () =>
      customer.post(
        `/orders/${order.id}/support`,
        { topic: 'fare', message: 'Too high' },
        WRITE_OPTIONS,
      );
    await sendRequest();

    expect(await countOutcomes(range(11).map(sendRequest))).toEqual({ ok: 11 });
  });

  it('returns the phone numbers while the order is active', async () => {
    const { order, sendAccept } = await createRepeatableAccept();

    expect(await sendAccept()).toEqual(order);
  });

  it.each(['customer', 'driver'] as const)(
    'omits private fields after the %s has cancelled',
    async (role) => {
      const { order, sendAccept, ...parties } = await createRepeatableAccept();
      await parties[role].cancelOrder(order.id, { reason: 'Plans changed' });

      const { state, customer, note, details } = await sendAccept();

      expect({ state, customer, note, details }).toEqual({
        state: 'accepted',
        customer: { name: 'Сараа', phone: null },
        note: '',
        details: { parcelSize: 'M' },
      });
    },
  );
});
