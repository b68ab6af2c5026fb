import type { Wallet } from '@mobility/domain';
import { sql } from 'kysely';
import type { Database } from '../../database/database.ts';

export function getWallet(db: Database, userId: string): Promise<Wallet> {
  const unattachedFeeAmount = sql<number>`(
    SELECT coalesce(sum(amount), 0)
    FROM outstanding_fees
    WHERE phone_hash = users.phone_hash AND collecting_order_id IS NULL
  )`;
  return db
    .selectFrom('users')
    .select(['bonusBalance', unattachedFeeAmount.as('outstandingFeeAmount')])
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
}
