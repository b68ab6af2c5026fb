import type { Router } from '@koa/router';
import type { ServerContext } from '../../../server-context.ts';
import { checkInvariants, type InvariantViolation } from './check-invariants.ts';
import { createInvariantQueries } from './invariant-queries.ts';

export interface InvariantReport {
  invariants: string[];
  violations: InvariantViolation[];
}

export function registerInvariantRoute(router: Router, { db, clock }: ServerContext): void {
  router.get('/invariants', async (ctx) => {
    const now = clock.getTime();
    ctx.body = {
      invariants: Object.keys(createInvariantQueries(now)),
      violations: await checkInvariants(db, now),
    } satisfies InvariantReport;
  });
}
