import { sumBy } from 'es-toolkit';
import type { Database } from '../../database/database.ts';

/** Attaches the phone number's unattached fees to `orderId` and returns their total. */
export async function attachOutstandingFees(
  db: Database,
  phoneHash: string,
  orderId: string,
): Promise<number> {
  const fees = await db
    .updateTable('outstandingFees')
    .set({ collectingOrderId: orderId })
    .where('phoneHash', '=', phoneHash)
    .where('collectingOrderId', 'is', null)
    .returning('amount')
    .execute();
  return sumBy(fees, (fee) => fee.amount);
}

/** Makes the fees of an order that collected nothing available to the next booking. */
export async function releaseOutstandingFees(db: Database, orderId: string): Promise<void> {
  await db
    .updateTable('outstandingFees')
    .set({ collectingOrderId: null })
    .where('collectingOrderId', '=', orderId)
    .execute();
}
