import { compact, uniq } from 'es-toolkit';
import { type RawBuilder, sql } from 'kysely';
import type { Database } from '../../database/database.ts';
import type { OrderRow } from '../../database/tables/order-tables.ts';

export type UserOrder = Pick<OrderRow, 'id' | 'customerId' | 'driverId' | 'driverCancellations'>;

/** One array parameter, because a driver can have more orders than a statement has parameters. */
export function matchAnyId(orders: UserOrder[]): RawBuilder<string> {
  return sql<string>`ANY(${orders.map((order) => order.id)})`;
}

/**
 * Locks every order that the user booked, drove, or accepted and then cancelled. It locks the
 * oldest first, as voiding does, so that the two cannot deadlock.
 */
export function lockUserOrders(db: Database, userId: string): Promise<UserOrder[]> {
  const isCancelledByUser = sql<boolean>`(
    driver_cancellations <> '{}'
    AND to_jsonb(driver_cancellations) @> ${JSON.stringify([{ driverId: userId }])}
  )`;
  return db
    .selectFrom('orders')
    .select(['id', 'customerId', 'driverId', 'driverCancellations'])
    .where((eb) => eb.or({ customerId: userId, driverId: userId }).or(isCancelledByUser))
    .orderBy('sequence')
    .forNoKeyUpdate()
    .execute();
}

export function listPartyIds(orders: UserOrder[]): string[] {
  const partyIds = orders.flatMap(({ customerId, driverId, driverCancellations }) => [
    customerId,
    driverId,
    ...driverCancellations.map((cancellation) => cancellation.driverId),
  ]);
  return uniq(compact(partyIds));
}
