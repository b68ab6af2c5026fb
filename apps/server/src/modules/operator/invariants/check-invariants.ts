import { sql } from 'kysely';
import type { Database } from '../../../database/database.ts';
import type { UnitOfWork } from '../../../unit-of-work.ts';
import { createInvariantQueries } from './invariant-queries.ts';

const MAX_VIOLATIONS_PER_INVARIANT = 100;

export interface InvariantViolation {
  invariant: string;
  /** A user id or an order id. */
  subjectId: string;
}

export interface InvariantReport {
  invariants: string[];
  violations: InvariantViolation[];
}

/** Returns an empty array if every invariant holds. */
export async function checkInvariants(db: Database, now: Date): Promise<InvariantViolation[]> {
  const violations: InvariantViolation[] = [];
  for (const [invariant, query] of Object.entries(createInvariantQueries(now))) {
    // MATERIALIZED keeps the limit from selecting a plan that expects an early match.
    const { rows } = await sql<{ id: string }>`
      WITH violations (id) AS MATERIALIZED (${query})
      SELECT DISTINCT id FROM violations ORDER BY id LIMIT ${MAX_VIOLATIONS_PER_INVARIANT}
    `.execute(db);
    violations.push(...rows.map(({ id }) => ({ invariant, subjectId: id })));
  }
  return violations;
}

export async function createInvariantReport({ db, now }: UnitOfWork): Promise<InvariantReport> {
  // The queries scan whole tables, which can exceed the pool's statement timeout.
  await sql`SET LOCAL statement_timeout = '60s'`.execute(db);
  return {
    invariants: Object.keys(createInvariantQueries(now)),
    violations: await checkInvariants(db, now),
  };
}
