import {
  calculateDistanceMeters,
  calculateHeading,
  type Coordinates,
  interpolateCoordinates,
} from '@mobility/domain';

/** A point that moves along a path at a constant speed. */
export class SimulatedVehicle {
  position: Coordinates;
  heading = 0;
  #remainingPath: Coordinates[] = [];
  #metersPerSecond = 0;

  constructor(position: Coordinates) {
    this.position = position;
  }

  hasArrived(): boolean {
    return this.#remainingPath.length === 0;
  }

  followPath(path: Coordinates[], metersPerSecond: number): void {
    this.#remainingPath = path.map(({ lat, lng }) => ({ lat, lng }));
    this.#metersPerSecond = metersPerSecond;
  }

  advancePosition(elapsedSeconds: number): void {
    let remainingMeters = this.#metersPerSecond * elapsedSeconds;
    for (const nextPoint of [...this.#remainingPath]) {
      const distanceMeters = calculateDistanceMeters(this.position, nextPoint);
      if (distanceMeters > 0) {
        this.heading = calculateHeading(this.position, nextPoint);
      }
      if (distanceMeters > remainingMeters) {
        this.position = interpolateCoordinates(
          this.position,
          nextPoint,
          remainingMeters / distanceMeters,
        );
        return;
      }
      remainingMeters -= distanceMeters;
      this.position = nextPoint;
      this.#remainingPath.shift();
    }
  }
}
