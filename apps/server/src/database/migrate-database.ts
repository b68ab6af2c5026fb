import { readdir, readFile } from 'node:fs/promises';
import { sql } from 'kysely';
import { type Migration, Migrator } from 'kysely/migration';
import pg from 'pg';
import { connectClient } from './connect-client.ts';
import { createDatabase, type Database } from './database.ts';

const MIGRATION_DIRECTORY = new URL('migrations/', import.meta.url);

async function readMigrations(): Promise<Record<string, Migration>> {
  const migrations: Record<string, Migration> = {};
  for (const fileName of await readdir(MIGRATION_DIRECTORY)) {
    if (fileName.endsWith('.sql')) {
      const statements = await readFile(new URL(fileName, MIGRATION_DIRECTORY), 'utf8');
      migrations[fileName] = {
        async up(db) {
          await sql.raw(statements).execute(db);
        },
      };
    }
  }
  return migrations;
}

export function createMigrator(db: Database): Migrator {
  return new Migrator({ db, provider: { getMigrations: readMigrations } });
}

/**
 * Applies pending migrations in one transaction. An advisory lock serializes instances that start
 * together. Rejects with a DatabaseConnectionError if the database is unreachable.
 */
export async function migrateDatabase(databaseUrl: string): Promise<void> {
  const client = await connectClient(databaseUrl);
  await client.end();

  // A separate pool, because the request pool's statement timeout is too short for a migration.
  await using db = createDatabase(new pg.Pool({ connectionString: databaseUrl }));
  const { error } = await createMigrator(db).migrateToLatest();
  if (error) {
    throw new Error('Database migration failed', { cause: error });
  }
}
