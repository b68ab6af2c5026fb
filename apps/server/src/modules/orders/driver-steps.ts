import {
  calculateDistanceMeters,
  calculateFinalFare,
  createWaitingPeriod,
  isTooEarlyToStart,
  measureTrip,
} from '@mobility/domain';
import { max } from 'date-fns/max';
import { min } from 'date-fns/min';
import { subMinutes } from 'date-fns/subMinutes';
import { ApiError } from '../../api-error.ts';
import type { OrderRow } from '../../database/tables/order-tables.ts';
import type { UnitOfWork } from '../../unit-of-work.ts';
import { notifyCustomer } from '../notifications/order-notifications.ts';
import { findDriverPosition, listTripFixes } from '../positions/driver-positions.ts';
import { saveDrivenRoute } from '../tracking/save-driven-route.ts';
import { getOpenOrderPickup, updateOrder } from './order-rows.ts';
import { settleOrder } from './settle-order.ts';

/** An older position does not show where the driver arrived. */
const MAX_ARRIVAL_FIX_AGE_MINUTES = 5;

function getPreviousStepTime(order: OrderRow): Date {
  return order.startedAt ?? order.arrivedAt ?? order.acceptedAt ?? order.createdAt;
}

/** Bounds the time that the device reports to the period between the previous step and `now`. */
export function resolveStepTime(order: OrderRow, now: Date, occurredAt: string | undefined): Date {
  // The previous step takes precedence, because another instance's clock can be ahead of `now`.
  return max([getPreviousStepTime(order), min([occurredAt ?? now, now])]);
}

export async function recordArrival(
  unit: UnitOfWork,
  order: OrderRow,
  driverId: string,
  arrivedAt: Date,
): Promise<void> {
  const position = await findDriverPosition(unit.db, driverId);
  const isPositionKnown =
    position !== null &&
    new Date(position.recordedAt) >= subMinutes(arrivedAt, MAX_ARRIVAL_FIX_AGE_MINUTES);
  const waiting = createWaitingPeriod(order.tariff, {
    notifiedAt: unit.now,
    scheduledAt: order.scheduledAt,
    distanceToPickupMeters: isPositionKnown
      ? calculateDistanceMeters(position, getOpenOrderPickup(order))
      : null,
  });
  const arrivedOrder = await updateOrder(unit, order, { state: 'arrived', arrivedAt, waiting });
  notifyCustomer(unit, arrivedOrder, 'arrived');
}

export async function startOrder(
  unit: UnitOfWork,
  order: OrderRow,
  startedAt: Date,
): Promise<void> {
  if (order.scheduledAt && isTooEarlyToStart(order.scheduledAt, startedAt)) {
    const message = `orderId=${order.id} cannot start more than 15 minutes before scheduledAt=${order.scheduledAt.toISOString()}`;
    throw new ApiError('start_too_early', message);
  }
  const startedOrder = await updateOrder(unit, order, {
    state: 'in_progress',
    startedAt,
    waiting: null,
  });
  notifyCustomer(unit, startedOrder, 'started');
}

export async function completeOrder(
  unit: UnitOfWork,
  order: OrderRow,
  completedAt: Date,
): Promise<void> {
  const startedAt = getPreviousStepTime(order);
  const fixes = await listTripFixes(unit.db, order.id);
  const trip = measureTrip({
    fixes,
    startedAt,
    completedAt,
    estimatedDistanceKm: order.distanceKm,
  });
  const fare = calculateFinalFare({ ...order, ...order.selection }, trip, completedAt);

  await saveDrivenRoute(unit.db, order.id, fixes, { startedAt, completedAt });
  await settleOrder(unit, order, { ...trip, ...fare, endedAt: completedAt });
}
