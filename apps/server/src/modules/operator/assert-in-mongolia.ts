import type { Coordinates } from '@mobility/domain';
import { ApiError } from '../../api-error.ts';

const BOUNDS = { south: 41, north: 53, west: 87, east: 120 };

function isInBounds({ lat, lng }: Coordinates): boolean {
  return lat >= BOUNDS.south && lat <= BOUNDS.north && lng >= BOUNDS.west && lng <= BOUNDS.east;
}

/** Detects swapped axes, projected coordinates and a lost decimal separator. */
export function assertInMongolia({ lat, lng }: Coordinates, messagePrefix: string): void {
  if (isInBounds({ lat, lng })) {
    return;
  }
  const cause = isInBounds({ lat: lng, lng: lat })
    ? 'latitude and longitude are swapped'
    : `expected WGS 84 degrees with latitude ${BOUNDS.south} to ${BOUNDS.north} and longitude ${BOUNDS.west} to ${BOUNDS.east}`;
  throw new ApiError(
    'validation_failed',
    `${messagePrefix}: lat=${lat} lng=${lng} is outside Mongolia; ${cause}`,
  );
}
