import { describe, expect, it } from 'vitest';
import {
  calculateSpeedKmh,
  getCongestion,
  getRoutePoints,
  mergeRouteSegments,
  type RouteSegment,
} from './route.ts';

function buildPoints(...longitudes: number[]) {
  return longitudes.map((lng) => ({ lat: 48, lng }));
}

const SEGMENTS: RouteSegment[] = [
  { congestion: 'high', points: buildPoints(1, 2) },
  { congestion: 'high', points: buildPoints(2, 3) },
  { congestion: 'low', points: buildPoints(3, 4) },
];

describe('calculateSpeedKmh', () => {
  it.each([
    [3000, 600, 18],
    [0, 0, Infinity],
  ])('converts %i m in %i s to %d km/h', (distanceMeters, durationSeconds, expectedSpeedKmh) => {
    expect(calculateSpeedKmh({ distanceMeters, durationSeconds })).toBe(expectedSpeedKmh);
  });
});

describe('getCongestion', () => {
  it.each([
    [10.9, 'high'],
    [11, 'medium'],
    [17.9, 'medium'],
    [18, 'low'],
  ])('classifies %d km/h as %s', (speedKmh, expectedCongestion) => {
    expect(getCongestion(speedKmh)).toBe(expectedCongestion);
  });
});

describe('mergeRouteSegments', () => {
  it('joins consecutive segments with the same congestion', () => {
    expect(mergeRouteSegments(SEGMENTS)).toEqual([
      { congestion: 'high', points: buildPoints(1, 2, 3) },
      { congestion: 'low', points: buildPoints(3, 4) },
    ]);
  });
});

describe('getRoutePoints', () => {
  it('lists the point that two segments share once', () => {
    expect(getRoutePoints({ segments: SEGMENTS })).toEqual(buildPoints(1, 2, 3, 4));
  });
});
