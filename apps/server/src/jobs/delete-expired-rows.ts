import { subDays } from 'date-fns/subDays';
import { subHours } from 'date-fns/subHours';
import type { ServerContext } from '../server-context.ts';

/** An expired estimate or code stays this long, so that its use is answered with the cause. */
const EXPIRED_RETENTION_HOURS = 1;
const TRACE_RETENTION_DAYS = 60;

export async function deleteExpiredRows({ db, clock }: ServerContext): Promise<void> {
  const now = clock.getTime();
  for (const table of ['idempotencyKeys', 'rateLimits', 'sessions'] as const) {
    await db.deleteFrom(table).where('expiresAt', '<=', now).execute();
  }
  for (const table of ['estimates', 'signInCodes'] as const) {
    await db
      .deleteFrom(table)
      .where('expiresAt', '<=', subHours(now, EXPIRED_RETENTION_HOURS))
      .execute();
  }
  await db
    .deleteFrom('tripFixes')
    .where('recordedAt', '<', subDays(now, TRACE_RETENTION_DAYS))
    .execute();
}
