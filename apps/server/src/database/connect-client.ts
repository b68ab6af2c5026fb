import pg from 'pg';
import { DatabaseConnectionError } from './database-errors.ts';

const CONNECTION_TIMEOUT_MS = 5000;

/** Opens a connection outside the pool. Rejects with a DatabaseConnectionError. */
export async function connectClient(databaseUrl: string): Promise<pg.Client> {
  try {
    const client = new pg.Client({
      connectionString: databaseUrl,
      connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
      keepAlive: true,
    });
    await client.connect();
    return client;
  } catch (error) {
    throw new DatabaseConnectionError(databaseUrl, error);
  }
}
