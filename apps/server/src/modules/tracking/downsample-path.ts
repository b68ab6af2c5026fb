import { calculateDistanceMeters, type Coordinates } from '@mobility/domain';

const MIN_POINT_SPACING_METERS = 40;
const MAX_POINT_COUNT = 500;

/** Reduces a GPS trace to a polyline for the map. */
export function downsamplePath(path: Coordinates[]): Coordinates[] {
  const points: Coordinates[] = [];
  for (const point of path) {
    const previousPoint = points.at(-1);
    if (
      !previousPoint ||
      calculateDistanceMeters(previousPoint, point) >= MIN_POINT_SPACING_METERS
    ) {
      points.push(point);
    }
  }

  const stride = Math.ceil(points.length / MAX_POINT_COUNT);
  return points.filter((_point, index) => index % stride === 0 || index === points.length - 1);
}
