import {
  calculateDisplacement,
  calculateDistanceMeters,
  type Coordinates,
  offsetCoordinates,
} from '@mobility/domain';
import { clamp } from 'es-toolkit';
import type { LongitudeRange } from '../../adapters/map/resolve-viewport.ts';

/** The width of a long callout, as a fraction of the displayed longitude range. */
const CALLOUT_WIDTH_FRACTION = 0.8;

/** The least fraction of a callout's width on each side of its pin, where no button is beside it. */
const OVERHANG_FRACTION = 0.2;

/** The longest shift of a callout from its pin, as a fraction of the distance between the stops. */
const MAX_SHIFT_FRACTION = 0.15;

interface CalloutPlacement {
  position: Coordinates;
  anchor: { x: number; y: number };
}

/**
 * Extends the callout of `stop` away from `otherStop` vertically. Above the pin, it stays between
 * `west` and `east`, and so between the top buttons. If `routePoints` pass just beyond `stop` on the
 * callout's side, it shifts past them.
 */
export function calculateCalloutPlacement(
  stop: Coordinates,
  otherStop: Coordinates,
  routePoints: Coordinates[],
  { west, east }: LongitudeRange,
): CalloutPlacement {
  const isAbove = stop.lat > otherStop.lat;
  const northSign = isAbove ? 1 : -1;
  // The stop divides the callout in the same ratio as the range, so neither side overflows.
  const rangeFraction = (stop.lng - west) / (east - west);
  const anchor = isAbove
    ? { x: clamp(rangeFraction, 0, 1), y: 1 }
    : { x: clamp(rangeFraction, OVERHANG_FRACTION, 1 - OVERHANG_FRACTION), y: 0 };
  const widthDegrees = (east - west) * CALLOUT_WIDTH_FRACTION;
  const calloutWest = stop.lng - anchor.x * widthDegrees;

  const routeOffsetsMeters = routePoints
    .filter(({ lng }) => lng >= calloutWest && lng <= calloutWest + widthDegrees)
    .map((point) => calculateDisplacement(stop, point).northMeters * northSign);
  const shiftMeters = Math.max(0, ...routeOffsetsMeters);
  if (shiftMeters > calculateDistanceMeters(stop, otherStop) * MAX_SHIFT_FRACTION) {
    return { position: stop, anchor };
  }
  return { position: offsetCoordinates(stop, { northMeters: shiftMeters * northSign }), anchor };
}
