import {
  calculateDistanceMeters,
  calculateRouteProgress,
  type Coordinates,
  OFF_ROUTE_METERS,
  STALE_POSITION_MS,
} from '@mobility/domain';
import { addSeconds } from 'date-fns/addSeconds';
import { subMilliseconds } from 'date-fns/subMilliseconds';
import type { NotNull } from 'kysely';
import type { Database } from '../../database/database.ts';
import type { RouteLeg } from '../../database/tables/order-tables.ts';
import type { ServerContext } from '../../server-context.ts';
import { runInTransaction, type UnitOfWork } from '../../unit-of-work.ts';
import { notifyCustomer } from '../notifications/order-notifications.ts';
import { createApproximateRoute } from '../routing/approximate-route.ts';
import { getTypicalSpeedKmh, listMeasuredSpeeds } from '../routing/typical-speeds.ts';

/** The longest time that rounds to two minutes. */
const APPROACH_SECONDS = 149;

/** No city traffic covers more in `APPROACH_SECONDS`, so a farther driver's route is not loaded. */
const MAX_APPROACH_METERS = 2000;

/** An accepted order with the coordinates of its driver. */
interface Approach extends Coordinates {
  orderId: string;
  driverId: string;
  pickup: Coordinates;
}

async function listUnnotifiedApproaches(db: Database, now: Date): Promise<Approach[]> {
  const approaches = await db
    .selectFrom('orders')
    .innerJoin('driverPositions', 'driverPositions.driverId', 'orders.driverId')
    .select(['orders.id as orderId', 'driverPositions.driverId', 'pickup', 'lat', 'lng'])
    .where('state', '=', 'accepted')
    .where('isApproachNotified', '=', false)
    .where('recordedAt', '>=', subMilliseconds(now, STALE_POSITION_MS))
    .where((eb) =>
      eb('scheduledAt', 'is', null).or('scheduledAt', '<=', addSeconds(now, APPROACH_SECONDS)),
    )
    .$narrowType<{ pickup: NotNull }>()
    .execute();
  return approaches.filter(
    (approach) => calculateDistanceMeters(approach, approach.pickup) <= MAX_APPROACH_METERS,
  );
}

async function getLegsByOrderId(
  db: Database,
  approaches: Approach[],
): Promise<Map<string, RouteLeg | null>> {
  const orderIds = approaches.map((approach) => approach.orderId);
  const routes = await db
    .selectFrom('orderRoutes')
    .select(['orderId', 'leg'])
    .where('orderId', 'in', orderIds)
    .execute();
  return new Map(routes.map(({ orderId, leg }) => [orderId, leg]));
}

/** Follows the route that the app displays while the driver is on it, and `speedKmh` otherwise. */
function calculateRemainingSeconds(
  approach: Approach,
  leg: RouteLeg | null | undefined,
  speedKmh: number,
): number {
  if (leg?.driverId === approach.driverId) {
    const { offRouteMeters, remainingRoute } = calculateRouteProgress(leg.route, approach);
    if (offRouteMeters <= OFF_ROUTE_METERS) {
      return remainingRoute.durationSeconds;
    }
  }
  return createApproximateRoute(approach, approach.pickup, speedKmh).durationSeconds;
}

/** The conditional update succeeds on one instance only. A new search resets the flag. */
async function notifyCustomerOnce(
  unit: UnitOfWork,
  { orderId, driverId }: Approach,
): Promise<void> {
  const order = await unit.db
    .updateTable('orders')
    .set({ isApproachNotified: true })
    .where((eb) => eb.and({ id: orderId, driverId, state: 'accepted', isApproachNotified: false }))
    .returningAll()
    .executeTakeFirst();
  if (order) {
    notifyCustomer(unit, order, 'approaching');
  }
}

/** Notifies each customer whose driver, and scheduled time if any, is about two minutes away. */
export async function sendApproachNotifications(context: ServerContext): Promise<void> {
  const { db, clock } = context;
  const now = clock.getTime();
  const approaches = await listUnnotifiedApproaches(db, now);
  if (approaches.length === 0) {
    return;
  }

  const legsByOrderId = await getLegsByOrderId(db, approaches);
  const speedKmh = getTypicalSpeedKmh(await listMeasuredSpeeds(db), now);
  for (const approach of approaches) {
    const leg = legsByOrderId.get(approach.orderId);
    if (calculateRemainingSeconds(approach, leg, speedKmh) <= APPROACH_SECONDS) {
      await runInTransaction(context, (unit) => notifyCustomerOnce(unit, approach));
    }
  }
}
