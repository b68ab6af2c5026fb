import { sql } from 'kysely';
import type { Database } from '../../../database/database.ts';
import { createInvariantQueries } from './invariant-queries.ts';

const MAX_VIOLATIONS_PER_INVARIANT = 100;

export interface InvariantViolation {
  invariant: string;
  /** A user id or an order id. */
  subjectId: string;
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
