import {
  calculateDisplacement,
  CITY_CENTER,
  type Coordinates,
  type NearbyVehicle,
} from '@mobility/domain';
import Flatbush from 'flatbush';

interface DriverVehicle {
  driverId: string;
  vehicle: NearbyVehicle;
}

interface VehicleSearch {
  center: Coordinates;
  radiusMeters: number;
  limit: number;
  excludedDriverId: string;
}

/** An immutable spatial index of at least one vehicle. */
export class VehicleIndex {
  readonly #entries: DriverVehicle[];
  readonly #tree: Flatbush;

  constructor(entries: DriverVehicle[]) {
    this.#entries = entries;
    this.#tree = new Flatbush(entries.length);
    for (const { vehicle } of entries) {
      const { eastMeters, northMeters } = calculateDisplacement(CITY_CENTER, vehicle);
      this.#tree.add(eastMeters, northMeters);
    }
    this.#tree.finish();
  }

  /** Returns the vehicles by ascending distance to `center`. */
  findNearestVehicles({
    center,
    radiusMeters,
    limit,
    excludedDriverId,
  }: VehicleSearch): NearbyVehicle[] {
    const { eastMeters, northMeters } = calculateDisplacement(CITY_CENTER, center);
    const isIncluded = (index: number): boolean =>
      this.#entries[index]?.driverId !== excludedDriverId;
    return this.#tree
      .neighbors(eastMeters, northMeters, limit, radiusMeters, isIncluded)
      .flatMap((index) => this.#entries[index]?.vehicle ?? []);
  }
}
