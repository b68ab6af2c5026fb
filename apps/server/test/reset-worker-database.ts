import { noop } from 'es-toolkit';
import { sql } from 'kysely';
import { createDatabase, createPool, type Database } from '../src/database/database.ts';
import { getTestDatabaseUrl, prepareTestDatabase } from './databases.ts';
import { deleteAllRows } from './delete-all-rows.ts';

const DATABASE_NAME = `worker_${process.pid}`;
const STARTER_TABLES = [
  'cities',
  'place_words',
  'places',
  'service_types',
  'tariffs',
  'zone_polygons',
  'zones',
];

/** Stays connected until the test run drops the database. */
let workerDatabase: Database | undefined;
let starterDataHash: string | undefined;

async function hashStarterTables(db: Database): Promise<string | undefined> {
  const rowArrays = STARTER_TABLES.map(
    (table) => sql`ARRAY(SELECT stored_row FROM ${sql.id(table)} AS stored_row)`,
  );
  const { rows } = await sql<{ hash: string }>`
    SELECT md5(concat(${sql.join(rowArrays)})) AS hash
  `.execute(db);
  return rows[0]?.hash;
}

/**
 * Resets the database of this worker process to the starter data, and returns its URL. The import
 * is slow, so it is repeated only after a test has changed one of `STARTER_TABLES`.
 */
export async function resetWorkerDatabase(): Promise<string> {
  const databaseUrl = getTestDatabaseUrl(DATABASE_NAME);
  workerDatabase ??= createDatabase(createPool(databaseUrl, noop));

  if (starterDataHash && starterDataHash === (await hashStarterTables(workerDatabase))) {
    await deleteAllRows(workerDatabase, STARTER_TABLES);
  } else {
    await prepareTestDatabase(DATABASE_NAME);
    starterDataHash = await hashStarterTables(workerDatabase);
  }
  return databaseUrl;
}
