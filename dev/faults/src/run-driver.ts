import type { Order } from '@mobility/domain';
import { getPointAt } from '@mobility/server/test';
import { type RunContext, waitForDelay, waitUntil } from './run-context.ts';
import type { SimulatedApp } from './simulated-app.ts';

const DECLINE_PROBABILITY = 0.1;
const CANCEL_PROBABILITY = 0.05;
const NO_SHOW_PROBABILITY = 0.02;
/** The waiting time of a later no-show would delay the end of the run. */
const MIN_REMAINING_ORDERS_FOR_NO_SHOW = 150;
/** Near enough to the pickup for a cancel fee to apply. */
const MAX_PICKUP_DISTANCE_METERS = 250;
/** In server time: half of the age at which dispatch ignores a position. */
const POSITION_INTERVAL_MS = 30_000;

async function reportPosition(context: RunContext, app: SimulatedApp, trip?: Order): Promise<void> {
  const recordedAt = context.clock.getTime();
  const point = getPointAt(context.random.drawInteger(MAX_PICKUP_DISTANCE_METERS));
  const { isAcknowledged } = await app.client.post('/driver/locations', {
    locations: [{ ...point, recordedAt }],
  });
  if (isAcknowledged && trip) {
    context.history.tripFixes.push({ orderId: trip.id, recordedAt });
  }
}

async function applyNextStep(context: RunContext, app: SimulatedApp, order: Order): Promise<void> {
  const { clock, random } = context;
  const { id, state, waiting } = order;
  const canWait = context.remainingOrderCount >= MIN_REMAINING_ORDERS_FOR_NO_SHOW;
  if (state === 'in_progress') {
    await reportPosition(context, app, order);
    await app.transitionOrder(id, { action: 'complete' });
  } else if (random.drawBoolean(CANCEL_PROBABILITY)) {
    await app.transitionOrder(id, { action: 'cancel', reason: 'Flat tyre' });
  } else if (waiting && canWait && random.drawBoolean(NO_SHOW_PROBABILITY)) {
    await waitUntil(
      context,
      () => !app.findOpenOrder() || clock.getTime() >= new Date(waiting.noShowAllowedAt),
    );
    await app.transitionOrder(id, { action: 'reportNoShow' });
  } else {
    await app.transitionOrder(id, { action: state === 'accepted' ? 'arrive' : 'start' });
  }
}

/** Answers offers and drives orders. Rejects when the run's signal aborts. */
export async function runDriver(context: RunContext, app: SimulatedApp): Promise<never> {
  let nextReportMs = 0;
  for (;;) {
    const order = app.findOpenOrder();
    const [offeredOrderId] = app.offeredOrderIds;
    const nowMs = context.clock.getTime().getTime();
    if (order) {
      await applyNextStep(context, app, order);
    } else if (offeredOrderId) {
      app.offeredOrderIds.delete(offeredOrderId);
      const action = context.random.drawBoolean(DECLINE_PROBABILITY) ? 'decline' : 'accept';
      await app.transitionOrder(offeredOrderId, { action });
    } else if (nowMs >= nextReportMs) {
      nextReportMs = nowMs + POSITION_INTERVAL_MS;
      await reportPosition(context, app);
    }
    await waitForDelay(context);
  }
}
