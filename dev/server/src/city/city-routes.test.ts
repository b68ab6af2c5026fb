import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { Router } from '@koa/router';
import Koa from 'koa';
import { describe, expect, it, onTestFinished } from 'vitest';
import { registerCityRoutes } from './city-routes.ts';
import { createCityRoutingProvider } from './city-routing-provider.ts';
import { createRoad, getPosition, loadTestCity } from './test/load-test-city.ts';

const clock = { getTime: () => new Date('2027-01-11T08:30+08:00') };
const DEFAULT_QUERY = {
  zoom: '15',
  left: '-100',
  top: '-100',
  width: '200',
  height: '200',
  language: 'en',
};
const AVENUE_PATH = 'M100.0 100.0L131.3 100.0';

async function startCityServer() {
  const city = await loadTestCity([
    createRoad([0, 0], [100, 0]),
    createRoad([0, 0], [0, 100], { highway: 'service' }),
  ]);
  const router = new Router();
  registerCityRoutes(router, city, clock);
  const app = new Koa().use(router.routes());
  const errors: unknown[] = [];
  app.on('error', (error) => errors.push(error));
  const server = app.listen(0, '127.0.0.1');
  onTestFinished(() => void server.close());
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;

  function request(path: string, overrides?: Partial<typeof DEFAULT_QUERY>) {
    const query = new URLSearchParams({ ...DEFAULT_QUERY, ...overrides });
    return fetch(`http://127.0.0.1:${port}${path}?${query.toString()}`);
  }
  return { city, errors, request };
}

describe('GET /city/scene', () => {
  it("returns one path for each layer, in the frame's pixels", async () => {
    const { request } = await startCityServer();

    const response = await request('/city/scene');

    expect(await response.json()).toHaveProperty('paths', {
      arterial: AVENUE_PATH,
      service: 'M100.0 100.0L100.0 131.3',
    });
  });

  it('omits roads outside the frame', async () => {
    const { request } = await startCityServer();

    const response = await request('/city/scene', { left: '500' });

    expect(await response.json()).toHaveProperty('paths', {});
  });

  it('omits service roads at zoom 12', async () => {
    const { request } = await startCityServer();

    const response = await request('/city/scene', { zoom: '12' });

    expect(await response.json()).not.toHaveProperty('paths.service');
  });

  it('credits OpenStreetMap for a data directory', async () => {
    const { request } = await startCityServer();

    const response = await request('/city/scene');

    expect(await response.json()).toHaveProperty('attribution', '© OpenStreetMap contributors');
  });

  it.each([{ zoom: '30' }, { width: '100000' }, { left: '99999999999' }, { language: 'fr' }])(
    'rejects %o',
    async (overrides) => {
      const { request, errors } = await startCityServer();

      await request('/city/scene', overrides);

      expect(errors).toMatchObject([{ code: 'validation_failed' }]);
    },
  );
});

describe('GET /city/traffic', () => {
  it('gives a road the congestion level of a route along it', async () => {
    const { city, request } = await startCityServer();
    const route = await createCityRoutingProvider(city, clock).findRoute(
      { origin: getPosition([10, 0]), destination: getPosition([90, 0]) },
      new AbortController().signal,
    );

    const response = await request('/city/traffic');

    expect(await response.json()).toHaveProperty(
      `paths.${String(route?.segments[0]?.congestion)}`,
      AVENUE_PATH,
    );
  });
});
