import { range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';
import { createSecondInstance, createTestServer } from '../create-test-server.ts';
import { listInvariantViolations, voidOrder } from '../factories/operator.ts';
import {
  AdjustableClock,
  bookOrder,
  createCustomer,
  createDriver,
  createOfferedOrder,
  createStartedOrder,
  driveDistance,
  JUMP_START_BOOKING,
  JUMP_START_DRIVER,
  signIn,
} from '../index.ts';
import { countOutcomes, getOutcome } from './get-outcome.ts';
import { queueOnRowLock } from './queue-on-row-lock.ts';

async function createInstances() {
  const first = await createTestServer();
  const second = await createSecondInstance(first);
  return { first, second, selectInstance: (index: number) => (index % 2 === 0 ? first : second) };
}

/** `expireSearch` advances only a second instance's clock, so the offer stays valid on `first`. */
async function createOfferAtSearchDeadline() {
  const first = await createTestServer();
  const customer = await createCustomer(first);
  const order = await bookOrder(customer);
  await first.advanceTime({ seconds: 88 });
  const driver = await createDriver(first);
  await first.advanceTime({ seconds: 1 });
  const second = await createSecondInstance(first, { clock: new AdjustableClock(first.clock) });
  return { first, customer, driver, order, expireSearch: () => second.advanceTime({ seconds: 1 }) };
}

describe('concurrent accepts on two instances', () => {
  it('assign one of 50 drivers', async () => {
    const { first, second, selectInstance } = await createInstances();
    const drivers = await Promise.all(range(50).map(() => createDriver(first)));
    const order = await bookOrder(await createCustomer(first));
    await Promise.all([first.advanceTime({ seconds: 45 }), second.runJobs()]);
    expect((await Promise.all(drivers.map((driver) => driver.listOffers()))).flat()).toHaveLength(
      50,
    );

    const outcomes = await countOutcomes(
      drivers.map((driver, index) =>
        driver.withServer(selectInstance(index)).transitionOrder(order.id, 'accept'),
      ),
    );

    expect(outcomes).toEqual({ ok: 1, offer_unavailable: 49 });
    expect(await listInvariantViolations(first)).toEqual([]);
  });

  it('assign one of two orders to a driver', async () => {
    const { first, second, selectInstance } = await createInstances();
    const orders = await Promise.all(
      range(2).map(async () => bookOrder(await createCustomer(first))),
    );
    const driver = await createDriver(first);
    await Promise.all([first.advanceTime({ seconds: 45 }), second.runJobs()]);
    expect(await driver.listOffers()).toHaveLength(2);

    const outcomes = await countOutcomes(
      orders.map(({ id }, index) =>
        driver.withServer(selectInstance(index)).transitionOrder(id, 'accept'),
      ),
    );

    expect(outcomes.ok).toBe(1);
  });
});

describe('an accept and a cancellation on two instances', () => {
  it.each([
    { actions: ['accept', 'cancel'], expectedOutcomes: ['ok', 'ok'] },
    { actions: ['cancel', 'accept'], expectedOutcomes: ['ok', 'offer_unavailable'] },
  ] as const)(
    'cancel the order in the sequence $actions',
    async ({ actions, expectedOutcomes }) => {
      const { first, second } = await createInstances();
      const { customer, driver, order } = await createOfferedOrder(first);
      const callers = { accept: driver, cancel: customer.withServer(second) };

      const outcomes = await queueOnRowLock(
        first,
        { table: 'orders', id: order.id },
        actions.map((action) => () => callers[action].transitionOrder(order.id, action)),
      );

      expect(outcomes).toEqual(expectedOutcomes);
      expect(await customer.getOrder(order.id)).toMatchObject({ state: 'cancelled', cancelFee: 0 });
    },
  );
});

describe('an accept and the search timeout on two instances', () => {
  it('have exactly one result', async () => {
    const { customer, driver, order, expireSearch } = await createOfferAtSearchDeadline();

    const [outcome] = await Promise.all([
      getOutcome(driver.transitionOrder(order.id, 'accept')),
      expireSearch(),
    ]);

    const { state } = await customer.getOrder(order.id);
    expect({ outcome, state }).toBeOneOf([
      { outcome: 'ok', state: 'accepted' },
      { outcome: 'offer_unavailable', state: 'expired' },
    ]);
  });

  it('keep an accept that was waiting for the order at the deadline', async () => {
    const { first, customer, driver, order, expireSearch } = await createOfferAtSearchDeadline();

    await queueOnRowLock(first, { table: 'orders', id: order.id, beforeRelease: expireSearch }, [
      () => driver.transitionOrder(order.id, 'accept'),
    ]);
    await expireSearch();

    expect(await customer.getOrder(order.id)).toMatchObject({ state: 'accepted' });
  });
});

describe('concurrent requests on two instances', () => {
  it('settle a Complete that is repeated without a key once', async () => {
    const { first, selectInstance } = await createInstances();
    const { customer, driver, order } = await createStartedOrder(first, { payment: 'bonus' });
    await driveDistance(first, driver, { meters: 3000, minutes: 10 });

    await queueOnRowLock(
      first,
      { table: 'orders', id: order.id },
      range(4).map(
        (index) => () =>
          driver.withServer(selectInstance(index)).transitionOrder(order.id, 'complete'),
      ),
    );

    expect(await customer.getWallet()).toMatchObject({ bonusBalance: 2650 });
  });

  it('spend one balance once on two orders', async () => {
    const { first, selectInstance } = await createInstances();
    const customer = await createCustomer(first);
    const startJob = async () =>
      createStartedOrder(first, {
        ...JUMP_START_BOOKING,
        payment: 'bonus',
        customer,
        driver: await createDriver(first, JUMP_START_DRIVER),
      });
    const jobs = [await startJob(), await startJob()];

    await queueOnRowLock(
      first,
      { table: 'users', id: customer.id },
      jobs.map(
        ({ driver, order }, index) =>
          () =>
            driver.withServer(selectInstance(index)).transitionOrder(order.id, 'complete'),
      ),
    );

    // The second order can spend only the reward of the first.
    const orders = await Promise.all(jobs.map(({ order }) => customer.getOrder(order.id)));
    expect(orders).toMatchObject([{ bonusUsed: 10_000, rewardAmount: 600 }, { bonusUsed: 600 }]);
  });

  it('grant one signup bonus', async () => {
    const { first, selectInstance } = await createInstances();
    const user = await signIn(first);
    const profile = { name: 'Сараа', language: 'mn' };

    await queueOnRowLock(
      first,
      { table: 'users', id: user.id },
      range(4).map(
        (index) => () => user.withServer(selectInstance(index)).post('/profile/complete', profile),
      ),
    );

    expect(await user.listBonusTransactions()).toMatchObject([
      { reason: 'signup', amount: 10_000 },
    ]);
  });

  it('compare only five of 20 sign-in codes', async () => {
    const { first, selectInstance } = await createInstances();
    const phone = '99112233';
    await first.anonymous.post('/auth/code', { phone });
    const code = first.codeSender.findLatestCode(phone) === '000000' ? '000001' : '000000';

    const outcomes = await countOutcomes(
      range(20).map((index) =>
        selectInstance(index).anonymous.post('/auth/verify', { phone, code }),
      ),
    );

    expect(outcomes).toEqual({ code_incorrect: 5, too_many_attempts: 15 });
  });

  it('offer ten bookings to ten different drivers', async () => {
    const { first, selectInstance } = await createInstances();
    const drivers = await Promise.all(range(10).map(() => createDriver(first)));
    const customers = await Promise.all(
      range(10).map((index) => createCustomer(selectInstance(index))),
    );

    await Promise.all(customers.map((customer) => bookOrder(customer)));

    const offerLists = await Promise.all(drivers.map((driver) => driver.listOffers()));
    expect(offerLists.map((offers) => offers.length)).toEqual([1, 1, 1, 1, 1, 1, 1, 1, 1, 1]);
  });

  it('do not deadlock when a customer books while the operator voids their open order', async () => {
    const { first, second } = await createInstances();
    const { customer, order } = await createOfferedOrder(first);

    const outcomes = await queueOnRowLock(first, { table: 'users', id: customer.id }, [
      () => bookOrder(customer),
      () => voidOrder(second, order.id),
    ]);

    expect(outcomes).toEqual(['active_order_exists', 'ok']);
  });
});
