import {
  calculateDistanceMeters,
  calculateHeading,
  RADIANS_PER_DEGREE,
} from '../geo/coordinates.ts';
import type { TracePoint } from './trace-point.ts';

export interface Turn {
  /** From 0 (straight ahead) to 180 (straight back). */
  angleDegrees: number;
  shorterLegMeters: number;
  longerLegMeters: number;
  /** How far the shorter leg departs from the continuation of the longer one. */
  offsetMeters: number;
  /** Of both legs. */
  durationMs: number;
}

/** Describes the change of direction at `vertex`, between the legs to its two neighbours. */
export function calculateTurn(previous: TracePoint, vertex: TracePoint, next: TracePoint): Turn {
  const headingChange = Math.abs(
    calculateHeading(vertex, next) - calculateHeading(previous, vertex),
  );
  const angleDegrees = Math.min(headingChange, 360 - headingChange);
  const entryMeters = calculateDistanceMeters(previous, vertex);
  const exitMeters = calculateDistanceMeters(vertex, next);
  const shorterLegMeters = Math.min(entryMeters, exitMeters);
  return {
    angleDegrees,
    shorterLegMeters,
    longerLegMeters: Math.max(entryMeters, exitMeters),
    offsetMeters: shorterLegMeters * Math.sin(Math.min(angleDegrees, 90) * RADIANS_PER_DEGREE),
    durationMs: next.timeMs - previous.timeMs,
  };
}
