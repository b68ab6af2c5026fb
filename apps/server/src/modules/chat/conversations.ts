import type { ChatMessage, Page } from '@mobility/domain';
import { compact, pick } from 'es-toolkit';
import type { Database } from '../../database/database.ts';
import { type PageRequest, queryPage } from '../../database/pagination.ts';
import type { ChatMessageRow } from '../../database/tables/communication-tables.ts';
import type { OrderRow } from '../../database/tables/order-tables.ts';
import type { UnitOfWork } from '../../unit-of-work.ts';
import { getOrderRow } from '../orders/order-rows.ts';

export function presentMessage(message: ChatMessageRow): ChatMessage {
  return {
    ...pick(message, ['id', 'orderId', 'senderId', 'text', 'isRead']),
    sentAt: message.sentAt.toISOString(),
  };
}

export function publishMessage(unit: UnitOfWork, order: OrderRow, row: ChatMessageRow): void {
  const message = presentMessage(row);
  for (const userId of compact([order.customerId, order.driverId])) {
    unit.publish({ kind: 'event', userId, event: { type: 'message', message } });
  }
}

/** Lists the conversation with the order's current driver. Earlier drivers' messages are hidden. */
export async function listMessages(
  db: Database,
  userId: string,
  orderId: string,
  page: PageRequest,
): Promise<Page<ChatMessage>> {
  const { driverId } = await getOrderRow(db, userId, orderId);
  const query = db
    .selectFrom('chatMessages')
    .selectAll()
    .where('orderId', '=', orderId)
    .where('driverId', '=', driverId);
  return queryPage(query, page, presentMessage);
}

/** Marks the other party's messages as read, and sends each changed message to both parties. */
export async function markMessagesRead(
  unit: UnitOfWork,
  readerId: string,
  orderId: string,
): Promise<void> {
  const order = await getOrderRow(unit.db, readerId, orderId);
  const messages = await unit.db
    .updateTable('chatMessages')
    .set({ isRead: true })
    .where('orderId', '=', orderId)
    .where('driverId', '=', order.driverId)
    .where('senderId', '<>', readerId)
    .where('isRead', '=', false)
    .returningAll()
    .execute();
  for (const message of messages) {
    publishMessage(unit, order, message);
  }
}
