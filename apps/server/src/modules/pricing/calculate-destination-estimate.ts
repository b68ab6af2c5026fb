import {
  type Address,
  type Coordinates,
  listValidPoints,
  measureTrip,
  mergeRouteSegments,
  roundTripMeasurement,
  type Route,
} from '@mobility/domain';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { pick } from 'es-toolkit';
import type { OrderRow } from '../../database/tables/order-tables.ts';
import type { ServerContext } from '../../server-context.ts';
import { getOpenOrderPickup } from '../orders/order-rows.ts';
import { listTripFixes } from '../positions/driver-positions.ts';
import { estimateRoadMeters } from '../routing/approximate-route.ts';
import { planRoute } from '../routing/plan-route.ts';
import { downsamplePath } from '../tracking/downsample-path.ts';
import type { NewEstimate } from './estimates.ts';
import { assertTripDistance } from './plan-trip.ts';
import { priceOption } from './price-options.ts';

interface DrivenPart extends Route {
  endPoint: Coordinates;
}

/** Measures the trip from Start until now. Before Start it is empty and ends at the pickup. */
async function measureDrivenPart(
  { db, clock }: ServerContext,
  order: OrderRow,
): Promise<DrivenPart> {
  const pickup = pick(getOpenOrderPickup(order), ['lat', 'lng']);
  const { startedAt } = order;
  if (!startedAt) {
    return { distanceMeters: 0, durationSeconds: 0, segments: [], endPoint: pickup };
  }

  const now = clock.getTime();
  const fixes = await listTripFixes(db, order.id);
  const period = { startedAt, completedAt: now };
  const points = listValidPoints(fixes, period);
  const endPoint = points.at(-1) ?? pickup;
  const estimatedDistanceKm = estimateRoadMeters(pickup, endPoint) / 1000;
  const { distanceKm } = measureTrip({ fixes, ...period, estimatedDistanceKm });
  return {
    distanceMeters: distanceKm * 1000,
    durationSeconds: differenceInSeconds(now, startedAt),
    segments: [{ congestion: 'low', points: [pickup, ...downsamplePath(points), endPoint] }],
    endPoint,
  };
}

/** Prices the driven part plus the route from there to `dropoff`, with the order's own tariff. */
export async function calculateDestinationEstimate(
  context: ServerContext,
  order: OrderRow,
  dropoff: Address,
): Promise<NewEstimate> {
  const drivenPart = await measureDrivenPart(context, order);
  assertTripDistance(drivenPart.endPoint, dropoff);
  const { route: remainingRoute, isApproximate } = await planRoute(context, {
    origin: drivenPart.endPoint,
    destination: dropoff,
  });

  const route: Route = {
    distanceMeters: drivenPart.distanceMeters + remainingRoute.distanceMeters,
    durationSeconds: drivenPart.durationSeconds + remainingRoute.durationSeconds,
    segments: mergeRouteSegments([...drivenPart.segments, ...remainingRoute.segments]),
  };
  const trip = roundTripMeasurement(route);
  return {
    ...pick(order, ['customerId', 'selection', 'scheduledAt']),
    orderId: order.id,
    pickup: getOpenOrderPickup(order),
    dropoff,
    route,
    isApproximate,
    ...trip,
    options: [priceOption(order, order.selection, trip)],
  };
}
