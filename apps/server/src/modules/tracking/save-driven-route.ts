import { calculatePathMeters, type LocationFix, type Route } from '@mobility/domain';
import { differenceInSeconds, type Interval } from 'date-fns';
import type { Database } from '../../database/database.ts';
import { listDrivenPoints } from './list-driven-points.ts';

const MIN_POINT_COUNT = 5;

/** Replaces the planned route with the trace, unless the trace is too sparse to draw. */
export async function saveDrivenRoute(
  db: Database,
  orderId: string,
  fixes: LocationFix[],
  period: Interval,
): Promise<void> {
  const points = listDrivenPoints(fixes, period);
  if (points.length < MIN_POINT_COUNT) {
    return;
  }
  const tripRoute: Route = {
    distanceMeters: calculatePathMeters(points),
    durationSeconds: differenceInSeconds(period.end, period.start),
    segments: [{ congestion: 'low', points }],
  };
  await db.updateTable('orderRoutes').set({ tripRoute }).where('orderId', '=', orderId).execute();
}
