import type { Router } from '@koa/router';
import { createSinglePage } from '../../../database/pagination.ts';
import { runIdempotentWrite } from '../../../http/idempotency.ts';
import { readRawBody } from '../../../http/read-raw-body.ts';
import type { ServerContext } from '../../../server-context.ts';
import { listZones } from '../../catalog/zones.ts';
import { importPlaces, importZones, initializeCatalog } from './import-catalog.ts';
import { parsePlaces } from './parse-places.ts';
import { parseZones } from './parse-zones.ts';

const MAX_IMPORT_BYTES = 5 * 1024 * 1024;

export function registerImportRoutes(router: Router, context: ServerContext): void {
  router.get('/zones', async (ctx) => {
    ctx.body = createSinglePage(await listZones(context.db));
  });

  router.put('/zones', async (ctx) => {
    const zones = parseZones(await readRawBody(ctx, MAX_IMPORT_BYTES));
    ctx.body = await runIdempotentWrite(context, ctx, (unit) => importZones(unit, zones));
  });

  router.put('/places', async (ctx) => {
    const places = await parsePlaces(await readRawBody(ctx, MAX_IMPORT_BYTES));
    ctx.body = await runIdempotentWrite(context, ctx, (unit) => importPlaces(unit, places));
  });

  router.post('/starter-data', async (ctx) => {
    ctx.body = await runIdempotentWrite(context, ctx, initializeCatalog);
  });
}
