import type { OrderRoutes, Route } from '@mobility/domain';
import type { Database } from '../../database/database.ts';
import type { ServerContext } from '../../server-context.ts';
import { hasPendingOffer } from '../dispatch/offer-queries.ts';
import { getOrderRow } from '../orders/order-rows.ts';
import { getLegRoute } from './get-leg-route.ts';

export async function findTripRoute(db: Database, orderId: string): Promise<Route | null> {
  const routes = await db
    .selectFrom('orderRoutes')
    .select('tripRoute')
    .where('orderId', '=', orderId)
    .executeTakeFirst();
  return routes?.tripRoute ?? null;
}

/** The order's parties can read both routes, and a driver who holds an offer the trip route. */
export async function getOrderRoutes(
  context: ServerContext,
  userId: string,
  orderId: string,
): Promise<OrderRoutes> {
  const { db, clock } = context;
  if (await hasPendingOffer(db, { orderId, driverId: userId }, clock.getTime())) {
    return { tripRoute: await findTripRoute(db, orderId), legRoute: null };
  }
  const order = await getOrderRow(db, userId, orderId);
  return {
    tripRoute: await findTripRoute(db, orderId),
    legRoute: await getLegRoute(context, order),
  };
}
