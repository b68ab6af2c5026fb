import {
  calculateDistanceMeters,
  type Coordinates,
  METERS_PER_LATITUDE_DEGREE,
  type Service,
} from '@mobility/domain';
import { subSeconds } from 'date-fns/subSeconds';
import { type SelectQueryBuilder, sql } from 'kysely';
import type { Database, Tables } from '../../database/database.ts';
import type { OrderRow } from '../../database/tables/order-tables.ts';
import { hasActiveOrder } from '../drivers/driver-queries.ts';
import { getOpenOrderPickup } from '../orders/order-rows.ts';
import { listGridCells } from '../positions/grid-cells.ts';

const MAX_POSITION_AGE_SECONDS = 60;

export const SEARCH_RADIUS_METERS: Record<Service, number> = {
  taxi: 5000,
  delivery: 5000,
  rental: 15_000,
  freight: 15_000,
  service: 15_000,
};

/** Where drivers are dense, a small radius finds enough of them and reads few rows. */
const INNER_RADII_METERS = [500, 1500];

export interface NearbyDriver extends Coordinates {
  driverId: string;
}

interface DriverSearch {
  now: Date;
  limit: number;
  skippedDriverIds: string[];
  /** Skips drivers who hold the sequential offer of any order. */
  isSequential: boolean;
}

type DriverQuery = SelectQueryBuilder<Tables, 'driverPositions' | 'drivers', NearbyDriver>;

/** Selects the online, recently located drivers without an active order. */
export function selectAvailableDrivers(db: Database, now: Date): DriverQuery {
  return db
    .selectFrom('driverPositions')
    .innerJoin('drivers', 'drivers.userId', 'driverPositions.driverId')
    .select(['driverId', 'lat', 'lng'])
    .where('recordedAt', '>=', subSeconds(now, MAX_POSITION_AGE_SECONDS))
    .where('online', '=', true)
    .where((eb) => eb.not(hasActiveOrder(eb.ref('drivers.userId'))));
}

/** Selects the available drivers within `radiusMeters` of `center`, nearest first. */
function selectNearbyDrivers(
  db: Database,
  center: Coordinates,
  radiusMeters: number,
  now: Date,
): DriverQuery {
  const metersPerLongitudeDegree = calculateDistanceMeters(center, {
    lat: center.lat,
    lng: center.lng + 1,
  });
  const distanceMeters = sql<number>`sqrt(
    ((lat - ${center.lat}) * ${METERS_PER_LATITUDE_DEGREE}) ^ 2 + ((lng - ${center.lng}) * ${metersPerLongitudeDegree}) ^ 2
  )`;
  return selectAvailableDrivers(db, now)
    .where('gridCell', '=', sql<number>`ANY(${listGridCells(center, radiusMeters)}::bigint[])`)
    .where(distanceMeters, '<=', radiusMeters)
    .orderBy(distanceMeters);
}

/** Returns the eligible drivers for `order` by ascending straight-line distance to its pickup. */
export async function findNearestDrivers(
  db: Database,
  order: OrderRow,
  search: DriverSearch,
): Promise<NearbyDriver[]> {
  const excludedUserIds = [
    order.customerId,
    ...order.driverCancellations.map(({ driverId }) => driverId),
    ...search.skippedDriverIds,
  ];
  const holdsNoSequentialOffer = sql<boolean>`NOT EXISTS (
    SELECT FROM offers
    WHERE offers.driver_id = drivers.user_id AND offers.status = 'pending' AND is_sequential
  )`;

  let drivers: NearbyDriver[] = [];
  for (const radiusMeters of [...INNER_RADII_METERS, SEARCH_RADIUS_METERS[order.service]]) {
    drivers = await selectNearbyDrivers(db, getOpenOrderPickup(order), radiusMeters, search.now)
      .where(sql<boolean>`${order.requiredCapability} = ANY(capabilities)`)
      .where('driverId', '<>', sql<string>`ALL(${excludedUserIds}::uuid[])`)
      .$if(search.isSequential, (query) => query.where(holdsNoSequentialOffer))
      .limit(search.limit)
      .execute();
    if (drivers.length === search.limit) {
      break;
    }
  }
  return drivers;
}
