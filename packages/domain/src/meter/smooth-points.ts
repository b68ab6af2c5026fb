import { meanBy } from 'es-toolkit';
import { calculateDistanceMeters } from '../geo/coordinates.ts';
import type { TracePoint } from './trace-point.ts';

/** Over a longer step, the mean would cut a corner or spread a spike over its neighbours. */
const MAX_SMOOTHED_STEP_METERS = 50;

/** Replaces each inner point of a slow stretch with the mean of itself and its two neighbours. */
export function smoothPoints(points: readonly TracePoint[]): TracePoint[] {
  return points.map((point, index) => {
    if (index === 0 || index === points.length - 1) {
      return point;
    }
    const samples = points.slice(index - 1, index + 2);
    if (
      samples.some((sample) => calculateDistanceMeters(point, sample) > MAX_SMOOTHED_STEP_METERS)
    ) {
      return point;
    }
    return {
      ...point,
      lat: meanBy(samples, ({ lat }) => lat),
      lng: meanBy(samples, ({ lng }) => lng),
    };
  });
}
