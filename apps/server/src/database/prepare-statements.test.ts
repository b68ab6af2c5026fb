import { sql } from 'kysely';
import { describe, expect, it } from 'vitest';
import { createTestServer } from '../../test/create-test-server.ts';
import { isTransientDatabaseError } from './database-errors.ts';
import type { Database } from './database.ts';

const SELECT_SAMPLE = sql`SELECT * FROM samples WHERE id = ${1}`;

/** Runs `work` on one connection that has executed `SELECT_SAMPLE` once. */
async function runWithPreparedStatement<Result>(work: (db: Database) => Promise<Result>) {
  const server = await createTestServer();
  return server.context.db.connection().execute(async (db) => {
    await sql`CREATE TEMPORARY TABLE samples AS SELECT 1 AS id`.execute(db);
    await SELECT_SAMPLE.execute(db);
    return work(db);
  });
}

function addColumn(db: Database) {
  return sql`ALTER TABLE samples ADD COLUMN name text`.execute(db);
}

describe('prepareStatements', () => {
  it('prepares a repeated statement once per connection', async () => {
    const { rows } = await runWithPreparedStatement(async (db) => {
      await SELECT_SAMPLE.execute(db);
      return sql`SELECT statement FROM pg_prepared_statements WHERE statement ~ 'samples'`.execute(
        db,
      );
    });

    expect(rows).toEqual([{ statement: 'SELECT * FROM samples WHERE id = $1' }]);
  });

  it('fails with a transient error when a migration changes the result columns', async () => {
    const result = runWithPreparedStatement(async (db) => {
      await addColumn(db);
      return SELECT_SAMPLE.execute(db);
    });

    await expect(result).rejects.toSatisfy(isTransientDatabaseError);
  });

  it('returns the new columns when that statement is retried', async () => {
    const { rows } = await runWithPreparedStatement(async (db) => {
      await addColumn(db);
      return SELECT_SAMPLE.execute(db).catch(() => SELECT_SAMPLE.execute(db));
    });

    expect(rows).toEqual([{ id: 1, name: null }]);
  });
});
