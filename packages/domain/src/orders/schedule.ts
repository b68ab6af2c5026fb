import { DAY_MS, HOUR_MS, MINUTE_MS } from '../time/durations.ts';

/** The shortest notice for a scheduled order, and how long before its start dispatch begins. */
export const SCHEDULE_LEAD_MS = 30 * MINUTE_MS;
export const MAX_SCHEDULE_AHEAD_MS = 90 * DAY_MS;
export const MAX_EARLY_START_MS = 15 * MINUTE_MS;
export const MIN_RENTAL_MS = HOUR_MS;
export const MAX_RENTAL_MS = 30 * DAY_MS;

export function findScheduleError(
  scheduledAt: Date,
  now: Date,
): 'schedule_too_soon' | 'schedule_too_late' | null {
  const leadMs = scheduledAt.getTime() - now.getTime();
  if (leadMs < SCHEDULE_LEAD_MS) {
    return 'schedule_too_soon';
  }
  return leadMs > MAX_SCHEDULE_AHEAD_MS ? 'schedule_too_late' : null;
}

/** Returns the length of a period, rounded to the nearest minute as billing does. */
export function calculateBilledMs(startAt: Date, endAt: Date): number {
  return Math.round((endAt.getTime() - startAt.getTime()) / MINUTE_MS) * MINUTE_MS;
}

export function findRentalPeriodError(
  startAt: Date,
  endAt: Date,
): 'rental_too_short' | 'rental_too_long' | null {
  const periodMs = calculateBilledMs(startAt, endAt);
  if (periodMs < MIN_RENTAL_MS) {
    return 'rental_too_short';
  }
  return periodMs > MAX_RENTAL_MS ? 'rental_too_long' : null;
}

export function isTooEarlyToStart(scheduledAt: Date, now: Date): boolean {
  return scheduledAt.getTime() - now.getTime() > MAX_EARLY_START_MS;
}
