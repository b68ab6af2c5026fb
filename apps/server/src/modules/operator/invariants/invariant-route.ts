import type { Router } from '@koa/router';
import { sql } from 'kysely';
import type { ServerContext } from '../../../server-context.ts';
import { runInTransaction, type UnitOfWork } from '../../../unit-of-work.ts';
import { checkInvariants, type InvariantViolation } from './check-invariants.ts';
import { createInvariantQueries } from './invariant-queries.ts';

export interface InvariantReport {
  invariants: string[];
  violations: InvariantViolation[];
}

async function createInvariantReport({ db, now }: UnitOfWork): Promise<InvariantReport> {
  // The queries scan whole tables, which can exceed the pool's statement timeout.
  await sql`SET LOCAL statement_timeout = '60s'`.execute(db);
  return {
    invariants: Object.keys(createInvariantQueries(now)),
    violations: await checkInvariants(db, now),
  };
}

export function registerInvariantRoute(router: Router, context: ServerContext): void {
  router.get('/invariants', async (ctx) => {
    ctx.body = await runInTransaction(context, createInvariantReport);
  });
}
