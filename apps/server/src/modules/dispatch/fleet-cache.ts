import type { NearbyVehicle } from '@mobility/domain';
import { round } from 'es-toolkit';
import type { Database } from '../../database/database.ts';
import type { DriverRow } from '../../database/tables/account-tables.ts';
import { selectAvailableDrivers } from './find-nearest-drivers.ts';

const REFRESH_INTERVAL_MS = 3000;

/** A grid of 111 m × 75 m at the latitude of Ulaanbaatar. */
const COORDINATE_DECIMAL_COUNT = 3;
const HEADING_STEP_DEGREES = 15;

export interface FleetDriver extends Pick<DriverRow, 'services' | 'classes'> {
  driverId: string;
  vehicle: NearbyVehicle;
}

async function loadFleet(db: Database, now: Date): Promise<FleetDriver[]> {
  const drivers = await selectAvailableDrivers(db, now)
    .select(['heading', 'services', 'classes'])
    .execute();
  return drivers.map(({ driverId, services, classes, lat, lng, heading }) => ({
    driverId,
    services,
    classes,
    vehicle: {
      lat: round(lat, COORDINATE_DECIMAL_COUNT),
      lng: round(lng, COORDINATE_DECIMAL_COUNT),
      heading: (Math.round((heading ?? 0) / HEADING_STEP_DEGREES) * HEADING_STEP_DEGREES) % 360,
    },
  }));
}

/**
 * Holds the available drivers, so that an instance reads them once per interval however many
 * customers poll. Positions are coarsened on loading, so nothing derived from them is exact.
 */
export class FleetCache {
  readonly #db: Database;
  #snapshot: { intervalIndex: number; drivers: Promise<FleetDriver[]> } | undefined;

  constructor(db: Database) {
    this.#db = db;
  }

  listDrivers(now: Date): Promise<FleetDriver[]> {
    const intervalIndex = Math.floor(now.getTime() / REFRESH_INTERVAL_MS);
    if (this.#snapshot?.intervalIndex !== intervalIndex) {
      this.#snapshot = { intervalIndex, drivers: loadFleet(this.#db, now) };
    }
    return this.#snapshot.drivers;
  }
}
