import { noop } from 'es-toolkit';
import { sql } from 'kysely';
import { describe, expect, it } from 'vitest';
import { createDatabaseIfAbsent, getTestDatabaseUrl } from '../../test/databases.ts';
import { createDatabase, createPool, type Database } from './database.ts';
import { createMigrator, migrateDatabase } from './migrate-database.ts';

const FIRST_RELEASE_MIGRATION = '007-communication.sql';

/** Plain SQL, because the factories and the table types follow the latest schema. */
const INSERT_FIRST_RELEASE_ROWS = `
  INSERT INTO phone_records (phone_hash) VALUES ('hash');
  INSERT INTO users (phone, phone_hash, name, bonus_balance, created_at)
  VALUES ('99112233', 'hash', 'Saraa', 10000, now());
  INSERT INTO orders (
    state, customer_id, estimate_id, selection, booking_details, note, distance_km, duration_min,
    tariff, payment, estimate_min, estimate_max, deposit, required_capability, created_at, ended_at
  )
  SELECT
    'cancelled', id, gen_random_uuid(), '{"service": "taxi"}', '{}', '', 4, 20,
    '{}', 'cash', 9000, 11000, 0, 'standard', now(), now()
  FROM users;
  INSERT INTO support_requests (order_id, user_id, topic, message, created_at)
  SELECT id, customer_id, 'lostItem', 'I left my gloves', now() FROM orders;
`;

function readRows(db: Database) {
  const tables = ['users', 'orders', 'supportRequests'] as const;
  return Promise.all(
    tables.map((table) => db.selectFrom(table).selectAll().executeTakeFirstOrThrow()),
  );
}

describe('migrateDatabase', () => {
  it('keeps the rows of a database from the first release', async () => {
    const databaseUrl = getTestDatabaseUrl('first_release');
    await createDatabaseIfAbsent(databaseUrl);
    await using db = createDatabase(createPool(databaseUrl, noop));
    await createMigrator(db).migrateTo(FIRST_RELEASE_MIGRATION);
    await sql.raw(INSERT_FIRST_RELEASE_ROWS).execute(db);
    const expectedRows = await readRows(db);

    await migrateDatabase(databaseUrl);

    expect(await readRows(db)).toMatchObject(expectedRows);
  });
});
