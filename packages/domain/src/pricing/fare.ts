import type { Tariff } from '../catalog/catalog.ts';
import { calculateLoadCount } from '../catalog/services.ts';
import type { TravelTime } from '../geo/route.ts';
import type { ServiceSelection } from '../orders/service-details.ts';
import { createRateLine, type FareLine, multiplyAmount, sumFareLines } from './fare-lines.ts';
import { createLateReturnLine, createRentalLines } from './rental-lines.ts';

const ROUNDING_UNIT_MNT = 100;
const RANGE_PERCENT = 10;
const CAP_PERCENT = 120;

export interface TripMeasurement {
  distanceKm: number;
  durationMin: number;
}

export interface FareRange {
  estimateMin: number;
  estimateMax: number;
}

/** What the customer agreed to, with the estimated distance and duration. An open Order fits. */
export type FareTerms = ServiceSelection &
  TripMeasurement & { tariff: Tariff; estimateMax: number; deposit: number };

export interface FinalFare {
  finalFare: number;
  fareLines: FareLine[];
}

function roundFare(amount: number): number {
  return Math.round(amount / ROUNDING_UNIT_MNT) * ROUNDING_UNIT_MNT;
}

/** Multiplies before it divides, so that integer inputs have no floating-point error at a tie. */
function calculatePercentage(amount: number, percent: number): number {
  return (amount * percent) / 100;
}

function getLoadCount(selection: ServiceSelection): number {
  return selection.service === 'freight' ? calculateLoadCount(selection.details.weightKg) : 1;
}

function createMinimumLine(lines: readonly FareLine[], minimum: number): FareLine {
  return { kind: 'minimum', amount: Math.max(0, minimum - sumFareLines(lines)) };
}

/** Returns the lines that the estimate and the final fare share. */
function createTariffLines(
  tariff: Tariff,
  selection: ServiceSelection,
  trip: TripMeasurement,
): FareLine[] {
  const lines: FareLine[] = [{ kind: 'base', amount: tariff.base }];
  if (selection.service === 'rental') {
    lines.push(...createRentalLines(tariff, selection.details));
  } else {
    lines.push(createRateLine('distance', trip.distanceKm, tariff.perKm));
    lines.push(createRateLine('time', trip.durationMin, tariff.perMin));
  }

  const subtotal = sumFareLines(lines);
  const surgeAmount = multiplyAmount(subtotal, tariff.surgeFactor) - subtotal;
  lines.push({ kind: 'surge', factor: tariff.surgeFactor, amount: surgeAmount });
  lines.push(createMinimumLine(lines, tariff.minimum));

  if (selection.service === 'freight') {
    const loadCount = getLoadCount(selection);
    lines.push(createRateLine('extraLoads', loadCount - 1, sumFareLines(lines)));
    lines.push(
      createRateLine('loaders', selection.details.withLoaders ? loadCount : 0, tariff.loaderFee),
    );
  }
  return lines;
}

/** Rounds to the billing units: 0.1 km and 1 minute. */
export function roundTripMeasurement(travelTime: TravelTime): TripMeasurement {
  return {
    distanceKm: Math.round(travelTime.distanceMeters / 100) / 10,
    durationMin: Math.round(travelTime.durationSeconds / 60),
  };
}

/** Returns ±10% of the fare. A tariff that meters neither distance nor time has one exact price. */
export function calculateFareRange(
  tariff: Tariff,
  selection: ServiceSelection,
  trip: TripMeasurement,
): FareRange {
  const fare = sumFareLines(createTariffLines(tariff, selection, trip));
  const isMetered = tariff.perKm > 0 || tariff.perMin > 0;
  const marginPercent = isMetered ? RANGE_PERCENT : 0;
  return {
    estimateMin: roundFare(calculatePercentage(fare, 100 - marginPercent)),
    estimateMax: roundFare(calculatePercentage(fare, 100 + marginPercent)),
  };
}

export function calculateDeposit(tariff: Tariff, estimateMin: number): number {
  return roundFare(calculatePercentage(estimateMin, tariff.depositPercent));
}

export function calculateFareCap(estimateMax: number): number {
  return (
    Math.floor(calculatePercentage(estimateMax, CAP_PERCENT) / ROUNDING_UNIT_MNT) *
    ROUNDING_UNIT_MNT
  );
}

export function calculateFinalFare(
  terms: FareTerms,
  measuredTrip: TripMeasurement,
  completedAt: Date,
): FinalFare {
  // The trace of several loads includes the empty return drives, so the estimate is billed.
  const billedTrip = getLoadCount(terms) > 1 ? terms : measuredTrip;
  const lines = createTariffLines(terms.tariff, terms, billedTrip);

  const capAmount = Math.min(0, calculateFareCap(terms.estimateMax) - sumFareLines(lines));
  lines.push({ kind: 'cap', amount: capAmount });
  lines.push(createMinimumLine(lines, terms.deposit));
  if (terms.service === 'rental') {
    lines.push(createLateReturnLine(terms.tariff, terms.details, completedAt));
  }

  const finalFare = roundFare(sumFareLines(lines));
  lines.push({ kind: 'rounding', amount: finalFare - sumFareLines(lines) });
  return { finalFare, fareLines: lines.filter((line) => line.amount !== 0) };
}
