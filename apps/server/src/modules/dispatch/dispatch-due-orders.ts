import { addMilliseconds } from 'date-fns/addMilliseconds';
import { sql } from 'kysely';
import type { OrderRow } from '../../database/tables/order-tables.ts';
import type { ServerContext } from '../../server-context.ts';
import { runInTransaction, type UnitOfWork } from '../../unit-of-work.ts';
import { notifyCustomer } from '../notifications/order-notifications.ts';
import { lockOrder, updateOrder } from '../orders/order-rows.ts';
import { releaseOutstandingFees } from '../wallet/outstanding-fees.ts';
import { deleteOrderOffers } from './close-offers.ts';
import { expireOffers } from './expire-offers.ts';
import { offerOrder } from './offer-order.ts';
import { activateScheduledOrder } from './scheduled-jobs.ts';
import { DISPATCH_LEASE_MS } from './search-fields.ts';

/** Shorter than the delays of a search, so that an instance reads a deadline before it is due. */
export const DISPATCH_POLL_INTERVAL_MS = 500;
const BATCH_SIZE = 50;

/** Returns null if no order is due before the next poll. */
async function findNextDispatchTime({ db, clock }: ServerContext): Promise<Date | null> {
  const { nextDispatchAt } = await db
    .selectFrom('orders')
    .select((eb) => eb.fn.min('nextDispatchAt').as('nextDispatchAt'))
    .where('nextDispatchAt', '<=', addMilliseconds(clock.getTime(), DISPATCH_POLL_INTERVAL_MS))
    .executeTakeFirstOrThrow();
  return nextDispatchAt;
}

/** Takes a lease on due orders. SKIP LOCKED gives each order to one instance. */
function claimDueOrders({ db, clock }: ServerContext): Promise<OrderRow[]> {
  const now = clock.getTime();
  return db
    .with(
      (cte) => cte('dueOrders').materialized(),
      (query) =>
        query
          .selectFrom('orders')
          .select('id')
          .where('nextDispatchAt', '<=', now)
          .orderBy('nextDispatchAt')
          // With a parameter as the limit, PostgreSQL would plan the statement at every claim.
          .limit(sql.lit(BATCH_SIZE))
          .forNoKeyUpdate()
          .skipLocked(),
    )
    .updateTable('orders')
    .set({ nextDispatchAt: addMilliseconds(now, DISPATCH_LEASE_MS) })
    .where('id', 'in', (eb) => eb.selectFrom('dueOrders').select('dueOrders.id'))
    .returningAll()
    .execute();
}

async function expireOrder(unit: UnitOfWork, order: OrderRow): Promise<void> {
  await deleteOrderOffers(unit, order.id, 'ended');
  await releaseOutstandingFees(unit, order);
  const expiredOrder = await updateOrder(unit, order, {
    state: 'expired',
    outstandingFeeAmount: 0,
    nextDispatchAt: null,
    endedAt: unit.now,
  });
  notifyCustomer(unit, expiredOrder, 'expired');
}

function isSearchExpired(order: OrderRow, now: Date): boolean {
  return (
    order.state === 'searching' && order.searchExpiresAt !== null && order.searchExpiresAt <= now
  );
}

async function dispatchOrder(context: ServerContext, dueOrder: OrderRow): Promise<void> {
  const now = context.clock.getTime();
  if (dueOrder.state === 'searching' && !isSearchExpired(dueOrder, now)) {
    await expireOffers(context.db, dueOrder, now);
    await offerOrder(context, dueOrder);
    return;
  }

  await runInTransaction(context, async (unit) => {
    const order = await lockOrder(unit.db, dueOrder.id);
    if (order.state === 'scheduled') {
      await activateScheduledOrder(unit, order);
    } else if (isSearchExpired(order, unit.now)) {
      await expireOrder(unit, order);
    }
  });
}

async function dispatchOrders(context: ServerContext, dueOrders: OrderRow[]): Promise<void> {
  const reportError = (error: unknown): void =>
    context.errorReporter.reportError(error, { operation: 'dispatchOrder' });
  await Promise.all(dueOrders.map((order) => dispatchOrder(context, order).catch(reportError)));
}

/** Starts the next step of every order that is due, and returns the time at which the next one is. */
export async function dispatchDueOrders(context: ServerContext): Promise<Date | null> {
  const nextDispatchAt = await findNextDispatchTime(context);
  if (!nextDispatchAt || nextDispatchAt > context.clock.getTime()) {
    return nextDispatchAt;
  }

  let dueOrders = await claimDueOrders(context);
  while (dueOrders.length === BATCH_SIZE) {
    await dispatchOrders(context, dueOrders);
    dueOrders = await claimDueOrders(context);
  }
  // The last batch is not awaited, so that a slow routing request delays no other order's deadline.
  context.backgroundTasks.trackTask('dispatchOrders', dispatchOrders(context, dueOrders));
  return findNextDispatchTime(context);
}
