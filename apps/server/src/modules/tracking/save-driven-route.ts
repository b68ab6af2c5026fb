import {
  calculatePathMeters,
  listValidPoints,
  type LocationFix,
  type Route,
} from '@mobility/domain';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import type { Database } from '../../database/database.ts';
import { downsamplePath } from './downsample-path.ts';

const MIN_POINT_COUNT = 5;

/** Replaces the planned route with the trace, unless the trace is too sparse to draw. */
export async function saveDrivenRoute(
  db: Database,
  orderId: string,
  fixes: LocationFix[],
  period: { startedAt: Date; completedAt: Date },
): Promise<void> {
  const points = downsamplePath(listValidPoints(fixes, period));
  if (points.length < MIN_POINT_COUNT) {
    return;
  }
  const tripRoute: Route = {
    distanceMeters: calculatePathMeters(points),
    durationSeconds: differenceInSeconds(period.completedAt, period.startedAt),
    segments: [{ congestion: 'low', points }],
  };
  await db.updateTable('orderRoutes').set({ tripRoute }).where('orderId', '=', orderId).execute();
}
