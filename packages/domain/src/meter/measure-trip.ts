import type { LocationFix } from '../geo/location-fix.ts';
import { roundTripMeasurement, type TripMeasurement } from '../pricing/fare.ts';
import { measureTrace } from './measure-trace.ts';

interface TripRecord {
  /** In any order. Fixes outside the period are ignored. */
  fixes: readonly LocationFix[];
  startedAt: Date;
  completedAt: Date;
  estimatedDistanceKm: number;
}

/** Returns the billed distance and time. Without a usable trace the estimated distance applies. */
export function measureTrip({
  fixes,
  startedAt,
  completedAt,
  estimatedDistanceKm,
}: TripRecord): TripMeasurement {
  const measuredMeters = measureTrace(fixes, { startedAt, completedAt });
  return roundTripMeasurement({
    distanceMeters: measuredMeters ?? estimatedDistanceKm * 1000,
    durationSeconds: (completedAt.getTime() - startedAt.getTime()) / 1000,
  });
}
