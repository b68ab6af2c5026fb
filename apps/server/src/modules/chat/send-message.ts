import { type ChatMessage, isActiveState, type SendMessageRequest } from '@mobility/domain';
import { ApiError } from '../../api-error.ts';
import type { UnitOfWork } from '../../unit-of-work.ts';
import { type NotificationText, notifyUsers } from '../notifications/notify-users.ts';
import { createOrderNotFoundError, lockOrder } from '../orders/order-rows.ts';
import { presentMessage, publishMessage } from './conversations.ts';

// Push messages pass through third parties, so they omit the message and its sender's name.
const CUSTOMER_MESSAGE_TEXT: NotificationText = {
  en: { title: 'New message', body: 'Your customer sent you a message.' },
  mn: { title: 'Шинэ мессеж', body: 'Захиалагч танд мессеж илгээлээ.' },
};
const DRIVER_MESSAGE_TEXT: NotificationText = {
  en: { title: 'New message', body: 'Your driver sent you a message.' },
  mn: { title: 'Шинэ мессеж', body: 'Жолооч танд мессеж илгээлээ.' },
};

/** A repeated `id` returns the stored message, even if the order has ended since. */
export async function sendMessage(
  unit: UnitOfWork,
  senderId: string,
  orderId: string,
  { id, text }: SendMessageRequest,
): Promise<ChatMessage> {
  const order = await lockOrder(unit.db, orderId);
  const { customerId, driverId, state } = order;
  if (senderId !== customerId && senderId !== driverId) {
    throw createOrderNotFoundError(orderId);
  }

  const storedMessage = await unit.db
    .selectFrom('chatMessages')
    .selectAll()
    .where((eb) => eb.and({ orderId, id }))
    .executeTakeFirst();
  if (storedMessage?.senderId === senderId) {
    return presentMessage(storedMessage);
  }
  if (storedMessage) {
    throw new ApiError('validation_failed', `id=${id} belongs to another sender`, { field: 'id' });
  }
  if (!driverId || !isActiveState(state)) {
    throw new ApiError(
      'invalid_order_state',
      `Cannot send a message for orderId=${orderId} in state=${state}`,
    );
  }

  const message = await unit.db
    .insertInto('chatMessages')
    .values({ orderId, id, senderId, driverId, text, sentAt: unit.now })
    .returningAll()
    .executeTakeFirstOrThrow();
  publishMessage(unit, order, message);
  const isFromCustomer = senderId === customerId;
  notifyUsers(unit, [isFromCustomer ? driverId : customerId], {
    text: isFromCustomer ? CUSTOMER_MESSAGE_TEXT : DRIVER_MESSAGE_TEXT,
    data: { kind: 'message', orderId },
  });
  return presentMessage(message);
}
