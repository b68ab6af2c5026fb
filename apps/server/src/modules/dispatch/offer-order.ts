import { OFFER_TIMEOUT_MS, SEQUENTIAL_OFFER_COUNT } from '@mobility/domain';
import { addMilliseconds } from 'date-fns/addMilliseconds';
import { differenceInMilliseconds } from 'date-fns/differenceInMilliseconds';
import { min } from 'date-fns/min';
import type { OfferRow, OrderRow } from '../../database/tables/order-tables.ts';
import type { ServerContext } from '../../server-context.ts';
import { runInTransaction, type UnitOfWork } from '../../unit-of-work.ts';
import { getOpenOrderPickup, lockOrder } from '../orders/order-rows.ts';
import { findNearestDrivers } from './find-nearest-drivers.ts';
import { type Candidate, rankByRoadTime, rankByStraightLine } from './rank-candidates.ts';
import { sendOffers } from './send-offers.ts';

const RANKED_DRIVER_COUNT = 10;

/** The remaining drivers receive their offers in the following steps. */
const WIDENED_OFFERS_PER_STEP = 200;

/** How often a search looks for drivers who have become eligible. */
const RESCAN_INTERVAL_MS = 1000;

interface OfferPlan {
  isSequential: boolean;
  candidates: Candidate[];
}

/** The search widens after three sequential offers, or after the time that three would take. */
function isSequentialPhase(order: OrderRow, previousOffers: OfferRow[], now: Date): boolean {
  const elapsedMs = differenceInMilliseconds(now, order.searchStartedAt ?? now);
  return (
    previousOffers.length < SEQUENTIAL_OFFER_COUNT &&
    elapsedMs < SEQUENTIAL_OFFER_COUNT * OFFER_TIMEOUT_MS
  );
}

async function planOffers(context: ServerContext, order: OrderRow): Promise<OfferPlan> {
  const { db, clock } = context;
  const now = clock.getTime();
  const previousOffers = await db
    .selectFrom('offers')
    .selectAll()
    .where('orderId', '=', order.id)
    .execute();
  const isSequential = isSequentialPhase(order, previousOffers, now);

  // A driver who let a sequential offer expire receives the widened offer too.
  const finalOffers = previousOffers.filter(
    (offer) => offer.status === 'declined' || offer.isSequential === isSequential,
  );
  const drivers = await findNearestDrivers(db, order, {
    now,
    isSequential,
    limit: isSequential ? RANKED_DRIVER_COUNT : WIDENED_OFFERS_PER_STEP,
    skippedDriverIds: finalOffers.map((offer) => offer.driverId),
  });
  const rankDrivers = isSequential ? rankByRoadTime : rankByStraightLine;
  return {
    isSequential,
    candidates: await rankDrivers(context, drivers, getOpenOrderPickup(order)),
  };
}

/** Sends the planned offers and returns the time of the next step. */
async function executePlan(
  unit: UnitOfWork,
  order: OrderRow,
  { isSequential, candidates }: OfferPlan,
): Promise<Date> {
  const getDeadline = (delayMs: number): Date =>
    min([addMilliseconds(unit.now, delayMs), order.searchExpiresAt ?? unit.now]);
  const terms = { isSequential, expiresAt: getDeadline(OFFER_TIMEOUT_MS) };
  if (!isSequential) {
    await sendOffers(unit, order, candidates, terms);
    return getDeadline(RESCAN_INTERVAL_MS);
  }

  for (const candidate of candidates) {
    const sentCount = await sendOffers(unit, order, [candidate], terms);
    if (sentCount > 0) {
      return terms.expiresAt;
    }
  }
  return getDeadline(RESCAN_INTERVAL_MS);
}

/** Runs one step of the search for a `searching` order that has no pending sequential offer. */
export async function offerOrder(context: ServerContext, order: OrderRow): Promise<void> {
  const plan = await planOffers(context, order);
  await runInTransaction(context, async (unit) => {
    const { version } = await lockOrder(unit.db, order.id);
    if (version !== order.version) {
      // A transition or another instance's step changed the order during routing.
      return;
    }
    const nextDispatchAt = await executePlan(unit, order, plan);
    await unit.db
      .updateTable('orders')
      .set({ nextDispatchAt, version: version + 1 })
      .where('id', '=', order.id)
      .execute();
  });
}
