import { calculateDistanceMeters, type Coordinates, type LocationFix } from '@mobility/domain';
import { type Interval, isWithinInterval } from 'date-fns';

const MIN_POINT_SPACING_METERS = 40;
const MAX_POINT_COUNT = 500;

/** Reduces the time-ordered `fixes` within `period` to a polyline for the map. */
export function listDrivenPoints(fixes: LocationFix[], period: Interval): Coordinates[] {
  const points: Coordinates[] = [];
  for (const { lat, lng } of fixes.filter((fix) => isWithinInterval(fix.recordedAt, period))) {
    const previousPoint = points.at(-1);
    if (
      !previousPoint ||
      calculateDistanceMeters(previousPoint, { lat, lng }) >= MIN_POINT_SPACING_METERS
    ) {
      points.push({ lat, lng });
    }
  }

  const stride = Math.ceil(points.length / MAX_POINT_COUNT);
  return points.filter((_point, index) => index % stride === 0 || index === points.length - 1);
}
