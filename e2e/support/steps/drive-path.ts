import {
  calculateDistanceMeters,
  calculatePathMeters,
  type Coordinates,
  getRoutePoints,
  interpolateCoordinates,
  MAX_FIXES_PER_REPORT,
  MINUTE_MS,
  type OrderRoutes,
} from '@mobility/domain';
import type { TestServer, UserClient } from '@mobility/server/test';
import { chunk, range } from 'es-toolkit';

const FIX_COUNT = 400;

export async function getTripPoints(client: UserClient, orderId: string) {
  const { tripRoute } = await client.get<OrderRoutes>(`/orders/${orderId}/route`);
  return tripRoute ? getRoutePoints(tripRoute) : [];
}

/** Advances the clock by `minutes`, and reports a trace along `path` for that period. */
export async function drivePath(
  server: TestServer,
  driver: UserClient,
  { path, minutes }: { path: Coordinates[]; minutes: number },
) {
  const spacingMeters = calculatePathMeters(path) / FIX_COUNT;
  const points = path.flatMap((from, index) => {
    const to = path[index + 1] ?? from;
    const stepCount = Math.max(1, Math.round(calculateDistanceMeters(from, to) / spacingMeters));
    return range(stepCount).map((step) => interpolateCoordinates(from, to, step / stepCount));
  });
  const startMs = server.clock.getTime().getTime();
  const intervalMs = (minutes * MINUTE_MS) / (points.length - 1);
  const fixes = points.map((point, index) => ({
    ...point,
    recordedAt: new Date(startMs + index * intervalMs).toISOString(),
  }));
  server.clock.advanceTime({ minutes });
  for (const locations of chunk(fixes, MAX_FIXES_PER_REPORT)) {
    await driver.reportLocations(locations);
  }
}
