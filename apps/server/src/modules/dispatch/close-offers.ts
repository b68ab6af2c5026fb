import { addMilliseconds } from 'date-fns/addMilliseconds';
import type { OfferRow } from '../../database/tables/order-tables.ts';
import type { ServerContext } from '../../server-context.ts';
import { runInTransaction, type UnitOfWork } from '../../unit-of-work.ts';
import { lockOrder } from '../orders/order-rows.ts';
import { offerOrder } from './offer-order.ts';
import { IS_OFFER_PENDING } from './offer-queries.ts';
import { DISPATCH_LEASE_MS } from './search-fields.ts';

type OfferKey = Pick<OfferRow, 'orderId' | 'driverId'>;

function publishWithdrawal(
  unit: UnitOfWork,
  { orderId, driverId }: OfferKey,
  reason: 'taken' | 'ended',
): void {
  unit.publish({
    kind: 'event',
    userId: driverId,
    event: { type: 'offerWithdrawn', orderId, reason },
  });
}

/** Deletes the offers of a locked order whose search ends, and tells the drivers who hold one. */
export async function deleteOrderOffers(
  unit: UnitOfWork,
  orderId: string,
  reason: 'taken' | 'ended',
): Promise<void> {
  const offers = await unit.db
    .deleteFrom('offers')
    .where('orderId', '=', orderId)
    .returningAll()
    .execute();
  offers
    .filter((offer) => offer.status === 'pending')
    .forEach((offer) => publishWithdrawal(unit, offer, reason));
}

/** Closes one pending offer of a locked order. After a sequential offer the search advances at once. */
export async function closeOffer(
  unit: UnitOfWork,
  offerKey: OfferKey,
  status: 'declined' | 'expired',
): Promise<void> {
  const offer = await unit.db
    .updateTable('offers')
    .set({ status })
    .where((eb) => eb.and({ ...offerKey, status: 'pending' }))
    .returning('isSequential')
    .executeTakeFirst();
  publishWithdrawal(unit, offerKey, 'ended');
  if (!offer?.isSequential) {
    return;
  }

  const order = await unit.db
    .updateTable('orders')
    .set((eb) => ({
      version: eb('version', '+', 1),
      nextDispatchAt: addMilliseconds(unit.now, DISPATCH_LEASE_MS),
    }))
    .where('id', '=', offerKey.orderId)
    .returningAll()
    .executeTakeFirstOrThrow();
  unit.afterCommit((context) => offerOrder(context, order));
}

/**
 * Passes on the offers of a driver who is no longer available. Each order has its own transaction,
 * because two transactions that each lock several orders could deadlock.
 */
export async function withdrawDriverOffers(
  context: ServerContext,
  driverId: string,
): Promise<void> {
  const offers = await context.db
    .selectFrom('offers')
    .select('orderId')
    .where('driverId', '=', driverId)
    .where(IS_OFFER_PENDING)
    .execute();
  for (const { orderId } of offers) {
    await runInTransaction(context, async (unit) => {
      await lockOrder(unit.db, orderId);
      await closeOffer(unit, { orderId, driverId }, 'expired');
    });
  }
}
