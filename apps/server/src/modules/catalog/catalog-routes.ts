import type { UserRouter } from '../../http/authentication.ts';
import type { ServerContext } from '../../server-context.ts';
import { getCatalog } from './catalog-queries.ts';

export function registerCatalogRoutes(router: UserRouter, { db }: ServerContext): void {
  router.get('/catalog', async (ctx) => {
    ctx.body = await getCatalog(db);
  });
}
