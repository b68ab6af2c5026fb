import { compact, uniq } from 'es-toolkit';
import { type RawBuilder, sql } from 'kysely';
import type { Database } from '../../database/database.ts';
import type { OrderRow } from '../../database/tables/order-tables.ts';

export type UserOrder = Pick<OrderRow, 'id' | 'customerId' | 'driverId' | 'driverCancellations'>;

/** One array parameter, because a driver can have more orders than a statement has parameters. */
function matchAnyId(orders: UserOrder[]): RawBuilder<string> {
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

async function clearBookings(db: Database, bookedOrders: UserOrder[]): Promise<void> {
  const orderId = matchAnyId(bookedOrders);
  await db
    .updateTable('orders')
    .set({ pickup: null, dropoff: null, bookingDetails: {}, note: '' })
    .where('id', '=', orderId)
    .execute();
  await db.deleteFrom('orderRoutes').where('orderId', '=', orderId).execute();
  await db.deleteFrom('shareLinks').where('orderId', '=', orderId).execute();
}

/** The trace and the rating comment describe both parties, so either party's deletion clears them. */
async function clearTrips(db: Database, orders: UserOrder[]): Promise<void> {
  const orderId = matchAnyId(orders);
  await db
    .updateTable('orders')
    .set((eb) => ({ ratingComment: '', version: eb('version', '+', 1) }))
    .where('id', '=', orderId)
    .execute();
  await db.deleteFrom('tripFixes').where('orderId', '=', orderId).execute();
}

/** Clears the reasons that the user gave as a driver or was given as a customer. */
async function clearCancellationReasons(
  db: Database,
  userId: string,
  orders: UserOrder[],
): Promise<void> {
  for (const order of orders.filter(({ driverCancellations }) => driverCancellations.length > 0)) {
    const driverCancellations = order.driverCancellations.map((cancellation) =>
      [order.customerId, cancellation.driverId].includes(userId)
        ? { ...cancellation, reason: '' }
        : cancellation,
    );
    await db
      .updateTable('orders')
      .set({ driverCancellations })
      .where('id', '=', order.id)
      .execute();
  }
}

/** Keeps the amounts. A customer also keeps the addresses and route of a deleted driver's order. */
export async function anonymizeOrders(
  db: Database,
  userId: string,
  orders: UserOrder[],
): Promise<void> {
  const bookedOrders = orders.filter((order) => order.customerId === userId);
  const drivenOrders = orders.filter((order) => order.driverId === userId);
  await clearBookings(db, bookedOrders);
  await clearTrips(db, [...bookedOrders, ...drivenOrders]);
  await clearCancellationReasons(db, userId, orders);
  await db
    .updateTable('orderRoutes')
    .set({ leg: null })
    .where('orderId', '=', matchAnyId(orders))
    .where(sql`leg ->> 'driverId'`, '=', userId)
    .execute();
}

/** Deletes both sides of the user's conversations and returns the ids of their messages. */
export async function deleteConversations(
  db: Database,
  userId: string,
  orders: UserOrder[],
): Promise<string[]> {
  const bookedOrders = orders.filter((order) => order.customerId === userId);
  const messages = await db
    .deleteFrom('chatMessages')
    .where('orderId', '=', matchAnyId(orders))
    .where((eb) => eb('driverId', '=', userId).or('orderId', '=', matchAnyId(bookedOrders)))
    .returning('id')
    .execute();
  return messages.map((message) => message.id);
}
