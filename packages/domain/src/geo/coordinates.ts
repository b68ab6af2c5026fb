import { type } from 'arktype';

export const METERS_PER_LATITUDE_DEGREE = 111_195;
export const RADIANS_PER_DEGREE = Math.PI / 180;

export const coordinatesSchema = type({
  '+': 'delete',
  lat: '-90 <= number <= 90',
  lng: '-180 <= number <= 180',
});
export type Coordinates = typeof coordinatesSchema.infer;

/** Sükhbaatar Square. */
export const CITY_CENTER: Coordinates = { lat: 47.9188, lng: 106.9176 };

export interface Displacement {
  eastMeters: number;
  northMeters: number;
}

function getMetersPerLongitudeDegree(lat: number): number {
  return METERS_PER_LATITUDE_DEGREE * Math.cos(lat * RADIANS_PER_DEGREE);
}

/** Uses the equirectangular projection, which is within 0.01% of the great circle below 100 km. */
export function calculateDisplacement(from: Coordinates, to: Coordinates): Displacement {
  return {
    eastMeters: (to.lng - from.lng) * getMetersPerLongitudeDegree((from.lat + to.lat) / 2),
    northMeters: (to.lat - from.lat) * METERS_PER_LATITUDE_DEGREE,
  };
}

export function calculateDistanceMeters(from: Coordinates, to: Coordinates): number {
  const { eastMeters, northMeters } = calculateDisplacement(from, to);
  return Math.sqrt(eastMeters ** 2 + northMeters ** 2);
}

/** Returns degrees clockwise from north, in [0, 360). */
export function calculateHeading(from: Coordinates, to: Coordinates): number {
  const { eastMeters, northMeters } = calculateDisplacement(from, to);
  return (Math.atan2(eastMeters, northMeters) / RADIANS_PER_DEGREE + 360) % 360;
}

export function offsetCoordinates(
  origin: Coordinates,
  { eastMeters = 0, northMeters = 0 }: Partial<Displacement>,
): Coordinates {
  return {
    lat: origin.lat + northMeters / METERS_PER_LATITUDE_DEGREE,
    lng: origin.lng + eastMeters / getMetersPerLongitudeDegree(origin.lat),
  };
}

export function interpolateCoordinates(
  from: Coordinates,
  to: Coordinates,
  fraction: number,
): Coordinates {
  return {
    lat: from.lat + (to.lat - from.lat) * fraction,
    lng: from.lng + (to.lng - from.lng) * fraction,
  };
}
