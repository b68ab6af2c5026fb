import { calculateDistanceMeters, calculateHeading, type Coordinates } from './coordinates.ts';

const SECONDS_PER_HOUR = 3600;
const HIGH_CONGESTION_BELOW_KMH = 11;
const MEDIUM_CONGESTION_BELOW_KMH = 18;

/** The direction to a nearer point of a route changes with every small bend. */
const MIN_HEADING_DISTANCE_METERS = 20;

export type Congestion = 'low' | 'medium' | 'high';

/** A polyline with one congestion level. It starts at the last point of the previous segment. */
export interface RouteSegment<Point = Coordinates> {
  congestion: Congestion;
  points: Point[];
}

export interface TravelTime {
  distanceMeters: number;
  durationSeconds: number;
}

export interface Route extends TravelTime {
  segments: RouteSegment[];
}

/** Returns Infinity for a duration of zero. */
export function calculateSpeedKmh({ distanceMeters, durationSeconds }: TravelTime): number {
  return durationSeconds === 0
    ? Infinity
    : (distanceMeters / 1000 / durationSeconds) * SECONDS_PER_HOUR;
}

export function calculateDurationSeconds(distanceMeters: number, speedKmh: number): number {
  return (distanceMeters / 1000 / speedKmh) * SECONDS_PER_HOUR;
}

export function getCongestion(speedKmh: number): Congestion {
  if (speedKmh < HIGH_CONGESTION_BELOW_KMH) {
    return 'high';
  }
  return speedKmh < MEDIUM_CONGESTION_BELOW_KMH ? 'medium' : 'low';
}

/** Joins consecutive segments that have the same congestion level. */
export function mergeRouteSegments<Point>(
  segments: readonly RouteSegment<Point>[],
): RouteSegment<Point>[] {
  const mergedSegments: RouteSegment<Point>[] = [];
  for (const { congestion, points } of segments) {
    const previousSegment = mergedSegments.at(-1);
    if (previousSegment?.congestion === congestion) {
      previousSegment.points.push(...points.slice(1));
    } else {
      mergedSegments.push({ congestion, points: [...points] });
    }
  }
  return mergedSegments;
}

export function getRoutePoints(route: Pick<Route, 'segments'>): Coordinates[] {
  return route.segments.flatMap(({ points }, index) => (index === 0 ? points : points.slice(1)));
}

/** Returns the heading at the start of `route`, or 0 if the route is too short to have one. */
export function calculateRouteHeading(route: Pick<Route, 'segments'>): number {
  const [from, ...laterPoints] = getRoutePoints(route);
  if (!from) {
    return 0;
  }
  const to = laterPoints.find(
    (point) => calculateDistanceMeters(from, point) >= MIN_HEADING_DISTANCE_METERS,
  );
  return to ? calculateHeading(from, to) : 0;
}
