import type { Interval } from 'date-fns';
import { addMinutes } from 'date-fns/addMinutes';
import { areIntervalsOverlapping } from 'date-fns/areIntervalsOverlapping';
import { ApiError } from '../../api-error.ts';
import type { OrderRow } from '../../database/tables/order-tables.ts';
import type { UnitOfWork } from '../../unit-of-work.ts';
import { lockApprovedDriver, lockDriver } from '../drivers/driver-queries.ts';
import { notifyCustomer, notifyDriver } from '../notifications/order-notifications.ts';
import { updateOrder } from '../orders/order-rows.ts';
import { assignDriver, isDriverBusy } from './assign-driver.ts';
import { restartSearch } from './restart-search.ts';

/** A job without a route, such as a jump-start, still occupies its driver. */
const MIN_JOB_MINUTES = 30;

function getJobInterval({ selection, scheduledAt, createdAt, durationMin }: OrderRow): Interval {
  const start = scheduledAt ?? createdAt;
  if (selection.service === 'rental') {
    return { start, end: selection.details.endAt };
  }
  return { start, end: addMinutes(start, Math.max(durationMin, MIN_JOB_MINUTES)) };
}

export async function claimJob(unit: UnitOfWork, order: OrderRow, driverId: string): Promise<void> {
  const driver = await lockApprovedDriver(unit.db, driverId);
  if (order.driverId || !driver.capabilities.includes(order.requiredCapability)) {
    throw new ApiError(
      'offer_unavailable',
      `orderId=${order.id} is claimed or does not match driverId=${driverId}`,
    );
  }

  const claimedOrders = await unit.db
    .selectFrom('orders')
    .selectAll()
    .where('driverId', '=', driverId)
    .where('scheduledAt', 'is not', null)
    .where('endedAt', 'is', null)
    .execute();
  const overlappingOrder = claimedOrders.find((claimedOrder) =>
    areIntervalsOverlapping(getJobInterval(claimedOrder), getJobInterval(order)),
  );
  if (overlappingOrder) {
    throw new ApiError(
      'claim_overlaps',
      `orderId=${order.id} overlaps the claimed orderId=${overlappingOrder.id}`,
    );
  }
  notifyCustomer(unit, await updateOrder(unit, order, { driverId }), 'claimed');
}

export async function releaseJob(unit: UnitOfWork, order: OrderRow): Promise<void> {
  notifyCustomer(unit, await updateOrder(unit, order, { driverId: null }), 'released');
}

/** Assigns a locked, due order to the driver who claimed it, or starts a search. */
export async function activateScheduledOrder(unit: UnitOfWork, order: OrderRow): Promise<void> {
  const driver = order.driverId ? await lockDriver(unit.db, order.driverId) : undefined;
  const isEligible = driver?.online && driver.capabilities.includes(order.requiredCapability);
  if (isEligible && !(await isDriverBusy(unit.db, driver.userId))) {
    notifyDriver(unit, await assignDriver(unit, order, driver.userId), 'jobStarted');
    return;
  }
  notifyDriver(unit, order, 'jobReassigned');
  notifyCustomer(unit, await restartSearch(unit, order), 'searchStarted');
}
