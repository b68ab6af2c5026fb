import type { Tariff } from '../catalog/catalog.ts';
import { calculateBilledMs } from '../orders/schedule.ts';
import { HOUR_MS } from '../time/durations.ts';
import { createRateLine, type FareLine, multiplyAmount, sumFareLines } from './fare-lines.ts';

const HOURS_PER_DAY = 24;

interface RentalTerms {
  startAt: string;
  endAt: string;
  withDriver: boolean;
}

function countStartedHours(startAt: Date, endAt: Date): number {
  return Math.max(0, Math.ceil(calculateBilledMs(startAt, endAt) / HOUR_MS));
}

/** Splits `totalHours` so that a partial day never costs more than a day. */
function splitPeriod(
  totalHours: number,
  perHour: number,
  perDay: number,
): { days: number; hours: number } {
  const days = Math.floor(totalHours / HOURS_PER_DAY);
  const hours = totalHours % HOURS_PER_DAY;
  return hours * perHour > perDay ? { days: days + 1, hours: 0 } : { days, hours };
}

export function createRentalLines(tariff: Tariff, rental: RentalTerms, extraHours = 0): FareLine[] {
  const totalHours =
    countStartedHours(new Date(rental.startAt), new Date(rental.endAt)) + extraHours;
  const vehicle = splitPeriod(totalHours, tariff.perHour, tariff.perDay);
  const driver = splitPeriod(
    rental.withDriver ? totalHours : 0,
    tariff.driverPerHour,
    tariff.driverPerDay,
  );
  return [
    createRateLine('rentalDays', vehicle.days, tariff.perDay),
    createRateLine('rentalHours', vehicle.hours, tariff.perHour),
    createRateLine('driverDays', driver.days, tariff.driverPerDay),
    createRateLine('driverHours', driver.hours, tariff.driverPerHour),
  ];
}

/** Prices the started hours after `rental.endAt` as an extension of the booked period. */
export function createLateReturnLine(
  tariff: Tariff,
  rental: RentalTerms,
  returnedAt: Date,
): FareLine {
  const hours = countStartedHours(new Date(rental.endAt), returnedAt);
  const bookedAmount = sumFareLines(createRentalLines(tariff, rental));
  const extendedAmount = sumFareLines(createRentalLines(tariff, rental, hours));
  return {
    kind: 'lateReturn',
    hours,
    amount: multiplyAmount(extendedAmount - bookedAmount, tariff.surgeFactor),
  };
}
