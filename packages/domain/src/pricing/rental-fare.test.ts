import { describe, expect, it } from 'vitest';
import { buildFareTerms, buildRentalSelection, getRentalTime } from '../../test/fare-builders.ts';
import { buildTariff } from '../../test/index.ts';
import { calculateFareRange, calculateFinalFare } from './fare.ts';

const NO_TRIP = { distanceKm: 0, durationMin: 0 };
const TARIFF = buildTariff({
  service: 'rental',
  variant: 'car',
  base: 0,
  perKm: 0,
  perMin: 0,
  minimum: 0,
  perHour: 20_000,
  perDay: 150_000,
  driverPerHour: 10_000,
  driverPerDay: 90_000,
});

function calculateRentalFare(rental: { hours: number; withDriver?: boolean; usedHours?: number }) {
  const terms = buildFareTerms(TARIFF, buildRentalSelection(rental), NO_TRIP);
  return calculateFinalFare(terms, NO_TRIP, getRentalTime(rental.usedHours ?? rental.hours));
}

describe('a rental', () => {
  it('has an exact estimate', () => {
    expect(calculateFareRange(TARIFF, buildRentalSelection({ hours: 3 }), NO_TRIP)).toEqual({
      estimateMin: 60_000,
      estimateMax: 60_000,
    });
  });

  it.each([
    [1, 20_000],
    [7, 140_000],
    [24, 150_000],
    [26, 190_000],
    [720, 4_500_000],
  ])('of %i hours costs %i', (hours, expectedFare) => {
    expect(calculateRentalFare({ hours }).finalFare).toBe(expectedFare);
  });

  it('charges a started hour in full', () => {
    expect(calculateRentalFare({ hours: 2.25 }).finalFare).toBe(60_000);
  });

  it('charges no more for a partial day than for a day', () => {
    expect(calculateRentalFare({ hours: 8 }).fareLines).toEqual([
      { kind: 'rentalDays', quantity: 1, rate: 150_000, amount: 150_000 },
    ]);
  });

  it('chooses between the hourly and daily rates separately for the driver', () => {
    expect(calculateRentalFare({ hours: 32, withDriver: true }).fareLines).toEqual([
      { kind: 'rentalDays', quantity: 2, rate: 150_000, amount: 300_000 },
      { kind: 'driverDays', quantity: 1, rate: 90_000, amount: 90_000 },
      { kind: 'driverHours', quantity: 8, rate: 10_000, amount: 80_000 },
    ]);
  });

  it('charges the booked period after an early return', () => {
    expect(calculateRentalFare({ hours: 5, usedHours: 1 }).finalFare).toBe(100_000);
  });
});

describe('a late return', () => {
  it('adds its started hours', () => {
    const { fareLines } = calculateRentalFare({ hours: 2, usedHours: 3.5 });

    expect(fareLines).toContainEqual({ kind: 'lateReturn', hours: 2, amount: 40_000 });
  });

  it('is charged outside the cap', () => {
    expect(calculateRentalFare({ hours: 2, usedHours: 5 }).finalFare).toBe(100_000);
  });

  it('includes the driver', () => {
    expect(calculateRentalFare({ hours: 2, usedHours: 3, withDriver: true }).finalFare).toBe(
      90_000,
    );
  });

  it('is free within a day that is already charged in full', () => {
    expect(calculateRentalFare({ hours: 10, usedHours: 20 }).finalFare).toBe(150_000);
  });
});
