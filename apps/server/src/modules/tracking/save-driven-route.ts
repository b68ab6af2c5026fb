import { calculateDistanceMeters, type Coordinates, type LocationFix } from '@mobility/domain';
import { differenceInSeconds, isWithinInterval } from 'date-fns';
import type { Database } from '../../database/database.ts';

const MIN_POINT_SPACING_METERS = 40;
const MIN_POINT_COUNT = 5;
const MAX_POINT_COUNT = 500;

/** Replaces the planned route with the trace, unless the trace is too sparse to draw. */
export async function saveDrivenRoute(
  db: Database,
  orderId: string,
  fixes: LocationFix[],
  period: { start: Date; end: Date },
): Promise<void> {
  const spacedPoints: Coordinates[] = [];
  let distanceMeters = 0;
  for (const { lat, lng } of fixes.filter((fix) => isWithinInterval(fix.recordedAt, period))) {
    const previousPoint = spacedPoints.at(-1);
    const spacingMeters = previousPoint ? calculateDistanceMeters(previousPoint, { lat, lng }) : 0;
    if (!previousPoint || spacingMeters >= MIN_POINT_SPACING_METERS) {
      spacedPoints.push({ lat, lng });
      distanceMeters += spacingMeters;
    }
  }
  if (spacedPoints.length < MIN_POINT_COUNT) {
    return;
  }

  const stride = Math.ceil(spacedPoints.length / MAX_POINT_COUNT);
  const points = spacedPoints.filter(
    (_point, index) => index % stride === 0 || index === spacedPoints.length - 1,
  );
  const durationSeconds = differenceInSeconds(period.end, period.start);
  await db
    .updateTable('orderRoutes')
    .set({
      tripRoute: { distanceMeters, durationSeconds, segments: [{ congestion: 'low', points }] },
    })
    .where('orderId', '=', orderId)
    .execute();
}
