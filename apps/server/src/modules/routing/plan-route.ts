import type { Route } from '@mobility/domain';
import type { RouteRequest } from '../../adapters/routing/routing-provider.ts';
import { callProvider } from '../../call-provider.ts';
import type { ServerContext } from '../../server-context.ts';
import { createApproximateRoute } from './approximate-route.ts';
import { getTypicalSpeedKmh, listMeasuredSpeeds } from './typical-speeds.ts';

const ROUTING_TIMEOUT_MS = 2500;

interface PlannedRoute {
  route: Route;
  isApproximate: boolean;
}

/** Returns null if the provider has no route, fails or exceeds the timeout. */
export function findProviderRoute(
  context: ServerContext,
  request: RouteRequest,
): Promise<Route | null> {
  return callProvider(context, {
    operation: 'findRoute',
    timeoutMs: ROUTING_TIMEOUT_MS,
    sendRequest: (signal) => context.routingProvider.findRoute(request, signal),
  });
}

/** Returns the provider's route, or an approximate one if the provider has none in time. */
export async function planRoute(
  context: ServerContext,
  request: RouteRequest,
): Promise<PlannedRoute> {
  const route = await findProviderRoute(context, request);
  if (route) {
    return { route, isApproximate: false };
  }

  const { origin, destination, departureAt = context.clock.getTime() } = request;
  const speedKmh = getTypicalSpeedKmh(await listMeasuredSpeeds(context.db), departureAt);
  return { route: createApproximateRoute(origin, destination, speedKmh), isApproximate: true };
}
