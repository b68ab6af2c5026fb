import { type Catalog, CITY_CENTER, type Coordinates } from '@mobility/domain';
import { describe, expect, it } from 'vitest';
import { createTestServer } from '../../../../test/create-test-server.ts';
import { clearCatalog, createSquareRing, PLACES_CSV } from '../../../../test/factories/operator.ts';
import { createCustomer, TAXI_REQUEST, type TestServer } from '../../../../test/index.ts';

const NALAIKH = { lat: 47.77, lng: 107.25 };
const AIRPORT = { lat: 47.6469, lng: 106.8198 };

const NALAIKH_POLYGON = { type: 'Polygon', coordinates: [createSquareRing(NALAIKH)] };

const MULTIPOLYGON_WITH_HOLE = {
  type: 'MultiPolygon',
  coordinates: [
    [createSquareRing(CITY_CENTER, 0.1), createSquareRing(CITY_CENTER)],
    [createSquareRing(NALAIKH)],
  ],
};

async function getEstimateStatus(server: TestServer, pickup: Coordinates) {
  const customer = await createCustomer(server);
  const response = await customer.sendRequest('/estimate', {
    method: 'POST',
    json: { ...TAXI_REQUEST, pickup },
  });
  return response.status;
}

async function listPlaceIds(server: TestServer) {
  const places = await server.context.db.selectFrom('places').select('id').orderBy('id').execute();
  return places.map((place) => place.id);
}

describe('zone import', () => {
  it('returns the id, name and polygon of each zone', async () => {
    const server = await createTestServer();

    const page = await server.operator.put('/operator/zones', {
      type: 'Feature',
      properties: { name: 'Töv' },
      geometry: { type: 'Polygon', coordinates: [createSquareRing({ lat: 47, lng: 106 }, 1)] },
    });

    expect(page).toMatchObject({
      items: [
        {
          id: expect.any(String),
          name: 'Töv',
          polygon: expect.arrayContaining([{ lat: 46, lng: 105 }]),
        },
      ],
    });
  });

  it('returns the largest part of a multipolygon as its polygon', async () => {
    const server = await createTestServer();
    const coordinates = [[createSquareRing(NALAIKH)], [createSquareRing({ lat: 47, lng: 106 }, 1)]];

    const page = await server.operator.put('/operator/zones', {
      type: 'MultiPolygon',
      coordinates,
    });

    expect(page).toMatchObject({
      items: [{ polygon: expect.arrayContaining([{ lat: 46, lng: 105 }]) }],
    });
  });

  it.each([
    ['in the first polygon', 200, { lat: 47.9, lng: 106.85 }],
    ['in the second polygon', 200, NALAIKH],
    ['in the hole', 422, CITY_CENTER],
    ['in a replaced zone', 422, AIRPORT],
  ])('responds to an estimate %s with %i', async (_name, expectedStatus, pickup) => {
    const server = await createTestServer();

    await server.operator.put('/operator/zones', MULTIPOLYGON_WITH_HOLE);

    expect(await getEstimateStatus(server, pickup)).toBe(expectedStatus);
  });

  it('keeps the previous zones if a later feature is invalid', async () => {
    const server = await createTestServer();
    const previousZones = await server.operator.get('/operator/zones');
    const features = [NALAIKH_POLYGON, null].map((geometry) => ({ type: 'Feature', geometry }));

    const request = server.operator.put('/operator/zones', { type: 'FeatureCollection', features });

    await expect(request).rejects.toMatchObject({ status: 400 });
    expect(await server.operator.get('/operator/zones')).toEqual(previousZones);
  });

  it('does not merge concurrent imports', async () => {
    const server = await createTestServer();

    await Promise.all(
      Array.from({ length: 5 }, () =>
        server.operator.put('/operator/zones', MULTIPOLYGON_WITH_HOLE),
      ),
    );

    expect(await server.operator.get('/operator/zones')).toMatchObject({
      items: [{ polygonCount: 2, holeCount: 1 }],
    });
  });
});

describe('place import', () => {
  it('replaces all places', async () => {
    const server = await createTestServer();

    await server.operator.put('/operator/places', Buffer.from(PLACES_CSV));

    expect(await listPlaceIds(server)).toEqual(['gandan', 'zaisan']);
  });

  it('keeps the previous places if the last row is invalid', async () => {
    const server = await createTestServer();
    const previousIds = await listPlaceIds(server);

    const request = server.operator.put('/operator/places', Buffer.from(`${PLACES_CSV}\ninvalid`));

    await expect(request).rejects.toMatchObject({ status: 400 });
    expect(await listPlaceIds(server)).toEqual(previousIds);
  });

  it('rejects a file above 5 MiB', async () => {
    const server = await createTestServer();

    const request = server.operator.put('/operator/places', Buffer.alloc(5 * 1024 * 1024 + 1));

    await expect(request).rejects.toMatchObject({ code: 'payload_too_large' });
  });
});

describe('starter data', () => {
  it('fills an empty catalog with 21 provincial centres and Zamiin-Uud', async () => {
    const server = await createTestServer();
    await clearCatalog(server);

    await server.operator.post('/operator/starter-data');

    expect((await server.operator.get<Catalog>('/operator/catalog')).cities).toHaveLength(22);
  });

  it('serves Chinggis Khaan airport', async () => {
    const server = await createTestServer();

    expect(await getEstimateStatus(server, AIRPORT)).toBe(200);
  });

  it('is rejected if the operator has imported only zones', async () => {
    const server = await createTestServer();
    await clearCatalog(server);
    await server.operator.put('/operator/zones', NALAIKH_POLYGON);

    await expect(server.operator.post('/operator/starter-data')).rejects.toThrow(
      'table=zones has rows',
    );
  });
});
