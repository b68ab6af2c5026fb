import { sumBy } from 'es-toolkit';
import { calculateDistanceMeters, type Coordinates } from './coordinates.ts';

/** Returns each pair of consecutive points. */
export function listSteps<Point>(points: readonly Point[]): { from: Point; to: Point }[] {
  return points.slice(1).map((to, index) => ({ from: points[index] ?? to, to }));
}

export function calculatePathMeters(path: readonly Coordinates[]): number {
  return sumBy(listSteps(path), ({ from, to }) => calculateDistanceMeters(from, to));
}
