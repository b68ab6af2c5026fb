import { describe, expect, it } from 'vitest';
import { calculateLoadCount, findSmallestVehicle } from './services.ts';

describe('findSmallestVehicle', () => {
  it.each([
    [800, 'van'],
    [801, 'truck1_5'],
    [1500, 'truck1_5'],
    [1501, 'truck5'],
    [20_000, 'truck5'],
  ])('assigns %i kg to the %s', (weightKg, expectedVehicle) => {
    expect(findSmallestVehicle(weightKg)).toBe(expectedVehicle);
  });
});

describe('calculateLoadCount', () => {
  it.each([
    [1, 1],
    [5000, 1],
    [5001, 2],
    [20_000, 4],
  ])('divides %i kg into %i', (weightKg, expectedLoadCount) => {
    expect(calculateLoadCount(weightKg)).toBe(expectedLoadCount);
  });
});
