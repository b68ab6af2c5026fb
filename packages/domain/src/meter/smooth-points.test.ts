import { describe, expect, it } from 'vitest';
import { calculateDisplacement, CITY_CENTER, offsetCoordinates } from '../geo/coordinates.ts';
import { smoothPoints } from './smooth-points.ts';

/** Smooths points on a street to the north, and returns their whole meters from the city centre. */
function smoothNorthMeters(samples: [seconds: number, northMeters: number][]) {
  const points = samples.map(([seconds, northMeters]) => ({
    ...offsetCoordinates(CITY_CENTER, { northMeters }),
    timeMs: seconds * 1000,
  }));
  return smoothPoints(points).map((point) =>
    Math.round(calculateDisplacement(CITY_CENTER, point).northMeters),
  );
}

// prettier-ignore
describe('smoothPoints', () => {
  it('keeps a constant speed with irregular intervals unchanged', () => {
    expect(smoothNorthMeters([[0, 10], [1, 15], [7, 45], [8, 50]])).toEqual([10, 15, 45, 50]);
  });

  it('reduces the error of the first point', () => {
    expect(smoothNorthMeters([[0, 15], [3, 0], [6, 0], [9, 0], [12, 0]])[0]).toBe(9);
  });

  it('keeps points that are more than 50 m apart unchanged', () => {
    expect(smoothNorthMeters([[0, 10], [3, 70], [6, 160]])).toEqual([10, 70, 160]);
  });
});
