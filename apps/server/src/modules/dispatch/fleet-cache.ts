import {
  type NearbyVehicle,
  RIDE_CLASSES,
  type RideClass,
  type Service,
  SERVICES,
} from '@mobility/domain';
import { round } from 'es-toolkit';
import { sql } from 'kysely';
import type { Database } from '../../database/database.ts';
import type { PositionRow } from '../positions/driver-positions.ts';
import { isDriverAvailable } from './find-nearest-drivers.ts';
import { VehicleIndex } from './vehicle-index.ts';

const REFRESH_INTERVAL_MS = 5000;

/** A grid of 111 m × 75 m at the latitude of Ulaanbaatar. */
const COORDINATE_DECIMAL_COUNT = 3;
const HEADING_STEP_DEGREES = 15;

/** A service or taxi class for which the operator has approved a driver. */
type Approval = Service | RideClass;

/** Has no entry for an approval without an available driver. */
type Fleet = Map<Approval, VehicleIndex>;

/** JSON, which pg parses faster than an array literal. */
const APPROVALS_COLUMN = sql<Approval[]>`
  to_json(CASE WHEN 'taxi' = ANY(services) THEN services || classes ELSE services END)
`.as('approvals');

function coarsenPosition({ lat, lng, heading }: Omit<PositionRow, 'recordedAt'>): NearbyVehicle {
  return {
    lat: round(lat, COORDINATE_DECIMAL_COUNT),
    lng: round(lng, COORDINATE_DECIMAL_COUNT),
    heading: (Math.round((heading ?? 0) / HEADING_STEP_DEGREES) * HEADING_STEP_DEGREES) % 360,
  };
}

async function loadFleet(db: Database, now: Date): Promise<Fleet> {
  const rows = await db
    .selectFrom('driverPositions')
    .innerJoin('drivers', 'userId', 'driverId')
    .select(['driverId', 'lat', 'lng', 'heading', APPROVALS_COLUMN])
    .where(isDriverAvailable(now))
    .execute();
  const drivers = rows.map((row) => ({
    driverId: row.driverId,
    approvals: row.approvals,
    vehicle: coarsenPosition(row),
  }));

  const fleet: Fleet = new Map();
  for (const approval of [...SERVICES, ...RIDE_CLASSES]) {
    const approvedDrivers = drivers.filter((driver) => driver.approvals.includes(approval));
    if (approvedDrivers.length > 0) {
      fleet.set(approval, new VehicleIndex(approvedDrivers));
    }
  }
  return fleet;
}

/**
 * Holds the available vehicles, so that an instance reads them once per interval however many
 * customers poll. Positions are coarsened on loading, so nothing derived from them is exact.
 */
export class FleetCache {
  readonly #db: Database;
  #snapshot: { intervalIndex: number; fleet: Promise<Fleet> } | undefined;

  constructor(db: Database) {
    this.#db = db;
  }

  getFleet(now: Date): Promise<Fleet> {
    const intervalIndex = Math.floor(now.getTime() / REFRESH_INTERVAL_MS);
    if (this.#snapshot?.intervalIndex !== intervalIndex) {
      const fleet = loadFleet(this.#db, now).catch((error: unknown) => {
        // A cached rejection would fail every request until the next interval.
        this.#snapshot = undefined;
        throw error;
      });
      this.#snapshot = { intervalIndex, fleet };
    }
    return this.#snapshot.fleet;
  }
}
