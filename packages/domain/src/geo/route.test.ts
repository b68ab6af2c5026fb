import { describe, expect, it } from 'vitest';
import {
  calculateRouteHeading,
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

describe('calculateRouteHeading', () => {
  it.each([
    [90, 'a route to the east', [106.9, 106.91]],
    [270, 'a route to the west whose first 7 m lead east', [106.9, 106.9001, 106.89]],
    [0, 'a route of 7 m', [106.9, 106.9001]],
    [0, 'a route without points', []],
  ])('returns %i° for %s', (expectedHeading, _, longitudes) => {
    const points = buildPoints(...longitudes);

    expect(calculateRouteHeading({ segments: [{ congestion: 'low', points }] })).toBe(
      expectedHeading,
    );
  });
});
