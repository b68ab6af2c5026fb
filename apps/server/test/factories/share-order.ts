import { randomUUID } from 'node:crypto';
import type { ShareLink } from '@mobility/domain';
import type { UserClient } from '../user-client.ts';

/** Returns the URL of the order's public page. */
export async function shareOrder(user: UserClient, orderId: string) {
  const options = { idempotencyKey: randomUUID() };
  return (await user.post<ShareLink>(`/orders/${orderId}/share`, undefined, options)).url;
}
