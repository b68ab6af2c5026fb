import {
  type Address,
  arePointsTooClose,
  calculateDistanceMeters,
  type Coordinates,
  type EstimateRequest,
  MIN_TRIP_DISTANCE_METERS,
  type Route,
} from '@mobility/domain';
import { ApiError } from '../../api-error.ts';
import type { ServerContext } from '../../server-context.ts';
import { getCity } from '../catalog/catalog-queries.ts';
import { createIntercityRoute } from '../routing/approximate-route.ts';
import { planRoute } from '../routing/plan-route.ts';
import { getUser } from '../users/user-queries.ts';

const MAX_TRIP_DISTANCE_METERS = 300_000;

interface TripPlan {
  dropoff: Address | null;
  route: Route | null;
  isApproximate: boolean;
}

function assertPointsApart(origin: Coordinates, dropoff: Coordinates): void {
  if (arePointsTooClose(origin, dropoff)) {
    const distanceMeters = Math.round(calculateDistanceMeters(origin, dropoff));
    const message = `dropoff must be more than ${MIN_TRIP_DISTANCE_METERS} m from the origin (was ${distanceMeters} m)`;
    throw new ApiError('points_too_close', message, { field: 'dropoff' });
  }
}

export function assertTripDistance(origin: Coordinates, dropoff: Coordinates): void {
  assertPointsApart(origin, dropoff);
  const distanceMeters = Math.round(calculateDistanceMeters(origin, dropoff));
  if (distanceMeters > MAX_TRIP_DISTANCE_METERS) {
    const message = `dropoff must be at most ${MAX_TRIP_DISTANCE_METERS} m from the origin (was ${distanceMeters} m)`;
    throw new ApiError('trip_too_long', message, { field: 'dropoff' });
  }
}

async function planIntercityTrip(
  { db }: ServerContext,
  customerId: string,
  pickup: Address,
  cityId: string | undefined,
): Promise<TripPlan> {
  if (cityId === undefined) {
    throw new ApiError('validation_failed', 'details.cityId is required for scope=intercity', {
      field: 'details.cityId',
    });
  }
  const city = await getCity(db, cityId);
  assertPointsApart(pickup, city);
  const { language } = await getUser(db, customerId);
  return {
    dropoff: { lat: city.lat, lng: city.lng, label: city.name[language] },
    route: createIntercityRoute(pickup, city, city.roadDistanceKm),
    isApproximate: false,
  };
}

export async function planTrip(
  context: ServerContext,
  customerId: string,
  request: EstimateRequest,
): Promise<TripPlan> {
  if (request.service === 'rental' || request.service === 'service') {
    return { dropoff: null, route: null, isApproximate: false };
  }
  if (request.service === 'freight' && request.details.scope === 'intercity') {
    return planIntercityTrip(context, customerId, request.pickup, request.details.cityId);
  }

  const { pickup, dropoff, scheduledAt } = request;
  if (!dropoff) {
    throw new ApiError('validation_failed', 'dropoff is required for scope=intraCity', {
      field: 'dropoff',
    });
  }
  assertTripDistance(pickup, dropoff);
  const departureAt = scheduledAt ? new Date(scheduledAt) : undefined;
  return {
    dropoff,
    ...(await planRoute(context, { origin: pickup, destination: dropoff, departureAt })),
  };
}
