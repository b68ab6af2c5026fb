import { getNextState, isActiveState, isOpenState, type Order } from '@mobility/domain';
import { createSelector } from '@reduxjs/toolkit';
import { sortBy } from 'es-toolkit';
import type { StoreState, AppThunk } from '../../../api/app-thunk.ts';
import { orderRemoved, selectOrder, selectOrders } from '../../../state/orders-slice.ts';
import { selectUserId } from '../../../state/session-slice.ts';
import type { ProvisionalFare } from './calculate-provisional-fare.ts';
import {
  provisionalFareDismissed,
  type QueuedStep,
  selectProvisionalFares,
  selectQueuedSteps,
} from './driver-outbox-slice.ts';

/** Ignores a step that the server's state has overtaken, as after a cancellation. */
function applyStep(
  order: Order,
  { action, occurredAt }: QueuedStep,
  fare: ProvisionalFare | undefined,
): Order {
  const state = getNextState(order.state, 'driver', action);
  const changesByAction = {
    arrive: { arrivedAt: occurredAt },
    start: { startedAt: occurredAt, waiting: null },
    complete: { endedAt: occurredAt, ...fare },
  };
  return state ? { ...order, state, ...changesByAction[action] } : order;
}

/** The driver's orders as they will be after the undelivered steps, in the order of acceptance. */
const selectLocalOrders = createSelector(
  [selectOrders, selectUserId, selectQueuedSteps, selectProvisionalFares],
  (orders, userId, steps, provisionalFares) =>
    sortBy(orders, ['acceptedAt'])
      .filter((order) => order.driverId === userId)
      .map((serverOrder) =>
        steps
          .filter((step) => step.orderId === serverOrder.id)
          .reduce(
            (order, step) => applyStep(order, step, provisionalFares[order.id]?.fare),
            serverOrder,
          ),
      ),
);

export function selectLocalOrder(state: StoreState, orderId: string): Order | undefined {
  return selectLocalOrders(state).find((order) => order.id === orderId);
}

export function selectActiveLocalOrder(state: StoreState): Order | undefined {
  return selectLocalOrders(state).find((order) => isActiveState(order.state));
}

/** A dismissal holds only while the outcome is the one that the driver saw. */
function selectIsDismissed(state: StoreState, order: Order): boolean {
  const entry = selectProvisionalFares(state)[order.id];
  return entry?.isDismissed === true && entry.fare.cashToCollect === order.cashToCollect;
}

/** The first order that is active or whose outcome the driver has not dismissed. */
export function selectCurrentOrder(state: StoreState): Order | undefined {
  return selectLocalOrders(state).find((order) => !selectIsDismissed(state, order));
}

export function selectIsOpenOnServer(state: StoreState, orderId: string): boolean {
  const serverOrder = selectOrder(state, orderId);
  return serverOrder !== undefined && isOpenState(serverOrder.state);
}

/** An order with a provisional fare stays stored, so that a different outcome can be displayed. */
export function dismissOrder(orderId: string): AppThunk {
  return (dispatch, getState) => {
    const isProvisional = selectIsOpenOnServer(getState(), orderId);
    dispatch(isProvisional ? provisionalFareDismissed(orderId) : orderRemoved(orderId));
  };
}

/** Removes the ended orders that the next order supersedes. A fare to collect is not one of them. */
export function removeSupersededOrders(): AppThunk {
  return (dispatch, getState) => {
    const state = getState();
    for (const order of selectLocalOrders(state)) {
      const isConfirmed = selectIsDismissed(state, order) && !selectIsOpenOnServer(state, order.id);
      if (isConfirmed || order.state === 'cancelled') {
        dispatch(orderRemoved(order.id));
      }
    }
  };
}
