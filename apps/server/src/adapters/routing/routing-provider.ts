import type { Coordinates, Route, TravelTime } from '@mobility/domain';

export interface RouteRequest {
  origin: Coordinates;
  destination: Coordinates;
  /** Omitted for a departure now. */
  departureAt?: Date;
}

/** Both methods reject when the provider fails or `signal` aborts. Callers own the fallback. */
export interface RoutingProvider {
  /** Resolves to null if no route exists. */
  findRoute(request: RouteRequest, signal: AbortSignal): Promise<Route | null>;
  /** Resolves to one entry per origin, which is null if no route exists. */
  getTravelTimes(
    origins: Coordinates[],
    destination: Coordinates,
    signal: AbortSignal,
  ): Promise<(TravelTime | null)[]>;
}
