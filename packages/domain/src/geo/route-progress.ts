import { clamp, minBy, sumBy } from 'es-toolkit';
import { calculateDistanceMeters, type Coordinates } from './coordinates.ts';
import { listSteps } from './polyline.ts';
import { projectOntoSegment } from './projection.ts';
import { type Congestion, mergeRouteSegments, type Route } from './route.ts';

/** A vehicle farther than this from its route needs a new route. */
export const OFF_ROUTE_METERS = 150;

export interface RouteProgress {
  /** The part of the route after the position. Its totals include the way back to the route. */
  remainingRoute: Route;
  /** In [0, 1]. */
  completedFraction: number;
  offRouteMeters: number;
}

interface Edge {
  from: Coordinates;
  to: Coordinates;
  congestion: Congestion;
}

function listEdges(route: Route): Edge[] {
  return route.segments.flatMap(({ points, congestion }) =>
    listSteps(points).map(({ from, to }) => ({ from, to, congestion })),
  );
}

function sumEdgeMeters(edges: Edge[]): number {
  return sumBy(edges, ({ from, to }) => calculateDistanceMeters(from, to));
}

/** Projects `position` onto `route` and prorates the route's distance and duration. */
export function calculateRouteProgress(route: Route, position: Coordinates): RouteProgress {
  const edges = listEdges(route);
  const projections = edges.map((edge, index) => {
    const point = projectOntoSegment(position, edge.from, edge.to);
    return { edge, index, point, offRouteMeters: calculateDistanceMeters(position, point) };
  });
  const nearest = minBy(projections, (projection) => projection.offRouteMeters);
  const totalMeters = sumEdgeMeters(edges);
  if (!nearest || totalMeters === 0) {
    return {
      remainingRoute: route,
      completedFraction: 1,
      offRouteMeters: nearest?.offRouteMeters ?? 0,
    };
  }

  const remainingEdges = [
    { ...nearest.edge, from: nearest.point },
    ...edges.slice(nearest.index + 1),
  ];
  const remainingFraction = (sumEdgeMeters(remainingEdges) + nearest.offRouteMeters) / totalMeters;
  return {
    remainingRoute: {
      distanceMeters: route.distanceMeters * remainingFraction,
      durationSeconds: route.durationSeconds * remainingFraction,
      segments: mergeRouteSegments(
        remainingEdges.map(({ from, to, congestion }) => ({ congestion, points: [from, to] })),
      ),
    },
    completedFraction: clamp(1 - remainingFraction, 0, 1),
    offRouteMeters: nearest.offRouteMeters,
  };
}
