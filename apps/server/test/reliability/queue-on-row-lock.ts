import { sql } from 'kysely';
import { vi } from 'vitest';
import type { TestServer } from '../index.ts';
import { getOutcome } from './get-outcome.ts';

const WAIT_OPTIONS = { timeout: 7000, interval: 5 };

interface RowLock {
  table: 'orders' | 'users';
  id: string;
  beforeRelease?: () => Promise<void>;
}

async function countBlockedQueries(server: TestServer) {
  const { rows } = await sql`
    SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'
  `.execute(server.context.db);
  return rows.length;
}

/**
 * Holds a row lock until each request in turn waits for it, so that their transactions always
 * overlap. Resolves to their outcomes.
 */
export async function queueOnRowLock(
  server: TestServer,
  { table, id, beforeRelease }: RowLock,
  requestSenders: (() => Promise<unknown>)[],
) {
  const outcomes: Promise<string>[] = [];
  await server.context.db.transaction().execute(async (db) => {
    await db.selectFrom(table).select('id').where('id', '=', id).forNoKeyUpdate().execute();
    for (const sendRequest of requestSenders) {
      outcomes.push(getOutcome(sendRequest()));
      await vi.waitUntil(
        async () => (await countBlockedQueries(server)) >= outcomes.length,
        WAIT_OPTIONS,
      );
    }
    await beforeRelease?.();
  });
  return Promise.all(outcomes);
}
