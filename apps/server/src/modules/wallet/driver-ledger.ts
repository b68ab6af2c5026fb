import type { LedgerEntry, LedgerReason, Page } from '@mobility/domain';
import type { Database } from '../../database/database.ts';
import { createPage, type PageRequest, presentLogEntry } from '../../database/pagination.ts';
import type { UnitOfWork } from '../../unit-of-work.ts';
import { selectOrderReference } from './order-reference.ts';
import { publishResourceChange } from './publish-resource-change.ts';

interface NewLedgerEntry {
  driverId: string;
  amount: number;
  reason: LedgerReason;
  orderId?: string;
}

export async function addLedgerEntry(unit: UnitOfWork, entry: NewLedgerEntry): Promise<void> {
  if (entry.amount === 0) {
    return;
  }
  await unit.db
    .insertInto('driverLedgerEntries')
    .values({ ...entry, createdAt: unit.now })
    .execute();
  publishResourceChange(unit, entry.driverId, 'earnings');
}

export async function getOwedAmount(db: Database, driverId: string): Promise<number> {
  const { total } = await db
    .selectFrom('driverLedgerEntries')
    .select((eb) => eb.fn.sum<number | null>('amount').as('total'))
    .where('driverId', '=', driverId)
    .executeTakeFirstOrThrow();
  return total ?? 0;
}

export async function listLedgerEntries(
  db: Database,
  driverId: string,
  page: PageRequest,
): Promise<Page<LedgerEntry>> {
  const rows = await db
    .selectFrom('driverLedgerEntries')
    .select(['sequence', 'amount', 'reason', 'orderId', 'createdAt', selectOrderReference()])
    .where('driverId', '=', driverId)
    .where('sequence', '<', page.cursor)
    .orderBy('sequence', 'desc')
    .limit(page.limit + 1)
    .execute();
  return createPage(rows, page, presentLogEntry);
}
