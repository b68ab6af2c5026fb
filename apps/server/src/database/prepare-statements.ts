import { randomUUID } from 'node:crypto';
import { memoize } from 'es-toolkit';
import type { PostgresPool, PostgresPoolClient } from 'kysely';
import type pg from 'pg';
import { isStaleStatementError } from './database-errors.ts';

/** A list yields one statement text per length, so this bounds the statements of a connection. */
const MAX_PREPARED_PARAMETER_COUNT = 40;

const getStatementName = memoize<(text: string) => string>(() => randomUUID());

async function executeStatement(
  client: pg.PoolClient,
  text: string,
  values: unknown[],
): Promise<pg.QueryResult> {
  // A text without parameters can hold several statements, which PostgreSQL cannot prepare.
  if (values.length === 0 || values.length > MAX_PREPARED_PARAMETER_COUNT) {
    return client.query(text, values);
  }
  try {
    return await client.query({ name: getStatementName(text), text, values });
  } catch (error) {
    if (isStaleStatementError(error)) {
      // New names make every connection prepare its statements again.
      getStatementName.cache.clear();
    }
    throw error;
  }
}

/**
 * Returns a view of `pool` that names each statement, so that a connection parses and plans it
 * once. Kysely sends unnamed statements, and planning one costs more than executing it.
 */
export function prepareStatements(pool: pg.Pool): PostgresPool {
  return {
    options: pool.options,
    end: () => pool.end(),
    async connect() {
      const client = await pool.connect();
      const query = (text: string, values: unknown[]): unknown =>
        executeStatement(client, text, values);
      return {
        // Kysely uses the other overload only with a cursor, and the dialect has none.
        query: query as PostgresPoolClient['query'],
        release: (shouldDestroy) => client.release(shouldDestroy),
      };
    },
  };
}
