import { type FinalFare, splitPayment, type TripMeasurement } from '@mobility/domain';
import type { OrderRow } from '../../database/tables/order-tables.ts';
import type { UnitOfWork } from '../../unit-of-work.ts';
import { notifyCustomer } from '../notifications/order-notifications.ts';
import { publishResourceChange } from '../notifications/publish-resource-change.ts';
import { enqueueReceipt } from '../receipts/enqueue-receipt.ts';
import { lockUser } from '../users/user-queries.ts';
import { addBonusTransaction } from '../wallet/bonus-ledger.ts';
import { addLedgerEntry } from '../wallet/driver-ledger.ts';
import { updateOrder } from './order-rows.ts';

type Settlement = FinalFare & Partial<TripMeasurement> & { endedAt: Date };

/** Completes a locked, active order and writes all of its bonus and ledger entries. */
export async function settleOrder(
  unit: UnitOfWork,
  order: OrderRow,
  settlement: Settlement,
): Promise<OrderRow> {
  const { id: orderId, driverId } = order;
  if (!driverId) {
    throw new Error(`Cannot settle orderId=${orderId} in state=${order.state} without a driver`);
  }
  // Lock the customer so that two orders cannot spend the same balance.
  const customer = await lockUser(unit.db, order.customerId);
  const payment = splitPayment(order, settlement.finalFare, customer.bonusBalance);

  await addBonusTransaction(unit, {
    userId: customer.id,
    orderId,
    reason: 'ride_spend',
    amount: -payment.bonusUsed,
  });
  await addBonusTransaction(unit, {
    userId: customer.id,
    orderId,
    reason: 'ride_reward',
    amount: payment.rewardAmount,
  });
  await addLedgerEntry(unit, {
    driverId,
    orderId,
    reason: 'bonus_fare',
    amount: payment.bonusUsed,
  });
  await addLedgerEntry(unit, {
    driverId,
    orderId,
    reason: 'fee_collected',
    amount: -order.outstandingFeeAmount,
  });

  const completedOrder = await updateOrder(unit, order, {
    state: 'completed',
    waiting: null,
    ...settlement,
    ...payment,
  });
  publishResourceChange(unit, driverId, 'earnings');
  notifyCustomer(unit, completedOrder, 'completed');
  await enqueueReceipt(unit, completedOrder, customer);
  return completedOrder;
}
