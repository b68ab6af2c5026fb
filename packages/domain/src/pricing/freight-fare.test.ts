import { describe, expect, it } from 'vitest';
import { buildFareTerms, buildFreightSelection } from '../../test/fare-builders.ts';
import { buildTariff } from '../../test/index.ts';
import { calculateDeposit, calculateFareRange, calculateFinalFare } from './fare.ts';

const ESTIMATED_TRIP = { distanceKm: 220, durationMin: 240 };
const TARIFF = buildTariff({
  service: 'freight',
  base: 30_000,
  perKm: 2000,
  perMin: 0,
  minimum: 40_000,
  loaderFee: 50_000,
  depositPercent: 20,
});

function calculateFreightFare({ weightKg = 1200, withLoaders = false, drivenKm = 220 }) {
  const selection = buildFreightSelection({ weightKg, withLoaders });
  const terms = buildFareTerms(TARIFF, selection, ESTIMATED_TRIP);
  const measuredTrip = { ...ESTIMATED_TRIP, distanceKm: drivenKm };
  return calculateFinalFare(terms, measuredTrip, new Date('2027-01-11T08:00:00Z'));
}

describe('a freight order', () => {
  it('of one load is charged for the measured distance', () => {
    expect(calculateFreightFare({ weightKg: 5000, drivenKm: 230 }).finalFare).toBe(490_000);
  });

  it('adds the loader fee', () => {
    expect(calculateFreightFare({ withLoaders: true }).finalFare).toBe(520_000);
  });

  it('above 5,000 kg is estimated as several loads', () => {
    const selection = buildFreightSelection({ weightKg: 5001 });

    expect(calculateFareRange(TARIFF, selection, ESTIMATED_TRIP)).toEqual({
      estimateMin: 846_000,
      estimateMax: 1_034_000,
    });
  });

  it('itemizes each extra load and its loaders', () => {
    expect(calculateFreightFare({ weightKg: 12_000, withLoaders: true }).fareLines).toEqual([
      { kind: 'base', amount: 30_000 },
      { kind: 'distance', quantity: 220, rate: 2000, amount: 440_000 },
      { kind: 'extraLoads', quantity: 2, rate: 470_000, amount: 940_000 },
      { kind: 'loaders', quantity: 3, rate: 50_000, amount: 150_000 },
    ]);
  });

  it('of several loads is charged for the estimated distance', () => {
    expect(calculateFreightFare({ weightKg: 10_000, drivenKm: 660 }).finalFare).toBe(940_000);
  });
});

describe('the freight deposit', () => {
  it('is the percentage of estimateMin, rounded to 100 MNT', () => {
    expect(calculateDeposit(TARIFF, 423_300)).toBe(84_700);
  });

  it('is the least that the order costs', () => {
    expect(calculateFreightFare({ drivenKm: 1 }).finalFare).toBe(84_600);
  });
});
