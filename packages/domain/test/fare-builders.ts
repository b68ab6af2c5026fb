import {
  calculateDeposit,
  calculateFareRange,
  type FareTerms,
  findSmallestVehicle,
  HOUR_MS,
  type ServiceSelection,
  type Tariff,
  type TripMeasurement,
} from '../src/index.ts';

export const TAXI_SELECTION: ServiceSelection = { service: 'taxi', details: {} };

/** Returns the instant `hours` after the start of `buildRentalSelection()`. */
export function getRentalTime(hours: number): Date {
  return new Date(Date.parse('2027-01-16T02:00:00.000Z') + hours * HOUR_MS);
}

export function buildRentalSelection({ hours = 3, withDriver = false } = {}): ServiceSelection {
  const startAt = getRentalTime(0).toISOString();
  const endAt = getRentalTime(hours).toISOString();
  return { service: 'rental', details: { category: 'car', startAt, endAt, withDriver } };
}

export function buildFreightSelection({
  weightKg = 1200,
  withLoaders = false,
} = {}): ServiceSelection {
  const vehicleSize = findSmallestVehicle(weightKg);
  return {
    service: 'freight',
    details: { scope: 'intraCity', vehicleSize, weightKg, withLoaders },
  };
}

/** Returns the terms of an order that was booked for `estimatedTrip`. */
export function buildFareTerms(
  tariff: Tariff,
  selection: ServiceSelection,
  estimatedTrip: TripMeasurement,
): FareTerms {
  const { estimateMin, estimateMax } = calculateFareRange(tariff, selection, estimatedTrip);
  const deposit = calculateDeposit(tariff, estimateMin);
  return { ...selection, ...estimatedTrip, tariff, estimateMax, deposit };
}
