import type { TFunction } from 'i18next';
import { formatDistance } from '../../i18n/format-units.ts';

/** A shorter distance would round to 0.0 km. */
const MIN_DISPLAYED_METERS = 50;

export function formatPlaceDistance(
  t: TFunction,
  distanceMeters: number | null,
): string | undefined {
  if (distanceMeters === null || distanceMeters < MIN_DISPLAYED_METERS) {
    return undefined;
  }
  return formatDistance(t, distanceMeters / 1000);
}
