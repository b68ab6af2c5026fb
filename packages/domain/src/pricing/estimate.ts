import { type } from 'arktype';
import type { RideClass } from '../catalog/services.ts';
import { calculateDistanceMeters, type Coordinates } from '../geo/coordinates.ts';
import type { Congestion, Route } from '../geo/route.ts';
import {
  deliveryDetailsSchema,
  freightDetailsSchema,
  rentalDetailsSchema,
  roadsideDetailsSchema,
} from '../orders/service-details.ts';
import { addressSchema } from '../places/place.ts';
import { MINUTE_MS } from '../time/durations.ts';
import { timestampSchema } from '../time/timestamp.ts';
import type { FareRange, TripMeasurement } from './fare.ts';

export const ESTIMATE_TTL_MS = 5 * MINUTE_MS;
export const MIN_TRIP_DISTANCE_METERS = 100;

const commonFieldsSchema = type({
  pickup: addressSchema,
  'scheduledAt?': timestampSchema.or('null'),
});

/** `POST /estimate` */
export const estimateRequestSchema = type.or(
  commonFieldsSchema.merge({ service: "'taxi'", dropoff: addressSchema }),
  commonFieldsSchema.merge({
    service: "'delivery'",
    dropoff: addressSchema,
    details: deliveryDetailsSchema,
  }),
  commonFieldsSchema.merge({ service: "'rental'", details: rentalDetailsSchema }),
  commonFieldsSchema.merge({
    service: "'freight'",
    'dropoff?': addressSchema.or('null'),
    details: freightDetailsSchema,
  }),
  commonFieldsSchema.merge({ service: "'service'", details: roadsideDetailsSchema }),
);
export type EstimateRequest = typeof estimateRequestSchema.infer;

export interface EstimateOption extends FareRange {
  /** Null for every service but taxi. */
  rideClass: RideClass | null;
  surgeFactor: number;
  deposit: number;
}

export interface Estimate extends TripMeasurement {
  id: string;
  expiresAt: string;
  /** The routing provider failed, so the distance is the straight line × 1.3. */
  isApproximate: boolean;
  /** Null for a service without a drop-off. */
  route: Route | null;
  /** Of the route as a whole. */
  congestion: Congestion | null;
  /** One per ride class for taxi, and exactly one otherwise. */
  options: EstimateOption[];
}

export interface ForecastSlot {
  departureAt: string;
  durationMin: number;
  congestion: Congestion;
  /** False for a departure too soon to schedule. */
  isSchedulable: boolean;
  options: EstimateOption[];
}

/** `GET /estimate/:id/forecast`: typical figures for now and for the next six half hours. */
export interface TrafficForecast {
  slots: ForecastSlot[];
  /** The `departureAt` of a schedulable slot that is clearly faster than now, if there is one. */
  recommendedDepartureAt: string | null;
}

export function arePointsTooClose(pickup: Coordinates, dropoff: Coordinates): boolean {
  return calculateDistanceMeters(pickup, dropoff) <= MIN_TRIP_DISTANCE_METERS;
}
