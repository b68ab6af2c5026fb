import { isActiveState } from '@mobility/domain';
import { pick } from 'es-toolkit';
import { ApiError } from '../../../api-error.ts';
import type { UnitOfWork } from '../../../unit-of-work.ts';
import { lockOrder } from '../../orders/order-rows.ts';
import { settleOrder } from '../../orders/settle-order.ts';
import { addAuditEntry } from '../audit/audit-log.ts';

export interface CompletionRequest {
  finalFare: number;
  reason?: string;
}

export interface CompletionResult {
  orderId: string;
  finalFare: number;
  bonusUsed: number;
  cashToCollect: number | null;
  rewardAmount: number;
}

/** Completes an active order with the stated fare, to which neither tariff nor cap applies. */
export async function completeOrderAsOperator(
  unit: UnitOfWork,
  orderId: string,
  { finalFare, reason }: CompletionRequest,
): Promise<CompletionResult> {
  const order = await lockOrder(unit.db, orderId);
  if (!isActiveState(order.state)) {
    throw new ApiError(
      'invalid_order_state',
      `Cannot complete orderId=${orderId} in state=${order.state}`,
    );
  }
  if (finalFare < order.deposit) {
    const message = `finalFare=${finalFare} must not be below deposit=${order.deposit}`;
    throw new ApiError('validation_failed', message, { field: 'finalFare' });
  }

  const completedOrder = await settleOrder(unit, order, {
    finalFare,
    fareLines: [{ kind: 'operatorFare', amount: finalFare }],
    endedAt: unit.now,
  });
  await addAuditEntry(unit, 'completeOrder', orderId, {
    previousState: order.state,
    finalFare,
    reason,
  });
  return {
    orderId,
    finalFare,
    ...pick(completedOrder, ['bonusUsed', 'cashToCollect', 'rewardAmount']),
  };
}
