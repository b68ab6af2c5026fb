import {
  calculateDistanceMeters,
  calculateRouteProgress,
  CITY_CENTER,
  type Coordinates,
  type Order,
  type OrderRoutes,
} from '@mobility/domain';
import { useMemo } from 'react';
import { match } from 'ts-pattern';
import type { MapCamera } from '../../../adapters/map/map-adapter.ts';
import { createFitCamera } from '../../../common/map/create-fit-camera.ts';
import { getNextStop, findLegRoute } from '../../../common/orders/order-leg.ts';
import { useDriverPosition } from '../use-driver-position.ts';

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

function createOrderCamera(order: Order, routes?: OrderRoutes, position?: Coordinates): MapCamera {
  const fitCamera = match(order.state)
    .with('searching', 'expired', 'cancelled', 'completed', () => createFitCamera([order.pickup]))
    .with('scheduled', () => createFitCamera([order.pickup, order.dropoff], routes?.tripRoute))
    .with('accepted', 'arrived', 'in_progress', () => {
      const leg = routes && findLegRoute(order, routes);
      const remainingLeg =
        leg && position ? calculateRouteProgress(leg, position).remainingRoute : leg;
      return createFitCamera([getNextStop(order) ?? order.pickup, position], remainingLeg);
    })
    .exhaustive();
  return fitCamera.points.length > 1
    ? fitCamera
    : { type: 'center', center: fitCamera.points[0] ?? CITY_CENTER, zoom: PICKUP_ZOOM };
}

/** Returns the camera for the order's state. Most position reports do not change it. */
export function useOrderCamera(order: Order, routes: OrderRoutes | undefined): MapCamera {
  const position = useDriverPosition(order.id, (previous, next) =>
    isSameView(order, previous, next),
  );
  return useMemo(() => createOrderCamera(order, routes, position), [order, position, routes]);
}
