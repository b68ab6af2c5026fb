import { sumBy } from 'es-toolkit';

const FACTOR_SCALE = 1_000_000;

type RateLineKind =
  | 'distance'
  | 'time'
  | 'rentalDays'
  | 'rentalHours'
  | 'driverDays'
  | 'driverHours'
  | 'extraLoads'
  | 'loaders';

/** One line of a receipt. `amount` is signed whole MNT. */
export type FareLine =
  | { kind: RateLineKind; amount: number; quantity: number; rate: number }
  | { kind: 'surge'; amount: number; factor: number }
  | { kind: 'lateReturn'; amount: number; hours: number }
  | { kind: 'base' | 'minimum' | 'cap' | 'rounding' | 'operatorFare'; amount: number };

/**
 * Returns `amount` × `factor` in whole MNT, with ties rounded up. `factor` is scaled to an integer
 * first, because a floating-point product such as 6550 × 2.05 falls just below its tie.
 */
export function multiplyAmount(amount: number, factor: number): number {
  return Math.round((amount * Math.round(factor * FACTOR_SCALE)) / FACTOR_SCALE);
}

export function createRateLine(kind: RateLineKind, quantity: number, rate: number): FareLine {
  return { kind, quantity, rate, amount: multiplyAmount(rate, quantity) };
}

export function sumFareLines(lines: readonly FareLine[]): number {
  return sumBy(lines, (line) => line.amount);
}
