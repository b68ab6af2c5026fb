import {
  calculateDistanceMeters,
  calculateRouteProgress,
  CITY_CENTER,
  type Coordinates,
  getRoutePoints,
  type Order,
  type OrderRoutes,
} from '@mobility/domain';
import { compact } from 'es-toolkit';
import { useMemo } from 'react';
import { match } from 'ts-pattern';
import type { MapCamera } from '../../../adapters/map/map-adapter.ts';
import { useDriverPosition } from '../use-driver-position.ts';
import { getNextStop, selectLegRoute } from '../use-leg-progress.ts';

const PICKUP_ZOOM = 14.5;

/** The camera refits when the driver has covered this share of the distance to the next stop. */
const REFIT_DISTANCE_FRACTION = 0.3;
const MIN_REFIT_METERS = 100;

function isSameView(order: Order, previous?: Coordinates, next?: Coordinates): boolean {
  if (!previous || !next) {
    return previous === next;
  }
  const remainingMeters = calculateDistanceMeters(previous, getNextStop(order) ?? previous);
  const refitMeters = Math.max(MIN_REFIT_METERS, remainingMeters * REFIT_DISTANCE_FRACTION);
  return calculateDistanceMeters(previous, next) < refitMeters;
}

function listVisiblePoints(
  order: Order,
  routes?: OrderRoutes,
  position?: Coordinates,
): Coordinates[] {
  return match(order.state)
    .with('searching', 'expired', 'cancelled', 'completed', () => compact([order.pickup]))
    .with('scheduled', () => {
      const routePoints = routes?.tripRoute ? getRoutePoints(routes.tripRoute) : [];
      return compact([order.pickup, order.dropoff, ...routePoints]);
    })
    .with('accepted', 'arrived', 'in_progress', () => {
      const leg = routes && selectLegRoute(order, routes);
      const remainingLeg =
        leg && position ? calculateRouteProgress(leg, position).remainingRoute : leg;
      const routePoints = remainingLeg ? getRoutePoints(remainingLeg) : [];
      return compact([getNextStop(order) ?? order.pickup, position, ...routePoints]);
    })
    .exhaustive();
}

/** Returns the camera for the order's state. Most position reports do not change it. */
export function useOrderCamera(order: Order, routes: OrderRoutes | undefined): MapCamera {
  const position = useDriverPosition(order.id, (previous, next) =>
    isSameView(order, previous, next),
  );
  return useMemo(() => {
    const points = listVisiblePoints(order, routes, position);
    return points.length > 1
      ? { type: 'fit', points }
      : { type: 'center', center: points[0] ?? CITY_CENTER, zoom: PICKUP_ZOOM };
  }, [order, position, routes]);
}
