import type { RideClass, Service } from '../catalog/services.ts';
import type { Coordinates } from '../geo/coordinates.ts';

/** An available vehicle, without identity and with a coarsened position. */
export interface NearbyVehicle extends Coordinates {
  heading: number;
}

/** `GET /supply?lat=&lng=`. A service or class without an available driver has no entry. */
export interface Supply {
  isInServiceArea: boolean;
  vehicles: NearbyVehicle[];
  pickupMinutesByService: Partial<Record<Service, number>>;
  pickupMinutesByClass: Partial<Record<RideClass, number>>;
}
