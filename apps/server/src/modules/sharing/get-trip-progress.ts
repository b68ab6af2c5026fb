import {
  calculateRouteProgress,
  isPositionVisible,
  type LocationFix,
  type Route,
} from '@mobility/domain';
import { clamp } from 'es-toolkit';
import type { OrderRow } from '../../database/tables/order-tables.ts';
import type { ServerContext } from '../../server-context.ts';
import { findDriverPosition } from '../positions/driver-positions.ts';
import { getLegRoute } from '../tracking/get-leg-route.ts';
import { findTripRoute } from '../tracking/get-order-routes.ts';

export interface TripProgress {
  position: LocationFix | null;
  /** To the pickup while the driver approaches it, and otherwise from pickup to drop-off. */
  route: Route | null;
  /** Null unless the driver is on the way to a stop. */
  remainingRoute: Route | null;
  /** Of the way to the next stop, in [0, 1]. */
  completedFraction: number;
}

/** An ended order has neither a position nor a route. */
export async function getTripProgress(
  context: ServerContext,
  order: OrderRow,
): Promise<TripProgress> {
  const { driverId, state, selection } = order;
  const position =
    driverId && isPositionVisible(state, selection)
      ? await findDriverPosition(context.db, driverId)
      : null;
  const tripRoute = order.endedAt ? null : await findTripRoute(context.db, order.id);
  const legRoute = position && (await getLegRoute(context, order));
  if (!legRoute) {
    return { position, route: tripRoute, remainingRoute: null, completedFraction: 0 };
  }

  const { remainingRoute } = calculateRouteProgress(legRoute, position);
  // A leg starts wherever the driver was when it was planned, which can be in mid-trip.
  const route = state === 'in_progress' && tripRoute ? tripRoute : legRoute;
  const remainingFraction = remainingRoute.distanceMeters / Math.max(route.distanceMeters, 1);
  return { position, route, remainingRoute, completedFraction: clamp(1 - remainingFraction, 0, 1) };
}
