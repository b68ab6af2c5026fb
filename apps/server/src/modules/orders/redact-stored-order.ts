import { isActiveState, type Order } from '@mobility/domain';
import type { Database } from '../../database/database.ts';
import { IS_ORDER_ACTIVE } from '../drivers/driver-queries.ts';
import { removeEntranceNote, removePrivateDetails } from './present-order.ts';

async function isAssignmentActive(db: Database, { id, driverId }: Order): Promise<boolean> {
  const activeOrder = await db
    .selectFrom('orders')
    .select('id')
    .where((eb) => eb.and({ id, driverId }))
    .where(IS_ORDER_ACTIVE)
    .executeTakeFirst();
  return activeOrder !== undefined;
}

/** Removes from a replayed response what `viewerId` could see only while the order was active. */
export async function redactStoredOrder(
  db: Database,
  viewerId: string,
  storedResponse: object,
): Promise<object> {
  const order = storedResponse as Order;
  if (!isActiveState(order.state) || (await isAssignmentActive(db, order))) {
    return order;
  }
  const parties = {
    customer: order.customer && { ...order.customer, phone: null },
    driver: order.driver && { ...order.driver, phone: null },
  };
  if (viewerId === order.customerId) {
    return { ...order, ...parties };
  }
  return {
    ...order,
    ...parties,
    pickup: removeEntranceNote(order.pickup),
    dropoff: removeEntranceNote(order.dropoff),
    details: removePrivateDetails(order.details),
    note: '',
  };
}
