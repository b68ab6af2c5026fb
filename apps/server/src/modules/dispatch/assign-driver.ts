import type { Database } from '../../database/database.ts';
import type { OrderRow } from '../../database/tables/order-tables.ts';
import type { UnitOfWork } from '../../unit-of-work.ts';
import { IS_ORDER_ACTIVE } from '../drivers/driver-queries.ts';
import { notifyCustomer } from '../notifications/order-notifications.ts';
import { updateOrder } from '../orders/order-rows.ts';
import { deleteOrderOffers, withdrawDriverOffers } from './close-offers.ts';

export async function isDriverBusy(db: Database, driverId: string): Promise<boolean> {
  const activeOrder = await db
    .selectFrom('orders')
    .select('id')
    .where('driverId', '=', driverId)
    .where(IS_ORDER_ACTIVE)
    .executeTakeFirst();
  return activeOrder !== undefined;
}

/** The caller has locked the order and the driver, and has checked that the driver is free. */
export async function assignDriver(
  unit: UnitOfWork,
  order: OrderRow,
  driverId: string,
): Promise<OrderRow> {
  await unit.db
    .deleteFrom('offers')
    .where('orderId', '=', order.id)
    .where('driverId', '=', driverId)
    .execute();
  await deleteOrderOffers(unit, order.id, 'taken');
  const acceptedOrder = await updateOrder(unit, order, {
    state: 'accepted',
    driverId,
    acceptedAt: unit.now,
    nextDispatchAt: null,
  });
  notifyCustomer(unit, acceptedOrder, 'accepted');
  unit.afterCommit((context) => withdrawDriverOffers(context, driverId));
  return acceptedOrder;
}
