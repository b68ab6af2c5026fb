import { formatPhone, type SupportRequest, type SupportTopic } from '@mobility/domain';
import { ApiError } from '../../api-error.ts';
import type { UnitOfWork } from '../../unit-of-work.ts';
import { enqueueOperatorMail } from '../notifications/mail-outbox.ts';
import { getOrderRow } from '../orders/order-rows.ts';
import { getUser, lockCaller } from '../users/user-queries.ts';

const TOPIC_NAMES: Record<SupportTopic, string> = {
  lostItem: 'lost item',
  fare: 'fare',
  other: 'other',
};

/**
 * Stores a request by either party of an ended order, and mails it to the operator. With a null
 * `orderId`, the request is about the user's account.
 */
export async function createSupportRequest(
  unit: UnitOfWork,
  userId: string,
  orderId: string | null,
  { topic, message }: SupportRequest,
): Promise<{ id: string }> {
  const order = orderId ? await getOrderRow(unit.db, userId, orderId) : null;
  if (order && !order.endedAt) {
    throw new ApiError(
      'invalid_order_state',
      `Cannot request support for orderId=${orderId} in state=${order.state}`,
    );
  }

  const user = await lockCaller(unit.db, userId);
  const role = userId === order?.customerId ? 'customer' : (await getUser(unit.db, userId)).role;
  const { id } = await unit.db
    .insertInto('supportRequests')
    .values({ orderId, userId, topic, message, createdAt: unit.now })
    .returning('id')
    .executeTakeFirstOrThrow();
  await enqueueOperatorMail(unit, userId, {
    subject: `Support request: ${TOPIC_NAMES[topic]}`,
    text: [
      `From: ${user.name} (${role})`,
      `Phone: ${formatPhone(user.phone ?? '')}`,
      `Language: ${user.language}`,
      `Order: ${orderId ?? 'none'}`,
      `Request: ${id}`,
      '',
      message,
    ].join('\n'),
  });
  return { id };
}
