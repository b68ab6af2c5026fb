import type { BonusReason, BonusTransaction, Page } from '@mobility/domain';
import type { Database } from '../../database/database.ts';
import { createPage, type PageRequest, presentLogEntry } from '../../database/pagination.ts';
import type { UnitOfWork } from '../../unit-of-work.ts';
import { selectOrderReference } from './order-reference.ts';
import { publishResourceChange } from './publish-resource-change.ts';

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

export async function listBonusTransactions(
  db: Database,
  userId: string,
  page: PageRequest,
): Promise<Page<BonusTransaction>> {
  const rows = await db
    .selectFrom('bonusTransactions')
    .selectAll()
    .select(selectOrderReference())
    .where('userId', '=', userId)
    .where('sequence', '<', page.cursor)
    .orderBy('sequence', 'desc')
    .limit(page.limit + 1)
    .execute();
  return createPage(rows, page, presentLogEntry);
}
