import type { Router } from '@koa/router';
import { createSinglePage } from '../../../database/pagination.ts';
import { runIdempotentWrite } from '../../../http/idempotency.ts';
import type { ServerContext } from '../../../server-context.ts';
import { getCatalog } from '../../catalog/catalog-queries.ts';
import { validateInput } from '../validate-input.ts';
import {
  catalogIdSchema,
  citySchema,
  serviceTypeSchema,
  surgeRequestSchema,
  tariffChangesSchema,
  tariffKeySchema,
} from './catalog-schemas.ts';
import { deleteCity, setCity } from './cities.ts';
import { deleteServiceType, setServiceType } from './service-types.ts';
import { setSurge, setTariff } from './tariffs.ts';

export function registerOperatorCatalogRoutes(router: Router, context: ServerContext): void {
  router.get('/catalog', async (ctx) => {
    ctx.body = await getCatalog(context.db);
  });

  router.patch('/tariffs/:service/:variant', async (ctx) => {
    const key = validateInput(ctx.params, tariffKeySchema);
    const changes = validateInput(ctx.request.body, tariffChangesSchema);
    ctx.body = await runIdempotentWrite(context, ctx, (unit) => setTariff(unit, key, changes));
  });

  router.put('/surge', async (ctx) => {
    const request = validateInput(ctx.request.body, surgeRequestSchema);
    ctx.body = await runIdempotentWrite(context, ctx, async (unit) =>
      createSinglePage(await setSurge(unit, request)),
    );
  });

  router.put('/service-types/:id', async (ctx) => {
    const id = validateInput(ctx.params.id, catalogIdSchema);
    const fields = validateInput(ctx.request.body, serviceTypeSchema);
    ctx.body = await runIdempotentWrite(context, ctx, (unit) =>
      setServiceType(unit, { id, ...fields }),
    );
  });

  router.delete('/service-types/:id', async (ctx) => {
    const id = validateInput(ctx.params.id, catalogIdSchema);
    ctx.body = await runIdempotentWrite(context, ctx, (unit) => deleteServiceType(unit, id));
  });

  router.put('/cities/:id', async (ctx) => {
    const id = validateInput(ctx.params.id, catalogIdSchema);
    const fields = validateInput(ctx.request.body, citySchema);
    ctx.body = await runIdempotentWrite(context, ctx, (unit) => setCity(unit, { id, ...fields }));
  });

  router.delete('/cities/:id', async (ctx) => {
    const id = validateInput(ctx.params.id, catalogIdSchema);
    ctx.body = await runIdempotentWrite(context, ctx, (unit) => deleteCity(unit, id));
  });
}
