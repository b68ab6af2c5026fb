import type { Router } from '@koa/router';
import { sql } from 'kysely';
import type { ServerContext } from '../server-context.ts';
import { requireToken } from './authentication.ts';
import type { Metrics } from './metrics.ts';

export function registerStatusRoutes(
  router: Router,
  context: ServerContext,
  { registry }: Metrics,
): void {
  router.get('/health', async (ctx) => {
    await sql`SELECT 1`.execute(context.db);
    ctx.body = { status: 'ok' };
  });

  router.get('/metrics', requireToken(context.config.metricsToken), async (ctx) => {
    ctx.set('Content-Type', registry.contentType);
    ctx.body = await registry.metrics();
  });
}
