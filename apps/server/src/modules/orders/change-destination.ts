import { type Address, canChangeDestination, type Order } from '@mobility/domain';
import { pick } from 'es-toolkit';
import { ApiError } from '../../api-error.ts';
import type { Database } from '../../database/database.ts';
import type { OrderRow } from '../../database/tables/order-tables.ts';
import type { ServerContext } from '../../server-context.ts';
import type { UnitOfWork } from '../../unit-of-work.ts';
import { notifyDriver } from '../notifications/order-notifications.ts';
import { calculateDestinationEstimate } from '../pricing/calculate-destination-estimate.ts';
import {
  getUnexpiredEstimate,
  type NewEstimate,
  selectEstimateRoute,
  selectOption,
} from '../pricing/estimates.ts';
import { getOrder } from './order-queries.ts';
import { getCustomerOrder, lockCustomerOrder, updateOrder } from './order-rows.ts';

function assertCanChangeDestination(order: OrderRow): void {
  if (!canChangeDestination(order)) {
    const message = `Cannot change the destination of orderId=${order.id} with service=${order.service} in state=${order.state}`;
    throw new ApiError('invalid_order_state', message);
  }
}

async function markEstimateApplied(db: Database, estimateId: string): Promise<void> {
  const { numUpdatedRows } = await db
    .updateTable('estimates')
    .set({ isApplied: true })
    .where((eb) => eb.and({ id: estimateId, isApplied: false }))
    .executeTakeFirst();
  if (numUpdatedRows === 0n) {
    throw new ApiError('estimate_used', `estimateId=${estimateId} was already applied`);
  }
}

export async function estimateDestinationChange(
  context: ServerContext,
  customerId: string,
  orderId: string,
  dropoff: Address,
): Promise<NewEstimate> {
  const order = await getCustomerOrder(context.db, customerId, orderId);
  assertCanChangeDestination(order);
  return calculateDestinationEstimate(context, order, dropoff);
}

/** Applies an estimate of `estimateDestinationChange`. Its `estimateMax` sets the new fare cap. */
export async function changeDestination(
  unit: UnitOfWork,
  customerId: string,
  orderId: string,
  estimateId: string,
): Promise<Order> {
  const order = await lockCustomerOrder(unit.db, customerId, orderId);
  assertCanChangeDestination(order);
  const estimate = await getUnexpiredEstimate(unit, { id: estimateId, customerId, orderId });
  await markEstimateApplied(unit.db, estimateId);

  const changedOrder = await updateOrder(unit, order, {
    ...pick(estimate, ['dropoff', 'distanceKm', 'durationMin']),
    ...pick(selectOption(estimate, order.rideClass), ['estimateMin', 'estimateMax']),
  });
  // The next read plans the leg again, from the driver's position at that time.
  await unit.db
    .updateTable('orderRoutes')
    .set({ tripRoute: selectEstimateRoute(estimateId), leg: null })
    .where('orderId', '=', orderId)
    .execute();
  notifyDriver(unit, changedOrder, 'destinationChanged');
  return getOrder(unit.db, customerId, orderId);
}
