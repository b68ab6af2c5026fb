import {
  type DriverPosition,
  isActiveState,
  isPositionVisible,
  type LocationFix,
  type Order,
} from '@mobility/domain';
import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { omit, sortBy } from 'es-toolkit';
import { selectUserId } from './session-slice.ts';

interface OrdersState {
  ordersById: Record<string, Order>;
  positionsByOrderId: Record<string, LocationFix>;
}

const initialState: OrdersState = { ordersById: {}, positionsByOrderId: {} };

/** The user's open orders, and those that ended and whose outcome the user has not dismissed. */
export const ordersSlice = createSlice({
  name: 'orders',
  initialState,
  reducers: {
    orderReceived(state, { payload: order }: PayloadAction<Order>) {
      if (order.version <= (state.ordersById[order.id]?.version ?? 0)) {
        return;
      }
      state.ordersById[order.id] = order;
      if (!isPositionVisible(order.state, order)) {
        state.positionsByOrderId = omit(state.positionsByOrderId, [order.id]);
      }
    },
    orderRemoved(state, { payload: orderId }: PayloadAction<string>) {
      state.ordersById = omit(state.ordersById, [orderId]);
      state.positionsByOrderId = omit(state.positionsByOrderId, [orderId]);
    },
    driverPositionReceived(
      state,
      { payload: { orderId, position } }: PayloadAction<DriverPosition>,
    ) {
      const order = state.ordersById[orderId];
      const isCurrent =
        position.recordedAt >= (state.positionsByOrderId[orderId]?.recordedAt ?? '');
      if (order && isPositionVisible(order.state, order) && isCurrent) {
        state.positionsByOrderId[orderId] = position;
      }
    },
  },
  selectors: {
    selectOrdersById: (state) => state.ordersById,
    selectOrder: (state, orderId: string) => state.ordersById[orderId],
    selectDriverPosition: (state, orderId: string) => state.positionsByOrderId[orderId],
  },
});

export const { orderReceived, orderRemoved, driverPositionReceived } = ordersSlice.actions;
export const { selectOrder, selectDriverPosition } = ordersSlice.selectors;

/** Oldest first. */
export const selectOrders = createSelector([ordersSlice.selectors.selectOrdersById], (ordersById) =>
  sortBy(Object.values(ordersById), ['createdAt']),
);

export const selectCustomerOrders = createSelector([selectOrders, selectUserId], (orders, userId) =>
  orders.filter((order) => order.customerId === userId),
);

export const selectActiveDriverOrder = createSelector(
  [selectOrders, selectUserId],
  (orders, userId) =>
    orders.find((order) => order.driverId === userId && isActiveState(order.state)),
);
