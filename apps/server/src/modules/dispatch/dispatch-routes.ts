import { createSinglePage } from '../../database/pagination.ts';
import type { UserRouter } from '../../http/authentication.ts';
import type { ServerContext } from '../../server-context.ts';
import { listDriverOffers } from './offer-queries.ts';

export function registerDispatchRoutes(router: UserRouter, { db, clock }: ServerContext): void {
  router.get('/driver/offers', async (ctx) => {
    ctx.body = createSinglePage(await listDriverOffers(db, ctx.state.userId, clock.getTime()));
  });
}
