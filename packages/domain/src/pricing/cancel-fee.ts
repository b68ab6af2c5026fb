import type { Tariff } from '../catalog/catalog.ts';
import type { WaitingPeriod } from '../orders/order.ts';
import { MINUTE_MS } from '../time/durations.ts';

const FREE_WAITING_MS = 3 * MINUTE_MS;
const NO_SHOW_WAITING_MS = 5 * MINUTE_MS;
const CANCEL_FEE_PERCENT = 30;
export const MAX_ARRIVAL_DISTANCE_METERS = 300;

interface Arrival {
  /** When the server recorded the arrival and could notify the customer. */
  notifiedAt: Date;
  scheduledAt: Date | null;
  /** Null if the driver's position is unknown. */
  distanceToPickupMeters: number | null;
}

export function createWaitingPeriod(
  tariff: Tariff,
  { notifiedAt, scheduledAt, distanceToPickupMeters }: Arrival,
): WaitingPeriod {
  const waitingStartMs = Math.max(notifiedAt.getTime(), scheduledAt?.getTime() ?? 0);
  const isAtPickup =
    distanceToPickupMeters !== null && distanceToPickupMeters <= MAX_ARRIVAL_DISTANCE_METERS;
  return {
    freeUntil: new Date(waitingStartMs + FREE_WAITING_MS).toISOString(),
    noShowAllowedAt: new Date(waitingStartMs + NO_SHOW_WAITING_MS).toISOString(),
    fee: isAtPickup ? Math.round((tariff.minimum * CANCEL_FEE_PERCENT) / 100) : 0,
  };
}

/** Returns the fee in MNT for a cancellation at `now`. `waiting` is null before the arrival. */
export function calculateCancelFee(waiting: WaitingPeriod | null, now: Date): number {
  if (!waiting || now < new Date(waiting.freeUntil)) {
    return 0;
  }
  return waiting.fee;
}
