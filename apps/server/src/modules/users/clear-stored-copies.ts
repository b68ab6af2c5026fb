import { sql } from 'kysely';
import type { Database } from '../../database/database.ts';
import { OPERATOR_CALLER_ID } from '../../http/idempotency.ts';
import { listPartyIds, type UserOrder } from './user-orders.ts';

/**
 * Clears other callers' stored responses that hold the user's data or a deleted message. The keys
 * stay, so a repeated request answers 204 and is not applied again.
 */
export async function clearStoredResponses(
  db: Database,
  userId: string,
  orders: UserOrder[],
  messageIds: string[],
): Promise<void> {
  // The first condition also covers drivers who released a claim, which no order records.
  await sql`
    UPDATE idempotency_keys SET response = NULL
    WHERE response ->> 'customerId' = ${userId}
      OR (
        caller_id = ANY(${[...listPartyIds(orders), OPERATOR_CALLER_ID]})
        AND (strpos(response::text, ${userId}) > 0 OR response ->> 'id' = ANY(${messageIds}))
      )
  `.execute(db);
}

/** Removes the operator's free text about the user and their orders. Actions and amounts stay. */
export async function clearAuditText(
  db: Database,
  userId: string,
  orders: UserOrder[],
): Promise<void> {
  const subjectIds = [userId, ...orders.map((order) => order.id)];
  await db
    .updateTable('auditEntries')
    .set({ details: sql`details - 'reason'` })
    .where('subjectId', '=', sql<string>`ANY(${subjectIds})`)
    .execute();
}
