import { describe, expect, it, vi } from 'vitest';
import { createTestServer } from '../../../test/create-test-server.ts';
import {
  bookOrder,
  createCustomer,
  createDriverAt,
  createOfferedOrder,
  type TestServer,
} from '../../../test/index.ts';

/** Runs `action` between the next search for drivers and its offer. */
function runDuringRanking(server: TestServer, action: () => Promise<unknown>) {
  vi.spyOn(server.context.routingProvider, 'getTravelTimes').mockImplementationOnce(async () => {
    await action();
    return [];
  });
}

describe('the next driver receives the offer', () => {
  it('if the nearest driver goes offline during ranking', async () => {
    const server = await createTestServer();
    const nearestDriver = await createDriverAt(server, 100);
    const nextDriver = await createDriverAt(server, 1000);
    runDuringRanking(server, () => nearestDriver.setAvailability(false));

    const order = await bookOrder(await createCustomer(server));

    expect(await nextDriver.listOffers()).toMatchObject([{ orderId: order.id }]);
  });

  it('if the nearest driver accepts a widened offer during ranking', async () => {
    const server = await createTestServer();
    const { driver: nearestDriver, order: widenedOrder } = await createOfferedOrder(server);
    await server.advanceTime({ seconds: 45 });
    const nextDriver = await createDriverAt(server, 1000);
    runDuringRanking(server, () => nearestDriver.transitionOrder(widenedOrder.id, 'accept'));

    const order = await bookOrder(await createCustomer(server));

    expect(await nextDriver.listOffers()).toMatchObject([{ orderId: order.id }]);
  });
});
