import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import { prepareStatements } from './prepare-statements.ts';
import type { AccountTables } from './tables/account-tables.ts';
import type { CatalogTables } from './tables/catalog-tables.ts';
import type { CommunicationTables } from './tables/communication-tables.ts';
import type { InfrastructureTables } from './tables/infrastructure-tables.ts';
import type { LedgerTables } from './tables/ledger-tables.ts';
import type { OrderTables } from './tables/order-tables.ts';
import type { PlaceTables } from './tables/place-tables.ts';

const POOL_SIZE = 10;
const CONNECTION_TIMEOUT_MS = 5000;
const STATEMENT_TIMEOUT_MS = 8000;
const IDLE_IN_TRANSACTION_TIMEOUT_MS = 10_000;

export type Tables = AccountTables &
  CatalogTables &
  CommunicationTables &
  InfrastructureTables &
  LedgerTables &
  OrderTables &
  PlaceTables;

/** The connection pool or a transaction. */
export type Database = Kysely<Tables>;

// Amounts and sequence numbers are bigint columns whose values stay far below 2^53.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);
pg.types.setTypeParser(pg.types.builtins.NUMERIC, Number);

/** `onError` receives connection failures. The pool replaces the connection by itself. */
export function createPool(databaseUrl: string, onError: (error: Error) => void): pg.Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: POOL_SIZE,
    // Idle connections stay open, and so keep their prepared statements.
    min: POOL_SIZE,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    statement_timeout: STATEMENT_TIMEOUT_MS,
    idle_in_transaction_session_timeout: IDLE_IN_TRANSACTION_TIMEOUT_MS,
  });
  pool.on('error', onError);
  // A checked-out client emits its own 'error' event, which would otherwise end the process.
  pool.on('connect', (client) => client.on('error', onError));
  return pool;
}

export function createDatabase(pool: pg.Pool): Database {
  return new Kysely<Tables>({
    dialect: new PostgresDialect({ pool: prepareStatements(pool) }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
}
