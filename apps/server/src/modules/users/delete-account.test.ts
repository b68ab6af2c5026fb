import { range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';
import { createTestServer } from '../../../test/create-test-server.ts';
import {
  createAcceptedOrder,
  createClaimedOrder,
  createCompletedOrder,
  createCustomer,
  createDriver,
  createFakeRoutingProvider,
  createLateCancellation,
  createOfferedOrder,
  overrideRouting,
  TAXI_REQUEST,
} from '../../../test/index.ts';

const RACE_ROUNDS = range(5);

async function countFulfilled(requests: Promise<unknown>[]) {
  const results = await Promise.allSettled(requests);
  return results.filter((result) => result.status === 'fulfilled').length;
}

describe('DELETE /profile', () => {
  it('ends the session', async () => {
    const customer = await createCustomer(await createTestServer());

    await customer.delete('/profile');

    await expect(customer.get('/profile')).rejects.toMatchObject({ code: 'unauthenticated' });
  });

  it('closes the sockets of the user', async () => {
    const customer = await createCustomer(await createTestServer());
    const realtime = await customer.connectRealtime();

    await customer.delete('/profile');

    expect(await realtime.closed).toBe(4401);
  });

  it.each([
    ['customer', 'a searching', createOfferedOrder],
    ['customer', 'a scheduled', createClaimedOrder],
    ['driver', 'an accepted', createAcceptedOrder],
    ['driver', 'a claimed', createClaimedOrder],
  ] as const)('is rejected for the %s of %s order', async (role, _state, createOrder) => {
    const parties = await createOrder(await createTestServer());

    await expect(parties[role].delete('/profile')).rejects.toMatchObject({
      code: 'active_order_exists',
    });
  });

  it('keeps the session when it is rejected', async () => {
    const { customer } = await createOfferedOrder(await createTestServer());

    await customer.sendRequest('/profile', { method: 'DELETE' });

    expect(await customer.get('/profile')).toMatchObject({ name: 'Сараа' });
  });

  it('passes the offer of the driver to the next driver', async () => {
    const server = await createTestServer();
    const { driver, order } = await createOfferedOrder(server);
    const nextDriver = await createDriver(server);

    await driver.delete('/profile');
    await server.context.backgroundTasks.waitUntilIdle();

    expect(await nextDriver.listOffers()).toMatchObject([{ orderId: order.id }]);
  });

  it('grants no second signup bonus to the same number', async () => {
    const server = await createTestServer();
    const customer = await createCustomer(server);
    await customer.delete('/profile');

    const newAccount = await createCustomer(server, { phone: customer.phone });

    expect(await newAccount.get('/profile')).toMatchObject({
      bonusBalance: 0,
      signupBonusGranted: false,
    });
  });

  it('keeps an outstanding fee for the same number', async () => {
    const server = await createTestServer();
    const { customer } = await createLateCancellation(server);
    await customer.delete('/profile');

    const newAccount = await createCustomer(server, { phone: customer.phone });

    expect(await newAccount.getWallet()).toMatchObject({ outstandingFeeAmount: 1200 });
  });
});

describe('concurrent account deletion', () => {
  it.each(RACE_ROUNDS)('either books or deletes (round %i)', async () => {
    const customer = await createCustomer(await createTestServer());
    const { id: estimateId } = await customer.createEstimate(TAXI_REQUEST);

    const fulfilledCount = await countFulfilled([
      customer.delete('/profile'),
      customer.createOrder({ estimateId, rideClass: 'standard', payment: 'cash' }),
    ]);

    expect(fulfilledCount).toBe(1);
  });

  it.each(RACE_ROUNDS)('either accepts or deletes (round %i)', async () => {
    const { driver, order } = await createOfferedOrder(await createTestServer());

    const fulfilledCount = await countFulfilled([
      driver.delete('/profile'),
      driver.transitionOrder(order.id, 'accept'),
    ]);

    expect(fulfilledCount).toBe(1);
  });

  it('deletes both parties of an order', async () => {
    const { customer, driver } = await createCompletedOrder(await createTestServer());

    expect(await countFulfilled([customer.delete('/profile'), driver.delete('/profile')])).toBe(2);
  });

  it('rejects an estimate whose routing was in progress', async () => {
    const server = await createTestServer(
      overrideRouting({
        async findRoute(request, signal) {
          await customer.delete('/profile');
          return createFakeRoutingProvider().findRoute(request, signal);
        },
      }),
    );
    const customer = await createCustomer(server);

    await expect(customer.createEstimate(TAXI_REQUEST)).rejects.toMatchObject({
      code: 'unauthenticated',
    });
  });
});
