import { sql } from 'kysely';
import type { Database } from '../../../database/database.ts';
import { createInvariantQueries } from './invariant-queries.ts';

const MAX_VIOLATIONS_PER_INVARIANT = 100;

/** The queries scan whole tables, which can exceed the statement timeout of a request. */
const STATEMENT_TIMEOUT_MS = 120_000;

export interface InvariantViolation {
  invariant: string;
  /** A user id or an order id. */
  subjectId: string;
}

/** Returns no violation if every invariant holds. `db` must not be a transaction. */
export function checkInvariants(db: Database, now: Date): Promise<InvariantViolation[]> {
  return db.transaction().execute(async (transaction) => {
    await sql`SET LOCAL statement_timeout = ${sql.lit(STATEMENT_TIMEOUT_MS)}`.execute(transaction);
    const violations: InvariantViolation[] = [];
    for (const [invariant, query] of Object.entries(createInvariantQueries(now))) {
      const { rows } = await sql<{ id: string }>`
        WITH violations (id) AS MATERIALIZED (${query})
        SELECT DISTINCT id FROM violations ORDER BY id LIMIT ${MAX_VIOLATIONS_PER_INVARIANT}
      `.execute(transaction);
      violations.push(...rows.map(({ id }) => ({ invariant, subjectId: id })));
    }
    return violations;
  });
}
