import type { Database } from '../../database/database.ts';
import { matchAnyId, type UserOrder } from './user-orders.ts';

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
