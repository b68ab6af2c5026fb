import { projectCoordinates } from '@mobility/dev-city-map';
import { CITY_CENTER } from '@mobility/domain';
import { describe, expect, it } from 'vitest';
import { createRoad, loadTestCity } from './test/load-test-city.ts';

describe('loadCity with a data directory', () => {
  it("returns the directory's places file", async () => {
    const city = await loadTestCity([createRoad([0, 0], [1000, 0])]);

    expect(city.placesFile).toMatch(/test-city-\w+.places\.csv$/);
  });

  it('joins consecutive ways of one street', async () => {
    const city = await loadTestCity([
      createRoad([100, 0], [200, 0], { name: 'Нарны зам' }),
      createRoad([0, 0], [100, 0], { name: 'Нарны зам' }),
    ]);

    expect(city.namedRoads).toHaveLength(1);
  });

  it('gives a street the English name that one of its ways has', async () => {
    const city = await loadTestCity([
      createRoad([0, 0], [100, 0], { name: 'Нарны зам' }),
      createRoad([200, 0], [300, 0], { name: 'Нарны зам', name_en: 'Sun Road' }),
      createRoad([100, 0], [200, 0], { name: 'Нарны зам' }),
    ]);

    expect(city.namedRoads).toMatchObject([{ name: { mn: 'Нарны зам', en: 'Sun Road' } }]);
  });

  it('rejects a directory without roads', async () => {
    await expect(loadTestCity([])).rejects.toThrow('No GeoJSON feature has a highway property');
  });
});

describe('getRandomRoadPoint', () => {
  it('prefers a main road within the radius to a side street', async () => {
    const city = await loadTestCity([
      createRoad([0, 1000], [0, -300], { highway: 'residential' }),
      createRoad([0, -300], [1000, -300]),
    ]);

    const position = city.getRandomRoadPoint(CITY_CENTER, 500, () => 0.25);

    expect(projectCoordinates(position).y).toBeCloseTo(-300);
  });

  it('uses the nearest road when none is within the radius', async () => {
    const city = await loadTestCity([createRoad([-1000, 3000], [1000, 3000])]);

    const position = city.getRandomRoadPoint(CITY_CENTER, 500, () => 0.25);

    expect(projectCoordinates(position).y).toBeCloseTo(3000);
  });
});
