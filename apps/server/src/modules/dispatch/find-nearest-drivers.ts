import {
  calculateDistanceMeters,
  type Coordinates,
  METERS_PER_LATITUDE_DEGREE,
  type Service,
} from '@mobility/domain';
import { subSeconds } from 'date-fns/subSeconds';
import { type RawBuilder, sql } from 'kysely';
import type { Database } from '../../database/database.ts';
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

interface NearbyPosition extends NearbyDriver {
  distanceMeters: number;
}

interface DriverSearch {
  now: Date;
  limit: number;
  skippedDriverIds: string[];
  /** Skips drivers who hold the sequential offer of any order. */
  isSequential: boolean;
}

/** A condition on `drivers` and their positions: online, recently located and without an order. */
export function isDriverAvailable(now: Date): RawBuilder<boolean> {
  return sql`(
    online
    AND recorded_at >= ${subSeconds(now, MAX_POSITION_AGE_SECONDS)}
    AND NOT ${hasActiveOrder(sql`drivers.user_id`)}
  )`;
}

/** Leaves the join order to the planner, which starts from the drivers for a rare capability. */
function selectPositionsInRadius(
  center: Coordinates,
  radiusMeters: number,
): RawBuilder<NearbyPosition> {
  const metersPerLongitudeDegree = calculateDistanceMeters(center, {
    lat: center.lat,
    lng: center.lng + 1,
  });
  return sql`(
    SELECT * FROM driver_positions, LATERAL (
      SELECT sqrt(
        ((lat - ${center.lat}) * ${METERS_PER_LATITUDE_DEGREE}) ^ 2
        + ((lng - ${center.lng}) * ${metersPerLongitudeDegree}) ^ 2
      ) AS distance_meters
    ) AS distances
    WHERE distance_meters <= ${radiusMeters}
  )`;
}

/** Sorts before any join, so that a query with a limit checks only the nearest drivers. */
function selectPositionsByGridCell(
  center: Coordinates,
  radiusMeters: number,
): RawBuilder<NearbyPosition> {
  return sql`(
    SELECT * FROM ${selectPositionsInRadius(center, radiusMeters)} AS positions
    WHERE grid_cell = ANY(${listGridCells(center, radiusMeters)}::bigint[])
    ORDER BY distance_meters
  )`;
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

  // A literal, so that each capability has its own plan.
  const hasCapability = sql<boolean>`capabilities @> ARRAY[${sql.lit(order.requiredCapability)}]`;
  const pickup = getOpenOrderPickup(order);
  const searchAreas = [
    ...INNER_RADII_METERS.map((radiusMeters) => selectPositionsByGridCell(pickup, radiusMeters)),
    selectPositionsInRadius(pickup, SEARCH_RADIUS_METERS[order.service]),
  ];

  let drivers: NearbyDriver[] = [];
  for (const positions of searchAreas) {
    drivers = await db
      .selectFrom(positions.as('positions'))
      .innerJoin('drivers', 'userId', 'driverId')
      .select(['driverId', 'lat', 'lng'])
      .where(isDriverAvailable(search.now))
      .where(hasCapability)
      .where('driverId', '<>', sql<string>`ALL(${excludedUserIds}::uuid[])`)
      .$if(search.isSequential, (query) => query.where(holdsNoSequentialOffer))
      .orderBy('distanceMeters')
      .limit(sql.lit(search.limit))
      .execute();
    if (drivers.length === search.limit) {
      break;
    }
  }
  return drivers;
}
