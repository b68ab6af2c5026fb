import { sql } from 'kysely';
import type { Database } from '../../database/database.ts';
import { matchAnyId, type UserOrder } from './user-orders.ts';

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
