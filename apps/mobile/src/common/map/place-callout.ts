import {
  calculateDisplacement,
  calculateDistanceMeters,
  type Coordinates,
  offsetCoordinates,
} from '@mobility/domain';

/** The fraction of a callout's width that extends away from the other stop. */
const OVERHANG_FRACTION = 0.18;

// The camera fits both stops, so a fraction of their distance approximates a length on the screen.
const CALLOUT_WIDTH_FRACTION = 0.7;
const MAX_SHIFT_FRACTION = 0.15;

interface CalloutPlacement {
  position: Coordinates;
  anchor: { x: number; y: number };
}

/**
 * Extends the callout of `stop` towards `otherStop` horizontally and away from it vertically. If
 * `routePoints` pass just beyond `stop` on that side, the callout shifts past them.
 */
export function placeCallout(
  stop: Coordinates,
  otherStop: Coordinates,
  routePoints: Coordinates[],
): CalloutPlacement {
  const isAbove = stop.lat > otherStop.lat;
  const northSign = isAbove ? 1 : -1;
  const anchor = {
    x: stop.lng < otherStop.lng ? OVERHANG_FRACTION : 1 - OVERHANG_FRACTION,
    y: isAbove ? 1 : 0,
  };
  const distanceMeters = calculateDistanceMeters(stop, otherStop);
  const widthMeters = distanceMeters * CALLOUT_WIDTH_FRACTION;
  const leftMeters = -anchor.x * widthMeters;

  const routeOffsetsMeters = routePoints
    .map((point) => calculateDisplacement(stop, point))
    .filter(({ eastMeters }) => eastMeters >= leftMeters && eastMeters <= leftMeters + widthMeters)
    .map(({ northMeters }) => northMeters * northSign);
  const shiftMeters = Math.max(0, ...routeOffsetsMeters);
  if (shiftMeters > distanceMeters * MAX_SHIFT_FRACTION) {
    return { position: stop, anchor };
  }
  return { position: offsetCoordinates(stop, { northMeters: shiftMeters * northSign }), anchor };
}
