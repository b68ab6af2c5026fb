import { describe, expect, it } from 'vitest';
import { buildFareTerms, TAXI_SELECTION } from '../../test/fare-builders.ts';
import { buildTariff } from '../../test/index.ts';
import {
  calculateFareCap,
  calculateFareRange,
  calculateFinalFare,
  roundTripMeasurement,
  type TripMeasurement,
} from './fare.ts';

const ESTIMATED_TRIP = { distanceKm: 4.4, durationMin: 21 };

function calculateTaxiFare(measuredTrip: TripMeasurement, tariff = buildTariff()) {
  const terms = buildFareTerms(tariff, TAXI_SELECTION, ESTIMATED_TRIP);
  return calculateFinalFare(terms, measuredTrip, new Date('2027-01-11T04:27:00Z'));
}

describe('calculateFareRange', () => {
  it('returns ±10% of the fare, rounded to 100 MNT', () => {
    expect(calculateFareRange(buildTariff(), TAXI_SELECTION, ESTIMATED_TRIP)).toEqual({
      estimateMin: 10_100,
      estimateMax: 12_400,
    });
  });

  it('multiplies the whole fare by the surge factor', () => {
    const tariff = buildTariff({ surgeFactor: 1.5 });

    expect(calculateFareRange(tariff, TAXI_SELECTION, ESTIMATED_TRIP)).toEqual({
      estimateMin: 15_200,
      estimateMax: 18_600,
    });
  });

  it('centres the range of a short trip on the minimum fare', () => {
    const shortTrip = { distanceKm: 0.5, durationMin: 2 };

    expect(calculateFareRange(buildTariff(), TAXI_SELECTION, shortTrip)).toEqual({
      estimateMin: 3600,
      estimateMax: 4400,
    });
  });

  it('returns one price for a tariff without distance and time rates', () => {
    const tariff = buildTariff({ base: 30_000, perKm: 0, perMin: 0 });

    expect(calculateFareRange(tariff, TAXI_SELECTION, ESTIMATED_TRIP)).toEqual({
      estimateMin: 30_000,
      estimateMax: 30_000,
    });
  });
});

describe('calculateFinalFare', () => {
  it('itemizes the base, distance, time and rounding', () => {
    expect(calculateTaxiFare(ESTIMATED_TRIP)).toEqual({
      finalFare: 11_300,
      fareLines: [
        { kind: 'base', amount: 1500 },
        { kind: 'distance', quantity: 4.4, rate: 1500, amount: 6600 },
        { kind: 'time', quantity: 21, rate: 150, amount: 3150 },
        { kind: 'rounding', amount: 50 },
      ],
    });
  });

  it('charges a ride that ended halfway for the measured trip', () => {
    expect(calculateTaxiFare({ distanceKm: 2.2, durationMin: 10 }).finalFare).toBe(6300);
  });

  it('rounds a remainder of 49 MNT down', () => {
    const { fareLines } = calculateTaxiFare(ESTIMATED_TRIP, buildTariff({ base: 1499 }));

    expect(fareLines).toContainEqual({ kind: 'rounding', amount: -49 });
  });

  it('raises a short ride to the minimum fare', () => {
    const { finalFare, fareLines } = calculateTaxiFare({ distanceKm: 0.5, durationMin: 2 });

    expect(finalFare).toBe(4000);
    expect(fareLines).toContainEqual({ kind: 'minimum', amount: 1450 });
  });

  it('itemizes the surge', () => {
    const { fareLines } = calculateTaxiFare(ESTIMATED_TRIP, buildTariff({ surgeFactor: 1.5 }));

    expect(fareLines).toContainEqual({ kind: 'surge', factor: 1.5, amount: 5625 });
  });

  it('applies the minimum fare after the surge', () => {
    const tariff = buildTariff({ surgeFactor: 1.5 });

    expect(calculateTaxiFare({ distanceKm: 0.5, durationMin: 2 }, tariff).finalFare).toBe(4000);
  });

  it('caps a long detour at 120% of estimateMax', () => {
    const { finalFare, fareLines } = calculateTaxiFare({ distanceKm: 10, durationMin: 40 });

    expect(finalFare).toBe(14_800);
    expect(fareLines).toContainEqual({ kind: 'cap', amount: -7700 });
  });
});

describe('calculateFareCap', () => {
  it.each([
    [10_000, 12_000],
    [12_400, 14_800],
  ])('rounds 120 percent of %i down to %i', (estimateMax, expectedCap) => {
    expect(calculateFareCap(estimateMax)).toBe(expectedCap);
  });
});

describe('roundTripMeasurement', () => {
  it.each([
    [4449, 1289, { distanceKm: 4.4, durationMin: 21 }],
    [4450, 1290, { distanceKm: 4.5, durationMin: 22 }],
  ])('bills %i m and %i s as %o', (distanceMeters, durationSeconds, expectedTrip) => {
    expect(roundTripMeasurement({ distanceMeters, durationSeconds })).toEqual(expectedTrip);
  });
});
