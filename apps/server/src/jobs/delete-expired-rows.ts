import { subDays } from 'date-fns/subDays';
import { subHours } from 'date-fns/subHours';
import { sql } from 'kysely';
import type { Database, Tables } from '../database/database.ts';
import type { ServerContext } from '../server-context.ts';

/** An expired estimate or code stays this long, so that its use is rejected with the cause. */
const EXPIRED_RETENTION_HOURS = 1;
const TRACE_RETENTION_DAYS = 60;

/** One statement for a large backlog would exceed the statement timeout at every run. */
const BATCH_SIZE = 5000;

async function deleteRowsUntil(
  db: Database,
  table: keyof Tables,
  timeColumn: 'expiresAt' | 'recordedAt',
  cutoff: Date,
): Promise<void> {
  // MATERIALIZED keeps the limit from selecting a plan that expects an early match.
  const batchStatement = sql`
    WITH expired_rows AS MATERIALIZED (
      SELECT ctid FROM ${sql.table(table)} WHERE ${sql.ref(timeColumn)} <= ${cutoff}
      FOR UPDATE SKIP LOCKED
    )
    DELETE FROM ${sql.table(table)}
    WHERE ctid = ANY(ARRAY(SELECT ctid FROM expired_rows LIMIT ${BATCH_SIZE}))
  `;
  let deletedRowCount: number;
  do {
    deletedRowCount = Number((await batchStatement.execute(db)).numAffectedRows);
  } while (deletedRowCount === BATCH_SIZE);
}

export async function deleteExpiredRows({ db, clock }: ServerContext): Promise<void> {
  const now = clock.getTime();
  for (const table of ['idempotencyKeys', 'rateLimits', 'sessions'] as const) {
    await deleteRowsUntil(db, table, 'expiresAt', now);
  }
  for (const table of ['estimates', 'signInCodes'] as const) {
    await deleteRowsUntil(db, table, 'expiresAt', subHours(now, EXPIRED_RETENTION_HOURS));
  }
  await deleteRowsUntil(db, 'tripFixes', 'recordedAt', subDays(now, TRACE_RETENTION_DAYS));
}
