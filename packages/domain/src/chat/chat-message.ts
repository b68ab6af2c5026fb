import { type } from 'arktype';
import { createTextSchema } from '../input/text.ts';

export const MAX_MESSAGE_LENGTH = 500;

/** `GET /orders/:id/messages` lists them newest first. `POST /orders/:id/messages/read` sets `isRead`. */
export interface ChatMessage {
  id: string;
  orderId: string;
  senderId: string;
  text: string;
  sentAt: string;
  isRead: boolean;
}

/** `POST /orders/:id/messages`. The sender generates `id`, which matches the echo to its draft. */
export const sendMessageSchema = type({
  id: 'string.uuid',
  text: createTextSchema({ minLength: 1, maxLength: MAX_MESSAGE_LENGTH }),
});
export type SendMessageRequest = typeof sendMessageSchema.infer;
