import type { OrderRole, UserNotification } from '@mobility/domain';
import { match, P } from 'ts-pattern';
import type { StoreState } from '../../api/app-thunk.ts';
import { selectOrder } from '../../state/orders-slice.ts';

/** The screen that displays the subject of a notification. */
export interface NotificationTarget {
  name: 'Order' | 'Chat' | 'DriverOrder' | 'DriverHome' | 'ScheduledJobs';
  params?: { orderId: string };
  /** Undefined for a screen that works in both modes. */
  mode?: OrderRole;
}

/** Returns null for an offer, which the driver session displays above any screen. */
export function findNotificationTarget(
  state: StoreState,
  data: UserNotification['data'],
): NotificationTarget | null {
  return match(data)
    .returnType<NotificationTarget | null>()
    .with({ kind: P.union('order', 'approach'), orderId: P.string }, ({ orderId }) => ({
      name: 'Order',
      params: { orderId },
      mode: 'customer',
    }))
    .with({ kind: 'message', orderId: P.string }, ({ orderId }) => ({
      name: 'Chat',
      params: { orderId },
    }))
    .with({ kind: 'job', state: 'scheduled' }, () => ({ name: 'ScheduledJobs', mode: 'driver' }))
    .with({ kind: 'job', orderId: P.string }, ({ orderId }) =>
      // The driver session opens an order that enters the store later.
      selectOrder(state, orderId)
        ? { name: 'DriverOrder', params: { orderId }, mode: 'driver' }
        : { name: 'DriverHome', mode: 'driver' },
    )
    .with({ kind: 'account' }, () => ({ name: 'DriverHome', mode: 'driver' }))
    .otherwise(() => null);
}
