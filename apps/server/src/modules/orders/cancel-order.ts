import { calculateCancelFee, type CancelCause } from '@mobility/domain';
import { ApiError } from '../../api-error.ts';
import type { OrderRow } from '../../database/tables/order-tables.ts';
import type { UnitOfWork } from '../../unit-of-work.ts';
import { deleteOrderOffers } from '../dispatch/close-offers.ts';
import { restartSearch } from '../dispatch/restart-search.ts';
import { notifyCustomer, notifyDriver } from '../notifications/order-notifications.ts';
import { chargeCancelFee } from '../wallet/charge-cancel-fee.ts';
import { releaseOutstandingFees } from '../wallet/outstanding-fees.ts';
import { updateOrder } from './order-rows.ts';

/** Ends a locked, open order and charges `cancelFee`. */
export async function cancelOrder(
  unit: UnitOfWork,
  order: OrderRow,
  cancelCause: CancelCause,
  cancelFee: number,
): Promise<OrderRow> {
  const bonusUsed = await chargeCancelFee(unit, order, cancelFee);
  await releaseOutstandingFees(unit, order);
  await deleteOrderOffers(unit, order.id, 'ended');
  const cancelledOrder = await updateOrder(unit, order, {
    state: 'cancelled',
    cancelCause,
    cancelFee,
    bonusUsed,
    outstandingFeeAmount: 0,
    waiting: null,
    nextDispatchAt: null,
    endedAt: unit.now,
  });

  if (cancelCause !== 'customer') {
    notifyCustomer(unit, cancelledOrder, cancelFee > 0 ? 'cancelledWithFee' : 'cancelled');
  }
  if (cancelCause !== 'noShow') {
    notifyDriver(unit, cancelledOrder, 'cancelled');
  }
  return cancelledOrder;
}

export async function cancelAsCustomer(
  unit: UnitOfWork,
  order: OrderRow,
  expectedCancelFee = 0,
): Promise<void> {
  const cancelFee = calculateCancelFee(order.waiting, unit.now);
  if (cancelFee > expectedCancelFee) {
    throw new ApiError(
      'cancel_fee_changed',
      `cancelFee=${cancelFee} exceeds expectedCancelFee=${expectedCancelFee}`,
      { cancelFee },
    );
  }
  await cancelOrder(unit, order, 'customer', cancelFee);
}

/** Returns the order to the search, without this driver and at no charge. */
export async function cancelAsDriver(
  unit: UnitOfWork,
  order: OrderRow,
  driverId: string,
  reason = '',
): Promise<void> {
  if (reason === '') {
    throw new ApiError('validation_failed', 'reason is required when a driver cancels', {
      field: 'reason',
    });
  }
  await unit.db.deleteFrom('tripFixes').where('orderId', '=', order.id).execute();
  const searchingOrder = await restartSearch(unit, order, {
    driverCancellations: [...order.driverCancellations, { driverId, reason }],
  });
  notifyCustomer(unit, searchingOrder, 'driverCancelled');
}

export async function reportNoShow(unit: UnitOfWork, order: OrderRow): Promise<void> {
  const { waiting } = order;
  if (waiting && unit.now < new Date(waiting.noShowAllowedAt)) {
    throw new ApiError(
      'no_show_too_early',
      `orderId=${order.id} allows a no-show from ${waiting.noShowAllowedAt}`,
    );
  }
  await cancelOrder(unit, order, 'noShow', calculateCancelFee(waiting, unit.now));
}
