import type { Order, OrderState, Page } from '@mobility/domain';
import { pick } from 'es-toolkit';
import { sql } from 'kysely';
import type { Database } from '../../../database/database.ts';
import { createSinglePage, type PageRequest, queryPage } from '../../../database/pagination.ts';
import { selectOrdersWithParties } from '../../orders/order-queries.ts';
import { createOrderNotFoundError } from '../../orders/order-rows.ts';
import { type OrderWithParties, presentOrder } from '../../orders/present-order.ts';

export interface OrderSearch {
  /** Of the customer or the driver. */
  phone?: string;
  state?: OrderState;
}

/** The customer's view, with both phone numbers in every state, so that support can call. */
function presentOperatorOrder(row: OrderWithParties): Order {
  const order = presentOrder(row, row.customerId);
  return {
    ...order,
    customer: row.customer && pick(row.customer, ['name', 'phone']),
    driver: order.driver && { ...order.driver, phone: row.driver?.phone ?? null },
  };
}

export async function getOperatorOrder(db: Database, orderId: string): Promise<Order> {
  const row = await selectOrdersWithParties(db)
    .where('id', '=', orderId)
    .executeTakeFirstOrThrow(() => createOrderNotFoundError(orderId));
  return presentOperatorOrder(row);
}

export async function searchOrders(
  db: Database,
  { phone, state }: OrderSearch,
  page: PageRequest,
): Promise<Page<Order>> {
  let query = selectOrdersWithParties(db);
  if (phone) {
    const user = await db
      .selectFrom('users')
      .select('id')
      .where('phone', '=', phone)
      .executeTakeFirst();
    if (!user) {
      return createSinglePage([]);
    }
    query = query.where((eb) => eb.or({ customerId: user.id, driverId: user.id }));
  }
  if (state) {
    // A literal, because a plan that suits every state would scan the table for a rare one.
    query = query.where('state', '=', sql.lit(state));
  }
  return queryPage(query, page, presentOperatorOrder);
}
