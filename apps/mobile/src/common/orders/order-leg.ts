import {
  calculateDistanceMeters,
  type Coordinates,
  type Order,
  type OrderRoutes,
  type Route,
} from '@mobility/domain';

export type LegOrder = Pick<Order, 'id' | 'state' | 'pickup' | 'dropoff'>;

function isRouteToDropoff(route: Route, pickup: Coordinates, dropoff: Coordinates): boolean {
  const endPoint = route.segments.at(-1)?.points.at(-1) ?? pickup;
  return calculateDistanceMeters(endPoint, dropoff) < calculateDistanceMeters(endPoint, pickup);
}

/** Returns the stop that the driver is heading to, or null while the driver is at a stop. */
export function getNextStop({ state, pickup, dropoff }: LegOrder): Order['pickup'] {
  if (state === 'accepted') {
    return pickup;
  }
  return state === 'in_progress' ? dropoff : null;
}

/** After Start, the cached leg can still lead to the pickup, and the trip route replaces it. */
export function findLegRoute(order: LegOrder, { legRoute, tripRoute }: OrderRoutes): Route | null {
  const { state, pickup, dropoff } = order;
  if (state === 'in_progress' && pickup && dropoff) {
    return legRoute && isRouteToDropoff(legRoute, pickup, dropoff) ? legRoute : tripRoute;
  }
  return state === 'accepted' ? legRoute : null;
}
