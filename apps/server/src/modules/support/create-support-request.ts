import { formatPhone, type SupportRequest, type SupportTopic } from '@mobility/domain';
import { ApiError } from '../../api-error.ts';
import type { UnitOfWork } from '../../unit-of-work.ts';
import { enqueueOperatorMail } from '../notifications/mail-outbox.ts';
import { getOrderRow } from '../orders/order-rows.ts';
import { lockCaller } from '../users/user-queries.ts';

const TOPIC_NAMES: Record<SupportTopic, string> = {
  lostItem: 'lost item',
  fare: 'fare',
  other: 'other',
};

/** Stores a request by either party of an ended order, and mails it to the operator. */
export async function createSupportRequest(
  unit: UnitOfWork,
  userId: string,
  orderId: string,
  { topic, message }: SupportRequest,
): Promise<{ id: string }> {
  const order = await getOrderRow(unit.db, userId, orderId);
  if (!order.endedAt) {
    throw new ApiError(
      'invalid_order_state',
      `Cannot request support for orderId=${orderId} in state=${order.state}`,
    );
  }

  const user = await lockCaller(unit.db, userId);
  const { id } = await unit.db
    .insertInto('supportRequests')
    .values({ orderId, userId, topic, message, createdAt: unit.now })
    .returning('id')
    .executeTakeFirstOrThrow();
  await enqueueOperatorMail(unit, userId, {
    subject: `Support request: ${TOPIC_NAMES[topic]}`,
    text: [
      `From: ${user.name} (${userId === order.customerId ? 'customer' : 'driver'})`,
      `Phone: ${formatPhone(user.phone ?? '')}`,
      `Language: ${user.language}`,
      `Order: ${orderId}`,
      `Request: ${id}`,
      '',
      message,
    ].join('\n'),
  });
  return { id };
}
