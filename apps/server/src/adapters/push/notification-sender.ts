import type { UserNotification } from '@mobility/domain';

export interface PushMessage {
  token: string;
  notification: UserNotification;
}

export type PushResult = { token: string } & (
  { status: 'accepted'; ticketId: string } | { status: 'unregistered' } | { status: 'failed' }
);

export interface PushReceipt {
  ticketId: string;
  status: 'delivered' | 'unregistered' | 'failed';
}

/** Reaches a device whose app is not open. An open app receives notifications by WebSocket. */
export interface NotificationSender {
  sendNotifications(messages: PushMessage[]): Promise<PushResult[]>;
  /** Omits the tickets whose receipt is not ready. */
  getReceipts(ticketIds: string[]): Promise<PushReceipt[]>;
}
