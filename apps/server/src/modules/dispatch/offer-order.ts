import { OFFER_TIMEOUT_MS, SEQUENTIAL_OFFER_COUNT } from '@mobility/domain';
import { addMilliseconds } from 'date-fns/addMilliseconds';
import { differenceInMilliseconds } from 'date-fns/differenceInMilliseconds';
import { min } from 'date-fns/min';
import { chunk } from 'es-toolkit';
import type { OfferRow, OrderRow } from '../../database/tables/order-tables.ts';
import type { ServerContext } from '../../server-context.ts';
import { runWithAutocommit } from '../../unit-of-work.ts';
import { getOpenOrderPickup } from '../orders/order-rows.ts';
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

async function planOffers(
  context: ServerContext,
  order: OrderRow,
  previousOffers: OfferRow[],
): Promise<OfferPlan> {
  const { db, clock } = context;
  const now = clock.getTime();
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

/** Sends the planned offers and schedules the next step, unless the order changed during routing. */
async function executePlan(
  context: ServerContext,
  order: OrderRow,
  { isSequential, candidates }: OfferPlan,
): Promise<void> {
  const now = context.clock.getTime();
  const getDeadline = (delayMs: number): Date =>
    min([addMilliseconds(now, delayMs), order.searchExpiresAt ?? now]);
  const expiresAt = getDeadline(OFFER_TIMEOUT_MS);
  const rescanAt = getDeadline(RESCAN_INTERVAL_MS);
  const terms = { isSequential, expiresAt, nextDispatchAt: isSequential ? expiresAt : rescanAt };

  for (const recipients of chunk(candidates, isSequential ? 1 : WIDENED_OFFERS_PER_STEP)) {
    const sentCount = await runWithAutocommit(context, (unit) =>
      sendOffers(unit, order, recipients, terms),
    );
    if (sentCount > 0) {
      return;
    }
  }
  await context.db
    .updateTable('orders')
    .set({ nextDispatchAt: rescanAt, version: order.version + 1 })
    .where((eb) => eb.and({ id: order.id, version: order.version }))
    .execute();
}

/** Runs the first step of a search, which has no previous offers to load. */
export async function startSearch(context: ServerContext, order: OrderRow): Promise<void> {
  await executePlan(context, order, await planOffers(context, order, []));
}

/** Runs one step of the search for a `searching` order that has no pending sequential offer. */
export async function offerOrder(context: ServerContext, order: OrderRow): Promise<void> {
  const previousOffers = await context.db
    .selectFrom('offers')
    .selectAll()
    .where('orderId', '=', order.id)
    .execute();
  await executePlan(context, order, await planOffers(context, order, previousOffers));
}
