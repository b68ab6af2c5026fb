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
  const shorterLegMeters = Math.min(
    calculateDistanceMeters(previous, vertex),
    calculateDistanceMeters(vertex, next),
  );
  return {
    angleDegrees,
    shorterLegMeters,
    offsetMeters: shorterLegMeters * Math.sin(Math.min(angleDegrees, 90) * RADIANS_PER_DEGREE),
    durationMs: next.timeMs - previous.timeMs,
  };
}
