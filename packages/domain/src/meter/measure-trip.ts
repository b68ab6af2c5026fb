import type { LocationFix } from '../geo/location-fix.ts';
import { roundTripMeasurement, type TripMeasurement } from '../pricing/fare.ts';
import { measureTrace, type TraceMeasurement } from './measure-trace.ts';

interface TripRecord {
  /** In any order. Fixes outside the period are ignored. */
  fixes: readonly LocationFix[];
  startedAt: Date;
  completedAt: Date;
  estimatedDistanceKm: number;
}

function calculateBilledMeters(trace: TraceMeasurement | null, estimatedMeters: number): number {
  if (!trace) {
    return estimatedMeters;
  }
  // Only recorded distance can exceed the estimate that the customer agreed to.
  const remainingEstimateMeters = Math.max(0, estimatedMeters - trace.distanceMeters);
  return trace.distanceMeters + Math.min(trace.extrapolatedMeters, remainingEstimateMeters);
}

/** Returns the billed distance and time. Without a usable trace the estimated distance applies. */
export function measureTrip({
  fixes,
  startedAt,
  completedAt,
  estimatedDistanceKm,
}: TripRecord): TripMeasurement {
  const trace = measureTrace(fixes, { startedAt, completedAt });
  return roundTripMeasurement({
    distanceMeters: calculateBilledMeters(trace, estimatedDistanceKm * 1000),
    durationSeconds: (completedAt.getTime() - startedAt.getTime()) / 1000,
  });
}
