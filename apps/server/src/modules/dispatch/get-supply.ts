import {
  calculateDistanceMeters,
  type Coordinates,
  type NearbyVehicle,
  RIDE_CLASSES,
  roundTripMeasurement,
  type Service,
  SERVICES,
  type Supply,
} from '@mobility/domain';
import { minBy, uniqBy } from 'es-toolkit';
import type { ServerContext } from '../../server-context.ts';
import { isInServiceArea } from '../catalog/zones.ts';
import { createApproximateRoute } from '../routing/approximate-route.ts';
import { getTypicalSpeedKmh, listMeasuredSpeeds } from '../routing/typical-speeds.ts';
import { SEARCH_RADIUS_METERS } from './find-nearest-drivers.ts';
import type { FleetCache, FleetDriver } from './fleet-cache.ts';

const MAX_VEHICLE_COUNT = 8;
const VEHICLE_RADIUS_METERS = 2500;

interface DriverDistance {
  driver: FleetDriver;
  distanceMeters: number;
}

function filterByService(distances: DriverDistance[], service: Service): DriverDistance[] {
  const radiusMeters = SEARCH_RADIUS_METERS[service];
  return distances.filter(
    ({ driver, distanceMeters }) =>
      distanceMeters <= radiusMeters && driver.services.includes(service),
  );
}

function listNearestVehicles(distances: DriverDistance[]): NearbyVehicle[] {
  const vehicles = distances
    .filter(({ distanceMeters }) => distanceMeters <= VEHICLE_RADIUS_METERS)
    .sort((first, second) => first.distanceMeters - second.distanceMeters)
    .slice(0, MAX_VEHICLE_COUNT)
    .map(({ driver }) => driver.vehicle);
  return uniqBy(vehicles, ({ lat, lng }) => `${lat},${lng}`);
}

/** Returns the typical travel time of the nearest driver, or undefined without a driver. */
function findPickupMinutes(
  distances: DriverDistance[],
  pickup: Coordinates,
  speedKmh: number,
): number | undefined {
  const nearest = minBy(distances, ({ distanceMeters }) => distanceMeters);
  if (!nearest) {
    return undefined;
  }
  const route = createApproximateRoute(nearest.driver.vehicle, pickup, speedKmh);
  return Math.max(1, roundTripMeasurement(route).durationMin);
}

/** Describes the drivers who could receive an order of `customerId` at `pickup`. */
export async function getSupply(
  { db, clock }: ServerContext,
  fleetCache: FleetCache,
  customerId: string,
  pickup: Coordinates,
): Promise<Supply> {
  const supply: Supply = {
    isInServiceArea: await isInServiceArea(db, pickup),
    vehicles: [],
    pickupMinutesByService: {},
    pickupMinutesByClass: {},
  };
  if (!supply.isInServiceArea) {
    return supply;
  }

  const speedKmh = getTypicalSpeedKmh(await listMeasuredSpeeds(db), clock.getTime());
  const distances = (await fleetCache.listDrivers(clock.getTime()))
    .filter((driver) => driver.driverId !== customerId)
    .map((driver) => ({ driver, distanceMeters: calculateDistanceMeters(driver.vehicle, pickup) }));
  for (const service of SERVICES) {
    const serviceDistances = filterByService(distances, service);
    supply.pickupMinutesByService[service] = findPickupMinutes(serviceDistances, pickup, speedKmh);
  }

  const taxiDistances = filterByService(distances, 'taxi');
  for (const rideClass of RIDE_CLASSES) {
    const classDistances = taxiDistances.filter(({ driver }) => driver.classes.includes(rideClass));
    supply.pickupMinutesByClass[rideClass] = findPickupMinutes(classDistances, pickup, speedKmh);
  }
  supply.vehicles = listNearestVehicles(taxiDistances);
  return supply;
}
