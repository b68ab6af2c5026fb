import type { Order, OrderFilter, Page } from '@mobility/domain';
import { type SelectQueryBuilder, sql } from 'kysely';
import type { Database, Tables } from '../../database/database.ts';
import { limitToPage, type PageRequest, queryPage } from '../../database/pagination.ts';
import { IS_ORDER_ACTIVE } from '../drivers/driver-queries.ts';
import { createOrderNotFoundError } from './order-rows.ts';
import { type OrderWithParties, presentOrder } from './present-order.ts';

const USER_ID_COLUMNS = { customer: 'customerId', driver: 'driverId' } as const;

const CUSTOMER_COLUMN = sql<OrderWithParties['customer']>`(
  SELECT json_build_object('name', name, 'phone', phone, 'bonusBalance', bonus_balance)
  FROM users
  WHERE users.id = orders.customer_id AND deleted_at IS NULL
)`.as('customer');

const DRIVER_COLUMN = sql<OrderWithParties['driver']>`(
  SELECT json_build_object(
    'name', name, 'phone', phone, 'portraitPhotoId', portrait_photo_id, 'vehicle', vehicle,
    'ratingSum', rating_sum, 'ratingCount', rating_count
  )
  FROM drivers JOIN users ON users.id = drivers.user_id
  WHERE drivers.user_id = orders.driver_id
)`.as('driver');

export function selectOrdersWithParties(
  db: Database,
): SelectQueryBuilder<Tables, 'orders', OrderWithParties> {
  return db.selectFrom('orders').selectAll('orders').select([CUSTOMER_COLUMN, DRIVER_COLUMN]);
}

/** Returns null unless `userId` is the order's customer or driver. */
export async function findOrder(
  db: Database,
  userId: string,
  orderId: string,
): Promise<Order | null> {
  const order = await selectOrdersWithParties(db).where('id', '=', orderId).executeTakeFirst();
  const isParty = order?.customerId === userId || order?.driverId === userId;
  return isParty ? presentOrder(order, userId) : null;
}

export async function getOrder(db: Database, userId: string, orderId: string): Promise<Order> {
  const order = await findOrder(db, userId, orderId);
  if (!order) {
    throw createOrderNotFoundError(orderId);
  }
  return order;
}

export function listOrders(
  db: Database,
  userId: string,
  { role, status, service }: OrderFilter,
  page: PageRequest,
): Promise<Page<Order>> {
  let orderIds = db.selectFrom('orders').select('id');
  if (status) {
    orderIds = orderIds.where('endedAt', status === 'open' ? 'is' : 'is not', null);
  }
  if (service) {
    orderIds = orderIds.where('service', '=', service);
  }
  // One page per role, because a condition on both columns would sort all of the user's orders.
  const columns = role ? [USER_ID_COLUMNS[role]] : Object.values(USER_ID_COLUMNS);
  const rolePages = columns.map((column) => limitToPage(orderIds.where(column, '=', userId), page));
  const query = selectOrdersWithParties(db).where(
    sql<boolean>`id IN (${sql.join(rolePages, sql` UNION ALL `)})`,
  );
  return queryPage(query, page, (order) => presentOrder(order, userId));
}

/** Returns the user's open orders as a customer and active order as a driver. */
export async function listCurrentOrders(db: Database, userId: string): Promise<Order[]> {
  const orders = await selectOrdersWithParties(db)
    .where((eb) =>
      eb.or([
        eb('customerId', '=', userId).and('endedAt', 'is', null),
        eb('driverId', '=', userId).and(IS_ORDER_ACTIVE),
      ]),
    )
    .orderBy('sequence')
    .execute();
  return orders.map((order) => presentOrder(order, userId));
}
