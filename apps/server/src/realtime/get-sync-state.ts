import type { SyncState } from '@mobility/domain';
import { sql } from 'kysely';
import type { Database } from '../database/database.ts';
import { IS_OFFER_PENDING, listDriverOffers } from '../modules/dispatch/offer-queries.ts';
import { hasActiveOrder } from '../modules/drivers/driver-queries.ts';
import { listCurrentOrders } from '../modules/orders/order-queries.ts';
import { listDriverPositions } from '../modules/positions/driver-positions.ts';

interface Activity {
  hasCustomerOrder: boolean;
  hasDriverOrder: boolean;
  hasOffer: boolean;
}

/** Most syncs find nothing, and this check costs a fraction of the empty lists. */
async function findActivity(db: Database, userId: string): Promise<Activity | undefined> {
  const { rows } = await sql<Activity>`
    SELECT
      EXISTS (SELECT FROM orders WHERE customer_id = ${userId} AND ended_at IS NULL) AS has_customer_order,
      ${hasActiveOrder(sql.val(userId))} AS has_driver_order,
      EXISTS (SELECT FROM offers WHERE driver_id = ${userId} AND ${IS_OFFER_PENDING}) AS has_offer
  `.execute(db);
  return rows[0];
}

export async function getSyncState(db: Database, userId: string, now: Date): Promise<SyncState> {
  const { hasCustomerOrder, hasDriverOrder, hasOffer } = (await findActivity(db, userId)) ?? {};
  return {
    orders: hasCustomerOrder || hasDriverOrder ? await listCurrentOrders(db, userId) : [],
    offers: hasOffer ? await listDriverOffers(db, userId, now) : [],
    driverPositions: hasCustomerOrder ? await listDriverPositions(db, userId) : [],
  };
}
