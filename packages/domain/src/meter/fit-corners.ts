import { meanBy, partition } from 'es-toolkit';
import { calculateDistanceMeters, type Coordinates } from '../geo/coordinates.ts';
import { projectOntoLine, projectOntoSegment } from '../geo/projection.ts';
import type { Vertex } from './simplify-trace.ts';

/** The part of a leg, next to the corner, whose points locate the road. */
const FITTED_LEG_FRACTION = 0.4;

/** As in k-means, each pass assigns the points to the legs that the previous pass fitted. */
const PASS_COUNT = 3;

function calculateOffsetMeters(point: Coordinates, from: Coordinates, to: Coordinates): number {
  return calculateDistanceMeters(point, projectOntoSegment(point, from, to));
}

/** Returns a point on the road between `corner` and `legEnd`. */
function calculateLegCentroid(
  legPoints: readonly Coordinates[],
  corner: Coordinates,
  legEnd: Coordinates,
): Coordinates {
  const radiusMeters = calculateDistanceMeters(corner, legEnd) * FITTED_LEG_FRACTION;
  const samples = [corner, ...legPoints].filter(
    (point) => calculateDistanceMeters(corner, point) <= radiusMeters,
  );
  return { lat: meanBy(samples, ({ lat }) => lat), lng: meanBy(samples, ({ lng }) => lng) };
}

function moveCornersOntoLegs(
  vertices: readonly Vertex[],
  points: readonly Coordinates[],
): Vertex[] {
  return vertices.map((corner, index) => {
    const previous = vertices[index - 1];
    const next = vertices[index + 1];
    if (!previous || !next) {
      return corner;
    }
    const [entryPoints, exitPoints] = partition(
      points.slice(previous.index, next.index + 1),
      (point) =>
        calculateOffsetMeters(point, previous, corner) < calculateOffsetMeters(point, corner, next),
    );
    const entryCentroid = calculateLegCentroid(entryPoints, corner, previous);
    const exitCentroid = calculateLegCentroid(exitPoints, corner, next);
    const pointOnEntry = projectOntoLine(corner, previous, entryCentroid);
    return { ...corner, ...projectOntoLine(pointOnEntry, next, exitCentroid) };
  });
}

/**
 * Moves each inner vertex onto the roads that enter and leave it. A vertex is a single point, so
 * it has that point's noise and was seldom recorded exactly at the corner.
 */
export function fitCorners(
  vertices: readonly Vertex[],
  points: readonly Coordinates[],
): readonly Coordinates[] {
  let fittedVertices = vertices;
  for (let passCount = 0; passCount < PASS_COUNT; passCount += 1) {
    fittedVertices = moveCornersOntoLegs(fittedVertices, points);
  }
  return fittedVertices;
}
