import { once } from 'node:events';
import { range } from 'es-toolkit';
import { describe, expect, it, vi } from 'vitest';
import { createTestServer } from '../../../test/create-test-server.ts';
import {
  bookOrder,
  createCustomer,
  createDriverAt,
  createOfferedOrder,
  getPointAt,
  overrideRouting,
} from '../../../test/index.ts';

describe('driver ranking', () => {
  it('prefers the shortest road time to the shortest straight line', async () => {
    const travelTimes = [
      { distanceMeters: 3000, durationSeconds: 600 },
      { distanceMeters: 1100, durationSeconds: 240 },
    ];
    const server = await createTestServer(
      overrideRouting({ getTravelTimes: () => Promise.resolve(travelTimes) }),
    );
    await createDriverAt(server, 200);
    const fasterDriver = await createDriverAt(server, 1000);

    await bookOrder(await createCustomer(server));

    expect(await fasterDriver.listOffers()).toMatchObject([
      { pickupDistanceKm: 1.1, pickupDurationMin: 4 },
    ]);
  });

  it('requests road times for the ten nearest drivers only', async () => {
    const server = await createTestServer();
    const getTravelTimes = vi.spyOn(server.context.routingProvider, 'getTravelTimes');
    await Promise.all(range(11).map((index) => createDriverAt(server, index * 100)));

    await bookOrder(await createCustomer(server));

    const origins = getTravelTimes.mock.lastCall?.[0];
    expect(origins).toMatchObject(range(10).map((index) => getPointAt(index * 100)));
  });

  it('uses straight-line order if routing fails', async () => {
    const server = await createTestServer(
      overrideRouting({ getTravelTimes: () => Promise.reject(new Error('HTTP 500')) }),
    );
    await createDriverAt(server, 2000);
    const nearestDriver = await createDriverAt(server, 1000);

    await bookOrder(await createCustomer(server));

    expect(await nearestDriver.listOffers()).toMatchObject([
      { pickupDistanceKm: 1.3, pickupDurationMin: 5 },
    ]);
  });

  it('sends the offer if routing exceeds its timeout', async () => {
    const server = await createTestServer(
      overrideRouting({
        async getTravelTimes(_origins, _destination, signal) {
          await once(signal, 'abort');
          throw new Error('Request aborted');
        },
      }),
    );

    const { driver } = await createOfferedOrder(server);

    expect(await driver.listOffers()).toHaveLength(1);
  });
});
