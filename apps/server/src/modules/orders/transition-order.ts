import {
  canRolePerform,
  getNextState,
  type Order,
  type OrderAction,
  type OrderRole,
  type TransitionRequest,
} from '@mobility/domain';
import { match } from 'ts-pattern';
import { ApiError } from '../../api-error.ts';
import type { OrderRow } from '../../database/tables/order-tables.ts';
import type { UnitOfWork } from '../../unit-of-work.ts';
import { acceptOffer, declineOffer } from '../dispatch/answer-offer.ts';
import { claimJob, releaseJob } from '../dispatch/scheduled-jobs.ts';
import { cancelAsCustomer, cancelAsDriver, reportNoShow } from './cancel-order.ts';
import { completeOrder, recordArrival, resolveStepTime, startOrder } from './driver-steps.ts';
import { findOrder } from './order-queries.ts';
import { createOrderNotFoundError, lockOrder } from './order-rows.ts';

/** Their handlers authorize the caller by an offer or by the driver's capabilities. */
const UNASSIGNED_DRIVER_ACTIONS: OrderAction[] = ['claim', 'accept', 'decline'];

function authorizeAction(order: OrderRow, userId: string, action: OrderAction): OrderRole {
  const role = userId === order.customerId ? 'customer' : 'driver';
  const isParty = role === 'customer' || userId === order.driverId;
  if (!isParty && !UNASSIGNED_DRIVER_ACTIONS.includes(action)) {
    throw createOrderNotFoundError(order.id);
  }
  if (!canRolePerform(role, action)) {
    throw new ApiError('forbidden', `role=${role} cannot apply action=${action}`);
  }
  return role;
}

function createStateError(order: OrderRow, action: OrderAction): ApiError {
  if (UNASSIGNED_DRIVER_ACTIONS.includes(action)) {
    return new ApiError(
      'offer_unavailable',
      `orderId=${order.id} is not available for action=${action}`,
    );
  }
  return new ApiError(
    order.state === 'cancelled' ? 'order_cancelled' : 'invalid_order_state',
    `Cannot apply action=${action} to orderId=${order.id} in state=${order.state}`,
  );
}

/** Returns the order, or null if the caller no longer has access to it. */
export async function transitionOrder(
  unit: UnitOfWork,
  userId: string,
  orderId: string,
  request: TransitionRequest,
): Promise<Order | null> {
  const { action } = request;
  const order = await lockOrder(unit.db, orderId);
  const role = authorizeAction(order, userId, action);
  if (!getNextState(order.state, role, action)) {
    throw createStateError(order, action);
  }

  const stepTime = resolveStepTime(order, unit.now, request.occurredAt);
  await match({ action, role })
    .with({ action: 'claim' }, () => claimJob(unit, order, userId))
    .with({ action: 'release' }, () => releaseJob(unit, order))
    .with({ action: 'accept' }, () => acceptOffer(unit, order, userId))
    .with({ action: 'decline' }, () => declineOffer(unit, order, userId))
    .with({ action: 'arrive' }, () => recordArrival(unit, order, userId, stepTime))
    .with({ action: 'start' }, () => startOrder(unit, order, stepTime))
    .with({ action: 'complete' }, () => completeOrder(unit, order, stepTime))
    .with({ action: 'cancel', role: 'customer' }, () =>
      cancelAsCustomer(unit, order, request.expectedCancelFee),
    )
    .with({ action: 'cancel', role: 'driver' }, () =>
      cancelAsDriver(unit, order, userId, request.reason),
    )
    .with({ action: 'reportNoShow' }, () => reportNoShow(unit, order))
    .exhaustive();
  return findOrder(unit.db, userId, orderId);
}
