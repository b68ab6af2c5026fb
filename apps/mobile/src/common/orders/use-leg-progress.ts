import {
  calculateDistanceMeters,
  calculateRouteProgress,
  type Coordinates,
  OFF_ROUTE_METERS,
  type Order,
  type OrderRoutes,
  type Route,
  type RouteProgress,
} from '@mobility/domain';
import { secondsInMinute } from 'date-fns/constants';
import { useEffect, useMemo } from 'react';
import { useGetOrderRoutesQuery } from './order-endpoints.ts';

const MIN_REFETCH_INTERVAL_MS = 15_000;

type LegOrder = Pick<Order, 'id' | 'state' | 'pickup' | 'dropoff'>;

interface LegProgress extends RouteProgress {
  distanceKm: number;
  /** Rounded, and at least 1. */
  durationMin: number;
}

/** Returns the stop that the driver is heading to, or null while the driver is at a stop. */
export function getNextStop({ state, pickup, dropoff }: LegOrder): Order['pickup'] {
  if (state === 'accepted') {
    return pickup;
  }
  return state === 'in_progress' ? dropoff : null;
}

function isRouteToDropoff(route: Route, pickup: Coordinates, dropoff: Coordinates): boolean {
  const endPoint = route.segments.at(-1)?.points.at(-1) ?? pickup;
  return calculateDistanceMeters(endPoint, dropoff) < calculateDistanceMeters(endPoint, pickup);
}

/** After Start, the cached leg can still lead to the pickup, and the trip route replaces it. */
export function selectLegRoute(
  order: LegOrder,
  { legRoute, tripRoute }: OrderRoutes,
): Route | null {
  const { state, pickup, dropoff } = order;
  if (state === 'in_progress' && pickup && dropoff) {
    return legRoute && isRouteToDropoff(legRoute, pickup, dropoff) ? legRoute : tripRoute;
  }
  return state === 'accepted' ? legRoute : null;
}

function calculateLegProgress(route: Route, position: Coordinates): LegProgress {
  const progress = calculateRouteProgress(route, position);
  const { distanceMeters, durationSeconds } = progress.remainingRoute;
  return {
    ...progress,
    distanceKm: distanceMeters / 1000,
    durationMin: Math.max(1, Math.round(durationSeconds / secondsInMinute)),
  };
}

/**
 * Returns what remains of the way from `position` to the next stop, or null without a next stop, a
 * route or a position. It requests a new route while `position` is off the current one.
 */
export function useLegProgress(
  order: LegOrder,
  position: Coordinates | null | undefined,
): LegProgress | null {
  const hasNextStop = getNextStop(order) !== null;
  const {
    currentData: routes,
    isFetching,
    startedTimeStamp = 0,
    refetch,
  } = useGetOrderRoutesQuery(order.id, { skip: !hasNextStop });
  const route = routes && selectLegRoute(order, routes);
  const progress = useMemo(
    () => (route && position ? calculateLegProgress(route, position) : null),
    [route, position],
  );

  const isOffRoute = (progress?.offRouteMeters ?? 0) > OFF_ROUTE_METERS;
  const needsNewRoute = hasNextStop && !isFetching && (!route || isOffRoute);
  useEffect(() => {
    if (!needsNewRoute) {
      return;
    }
    const delayMs = Math.max(0, startedTimeStamp + MIN_REFETCH_INTERVAL_MS - Date.now());
    const timer = setTimeout(() => void refetch(), delayMs);
    return () => clearTimeout(timer);
  }, [needsNewRoute, refetch, startedTimeStamp]);

  return progress;
}
