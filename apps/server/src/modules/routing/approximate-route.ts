import {
  calculateDistanceMeters,
  calculateDurationSeconds,
  type Coordinates,
  getCongestion,
  type Route,
} from '@mobility/domain';

const ROAD_TO_STRAIGHT_LINE_RATIO = 1.3;
const INTERCITY_SPEED_KMH = 55;

function createStraightRoute(
  endpoints: Coordinates[],
  distanceMeters: number,
  speedKmh: number,
): Route {
  const points = endpoints.map(({ lat, lng }) => ({ lat, lng }));
  return {
    distanceMeters,
    durationSeconds: calculateDurationSeconds(distanceMeters, speedKmh),
    segments: [{ congestion: getCongestion(speedKmh), points }],
  };
}

export function estimateRoadMeters(origin: Coordinates, destination: Coordinates): number {
  return calculateDistanceMeters(origin, destination) * ROAD_TO_STRAIGHT_LINE_RATIO;
}

export function createApproximateRoute(
  origin: Coordinates,
  destination: Coordinates,
  speedKmh: number,
): Route {
  const distanceMeters = estimateRoadMeters(origin, destination);
  return createStraightRoute([origin, destination], distanceMeters, speedKmh);
}

export function createIntercityRoute(
  origin: Coordinates,
  destination: Coordinates,
  roadDistanceKm: number,
): Route {
  return createStraightRoute([origin, destination], roadDistanceKm * 1000, INTERCITY_SPEED_KMH);
}
