import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { createSecondInstance, createTestServer } from '../../../test/create-test-server.ts';
import {
  bookOrder,
  createCustomer,
  createDriverAt,
  createOfferedOrder,
  recordPushTitles,
} from '../../../test/index.ts';

const POLL_OPTIONS = { timeout: 20_000 };

describe('search deadline', () => {
  it.each([
    { seconds: 89, state: 'searching' },
    { seconds: 90, state: 'expired' },
  ])('leaves an order without a driver $state after $seconds s', async ({ seconds, state }) => {
    const server = await createTestServer();
    const customer = await createCustomer(server);
    const order = await bookOrder(customer);

    await server.advanceTime({ seconds });

    expect(await customer.getOrder(order.id)).toMatchObject({ state });
  });

  it('expires an order while the step of another order waits for routing', async () => {
    const server = await createTestServer();
    const { customer, order } = await createOfferedOrder(server);
    await server.advanceTime({ seconds: 60 });
    await createOfferedOrder(server);
    await createDriverAt(server, 1000);
    const ranking = Promise.withResolvers<[]>();
    onTestFinished(() => ranking.resolve([]));
    const getTravelTimes = vi
      .spyOn(server.context.routingProvider, 'getTravelTimes')
      .mockReturnValue(ranking.promise);
    server.clock.advanceTime({ seconds: 15 });
    await expect.poll(() => getTravelTimes, POLL_OPTIONS).toHaveBeenCalled();

    server.clock.advanceTime({ seconds: 15 });

    await expect
      .poll(() => customer.getOrder(order.id), POLL_OPTIONS)
      .toMatchObject({ state: 'expired' });
  });

  it('notifies the customer of the expiry', async () => {
    const server = await createTestServer();
    const { customer } = await createOfferedOrder(server);
    const listPushTitles = await recordPushTitles(server, customer);

    await server.advanceTime({ seconds: 90 });

    expect(await listPushTitles()).toEqual(['No driver available']);
  });

  it('allows a new taxi order after the expiry', async () => {
    const server = await createTestServer();
    const { customer } = await createOfferedOrder(server);
    await server.advanceTime({ seconds: 90 });

    expect(await bookOrder(customer)).toMatchObject({ state: 'searching' });
  });

  it('continues a search on another instance after a shutdown', async () => {
    const server = await createTestServer();
    const nextDriver = await createDriverAt(server, 500);
    await createOfferedOrder(server);
    await server.close();

    const secondInstance = await createSecondInstance(server);
    await secondInstance.advanceTime({ seconds: 15 });

    expect(await nextDriver.withServer(secondInstance).listOffers()).toHaveLength(1);
  });
});
