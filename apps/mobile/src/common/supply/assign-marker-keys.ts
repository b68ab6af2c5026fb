import { calculateDistanceMeters, type NearbyVehicle } from '@mobility/domain';
import { minBy } from 'es-toolkit';

/** Covers the distance driven between two polls and the coarsening of both positions. */
const MAX_MOVE_METERS = 300;

interface KeyedVehicle extends NearbyVehicle {
  key: number;
}

/**
 * Vehicles have no identity, so each takes the key of the nearest one in `previousVehicles`. Its
 * marker then glides instead of jumping.
 */
export function assignMarkerKeys(
  vehicles: NearbyVehicle[],
  previousVehicles: KeyedVehicle[],
): KeyedVehicle[] {
  const candidates = new Set(previousVehicles);
  const firstUnusedKey = Math.max(0, ...previousVehicles.map(({ key }) => key + 1));
  return vehicles.map((vehicle, index) => {
    const nearest = minBy([...candidates], (candidate) =>
      calculateDistanceMeters(candidate, vehicle),
    );
    if (!nearest || calculateDistanceMeters(nearest, vehicle) > MAX_MOVE_METERS) {
      return { ...vehicle, key: firstUnusedKey + index };
    }
    candidates.delete(nearest);
    return { ...vehicle, key: nearest.key };
  });
}
