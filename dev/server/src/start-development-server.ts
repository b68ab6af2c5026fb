import cors from '@koa/cors';
import { Router } from '@koa/router';
import { SERVER_TIME_HEADER } from '@mobility/domain';
import {
  type AdjustableClock,
  type ServerOverrides,
  startServer,
  type TestServer,
} from '@mobility/server/test';
import type { Middleware } from 'koa';
import { createCityGeocodingProvider } from './city/city-geocoding-provider.ts';
import { registerCityRoutes } from './city/city-routes.ts';
import { createCityRoutingProvider } from './city/city-routing-provider.ts';
import type { City } from './city/load-city.ts';
import { registerDevelopmentRoutes } from './development-routes.ts';

const PREFLIGHT_CACHE_SECONDS = 3600;

/** Open apps would otherwise learn of a clock change only with their next request or heartbeat. */
async function broadcastServerTime({ context, clock }: TestServer): Promise<void> {
  const sessions = await context.db.selectFrom('sessions').select('userId').distinct().execute();
  const event = { type: 'heartbeat', serverTime: clock.getTime().toISOString() } as const;
  context.eventBus.publish(sessions.map(({ userId }) => ({ kind: 'event', userId, event })));
}

/** Starts the real server with the city's providers, recording senders and the `/dev` routes. */
export async function startDevelopmentServer(
  databaseUrl: string,
  city: City,
  overrides: ServerOverrides & { clock: AdjustableClock },
): Promise<TestServer> {
  const router = new Router();
  const apiServer = await startServer(databaseUrl, {
    routingProvider: createCityRoutingProvider(city, overrides.clock),
    geocodingProvider: createCityGeocodingProvider(city),
    // The browser preview has another origin than the server.
    middleware: [
      cors({ exposeHeaders: SERVER_TIME_HEADER, maxAge: PREFLIGHT_CACHE_SECONDS }),
      router.routes() as Middleware,
    ],
    ...overrides,
  });
  const server: TestServer = {
    ...apiServer,
    async advanceTime(duration) {
      await apiServer.advanceTime(duration);
      await broadcastServerTime(apiServer);
    },
  };
  registerCityRoutes(router, city, overrides.clock);
  registerDevelopmentRoutes(router, server);
  return server;
}
