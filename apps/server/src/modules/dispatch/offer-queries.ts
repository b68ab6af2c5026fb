import type { Offer } from '@mobility/domain';
import { sql } from 'kysely';
import type { Database } from '../../database/database.ts';
import type { OfferRow, OrderRow } from '../../database/tables/order-tables.ts';
import { presentOrderPreview } from '../orders/present-order.ts';

/** The status is a literal, so that a prepared statement can use the index of pending offers. */
export const IS_OFFER_PENDING = sql<boolean>`offers.status = 'pending'`;

export function presentOffer(
  order: OrderRow,
  offer: Pick<OfferRow, 'expiresAt' | 'pickupDistanceKm' | 'pickupDurationMin'>,
): Offer {
  return {
    ...presentOrderPreview(order),
    expiresAt: offer.expiresAt.toISOString(),
    pickupDistanceKm: offer.pickupDistanceKm,
    pickupDurationMin: offer.pickupDurationMin,
  };
}

export async function listDriverOffers(
  db: Database,
  driverId: string,
  now: Date,
): Promise<Offer[]> {
  const rows = await db
    .selectFrom('offers')
    .innerJoin('orders', 'orders.id', 'offers.orderId')
    .selectAll('orders')
    .select(['expiresAt', 'pickupDistanceKm', 'pickupDurationMin'])
    .where('offers.driverId', '=', driverId)
    .where(IS_OFFER_PENDING)
    .where('expiresAt', '>', now)
    .orderBy('expiresAt')
    .execute();
  return rows.map((row) => presentOffer(row, row));
}

export async function hasPendingOffer(
  db: Database,
  offerKey: Pick<OfferRow, 'orderId' | 'driverId'>,
  now: Date,
): Promise<boolean> {
  const offer = await db
    .selectFrom('offers')
    .select('orderId')
    .where((eb) => eb.and({ ...offerKey, status: 'pending' }))
    .where('expiresAt', '>', now)
    .executeTakeFirst();
  return offer !== undefined;
}
