import { roundTripMeasurement } from '@mobility/domain';
import { sql } from 'kysely';
import type { Database } from '../../database/database.ts';
import type { OfferRow, OrderRow } from '../../database/tables/order-tables.ts';
import type { UnitOfWork } from '../../unit-of-work.ts';
import { hasActiveOrder } from '../drivers/driver-queries.ts';
import { notifyOfferedDrivers } from '../notifications/order-notifications.ts';
import { presentOffer } from './offer-queries.ts';
import type { Candidate } from './rank-candidates.ts';

interface OfferTerms extends Pick<OfferRow, 'isSequential' | 'expiresAt'> {
  nextDispatchAt: Date;
}

/**
 * Inserts nothing if a transition or another instance's step has changed the order's version. Skips
 * a candidate who, since the search, went offline, accepted an order or (by a unique index) received
 * another order's sequential offer.
 */
async function insertOffers(
  db: Database,
  order: OrderRow,
  candidates: Candidate[],
  { isSequential, expiresAt, nextDispatchAt }: OfferTerms,
): Promise<OfferRow[]> {
  const pickupTrips = candidates.map(({ travelTime }) => roundTripMeasurement(travelTime));
  // The subqueries hide the arrays' length, with which PostgreSQL would plan every execution anew.
  const { rows } = await sql<OfferRow>`
    WITH locked_order AS (
      SELECT id FROM orders WHERE id = ${order.id} AND version = ${order.version} FOR NO KEY UPDATE
    ), new_offers AS (
      INSERT INTO offers (
        order_id, is_sequential, expires_at, driver_id, pickup_distance_km, pickup_duration_min
      )
      SELECT locked_order.id, ${isSequential}, ${expiresAt}, candidates.*
      FROM locked_order, unnest(
        (SELECT ${candidates.map(({ driverId }) => driverId)}::uuid[]),
        (SELECT ${pickupTrips.map(({ distanceKm }) => distanceKm)}::float8[]),
        (SELECT ${pickupTrips.map(({ durationMin }) => Math.max(1, durationMin))}::integer[])
      ) AS candidates (driver_id, distance_km, duration_min)
      WHERE (SELECT online FROM drivers WHERE user_id = candidates.driver_id)
        AND NOT ${hasActiveOrder(sql`candidates.driver_id`)}
      ON CONFLICT DO NOTHING
      RETURNING *
    ), next_step AS (
      UPDATE orders SET next_dispatch_at = ${nextDispatchAt}, version = version + 1
      WHERE id = ${order.id} AND EXISTS (SELECT FROM new_offers)
    )
    SELECT * FROM new_offers
  `.execute(db);
  return rows;
}

/**
 * In one statement, stores an offer per candidate and, if it stored any, schedules the next step of
 * the search. Delivers the offers and returns their count.
 */
export async function sendOffers(
  unit: UnitOfWork,
  order: OrderRow,
  candidates: Candidate[],
  terms: OfferTerms,
): Promise<number> {
  const offers = await insertOffers(unit.db, order, candidates, terms);
  for (const offer of offers) {
    unit.publish({
      kind: 'event',
      userId: offer.driverId,
      event: { type: 'offer', offer: presentOffer(order, offer) },
    });
  }
  if (offers.length > 0) {
    notifyOfferedDrivers(
      unit,
      order,
      offers.map((offer) => offer.driverId),
    );
  }
  return offers.length;
}
