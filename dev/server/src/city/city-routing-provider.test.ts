import { systemClock } from '@mobility/server';
import { expect, it } from 'vitest';
import { createCityRoutingProvider } from './city-routing-provider.ts';
import { createRoad, getPosition, loadTestCity } from './test/load-test-city.ts';

const { signal } = new AbortController();

/** A square of 1 km whose north side is one-way to the east, and a disconnected road inside it. */
async function createProvider() {
  const city = await loadTestCity([
    createRoad([700, 500], [800, 500]),
    createRoad([0, 0], [1000, 0], { oneway: true }),
    createRoad([1000, 0], [1000, 1000]),
    createRoad([1000, 1000], [0, 1000]),
    createRoad([0, 1000], [0, 0]),
  ]);
  return createCityRoutingProvider(city, systemClock);
}

async function findRoute(from: [number, number], to: [number, number]) {
  const provider = await createProvider();
  return provider.findRoute({ origin: getPosition(from), destination: getPosition(to) }, signal);
}

it('follows the roads around a corner', async () => {
  expect(await findRoute([600, 0], [1000, 300])).toMatchObject({ distanceMeters: 700 });
});

it('starts and ends between the vertices of one segment', async () => {
  expect(await findRoute([200, 0], [500, 0])).toMatchObject({ distanceMeters: 300 });
});

it('does not travel against a one-way road', async () => {
  expect(await findRoute([500, 0], [200, 0])).toMatchObject({ distanceMeters: 3700 });
});

it('snaps a point on a disconnected road to the connected network', async () => {
  expect(await findRoute([800, 500], [1000, 900])).toMatchObject({ distanceMeters: 400 });
});

it('returns a route of zero length between equal points', async () => {
  expect(await findRoute([200, 0], [200, 0])).toMatchObject({ distanceMeters: 0 });
});

it('returns null for a point 2 km from every road', async () => {
  expect(await findRoute([0, 0], [3000, 0])).toBeNull();
});

it('returns one travel time for each origin', async () => {
  const provider = await createProvider();
  const origins = [getPosition([9000, 0]), getPosition([100, 0])];

  const travelTimes = await provider.getTravelTimes(origins, getPosition([600, 0]), signal);

  expect(travelTimes).toEqual([null, { distanceMeters: 500, durationSeconds: expect.any(Number) }]);
});

it('rejects when the signal has aborted', async () => {
  const provider = await createProvider();
  const request = { origin: getPosition([0, 0]), destination: getPosition([500, 0]) };

  await expect(provider.findRoute(request, AbortSignal.abort())).rejects.toThrow('aborted');
});
