import type { Router } from '@koa/router';
import type { ServerContext } from '../../../server-context.ts';
import { runInTransaction } from '../../../unit-of-work.ts';
import { createInvariantReport } from './check-invariants.ts';

export function registerInvariantRoute(router: Router, context: ServerContext): void {
  router.get('/invariants', async (ctx) => {
    ctx.body = await runInTransaction(context, createInvariantReport);
  });
}
