import { clamp } from 'es-toolkit';
import { calculateDisplacement, type Coordinates, interpolateCoordinates } from './coordinates.ts';

/** Returns where `point` projects onto the line through `from` (0) and `to` (1). */
function calculateProjectionFraction(
  point: Coordinates,
  from: Coordinates,
  to: Coordinates,
): number {
  const line = calculateDisplacement(from, to);
  const target = calculateDisplacement(from, point);
  const squaredLength = line.eastMeters ** 2 + line.northMeters ** 2;
  const dotProduct = line.eastMeters * target.eastMeters + line.northMeters * target.northMeters;
  return squaredLength === 0 ? 0 : dotProduct / squaredLength;
}

/** Returns the point nearest to `point` on the infinite line through `from` and `to`. */
export function projectOntoLine(
  point: Coordinates,
  from: Coordinates,
  to: Coordinates,
): Coordinates {
  return interpolateCoordinates(from, to, calculateProjectionFraction(point, from, to));
}

/** Returns the point nearest to `point` between `from` and `to`. */
export function projectOntoSegment(
  point: Coordinates,
  from: Coordinates,
  to: Coordinates,
): Coordinates {
  const fraction = calculateProjectionFraction(point, from, to);
  return interpolateCoordinates(from, to, clamp(fraction, 0, 1));
}
