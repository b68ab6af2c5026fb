import {
  type Coordinates,
  type NearbyVehicle,
  RIDE_CLASSES,
  type RideClass,
  roundTripMeasurement,
  type Service,
  SERVICES,
  type Supply,
} from '@mobility/domain';
import { uniqBy } from 'es-toolkit';
import type { ServerContext } from '../../server-context.ts';
import { isInServiceArea } from '../catalog/zones.ts';
import { createApproximateRoute } from '../routing/approximate-route.ts';
import { getTypicalSpeedKmh, listMeasuredSpeeds } from '../routing/typical-speeds.ts';
import { SEARCH_RADIUS_METERS } from './find-nearest-drivers.ts';
import type { FleetCache } from './fleet-cache.ts';

const VISIBLE_TAXI_LIMITS = { limit: 8, radiusMeters: 2500 };

/** Coarsening can give several vehicles the same position. */
function removeOverlaps(vehicles: NearbyVehicle[]): NearbyVehicle[] {
  return uniqBy(vehicles, ({ lat, lng }) => `${lat},${lng}`);
}

/** Describes the drivers who could receive an order of `customerId` at `pickup`. */
export async function getSupply(
  { db, clock }: ServerContext,
  fleetCache: FleetCache,
  customerId: string,
  pickup: Coordinates,
): Promise<Supply> {
  if (!(await isInServiceArea(db, pickup))) {
    return {
      isInServiceArea: false,
      vehicles: [],
      pickupMinutesByService: {},
      pickupMinutesByClass: {},
    };
  }
  const speedKmh = getTypicalSpeedKmh(await listMeasuredSpeeds(db), clock.getTime());
  const fleet = await fleetCache.getFleet(clock.getTime());
  const search = { center: pickup, excludedDriverId: customerId };

  /** Returns undefined without a driver in range, so that the JSON response has no entry. */
  function findPickupMinutes(service: Service, rideClass?: RideClass): number | undefined {
    const radiusMeters = SEARCH_RADIUS_METERS[service];
    const vehicleIndex = fleet.get(rideClass ?? service);
    const vehicle = vehicleIndex?.findNearestVehicles({ ...search, radiusMeters, limit: 1 }).at(0);
    if (!vehicle) {
      return undefined;
    }
    const route = createApproximateRoute(vehicle, pickup, speedKmh);
    return Math.max(1, roundTripMeasurement(route).durationMin);
  }

  const taxis = fleet.get('taxi')?.findNearestVehicles({ ...search, ...VISIBLE_TAXI_LIMITS });
  return {
    isInServiceArea: true,
    vehicles: removeOverlaps(taxis ?? []),
    pickupMinutesByService: Object.fromEntries(
      SERVICES.map((service) => [service, findPickupMinutes(service)]),
    ),
    pickupMinutesByClass: Object.fromEntries(
      RIDE_CLASSES.map((rideClass) => [rideClass, findPickupMinutes('taxi', rideClass)]),
    ),
  };
}
