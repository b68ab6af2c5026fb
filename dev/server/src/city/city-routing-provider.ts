import { projectCoordinates, unprojectPoint } from '@mobility/dev-city-map';
import {
  calculateDistanceMeters,
  calculateDurationSeconds,
  type Coordinates,
  getCongestion,
  mergeRouteSegments,
  type Route,
} from '@mobility/domain';
import type { Clock, RoutingProvider } from '@mobility/server';
import { pick, sumBy } from 'es-toolkit';
import type { City } from './load-city.ts';
import { findPath, type PathStep } from './routing/find-path.ts';
import { getMeanSpeedKmh, getSegmentSpeedKmh } from './routing/traffic-model.ts';
import { runUnlessAborted } from './run-unless-aborted.ts';

function createRoute(path: PathStep[], departureAt: Date): Route {
  const meanSpeedKmh = getMeanSpeedKmh(departureAt);
  const legs = path.map((step) => {
    const from = unprojectPoint(step.from);
    const to = unprojectPoint(step.to);
    const speedKmh = getSegmentSpeedKmh(step.segment, meanSpeedKmh);
    const meters = calculateDistanceMeters(from, to);
    const seconds = calculateDurationSeconds(meters, speedKmh);
    return { points: [from, to], congestion: getCongestion(speedKmh), meters, seconds };
  });
  return {
    distanceMeters: Math.round(sumBy(legs, ({ meters }) => meters)),
    durationSeconds: Math.round(sumBy(legs, ({ seconds }) => seconds)),
    segments: mergeRouteSegments(legs),
  };
}

/** The path between two points is the same at every hour; its duration and congestion vary. */
export function createCityRoutingProvider(city: City, clock: Clock): RoutingProvider {
  function findRoute(
    origin: Coordinates,
    destination: Coordinates,
    departureAt = clock.getTime(),
  ): Route | null {
    const path = findPath(
      city.network,
      projectCoordinates(origin),
      projectCoordinates(destination),
    );
    return path && createRoute(path, departureAt);
  }

  return {
    findRoute: ({ origin, destination, departureAt }, signal) =>
      runUnlessAborted(signal, () => findRoute(origin, destination, departureAt)),
    getTravelTimes: (origins, destination, signal) =>
      runUnlessAborted(signal, () =>
        origins.map((origin) => {
          const route = findRoute(origin, destination);
          return route && pick(route, ['distanceMeters', 'durationSeconds']);
        }),
      ),
  };
}
