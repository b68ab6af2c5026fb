import { sumBy } from 'es-toolkit';

export type RateLineKind =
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

export function createRateLine(kind: RateLineKind, quantity: number, rate: number): FareLine {
  return { kind, quantity, rate, amount: Math.round(quantity * rate) };
}

export function sumFareLines(lines: readonly FareLine[]): number {
  return sumBy(lines, (line) => line.amount);
}
