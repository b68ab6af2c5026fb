import type { Point } from '@mobility/dev-city-map';
import { getDistance, interpolatePoint, listSegments } from './planar.ts';

const MAX_CUT_FRACTION = 0.25;

function cutCorners(points: Point[], maxCutMeters: number): Point[] {
  const cutPoints = listSegments(points).flatMap((segment) => {
    const length = getDistance(segment.from, segment.to);
    const fraction = Math.min(MAX_CUT_FRACTION, maxCutMeters / length);
    return [interpolatePoint(segment, fraction), interpolatePoint(segment, 1 - fraction)];
  });
  return [...points.slice(0, 1), ...cutPoints.slice(1, -1), ...points.slice(-1)];
}

/** Applies three passes of Chaikin's algorithm within `radiusMeters` of each inner vertex. */
export function roundCorners(points: Point[], radiusMeters: number): Point[] {
  return [radiusMeters, radiusMeters / 2, radiusMeters / 4].reduce(cutCorners, points);
}
