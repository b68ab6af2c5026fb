import {
  calculateRouteProgress,
  type Coordinates,
  OFF_ROUTE_METERS,
  type Route,
  type RouteProgress,
} from '@mobility/domain';
import { secondsInMinute } from 'date-fns/constants';
import { useEffect, useMemo } from 'react';
import { useGetOrderRoutesQuery } from './order-endpoints.ts';
import { findLegRoute, getNextStop, type LegOrder } from './order-leg.ts';

const MIN_REFETCH_INTERVAL_MS = 15_000;

interface LegProgress extends RouteProgress {
  distanceKm: number;
  /** Rounded, and at least 1. */
  durationMin: number;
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
  const route = routes && findLegRoute(order, routes);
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
