import {
  calculateSpeedKmh,
  type Coordinates,
  getCongestion,
  mergeRouteSegments,
  type Route,
  type RouteSegment,
  type TravelTime,
} from '@mobility/domain';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { getUnixTime } from 'date-fns/getUnixTime';
import { chunk, sumBy } from 'es-toolkit';
import type { Clock } from '../clock.ts';
import { createProviderClient, type ProviderSettings } from '../create-provider-client.ts';
import type { RoutingProvider } from './routing-provider.ts';
import {
  createMatrixResponseSchema,
  type MatrixElement,
  routerResponseSchema,
  type RouterStep,
} from './yandex-routing-schemas.ts';

const MAX_MATRIX_CELL_COUNT = 100;

/** The Router rejects a `departure_time` that has passed when the request arrives. */
const MIN_DEPARTURE_LEAD_SECONDS = 60;

interface YandexRoutingSettings {
  router: ProviderSettings;
  matrix: ProviderSettings;
}

/** The routing APIs take latitude first, unlike Geosuggest and the Geocoder. */
function formatPoints(points: Coordinates[]): string {
  return points.map(({ lat, lng }) => `${lat},${lng}`).join('|');
}

function getDepartureTime(departureAt: Date | undefined, now: Date): number | undefined {
  if (!departureAt || differenceInSeconds(departureAt, now) < MIN_DEPARTURE_LEAD_SECONDS) {
    return undefined;
  }
  return getUnixTime(departureAt);
}

/** The response has no congestion field, so the speed of the step decides. */
function toRouteSegment({ length, duration, polyline }: RouterStep): RouteSegment {
  const speedKmh = calculateSpeedKmh({ distanceMeters: length, durationSeconds: duration });
  return {
    congestion: getCongestion(speedKmh),
    points: polyline.points.map(([lat, lng]) => ({ lat, lng })),
  };
}

function toRoute(steps: RouterStep[]): Route {
  return {
    distanceMeters: Math.round(sumBy(steps, (step) => step.length)),
    durationSeconds: Math.round(sumBy(steps, (step) => step.duration)),
    segments: mergeRouteSegments(steps.map(toRouteSegment)),
  };
}

function toTravelTime(element: MatrixElement): TravelTime | null {
  if (element.status === 'FAIL') {
    return null;
  }
  return { distanceMeters: element.distance.value, durationSeconds: element.duration.value };
}

export function createYandexRoutingProvider(
  { router, matrix }: YandexRoutingSettings,
  clock: Clock,
): RoutingProvider {
  const routerClient = createProviderClient('yandex-router', router);
  const matrixClient = createProviderClient('yandex-matrix', matrix);

  async function requestMatrix(
    origins: Coordinates[],
    destination: Coordinates,
    signal: AbortSignal,
  ): Promise<(TravelTime | null)[]> {
    const responseSchema = createMatrixResponseSchema(origins.length);
    const { rows } = await matrixClient.requestJson('v2/distancematrix', responseSchema, {
      signal,
      searchParams: {
        apikey: matrix.apiKey,
        origins: formatPoints(origins),
        destinations: formatPoints([destination]),
        mode: 'driving',
      },
    });
    return rows.map(({ elements }) => toTravelTime(elements[0]));
  }

  return {
    async findRoute({ origin, destination, departureAt }, signal) {
      const { route } = await routerClient.requestJson('v2/route', routerResponseSchema, {
        signal,
        searchParams: {
          apikey: router.apiKey,
          waypoints: formatPoints([origin, destination]),
          mode: 'driving',
          departure_time: getDepartureTime(departureAt, clock.getTime()),
        },
      });
      const [leg] = route.legs;
      return leg?.status === 'OK' && leg.steps.length > 0 ? toRoute(leg.steps) : null;
    },

    async getTravelTimes(origins, destination, signal) {
      const travelTimeChunks = await Promise.all(
        chunk(origins, MAX_MATRIX_CELL_COUNT).map((originChunk) =>
          requestMatrix(originChunk, destination, signal),
        ),
      );
      return travelTimeChunks.flat();
    },
  };
}
