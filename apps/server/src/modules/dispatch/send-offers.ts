import { roundTripMeasurement } from '@mobility/domain';
import type { OfferRow, OrderRow } from '../../database/tables/order-tables.ts';
import type { UnitOfWork } from '../../unit-of-work.ts';
import { notifyOfferedDrivers } from '../notifications/order-notifications.ts';
import { presentOffer } from './offer-queries.ts';
import type { Candidate } from './rank-candidates.ts';

/**
 * Stores and delivers one offer per candidate, and returns how many it sent. A unique index skips
 * a candidate who received another order's sequential offer since the search.
 */
export async function sendOffers(
  unit: UnitOfWork,
  order: OrderRow,
  candidates: Candidate[],
  terms: Pick<OfferRow, 'isSequential' | 'expiresAt'>,
): Promise<number> {
  if (candidates.length === 0) {
    return 0;
  }
  const newOffers = candidates.map(({ driverId, travelTime }) => {
    const { distanceKm, durationMin } = roundTripMeasurement(travelTime);
    return {
      orderId: order.id,
      driverId,
      pickupDistanceKm: distanceKm,
      pickupDurationMin: Math.max(1, durationMin),
      ...terms,
    };
  });
  const offers = await unit.db
    .insertInto('offers')
    .values(newOffers)
    .onConflict((conflict) => conflict.doNothing())
    .returningAll()
    .execute();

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
