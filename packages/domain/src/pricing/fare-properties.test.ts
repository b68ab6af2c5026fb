import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  buildFareTerms,
  buildFreightSelection,
  buildRentalSelection,
  getRentalTime,
  TAXI_SELECTION,
} from '../../test/fare-builders.ts';
import { buildTariff } from '../../test/index.ts';
import type { Tariff } from '../catalog/catalog.ts';
import type { ServiceSelection } from '../orders/service-details.ts';
import { createRateLine, sumFareLines } from './fare-lines.ts';
import { calculateFareRange, calculateFinalFare, type TripMeasurement } from './fare.ts';
import { splitPayment } from './payment.ts';

const RUN_OPTIONS = { seed: 976, numRuns: 1000 };

interface Ride {
  tariff: Tariff;
  selection: ServiceSelection;
  estimatedTrip: TripMeasurement;
  measuredTrip: TripMeasurement;
  /** How long a rental was kept. 0 rules out a late return. */
  usedHours: number;
}

const tariffArbitrary = fc
  .record({
    base: fc.nat(200_000),
    perKm: fc.nat(5000),
    perMin: fc.nat(500),
    minimum: fc.nat(200_000),
    surgeFactor: fc.integer({ min: 100, max: 300 }).map((percent) => percent / 100),
    perHour: fc.nat(60_000),
    perDay: fc.nat(600_000),
    driverPerHour: fc.nat(20_000),
    driverPerDay: fc.nat(150_000),
    loaderFee: fc.nat(100_000),
    depositPercent: fc.nat(100),
  })
  .map(buildTariff);

const tripArbitrary = fc.record({
  distanceKm: fc.oneof(fc.nat(300), fc.nat(17_000)).map((tenths) => tenths / 10),
  durationMin: fc.nat(1800),
});

const rideArbitrary: fc.Arbitrary<Ride> = fc.record({
  tariff: tariffArbitrary,
  selection: fc.oneof(
    fc.constant(TAXI_SELECTION),
    fc
      .record({ hours: fc.integer({ min: 1, max: 720 }), withDriver: fc.boolean() })
      .map(buildRentalSelection),
    fc
      .record({ weightKg: fc.integer({ min: 1, max: 20_000 }), withLoaders: fc.boolean() })
      .map(buildFreightSelection),
  ),
  estimatedTrip: tripArbitrary,
  measuredTrip: tripArbitrary,
  usedHours: fc.nat(800),
});

function calculateReceipt({ tariff, selection, estimatedTrip, measuredTrip, usedHours }: Ride) {
  const terms = buildFareTerms(tariff, selection, estimatedTrip);
  return { ...terms, ...calculateFinalFare(terms, measuredTrip, getRentalTime(usedHours)) };
}

function assertProperty<Value>(arbitrary: fc.Arbitrary<Value>, predicate: (value: Value) => void) {
  return fc.assert(fc.property(arbitrary, predicate), RUN_OPTIONS);
}

describe('every receipt', () => {
  it('has lines that sum to the final fare', () =>
    assertProperty(rideArbitrary, (ride) => {
      const { fareLines, finalFare } = calculateReceipt(ride);

      expect(sumFareLines(fareLines)).toBe(finalFare);
    }));

  it('has whole amounts only', () =>
    assertProperty(rideArbitrary, (ride) => {
      const { fareLines } = calculateReceipt(ride);

      expect(fareLines.filter((line) => !Number.isSafeInteger(line.amount))).toEqual([]);
    }));
});

