import { CITY_CENTER } from '@mobility/domain';
import { describe, expect, it } from 'vitest';
import { createSquareRing } from '../../../../test/factories/operator.ts';
import { parseZones } from './parse-zones.ts';

const RING = createSquareRing(CITY_CENTER);

function createPolygon(ring: unknown[] = RING) {
  return { type: 'Polygon', coordinates: [ring] };
}

function createFeature(geometry: unknown, properties: object | null = null) {
  return { type: 'Feature', properties, geometry };
}

function createCollection(...geometries: unknown[]) {
  return {
    type: 'FeatureCollection',
    features: geometries.map((geometry) => createFeature(geometry)),
  };
}

function parseGeoJson(geoJson: unknown) {
  return parseZones(Buffer.from(JSON.stringify(geoJson)));
}

describe('parseZones', () => {
  it.each([
    ['a FeatureCollection', createCollection(createPolygon())],
    ['a Feature', createFeature(createPolygon())],
    ['a Polygon', createPolygon()],
    ['a MultiPolygon', { type: 'MultiPolygon', coordinates: [[RING]] }],
    ['positions with an altitude', createPolygon(RING.map((position) => [...position, 1350]))],
  ])('reads %s', (_name, geoJson) => {
    const boundary = RING.map(([lng, lat]) => ({ lat, lng }));

    expect(parseGeoJson(geoJson)).toEqual([
      { name: 'Zone 1', polygons: [{ boundary, holes: [] }] },
    ]);
  });

  it.each(['name', 'NAME', 'duureg'])('takes the name from the property %s', (property) => {
    const zones = parseGeoJson(createFeature(createPolygon(), { [property]: 'Баянгол' }));

    expect(zones).toMatchObject([{ name: 'Баянгол' }]);
  });

  it.each([
    [
      'swapped coordinates',
      createPolygon(RING.map((position) => position.toReversed())),
      'are swapped',
    ],
    [
      'projected coordinates',
      createPolygon(createSquareRing({ lat: 5_309_000, lng: 643_000 })),
      'expected WGS 84',
    ],
    ['an open ring', createPolygon(RING.slice(0, -1)), 'must end with its first position'],
    ['a ring of two positions', createPolygon(RING.slice(0, 2)), 'at least 4 items'],
    ['a null coordinate', createPolygon([[null, 47.9], ...RING]), 'must be a number'],
    ['a point', { type: 'Point', coordinates: [106.9, 47.9] }, 'geometry.type must be one of'],
    ['no geometry', null, 'geometry must be of type object'],
  ])('names the feature that has %s', (_name, geometry, expectedCause) => {
    const collection = createCollection(createPolygon(), geometry);

    expect(() => parseGeoJson(collection)).toThrow(new RegExp(`^Feature 2: .*${expectedCause}`));
  });

  it.each([
    ['{"type":', 'not valid JSON'],
    ['null', 'must be a GeoJSON'],
    ['{"type":"FeatureCollection","features":[]}', 'must have 1 to 5000 polygons'],
  ])('rejects the file %s', (text, expectedMessage) => {
    expect(() => parseZones(Buffer.from(text))).toThrow(expectedMessage);
  });
});
