import { sortBy, uniqBy } from 'es-toolkit';
import type { Coordinates } from '../geo/coordinates.ts';
import type { LocationFix } from '../geo/location-fix.ts';

export interface TracePoint extends Coordinates {
  timeMs: number;
}

export interface TripPeriod {
  startedAt: Date;
  completedAt: Date;
}

/** Returns the fixes within `period` in time order, one per instant. */
export function createTracePoints(fixes: readonly LocationFix[], period: TripPeriod): TracePoint[] {
  const startMs = period.startedAt.getTime();
  const endMs = period.completedAt.getTime();
  const points = fixes
    .map(({ lat, lng, recordedAt }) => ({ lat, lng, timeMs: Date.parse(recordedAt) }))
    .filter(({ timeMs }) => timeMs >= startMs && timeMs <= endMs);
  // The coordinates break ties, so that the result does not depend on the order of `fixes`.
  return uniqBy(sortBy(points, ['timeMs', 'lat', 'lng']), (point) => point.timeMs);
}
