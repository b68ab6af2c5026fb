import { isOpenState, type Order, type ServerEvent, type SyncState } from '@mobility/domain';
import { differenceBy, isEqual } from 'es-toolkit';
import { match } from 'ts-pattern';
import { serverTimeReceived } from '../state/clock-slice.ts';
import { serverEventReceived } from '../state/connection-slice.ts';
import { offerClosed, offerReceived, selectReceivedOffers } from '../state/offers-slice.ts';
import {
  driverPositionReceived,
  orderReceived,
  orderRemoved,
  selectOrder,
  selectOrders,
} from '../state/orders-slice.ts';
import { selectUserId } from '../state/session-slice.ts';
import { api } from './api.ts';
import type { AppThunk } from './app-thunk.ts';
import { sendRequest } from './send-request.ts';

const TAGS_BY_RESOURCE = { wallet: 'Wallet', driver: 'Driver', earnings: 'Earnings' } as const;

/** Stores an order from any source, and refreshes the queries that its change outdates. */
export function receiveOrder(order: Order): AppThunk {
  return (dispatch, getState) => {
    const storedOrder = selectOrder(getState(), order.id);
    if (order.version <= (storedOrder?.version ?? 0)) {
      return;
    }
    if (order.state === 'scheduled' && order.driverId === selectUserId(getState())) {
      // A claimed job belongs to the job list until it becomes active.
      dispatch(api.util.invalidateTags(['Jobs']));
      return;
    }

    // A later change to a dismissed order, such as its rating, must not bring it back.
    if (storedOrder || isOpenState(order.state)) {
      dispatch(orderReceived(order));
    }
    if (order.state !== storedOrder?.state || !isEqual(order.dropoff, storedOrder.dropoff)) {
      dispatch(api.util.invalidateTags([{ type: 'OrderRoutes', id: order.id }]));
    }
    if (!storedOrder || !isOpenState(order.state)) {
      dispatch(api.util.invalidateTags(['Earnings', 'History', 'Jobs', 'Wallet']));
    }
  };
}

export function receiveServerEvent(event: ServerEvent): AppThunk {
  return (dispatch) => {
    match(event)
      .with({ type: 'heartbeat' }, ({ serverTime }) => dispatch(serverTimeReceived(serverTime)))
      .with({ type: 'order' }, ({ order }) => dispatch(receiveOrder(order)))
      .with({ type: 'offer' }, ({ offer }) => dispatch(offerReceived(offer)))
      .with({ type: 'offerWithdrawn' }, (withdrawal) => dispatch(offerClosed(withdrawal)))
      .with({ type: 'driverPosition' }, (position) => dispatch(driverPositionReceived(position)))
      .with({ type: 'resourceChanged' }, ({ resource }) =>
        dispatch(api.util.invalidateTags([TAGS_BY_RESOURCE[resource]])),
      )
      .otherwise(() => dispatch(serverEventReceived(event)));
  };
}

/** Loads one order, and removes it if the user no longer has access to it. */
export function refreshOrder(orderId: string): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const result = await dispatch(sendRequest({ path: `/orders/${orderId}` }, 'background'));
    if (!result.error) {
      dispatch(receiveOrder(result.data as Order));
    } else if (result.error.code === 'not_found') {
      dispatch(orderRemoved(orderId));
    }
  };
}

/** Brings orders, offers and driver positions to the server's state. */
export function syncWithServer(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    // Read before the request, so that what arrives during it does not count as missing.
    const openOrders = selectOrders(getState()).filter((order) => isOpenState(order.state));
    const pendingOffers = selectReceivedOffers(getState())
      .filter(({ status }) => status === 'pending')
      .map(({ offer }) => offer);
    const result = await dispatch(sendRequest({ path: '/sync' }, 'background'));
    if (result.error) {
      return;
    }

    const { orders, offers, driverPositions } = result.data as SyncState;
    // The response can predate a removal, such as that of an order which the driver cancelled.
    const removedOrders = openOrders.filter(({ id }) => !selectOrder(getState(), id));
    for (const order of differenceBy(orders, removedOrders, ({ id }) => id)) {
      dispatch(receiveOrder(order));
    }
    offers.forEach((offer) => dispatch(offerReceived(offer)));
    driverPositions.forEach((position) => dispatch(driverPositionReceived(position)));

    for (const { orderId } of differenceBy(pendingOffers, offers, (offer) => offer.orderId)) {
      dispatch(offerClosed({ orderId, reason: 'ended' }));
    }
    for (const { id } of differenceBy(openOrders, orders, (order) => order.id)) {
      await dispatch(refreshOrder(id));
    }
  };
}
