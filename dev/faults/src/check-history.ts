import type { Order } from '@mobility/domain';
import { differenceBy, groupBy, isEqual } from 'es-toolkit';
import type { AcknowledgedWrite, History } from './history.ts';

/** The fields of a write's response that the final order must still have. */
const DURABLE_FIELDS: Partial<Record<AcknowledgedWrite['action'], (keyof Order)[]>> = {
  book: ['customerId', 'estimateId', 'estimateMax', 'payment', 'createdAt'],
  accept: ['driverId', 'acceptedAt'],
  arrive: ['driverId', 'arrivedAt'],
  start: ['driverId', 'startedAt'],
  complete: ['state', 'endedAt', 'finalFare', 'bonusUsed', 'cashToCollect', 'rewardAmount'],
  cancel: ['state', 'endedAt', 'cancelFee', 'bonusUsed'],
  reportNoShow: ['state', 'endedAt', 'cancelFee', 'bonusUsed'],
};

function checkWrite({ action, response }: AcknowledgedWrite, order: Order): string[] {
  return (DURABLE_FIELDS[action] ?? [])
    .filter((field) => !isEqual(response?.[field], order[field]))
    .map((field) => `orderId=${order.id} lost field=${field} of action=${action}`);
}

/** A driver's cancellation undoes that driver's steps. Every other write must remain. */
function checkOrder(order: Order, writes: AcknowledgedWrite[]): string[] {
  const cancelledDriverIds = writes
    .filter(({ action, userId }) => action === 'cancel' && userId !== order.customerId)
    .map((write) => write.userId);
  const violations = writes
    .filter((write) => !cancelledDriverIds.includes(write.userId))
    .flatMap((write) => checkWrite(write, order));
  if (order.driverCancelCount !== cancelledDriverIds.length) {
    violations.push(
      `orderId=${order.id} has driverCancelCount=${order.driverCancelCount}, expected ${cancelledDriverIds.length}`,
    );
  }
  if (!writes.some((write) => write.action === 'book')) {
    violations.push(`orderId=${order.id} exists without an acknowledged booking`);
  }
  return violations;
}

/** A trace holds one fix per second. */
function formatFixKey({ orderId, recordedAt }: History['tripFixes'][number]): string {
  return `orderId=${orderId} epochSeconds=${Math.floor(recordedAt.getTime() / 1000)}`;
}

/** Returns one message for each acknowledged write that the database lost or applied twice. */
export function checkHistory(
  history: History,
  orders: Order[],
  storedFixes: History['tripFixes'],
): string[] {
  const writesByOrderId = groupBy(history.writes, (write) => write.orderId);
  const storedOrderIds = new Set(orders.map((order) => order.id));
  const lostOrderIds = Object.keys(writesByOrderId).filter((id) => !storedOrderIds.has(id));
  const lostFixes = differenceBy(history.tripFixes, storedFixes, formatFixKey);
  return [
    ...lostOrderIds.map((orderId) => `orderId=${orderId} was acknowledged and does not exist`),
    ...orders.flatMap((order) => checkOrder(order, writesByOrderId[order.id] ?? [])),
    ...lostFixes.map((fix) => `The acknowledged fix of ${formatFixKey(fix)} does not exist`),
  ];
}
