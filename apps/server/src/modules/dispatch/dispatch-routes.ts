import { createSinglePage } from '../../database/pagination.ts';
import type { UserRouter } from '../../http/authentication.ts';
import { parseCoordinatesQuery, parseQuery } from '../../http/validation.ts';
import type { ServerContext } from '../../server-context.ts';
import { FleetCache } from './fleet-cache.ts';
import { getSupply } from './get-supply.ts';
import { jobQuerySchema, listJobs } from './list-jobs.ts';
import { listDriverOffers } from './offer-queries.ts';

export function registerDispatchRoutes(router: UserRouter, context: ServerContext): void {
  const { db, clock } = context;
  const fleetCache = new FleetCache(db);

  router.get('/driver/offers', async (ctx) => {
    ctx.body = createSinglePage(await listDriverOffers(db, ctx.state.userId, clock.getTime()));
  });

  router.get('/driver/jobs', async (ctx) => {
    ctx.body = await listJobs(db, ctx.state.userId, parseQuery(ctx, jobQuerySchema));
  });

  router.get('/supply', async (ctx) => {
    ctx.body = await getSupply(context, fleetCache, ctx.state.userId, parseCoordinatesQuery(ctx));
  });
}
