import type { UserNotification } from '@mobility/domain';
import type { PermissionAdapter, Unsubscribe } from '../adapter-types.ts';

/** The names that Android's settings display for the notification channels. */
export type ChannelNames = Record<'offers' | 'orders' | 'messages', string>;

export interface NotificationAdapter extends PermissionAdapter {
  createChannels: (names: ChannelNames) => Promise<void>;
  /** Requires the permission and a connection. */
  getPushToken: () => Promise<string>;
  /** Reports the push messages that arrive in the foreground, where the system hides them. */
  watchMessages: (listener: (notification: UserNotification) => void) => Unsubscribe;
  /** Also reports the tap that started the app. */
  watchTaps: (listener: (data: UserNotification['data']) => void) => Unsubscribe;
}
