import type { Address } from '@mobility/domain';
import type { Updateable } from 'kysely';
import { ApiError } from '../../api-error.ts';
import type { Database } from '../../database/database.ts';
import type { OrderRow, OrderTables } from '../../database/tables/order-tables.ts';
import type { UnitOfWork } from '../../unit-of-work.ts';

export type OrderChanges = Updateable<OrderTables['orders']>;

/** A caller cannot tell a missing order from another user's order. */
export function createOrderNotFoundError(orderId: string): ApiError {
  return new ApiError('not_found', `orderId=${orderId} does not exist or is not accessible`);
}

/** Locks the order row so that concurrent transitions serialize. */
export function lockOrder(db: Database, orderId: string): Promise<OrderRow> {
  return db
    .selectFrom('orders')
    .selectAll()
    .where('id', '=', orderId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => createOrderNotFoundError(orderId));
}

export async function lockCustomerOrder(
  db: Database,
  customerId: string,
  orderId: string,
): Promise<OrderRow> {
  const order = await lockOrder(db, orderId);
  if (order.customerId !== customerId) {
    throw createOrderNotFoundError(orderId);
  }
  return order;
}

export function getCustomerOrder(
  db: Database,
  customerId: string,
  orderId: string,
): Promise<OrderRow> {
  return db
    .selectFrom('orders')
    .selectAll()
    .where((eb) => eb.and({ id: orderId, customerId }))
    .executeTakeFirstOrThrow(() => createOrderNotFoundError(orderId));
}

/** Returns the order if `userId` is its customer or its driver. */
export function getOrderRow(db: Database, userId: string, orderId: string): Promise<OrderRow> {
  return db
    .selectFrom('orders')
    .selectAll()
    .where('id', '=', orderId)
    .where((eb) => eb.or({ customerId: userId, driverId: userId }))
    .executeTakeFirstOrThrow(() => createOrderNotFoundError(orderId));
}

/** Only account deletion clears the pickup, and it refuses while an order is open. */
export function getOpenOrderPickup(order: OrderRow): Address {
  if (!order.pickup) {
    throw new Error(`orderId=${order.id} in state=${order.state} has no pickup`);
  }
  return order.pickup;
}

export function publishOrder(unit: UnitOfWork, order: OrderRow): void {
  unit.publish({ kind: 'orderChanged', userId: order.customerId, orderId: order.id });
  if (order.driverId) {
    unit.publish({ kind: 'orderChanged', userId: order.driverId, orderId: order.id });
  }
}

/** Changes a locked order, increments its version and sends it to both parties after the commit. */
export async function updateOrder(
  unit: UnitOfWork,
  order: OrderRow,
  changes: OrderChanges,
): Promise<OrderRow> {
  const updatedOrder = await unit.db
    .updateTable('orders')
    .set((eb) => ({ ...changes, version: eb('version', '+', 1) }))
    .where('id', '=', order.id)
    .returningAll()
    .executeTakeFirstOrThrow();
  publishOrder(unit, updatedOrder);
  return updatedOrder;
}
