import { isOpenState } from '@mobility/domain';
import { sumBy } from 'es-toolkit';
import type { OrderRow } from '../../../database/tables/order-tables.ts';
import type { UnitOfWork } from '../../../unit-of-work.ts';
import { publishResourceChange } from '../../notifications/publish-resource-change.ts';
import { cancelOrder } from '../../orders/cancel-order.ts';
import { lockOrder, updateOrder } from '../../orders/order-rows.ts';
import { lockUser } from '../../users/user-queries.ts';
import { addBonusTransaction } from '../../wallet/bonus-ledger.ts';
import { addLedgerEntry } from '../../wallet/driver-ledger.ts';
import { releaseOutstandingFees } from '../../wallet/outstanding-fees.ts';
import { addAuditEntry } from '../audit/audit-log.ts';
import { waiveCancelFee } from './waive-cancel-fee.ts';

/** The amounts are the changes that this request made. */
export interface VoidResult {
  orderId: string;
  wasAlreadyVoided: boolean;
  bonusAdjustment: number;
  ledgerReversal: number;
  waivedFeeAmount: number;
}

/** A reward that was spent is reclaimed only down to a zero balance. A deleted account is skipped. */
async function reverseBonusTransactions(
  unit: UnitOfWork,
  orderId: string,
  userId: string,
  feeRefundAmount: number,
): Promise<number> {
  const user = await lockUser(unit.db, userId);
  if (user.deletedAt) {
    return 0;
  }
  const transactions = await unit.db
    .selectFrom('bonusTransactions')
    .select('amount')
    .where((eb) => eb.and({ orderId, userId }))
    .execute();
  const fullAmount = feeRefundAmount - sumBy(transactions, (transaction) => transaction.amount);
  const amount = Math.max(fullAmount, -user.bonusBalance);
  await addBonusTransaction(unit, { userId, orderId, amount, reason: 'adjustment' });
  return amount;
}

async function reverseLedgerEntries(
  unit: UnitOfWork,
  { id: orderId, driverId }: OrderRow,
): Promise<number> {
  if (!driverId) {
    return 0;
  }
  const entries = await unit.db
    .selectFrom('driverLedgerEntries')
    .select('amount')
    .where('orderId', '=', orderId)
    .execute();
  const amount = -sumBy(entries, (entry) => entry.amount);
  await addLedgerEntry(unit, { driverId, orderId, amount, reason: 'reversal' });
  return amount;
}

/** Outstanding fees and cash earnings change without a new entry that would publish them. */
function publishBalanceChanges(unit: UnitOfWork, { customerId, driverId }: OrderRow): void {
  publishResourceChange(unit, customerId, 'wallet');
  if (driverId) {
    publishResourceChange(unit, driverId, 'earnings');
  }
}

/** Cancels the order if it is open, and reverses its amounts. A second call changes nothing. */
export async function voidOrder(
  unit: UnitOfWork,
  orderId: string,
  reason?: string,
): Promise<VoidResult> {
  const order = await lockOrder(unit.db, orderId);
  if (order.voidedAt) {
    return {
      orderId,
      wasAlreadyVoided: true,
      bonusAdjustment: 0,
      ledgerReversal: 0,
      waivedFeeAmount: 0,
    };
  }
  if (isOpenState(order.state)) {
    // A booking holds the customer while a unique index waits for this order's update.
    await lockUser(unit.db, order.customerId);
    await cancelOrder(unit, order, 'operator', 0);
  }

  const { waivedAmount, refundAmount, payerId } = await waiveCancelFee(unit, order);
  const amounts = {
    bonusAdjustment: await reverseBonusTransactions(unit, orderId, payerId, refundAmount),
    ledgerReversal: await reverseLedgerEntries(unit, order),
    waivedFeeAmount: waivedAmount,
  };
  await releaseOutstandingFees(unit, order);
  await updateOrder(unit, order, { voidedAt: unit.now });
  await addAuditEntry(unit, 'voidOrder', orderId, {
    previousState: order.state,
    ...amounts,
    reason,
  });
  publishBalanceChanges(unit, order);
  return { orderId, wasAlreadyVoided: false, ...amounts };
}
