import { sumBy } from 'es-toolkit';
import type { UserRow } from '../../database/tables/account-tables.ts';
import type { OrderRow } from '../../database/tables/order-tables.ts';
import type { UnitOfWork } from '../../unit-of-work.ts';
import { publishResourceChange } from '../notifications/publish-resource-change.ts';

/** Attaches the phone number's unattached fees to `orderId` and returns their total. */
export async function attachOutstandingFees(
  unit: UnitOfWork,
  customer: UserRow,
  orderId: string,
): Promise<number> {
  const fees = await unit.db
    .updateTable('outstandingFees')
    .set({ collectingOrderId: orderId })
    .where('phoneHash', '=', customer.phoneHash)
    .where('collectingOrderId', 'is', null)
    .returning('amount')
    .execute();
  if (fees.length > 0) {
    publishResourceChange(unit, customer.id, 'wallet');
  }
  return sumBy(fees, (fee) => fee.amount);
}

/** Makes the fees of an order that collected nothing available to the next booking. */
export async function releaseOutstandingFees(unit: UnitOfWork, order: OrderRow): Promise<void> {
  const { numUpdatedRows } = await unit.db
    .updateTable('outstandingFees')
    .set({ collectingOrderId: null })
    .where('collectingOrderId', '=', order.id)
    .executeTakeFirst();
  if (numUpdatedRows > 0n) {
    publishResourceChange(unit, order.customerId, 'wallet');
  }
}