describe('every final fare', () => {
  it('is a multiple of 100', () =>
    assertProperty(rideArbitrary, (ride) => {
      expect(calculateReceipt(ride).finalFare % 100).toBe(0);
    }));

  it('is at most 120% of estimateMax without a late return', () =>
    assertProperty(rideArbitrary, (ride) => {
      const { finalFare, estimateMax } = calculateReceipt({ ...ride, usedHours: 0 });

      expect(finalFare * 100).toBeLessThanOrEqual(estimateMax * 120);
    }));

  it('is at least the deposit', () =>
    assertProperty(rideArbitrary, (ride) => {
      const { finalFare, deposit } = calculateReceipt(ride);

      expect(finalFare).toBeGreaterThanOrEqual(deposit);
    }));

  it('is within the range when the trip goes as estimated', () =>
    assertProperty(rideArbitrary, (ride) => {
      const range = calculateFareRange(ride.tariff, ride.selection, ride.estimatedTrip);
      const receipt = calculateReceipt({ ...ride, measuredTrip: ride.estimatedTrip, usedHours: 0 });

      expect(receipt.finalFare).toBeGreaterThanOrEqual(range.estimateMin);
      expect(receipt.finalFare).toBeLessThanOrEqual(range.estimateMax);
    }));

  it('is no lower for a longer trip', () =>
    assertProperty(fc.tuple(rideArbitrary, fc.nat(5), fc.nat(5)), ([ride, extraKm, extraMin]) => {
      const { distanceKm, durationMin } = ride.measuredTrip;
      const measuredTrip = {
        distanceKm: distanceKm + extraKm,
        durationMin: durationMin + extraMin,
      };

      expect(calculateReceipt({ ...ride, measuredTrip }).finalFare).toBeGreaterThanOrEqual(
        calculateReceipt(ride).finalFare,
      );
    }));

  it('is no lower for a later return', () =>
    assertProperty(rideArbitrary, (ride) => {
      const laterReceipt = calculateReceipt({ ...ride, usedHours: ride.usedHours + 1 });

      expect(laterReceipt.finalFare).toBeGreaterThanOrEqual(calculateReceipt(ride).finalFare);
    }));
});

describe('every payment', () => {
  const paymentArbitrary = fc
    .record({
      receipt: rideArbitrary.map(calculateReceipt),
      payment: fc.constantFrom('cash', 'bonus'),
      outstandingFeeAmount: fc.nat(20_000),
      bonusBalance: fc.nat(2_000_000),
    })
    .map(({ receipt, ...wallet }) => ({ ...receipt, ...wallet }));

  it('splits the amount due exactly into deposit, bonus and cash', () =>
    assertProperty(paymentArbitrary, (terms) => {
      const { bonusUsed, cashToCollect } = splitPayment(terms, terms.finalFare, terms.bonusBalance);

      expect(terms.deposit + bonusUsed + cashToCollect).toBe(
        terms.finalFare + terms.outstandingFeeAmount,
      );
    }));

  it('leaves no negative part or balance', () =>
    assertProperty(paymentArbitrary, (terms) => {
      const { bonusUsed, cashToCollect } = splitPayment(terms, terms.finalFare, terms.bonusBalance);
      const remainingBalance = terms.bonusBalance - bonusUsed;

      expect(Math.min(bonusUsed, cashToCollect, remainingBalance)).toBeGreaterThanOrEqual(0);
    }));
});

describe('rounding agrees with integer arithmetic', () => {
  // Round amounts make half-tögrög ties frequent.
  const amountArbitrary = fc.nat(2000).map((multiple) => multiple * 5);

  it('for a distance charge', () =>
    assertProperty(fc.tuple(fc.nat(1000), amountArbitrary), ([tenthsOfKm, perKm]) => {
      const expectedAmount = Math.floor((tenthsOfKm * perKm + 5) / 10);

      expect(createRateLine('distance', tenthsOfKm / 10, perKm).amount).toBe(expectedAmount);
    }));

  it('for a surge', () =>
    assertProperty(fc.tuple(fc.nat(200), amountArbitrary), ([surgePercent, base]) => {
      const tariff = buildTariff({ base, surgeFactor: (100 + surgePercent) / 100 });
      const trip = { distanceKm: 0, durationMin: 0 };
      const terms = buildFareTerms(tariff, TAXI_SELECTION, trip);
      const expectedAmount = Math.floor((base * surgePercent + 50) / 100);

      const { fareLines } = calculateFinalFare(terms, trip, new Date(0));

      expect(sumFareLines(fareLines.filter((line) => line.kind === 'surge'))).toBe(expectedAmount);
    }));
});
