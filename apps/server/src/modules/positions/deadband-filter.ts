import {
  calculateDistanceMeters,
  type Coordinates,
  LOCATION_REPORT_INTERVAL_MS,
} from '@mobility/domain';

/** Less than a city block, and less than the precision of the vehicles that customers see. */
const DEADBAND_METERS = 50;
const WINDOW_MS = 3 * LOCATION_REPORT_INTERVAL_MS;

/**
 * Selects the positions of waiting drivers that are worth a database write: a driver's first in
 * each time window, and any that is `DEADBAND_METERS` or more from the last accepted one.
 */
export class DeadbandFilter {
  readonly #acceptedPositionsByDriverId = new Map<string, Coordinates>();
  #windowIndex = 0;

  /** Returns whether `position` must be written. */
  acceptPosition(driverId: string, position: Coordinates, now: Date): boolean {
    const windowIndex = Math.floor(now.getTime() / WINDOW_MS);
    if (windowIndex !== this.#windowIndex) {
      this.#windowIndex = windowIndex;
      this.#acceptedPositionsByDriverId.clear();
    }

    const previousPosition = this.#acceptedPositionsByDriverId.get(driverId);
    if (previousPosition && calculateDistanceMeters(previousPosition, position) < DEADBAND_METERS) {
      return false;
    }
    this.#acceptedPositionsByDriverId.set(driverId, { lat: position.lat, lng: position.lng });
    return true;
  }

  /** Makes the filter accept the driver's next position. */
  resetDriver(driverId: string): void {
    this.#acceptedPositionsByDriverId.delete(driverId);
  }
}
