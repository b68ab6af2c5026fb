import type { BonusReason, BonusTransaction, Page } from '@mobility/domain';
import type { Database } from '../../database/database.ts';
import { type PageRequest, presentLogEntry, queryPage } from '../../database/pagination.ts';
import type { UnitOfWork } from '../../unit-of-work.ts';
import { publishResourceChange } from '../notifications/publish-resource-change.ts';
import { selectOrderReference } from './order-reference.ts';

interface NewBonusTransaction {
  userId: string;
  amount: number;
  reason: BonusReason;
  orderId?: string;
}

/** The only writer of `users.bonus_balance`, which therefore equals the sum of the transactions. */
export async function addBonusTransaction(
  unit: UnitOfWork,
  transaction: NewBonusTransaction,
): Promise<void> {
  const { userId, amount } = transaction;
  if (amount === 0) {
    return;
  }
  await unit.db
    .updateTable('users')
    .set((eb) => ({ bonusBalance: eb('bonusBalance', '+', amount) }))
    .where('id', '=', userId)
    .execute();
  await unit.db
    .insertInto('bonusTransactions')
    .values({ ...transaction, createdAt: unit.now })
    .execute();
  publishResourceChange(unit, userId, 'wallet');
}

export function listBonusTransactions(
  db: Database,
  userId: string,
  page: PageRequest,
): Promise<Page<BonusTransaction>> {
  const query = db
    .selectFrom('bonusTransactions')
    .selectAll()
    .select(selectOrderReference())
    .where('userId', '=', userId);
  return queryPage(query, page, presentLogEntry);
}
