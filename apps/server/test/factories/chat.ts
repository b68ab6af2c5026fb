import { randomUUID } from 'node:crypto';
import type { ChatMessage, Page } from '@mobility/domain';
import type { UserClient } from '../user-client.ts';

export function sendMessage(
  sender: UserClient,
  orderId: string,
  text = 'Hello',
  id: string = randomUUID(),
) {
  return sender.post<ChatMessage>(
    `/orders/${orderId}/messages`,
    { id, text },
    { idempotencyKey: randomUUID() },
  );
}

export async function listMessages(user: UserClient, orderId: string) {
  return (await user.get<Page<ChatMessage>>(`/orders/${orderId}/messages`)).items;
}
