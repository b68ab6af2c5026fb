import { describe, expect, it } from 'vitest';
import { NARANTUUL_MARKET, STATE_DEPARTMENT_STORE } from '../../test/index.ts';
import {
  calculateDistanceMeters,
  calculateHeading,
  CITY_CENTER,
  offsetCoordinates,
} from './coordinates.ts';

describe('calculateDistanceMeters', () => {
  it('matches the great-circle distance across the city', () => {
    expect(calculateDistanceMeters(STATE_DEPARTMENT_STORE, NARANTUUL_MARKET)).toBeCloseTo(3208, 0);
  });

  it('measures the offset that offsetCoordinates applied', () => {
    const point = offsetCoordinates(CITY_CENTER, { eastMeters: 300, northMeters: -400 });

    expect(calculateDistanceMeters(CITY_CENTER, point)).toBeCloseTo(500, 1);
  });
});

describe('calculateHeading', () => {
  it.each([
    [0, { northMeters: 100 }],
    [90, { eastMeters: 100 }],
    [180, { northMeters: -100 }],
    [270, { eastMeters: -100 }],
  ])('returns %i° for %o', (expectedHeading, displacement) => {
    const point = offsetCoordinates(CITY_CENTER, displacement);

    expect(calculateHeading(CITY_CENTER, point)).toBeCloseTo(expectedHeading);
  });
});
