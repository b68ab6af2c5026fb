import type { LedgerEntry, LedgerReason, Page } from '@mobility/domain';
import type { Database } from '../../database/database.ts';
import { type PageRequest, presentLogEntry, queryPage } from '../../database/pagination.ts';
import type { UnitOfWork } from '../../unit-of-work.ts';
import { publishResourceChange } from '../notifications/publish-resource-change.ts';
import { selectOrderReference } from './order-reference.ts';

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

export function listLedgerEntries(
  db: Database,
  driverId: string,
  page: PageRequest,
): Promise<Page<LedgerEntry>> {
  const query = db
    .selectFrom('driverLedgerEntries')
    .select(['sequence', 'amount', 'reason', 'orderId', 'createdAt', selectOrderReference()])
    .where('driverId', '=', driverId);
  return queryPage(query, page, presentLogEntry);
}
