import type { OrderRow } from '../../database/tables/order-tables.ts';
import type { UnitOfWork } from '../../unit-of-work.ts';
import { type OrderChanges, updateOrder } from '../orders/order-rows.ts';
import { startSearch } from './offer-order.ts';
import { createSearchFields } from './search-fields.ts';

/** Removes the driver of a locked order, if it has one, and starts a new search. */
export async function restartSearch(
  unit: UnitOfWork,
  order: OrderRow,
  changes: OrderChanges = {},
): Promise<OrderRow> {
  const searchingOrder = await updateOrder(unit, order, {
    ...createSearchFields(unit.now, order.scheduledAt),
    driverId: null,
    acceptedAt: null,
    arrivedAt: null,
    waiting: null,
    isApproachNotified: false,
    ...changes,
  });
  unit.afterCommit((context) => startSearch(context, searchingOrder));
  return searchingOrder;
}
