import { difference } from 'es-toolkit';
import { sql } from 'kysely';
import type { Database } from '../src/database/database.ts';

async function listTables(db: Database): Promise<string[]> {
  const { rows } = await sql<{ name: string }>`
    SELECT tablename AS name FROM pg_tables
    WHERE schemaname = 'public' AND tablename NOT LIKE 'kysely%'
  `.execute(db);
  return rows.map(({ name }) => name);
}

/** Uses DELETE, which is several times faster than TRUNCATE on small tables. */
export async function deleteAllRows(db: Database, excludedTables: string[] = []): Promise<void> {
  const tables = difference(await listTables(db), excludedTables);
  // One statement, so that foreign keys are checked only after every table is empty.
  const deletions = tables.map(
    (table) => sql`${sql.id(`${table}_rows`)} AS (DELETE FROM ${sql.id(table)})`,
  );
  await sql`
    ALTER TABLE bonus_transactions DISABLE TRIGGER append_only;
    ALTER TABLE driver_ledger_entries DISABLE TRIGGER append_only;
    WITH ${sql.join(deletions)} SELECT;
    ALTER TABLE bonus_transactions ENABLE TRIGGER append_only;
    ALTER TABLE driver_ledger_entries ENABLE TRIGGER append_only;
  `.execute(db);
}
