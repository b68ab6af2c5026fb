import type { Estimate, Order } from '@mobility/domain';
import { type BookingOptions, DELIVERY_BOOKING, TAXI_REQUEST } from '@mobility/server/test';
import { type RunContext, waitForDelay, waitUntil } from './run-context.ts';
import type { SimulatedApp } from './simulated-app.ts';

const DELIVERY_PROBABILITY = 0.3;
const BONUS_PROBABILITY = 0.5;
const CANCEL_PROBABILITY = 0.15;
/** Long enough for a cancellation to race with each of the driver's steps. */
const MAX_CANCEL_DELAY_MS = 1000;

const TAXI_BOOKING = { request: TAXI_REQUEST, rideClass: 'standard' } satisfies BookingOptions;

/** Returns null if the estimate expired during an outage. */
async function requestBooking(
  { random }: RunContext,
  { client }: SimulatedApp,
): Promise<Order | null> {
  const { request, ...fields } = random.drawBoolean(DELIVERY_PROBABILITY)
    ? DELIVERY_BOOKING
    : TAXI_BOOKING;
  const estimate = await client.post<Estimate>('/estimate', request);
  if (!estimate.isAcknowledged) {
    return null;
  }
  const booking = await client.post<Order>('/orders', {
    estimateId: estimate.body.id,
    payment: random.drawBoolean(BONUS_PROBABILITY) ? 'bonus' : 'cash',
    ...fields,
  });
  return booking.isAcknowledged ? booking.body : null;
}

/** Books one order at a time until `remainingOrderCount` is 0. */
export async function runCustomer(context: RunContext, app: SimulatedApp): Promise<void> {
  const { history, random } = context;
  while (context.remainingOrderCount > 0) {
    context.remainingOrderCount -= 1;
    const order = await requestBooking(context, app);
    if (!order) {
      context.remainingOrderCount += 1;
      await waitForDelay(context);
      continue;
    }
    history.writes.push({
      userId: app.user.id,
      orderId: order.id,
      action: 'book',
      response: order,
    });
    app.receiveOrder(order);

    if (random.drawBoolean(CANCEL_PROBABILITY)) {
      await waitForDelay(context, random.drawInteger(MAX_CANCEL_DELAY_MS));
      await app.transitionOrder(order.id, { action: 'cancel' });
    }
    await waitUntil(context, () => !app.findOpenOrder());
  }
}
