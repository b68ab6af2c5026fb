import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { unprojectPoint } from '@mobility/dev-city-map';
import type { Coordinates } from '@mobility/domain';
import { onTestFinished } from 'vitest';
import { type City, loadCity } from '../load-city.ts';

/** Metres east and south of the city centre. */
type Offset = [x: number, y: number];

interface TestRoad {
  offsets: Offset[];
  highway?: string;
  name?: string;
  name_en?: string;
  oneway?: boolean;
}

const PLACES_CSV = `id,category,name_mn,name_en,lat,lng,district
1,market,Төв зах,Central Market,47.9188,106.9176,Сүхбаатар
`;

export function getPosition([x, y]: Offset): Coordinates {
  return unprojectPoint({ x, y });
}

export function createRoad(from: Offset, to: Offset, tags?: Omit<TestRoad, 'offsets'>): TestRoad {
  return { offsets: [from, to], highway: 'primary', ...tags };
}

/** Loads a temporary data directory with `roads`, and with Central Market at the city centre. */
export async function loadTestCity(roads: TestRoad[]): Promise<City> {
  const dataDirectory = await mkdtemp(path.join(tmpdir(), 'test-city-'));
  onTestFinished(() => rm(dataDirectory, { recursive: true }));
  const features = roads.map(({ offsets, ...properties }) => {
    const coordinates = offsets.map(getPosition).map(({ lat, lng }) => [lng, lat]);
    return { type: 'Feature', properties, geometry: { type: 'LineString', coordinates } };
  });
  const collection = JSON.stringify({ type: 'FeatureCollection', features });
  await writeFile(path.join(dataDirectory, 'roads.geojson'), collection);
  await writeFile(path.join(dataDirectory, 'places.csv'), PLACES_CSV);
  return loadCity(dataDirectory);
}
