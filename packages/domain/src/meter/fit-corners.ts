import { meanBy } from 'es-toolkit';
import {
  calculateDistanceMeters,
  calculateProjectionFraction,
  type Coordinates,
  interpolateCoordinates,
} from '../geo/coordinates.ts';
import type { Vertex } from './simplify-trace.ts';

/** The part of a leg, next to the corner, whose points locate the road. */
const FITTED_LEG_FRACTION = 0.4;

/** Nearer to the corner, noise and smoothing mix the points of the two legs. */
const CORNER_RADIUS_METERS = 25;
const MIN_FITTED_POINT_COUNT = 3;

/** Returns two points on the road from `legEnd` to `corner`. */
function fitLeg(
  points: readonly Coordinates[],
  corner: Vertex,
  legEnd: Vertex,
): [Coordinates, Coordinates] {
  const radiusMeters = calculateDistanceMeters(corner, legEnd) * FITTED_LEG_FRACTION;
  const nearbyPoints = points
    .slice(Math.min(corner.index, legEnd.index), Math.max(corner.index, legEnd.index) + 1)
    .filter((point) => calculateDistanceMeters(corner, point) <= radiusMeters);
  const unmixedPoints = nearbyPoints.filter(
    (point) => calculateDistanceMeters(corner, point) >= CORNER_RADIUS_METERS,
  );
  const fittedPoints =
    unmixedPoints.length >= MIN_FITTED_POINT_COUNT ? unmixedPoints : nearbyPoints;
  const centroid = {
    lat: meanBy(fittedPoints, (point) => point.lat),
    lng: meanBy(fittedPoints, (point) => point.lng),
  };
  return [legEnd, centroid];
}

function projectOntoLine(point: Coordinates, [from, to]: [Coordinates, Coordinates]): Coordinates {
  return interpolateCoordinates(from, to, calculateProjectionFraction(point, from, to));
}

/**
 * Moves each inner vertex onto the roads that enter and leave it. A vertex is a single point, so
 * it has that point's noise and was seldom recorded exactly at the corner.
 */
export function fitCorners(
  vertices: readonly Vertex[],
  points: readonly Coordinates[],
): Coordinates[] {
  return vertices.map((corner, index) => {
    const previous = vertices[index - 1];
    const next = vertices[index + 1];
    if (!previous || !next) {
      return corner;
    }
    const pointOnEntry = projectOntoLine(corner, fitLeg(points, corner, previous));
    return projectOntoLine(pointOnEntry, fitLeg(points, corner, next));
  });
}
