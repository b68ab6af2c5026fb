import { meanBy, sumBy } from 'es-toolkit';
import { calculateDistanceMeters, type Coordinates } from '../geo/coordinates.ts';
import { listSteps } from '../geo/polyline.ts';
import type { TracePoint } from './trace-point.ts';

/** Over a longer step, smoothing would cut a corner or spread a spike over its neighbours. */
const MAX_SMOOTHED_STEP_METERS = 50;

/** An end has neighbours on one side only, so it needs more of them than an inner point. */
const END_NEIGHBOUR_COUNT = 4;

/** Evaluates the least-squares line of `axis` against time at `timeMs`. */
function estimateCoordinate(
  samples: readonly TracePoint[],
  axis: keyof Coordinates,
  timeMs: number,
): number {
  const meanTimeMs = meanBy(samples, (sample) => sample.timeMs);
  const meanDegrees = meanBy(samples, (sample) => sample[axis]);
  const degreesPerMs =
    sumBy(samples, (sample) => (sample.timeMs - meanTimeMs) * (sample[axis] - meanDegrees)) /
    sumBy(samples, (sample) => (sample.timeMs - meanTimeMs) ** 2);
  return meanDegrees + degreesPerMs * (timeMs - meanTimeMs);
}

/** Applies local linear regression to the slow stretches of two or more points in time order. */
export function smoothPoints(points: readonly TracePoint[]): TracePoint[] {
  return points.map((point, index) => {
    const isEnd = index === 0 || index === points.length - 1;
    const neighbourCount = isEnd ? END_NEIGHBOUR_COUNT : 1;
    const samples = points.slice(Math.max(0, index - neighbourCount), index + neighbourCount + 1);
    const hasLongStep = listSteps(samples).some(
      ({ from, to }) => calculateDistanceMeters(from, to) > MAX_SMOOTHED_STEP_METERS,
    );
    if (hasLongStep) {
      return point;
    }
    return {
      ...point,
      lat: estimateCoordinate(samples, 'lat', point.timeMs),
      lng: estimateCoordinate(samples, 'lng', point.timeMs),
    };
  });
}
