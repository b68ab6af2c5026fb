import { sum } from 'es-toolkit';
import type { Coordinates } from '../geo/coordinates.ts';
import type { LocationFix } from '../geo/location-fix.ts';
import { calculatePathMeters, listSteps } from '../geo/polyline.ts';
import { MINUTE_MS } from '../time/durations.ts';
import { fitCorners } from './fit-corners.ts';
import { removeJumps } from './remove-jumps.ts';
import { calculateToleranceMeters, MAX_TOLERANCE_METERS, simplifyTrace } from './simplify-trace.ts';
import { smoothPoints } from './smooth-points.ts';
import { createTracePoints, type TracePoint, type TripPeriod } from './trace-point.ts';

const MIN_POINT_COUNT = 3;
const MIN_VALID_POINT_FRACTION = 2 / 3;
const MIN_COVERED_PERIOD_FRACTION = 1 / 2;

/** A longer gap is still measured as a straight line, but does not cover its part of the period. */
const MAX_COVERED_GAP_MS = 10 * MINUTE_MS;

/** A trace that starts or ends within this time of the trip's start or end is complete there. */
const MAX_END_GAP_MS = MINUTE_MS;

/** The noise of the first and last points alone can produce a shorter path. */
const MIN_DRIVEN_METERS = 50;

export interface TraceMeasurement {
  /** Between the first and the last valid fix. */
  distanceMeters: number;
  /** For a missing start or end of the trace, at the mean speed of the rest. */
  extrapolatedMeters: number;
}

/** Returns the fixes within `period` that `measureTrace` uses: in time order and without jumps. */
export function listValidPoints(fixes: readonly LocationFix[], period: TripPeriod): Coordinates[] {
  return removeJumps(createTracePoints(fixes, period)).map(({ lat, lng }) => ({ lat, lng }));
}

function calculateDrivenMeters(points: readonly TracePoint[]): number {
  const toleranceMeters = calculateToleranceMeters(points);
  const isNoisy = toleranceMeters === MAX_TOLERANCE_METERS;
  const smoothedPoints = isNoisy ? smoothPoints(points) : points;
  const vertices = simplifyTrace(smoothedPoints, toleranceMeters);
  const pathMeters = calculatePathMeters(fitCorners(vertices, smoothedPoints));
  return pathMeters < MIN_DRIVEN_METERS ? 0 : pathMeters;
}

function isPeriodCovered(points: readonly TracePoint[], period: TripPeriod): boolean {
  const gapsMs = listSteps(points).map(({ from, to }) => to.timeMs - from.timeMs);
  const coveredMs = sum(gapsMs.filter((gapMs) => gapMs <= MAX_COVERED_GAP_MS));
  const periodMs = period.completedAt.getTime() - period.startedAt.getTime();
  return coveredMs >= periodMs * MIN_COVERED_PERIOD_FRACTION;
}

/**
 * Measures the distance driven during `period`: removes jumps, smooths noise, reduces the trace to
 * its corners and sums the legs between them. Returns null if the trace has too few fixes, has too
 * many at impossible speeds or covers too little of `period`.
 */
export function measureTrace(
  fixes: readonly LocationFix[],
  period: TripPeriod,
): TraceMeasurement | null {
  const recordedPoints = createTracePoints(fixes, period);
  const points = removeJumps(recordedPoints);
  const minPointCount = Math.max(MIN_POINT_COUNT, recordedPoints.length * MIN_VALID_POINT_FRACTION);
  const firstPoint = points.at(0);
  const lastPoint = points.at(-1);
  if (!firstPoint || !lastPoint || points.length < minPointCount) {
    return null;
  }
  if (!isPeriodCovered(points, period)) {
    return null;
  }

  const distanceMeters = calculateDrivenMeters(points);
  const endGapsMs = [
    firstPoint.timeMs - period.startedAt.getTime(),
    period.completedAt.getTime() - lastPoint.timeMs,
  ];
  const missingMs = sum(endGapsMs.filter((gapMs) => gapMs > MAX_END_GAP_MS));
  return {
    distanceMeters,
    extrapolatedMeters: (distanceMeters * missingMs) / (lastPoint.timeMs - firstPoint.timeMs),
  };
}
