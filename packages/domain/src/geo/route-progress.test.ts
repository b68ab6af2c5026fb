import { describe, expect, it } from 'vitest';
import { CITY_CENTER, offsetCoordinates } from './coordinates.ts';
import { calculateRouteProgress } from './route-progress.ts';
import type { Route } from './route.ts';

function buildPoint(northMeters: number, eastMeters = 0) {
  return offsetCoordinates(CITY_CENTER, { northMeters, eastMeters });
}

const ROUTE: Route = {
  distanceMeters: 2000,
  durationSeconds: 600,
  segments: [
    { congestion: 'high', points: [buildPoint(0), buildPoint(1000)] },
    { congestion: 'low', points: [buildPoint(1000), buildPoint(2000)] },
  ],
};

describe('calculateRouteProgress', () => {
  it.each([
    [0, 0],
    [500, 0.25],
    [2000, 1],
  ])('maps %i m along the route to the fraction %d', (northMeters, expectedFraction) => {
    const { completedFraction } = calculateRouteProgress(ROUTE, buildPoint(northMeters));

    expect(completedFraction).toBeCloseTo(expectedFraction);
  });

  it('prorates the remaining distance and duration', () => {
    const { remainingRoute } = calculateRouteProgress(ROUTE, buildPoint(500));

    expect(remainingRoute.distanceMeters).toBeCloseTo(1500);
    expect(remainingRoute.durationSeconds).toBeCloseTo(450);
  });

  it('removes the segments behind the position', () => {
    const { remainingRoute } = calculateRouteProgress(ROUTE, buildPoint(1500));

    expect(remainingRoute.segments.map((segment) => segment.congestion)).toEqual(['low']);
  });

  it('adds the way back to the route for a position beside it', () => {
    const { offRouteMeters, remainingRoute } = calculateRouteProgress(ROUTE, buildPoint(1500, 200));

    expect(offRouteMeters).toBeCloseTo(200, 0);
    expect(remainingRoute.distanceMeters).toBeCloseTo(700, 0);
  });

  it('reports no negative progress before the start', () => {
    expect(calculateRouteProgress(ROUTE, buildPoint(-300)).completedFraction).toBe(0);
  });

  it('treats a route without segments as completed', () => {
    expect(calculateRouteProgress({ ...ROUTE, segments: [] }, CITY_CENTER).completedFraction).toBe(
      1,
    );
  });
});
