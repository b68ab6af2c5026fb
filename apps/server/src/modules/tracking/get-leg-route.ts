import {
  calculateDistanceMeters,
  calculateRouteProgress,
  type Coordinates,
  OFF_ROUTE_METERS,
  type Route,
} from '@mobility/domain';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import type { RouteRequest } from '../../adapters/routing/routing-provider.ts';
import type { OrderRow, RouteLeg } from '../../database/tables/order-tables.ts';
import type { ServerContext } from '../../server-context.ts';
import { getOpenOrderPickup } from '../orders/order-rows.ts';
import { findDriverPosition } from '../positions/driver-positions.ts';
import { createIntercityRoute } from '../routing/approximate-route.ts';
import { findProviderRoute, planRoute } from '../routing/plan-route.ts';

/** Bounds the provider requests for a driver who stays off the route. */
const MIN_REPLAN_INTERVAL_SECONDS = 30;

function getNextStop(order: OrderRow): Coordinates | null {
  if (order.state === 'accepted') {
    return order.pickup;
  }
  return order.state === 'in_progress' ? order.dropoff : null;
}

function needsReplanning(leg: RouteLeg, position: Coordinates, now: Date): boolean {
  return (
    differenceInSeconds(now, leg.plannedAt) >= MIN_REPLAN_INTERVAL_SECONDS &&
    calculateRouteProgress(leg.route, position).offRouteMeters > OFF_ROUTE_METERS
  );
}

function isOnIntercityLeg({ state, selection }: OrderRow): boolean {
  return (
    state === 'in_progress' &&
    selection.service === 'freight' &&
    selection.details.scope === 'intercity'
  );
}

/** Prorates the catalog's road distance, which the order holds, by the remaining straight line. */
function createIntercityLeg(order: OrderRow, { origin, destination }: RouteRequest): Route {
  const remainingFraction =
    calculateDistanceMeters(origin, destination) /
    calculateDistanceMeters(getOpenOrderPickup(order), destination);
  return createIntercityRoute(origin, destination, order.distanceKm * remainingFraction);
}

async function planLeg(
  context: ServerContext,
  order: OrderRow,
  request: RouteRequest,
): Promise<Route> {
  if (isOnIntercityLeg(order)) {
    return (await findProviderRoute(context, request)) ?? createIntercityLeg(order, request);
  }
  const { route } = await planRoute(context, request);
  return route;
}

/** Returns the driver's route to the next stop, and plans it if the stored one does not apply. */
export async function getLegRoute(context: ServerContext, order: OrderRow): Promise<Route | null> {
  const { db, clock } = context;
  const { driverId } = order;
  const nextStop = getNextStop(order);
  if (!driverId || !nextStop) {
    return null;
  }

  const position = await findDriverPosition(db, driverId);
  const { leg } = await db
    .selectFrom('orderRoutes')
    .select('leg')
    .where('orderId', '=', order.id)
    .executeTakeFirstOrThrow();
  const isSameLeg =
    leg?.driverId === driverId && calculateDistanceMeters(leg.destination, nextStop) === 0;
  if (!position) {
    return isSameLeg ? leg.route : null;
  }
  if (isSameLeg && !needsReplanning(leg, position, clock.getTime())) {
    return leg.route;
  }

  const destination = { lat: nextStop.lat, lng: nextStop.lng };
  const route = await planLeg(context, order, { origin: position, destination });
  await db
    .updateTable('orderRoutes')
    .set({ leg: { route, driverId, destination, plannedAt: clock.getTime().toISOString() } })
    .where('orderId', '=', order.id)
    .execute();
  return route;
}
