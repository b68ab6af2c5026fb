import type { OrderRow } from '../../database/tables/order-tables.ts';
import type { UnitOfWork } from '../../unit-of-work.ts';
import { publishResourceChange } from '../notifications/publish-resource-change.ts';
import { lockUser } from '../users/user-queries.ts';
import { addBonusTransaction } from './bonus-ledger.ts';
import { addLedgerEntry } from './driver-ledger.ts';

/** Credits `fee` to the driver, charges it to the customer and returns the part paid with bonus. */
export async function chargeCancelFee(
  unit: UnitOfWork,
  order: OrderRow,
  fee: number,
): Promise<number> {
  if (fee === 0 || !order.driverId) {
    return 0;
  }
  const customer = await lockUser(unit.db, order.customerId);
  const bonusUsed = order.payment === 'bonus' ? Math.min(customer.bonusBalance, fee) : 0;

  await addBonusTransaction(unit, {
    userId: customer.id,
    amount: -bonusUsed,
    reason: 'ride_spend',
    orderId: order.id,
  });
  await addLedgerEntry(unit, {
    driverId: order.driverId,
    amount: fee,
    reason: 'cancel_fee',
    orderId: order.id,
  });
  if (bonusUsed < fee) {
    await unit.db
      .insertInto('outstandingFees')
      .values({
        cancelledOrderId: order.id,
        phoneHash: customer.phoneHash,
        amount: fee - bonusUsed,
      })
      .execute();
    publishResourceChange(unit, customer.id, 'wallet');
  }
  return bonusUsed;
}
