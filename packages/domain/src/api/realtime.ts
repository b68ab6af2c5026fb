import type { ChatMessage } from '../chat/chat-message.ts';
import type { Offer } from '../drivers/offer.ts';
import { type LocationFix, locationReportSchema } from '../geo/location-fix.ts';
import type { OrderState } from '../orders/order-state.ts';
import type { Order } from '../orders/order.ts';

/** A client connects to this path with the subprotocols `[REALTIME_PROTOCOL, sessionToken]`. */
export const REALTIME_PATH = '/realtime';
export const REALTIME_PROTOCOL = 'bearer';
export const HEARTBEAT_INTERVAL_MS = 25_000;
export const SESSION_ENDED_CLOSE_CODE = 4401;

/**
 * `order` tells the customer about an order and `job` tells its driver. `approach` tells the customer
 * that the driver is near the pickup, and `account` is the review of a driver registration.
 */
type NotificationKind = 'order' | 'approach' | 'offer' | 'job' | 'message' | 'account';

export interface UserNotification {
  title: string;
  body: string;
  data: { kind: NotificationKind; orderId?: string; state?: OrderState };
}

export interface DriverPosition {
  orderId: string;
  position: LocationFix;
}

export type ServerEvent =
  | { type: 'heartbeat'; serverTime: string }
  | { type: 'order'; order: Order }
  | { type: 'offer'; offer: Offer }
  | { type: 'offerWithdrawn'; orderId: string; reason: 'taken' | 'ended' }
  | ({ type: 'driverPosition' } & DriverPosition)
  | { type: 'message'; message: ChatMessage }
  | { type: 'notification'; notification: UserNotification }
  | { type: 'resourceChanged'; resource: 'wallet' | 'driver' | 'earnings' }
  | { type: 'ack'; requestId: number }
  | { type: 'error'; requestId?: number; code: string; message: string };

/** With `requestId`, the server answers `ack` after it has stored the fixes. */
export const clientMessageSchema = locationReportSchema.merge({
  type: "'locations'",
  'requestId?': 'number.integer',
});
export type ClientMessage = typeof clientMessageSchema.infer;

/** `GET /sync`: the state that events keep current, for reconnection and for polling. */
export interface SyncState {
  /** Open orders of the caller as customer, and the active order of the caller as driver. */
  orders: Order[];
  offers: Offer[];
  driverPositions: DriverPosition[];
}
