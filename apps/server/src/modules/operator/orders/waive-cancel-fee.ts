import { ApiError } from '../../../api-error.ts';
import type { Database } from '../../../database/database.ts';
import type { OrderRow } from '../../../database/tables/order-tables.ts';
import type { UnitOfWork } from '../../../unit-of-work.ts';
import { lockOrder, updateOrder } from '../../orders/order-rows.ts';
import { lockUser } from '../../users/user-queries.ts';

/** The part of a cancel fee that the bonus balance did not pay. */
interface OutstandingFee {
  amount: number;
  collectingOrder: OrderRow | null;
}

interface FeeWaiver {
  /** Removed before it was collected. */
  waivedAmount: number;
  /** Already collected in cash. The caller refunds it as bonus. */
  refundAmount: number;
  /** Differs from the order's customer if the number registered again before it paid. */
  payerId: string;
}

/** Locks in the sequence that booking and settlement use: orders, then the user, then the fee. */
async function lockOutstandingFee(db: Database, order: OrderRow): Promise<OutstandingFee | null> {
  const feeQuery = db
    .selectFrom('outstandingFees')
    .selectAll()
    .where('cancelledOrderId', '=', order.id);
  const fee = await feeQuery.executeTakeFirst();
  if (!fee) {
    return null;
  }
  const collectingOrder = fee.collectingOrderId ? await lockOrder(db, fee.collectingOrderId) : null;
  await lockUser(db, order.customerId);
  const lockedFee = await feeQuery.forUpdate().executeTakeFirstOrThrow();
  if (lockedFee.collectingOrderId !== fee.collectingOrderId) {
    const message = `A concurrent request attached or released the fee of orderId=${order.id}`;
    throw new ApiError('server_unavailable', message, { retryAfterSeconds: 1 });
  }
  return { amount: fee.amount, collectingOrder };
}

/** Deletes the uncollected cancel fee of a locked order, also from the open order that carries it. */
export async function waiveCancelFee(unit: UnitOfWork, order: OrderRow): Promise<FeeWaiver> {
  const fee = await lockOutstandingFee(unit.db, order);
  if (!fee) {
    return { waivedAmount: 0, refundAmount: 0, payerId: order.customerId };
  }
  const { amount, collectingOrder } = fee;
  if (collectingOrder?.state === 'completed') {
    return { waivedAmount: 0, refundAmount: amount, payerId: collectingOrder.customerId };
  }

  await unit.db.deleteFrom('outstandingFees').where('cancelledOrderId', '=', order.id).execute();
  if (collectingOrder) {
    await updateOrder(unit, collectingOrder, {
      outstandingFeeAmount: collectingOrder.outstandingFeeAmount - amount,
    });
  }
  return { waivedAmount: amount, refundAmount: 0, payerId: order.customerId };
}
