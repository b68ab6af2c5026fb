import { randomBytes } from 'node:crypto';
import { noop } from 'es-toolkit';
import pg from 'pg';
import { connectClient } from '../src/database/connect-client.ts';
import { createDatabase, createPool } from '../src/database/database.ts';
import { migrateDatabase } from '../src/database/migrate-database.ts';
import {
  importStarterData,
  importStarterDataIfEmpty,
} from '../src/modules/operator/import-starter-data.ts';
import { deleteAllRows } from './delete-all-rows.ts';

export const DEVELOPMENT_DATABASE_URL =
  process.env.DATABASE_URL ?? 'postgres://postgres:postgres@localhost:5432/mobility';

function replaceDatabaseName(databaseUrl: string, name: string): string {
  const url = URL.parse(databaseUrl);
  if (url) {
    url.pathname = name;
  }
  return url?.href ?? databaseUrl;
}

async function runAdminQuery(databaseUrl: string, statement: string, values: string[] = []) {
  const client = await connectClient(replaceDatabaseName(databaseUrl, 'postgres'));
  try {
    return (await client.query<{ datname: string }>(statement, values)).rows;
  } finally {
    await client.end();
  }
}

/** Returns whether it created the database. */
export async function createDatabaseIfAbsent(databaseUrl: string): Promise<boolean> {
  const name = decodeURIComponent(URL.parse(databaseUrl)?.pathname.slice(1) ?? '');
  const databases = await runAdminQuery(
    databaseUrl,
    'SELECT datname FROM pg_database WHERE datname = $1',
    [name],
  );
  if (databases.length > 0) {
    return false;
  }
  await runAdminQuery(
    databaseUrl,
    `CREATE DATABASE ${pg.escapeIdentifier(name)} TEMPLATE template0 ENCODING 'UTF8'`,
  );
  return true;
}

/** Creates, migrates and seeds the development database as needed, and returns its URL. */
export async function prepareDevelopmentDatabase(): Promise<string> {
  await createDatabaseIfAbsent(DEVELOPMENT_DATABASE_URL);
  await migrateDatabase(DEVELOPMENT_DATABASE_URL);

  await using db = createDatabase(createPool(DEVELOPMENT_DATABASE_URL, noop));
  await importStarterDataIfEmpty(db);
  // Simulated drivers sign in at every start, so restarts would exhaust their code limits.
  await db.deleteFrom('rateLimits').execute();
  await db.deleteFrom('signInCodes').execute();
  return DEVELOPMENT_DATABASE_URL;
}

/**
 * Names the temporary databases of one test run, for this process and its children. Returns a
 * function that drops them.
 */
export async function startTestRun(): Promise<() => Promise<void>> {
  const prefix = `mobility_test_${randomBytes(4).toString('hex')}`;
  const listDatabases = () =>
    runAdminQuery(
      DEVELOPMENT_DATABASE_URL,
      'SELECT datname FROM pg_database WHERE starts_with(datname, $1)',
      [prefix],
    );
  // Fails before the first test if PostgreSQL is unreachable.
  await listDatabases();
  process.env.TEST_DATABASE_PREFIX = prefix;

  return async () => {
    for (const { datname } of await listDatabases()) {
      await runAdminQuery(
        DEVELOPMENT_DATABASE_URL,
        `DROP DATABASE ${pg.escapeIdentifier(datname)} WITH (FORCE)`,
      );
    }
  };
}

/** Returns the URL of a temporary database of this test run, without creating it. */
export function getTestDatabaseUrl(name: string): string {
  const prefix = process.env.TEST_DATABASE_PREFIX;
  if (!prefix) {
    throw new Error('TEST_DATABASE_PREFIX is not set; call startTestRun() first');
  }
  return replaceDatabaseName(DEVELOPMENT_DATABASE_URL, `${prefix}_${name}`);
}

/** Returns the URL of the temporary database `name`, reset to the starter data. */
export async function prepareTestDatabase(name: string): Promise<string> {
  const databaseUrl = getTestDatabaseUrl(name);
  if (await createDatabaseIfAbsent(databaseUrl)) {
    await migrateDatabase(databaseUrl);
  }

  await using db = createDatabase(createPool(databaseUrl, noop));
  await db.transaction().execute(async (transaction) => {
    await deleteAllRows(transaction);
    await importStarterData(transaction);
  });
  return databaseUrl;
}
