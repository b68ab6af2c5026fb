import { calculateDistanceMeters, type Coordinates, type Route } from '@mobility/domain';
import type { GeocodingProvider } from '../../src/adapters/geocoding/geocoding-provider.ts';
import type { RoutingProvider } from '../../src/adapters/routing/routing-provider.ts';

const SECONDS_PER_KM = 180;

function createStraightRoute(origin: Coordinates, destination: Coordinates): Route {
  const distanceMeters = calculateDistanceMeters(origin, destination);
  const points = [origin, destination].map(({ lat, lng }) => ({ lat, lng }));
  return {
    distanceMeters,
    durationSeconds: (distanceMeters / 1000) * SECONDS_PER_KM,
    segments: [{ congestion: 'low', points }],
  };
}

/** Routes in a straight line at 3 minutes per kilometre. */
export function createFakeRoutingProvider(): RoutingProvider {
  return {
    findRoute: ({ origin, destination }) =>
      Promise.resolve(createStraightRoute(origin, destination)),
    getTravelTimes: (origins, destination) =>
      Promise.resolve(origins.map((origin) => createStraightRoute(origin, destination))),
  };
}

/** Knows no places. */
export function createFakeGeocodingProvider(): GeocodingProvider {
  return {
    suggestPlaces: () => Promise.resolve([]),
    resolvePlace: () => Promise.resolve(null),
    findAddress: () => Promise.resolve(null),
  };
}
