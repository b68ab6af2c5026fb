import type { SendMessageRequest } from '@mobility/domain';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { orderReceived, orderRemoved } from '../../state/orders-slice.ts';
import { chatApi, type ConversationKey } from './chat-endpoints.ts';

export interface OutboxMessage extends SendMessageRequest, ConversationKey {
  status: 'sending' | 'failed' | 'sent';
}

/** The user's messages, oldest first, until the server's list includes them. */
export const chatOutboxSlice = createSlice({
  name: 'chatOutbox',
  initialState: [] as OutboxMessage[],
  reducers: {
    messageQueued(state, { payload: message }: PayloadAction<OutboxMessage>) {
      state.push(message);
    },
    messageStatusChanged(state, { payload }: PayloadAction<Pick<OutboxMessage, 'id' | 'status'>>) {
      const message = state.find(({ id }) => id === payload.id);
      if (message) {
        message.status = payload.status;
      }
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(orderRemoved, (state, { payload: orderId }) =>
        state.filter((message) => message.orderId !== orderId),
      )
      // A message to a driver who cancelled must not reach the next driver.
      .addCase(orderReceived, (state, { payload: order }) =>
        state.filter(
          ({ orderId, driverId }) => orderId !== order.id || driverId === order.driverId,
        ),
      )
      .addMatcher(chatApi.endpoints.listMessages.matchFulfilled, (state, { payload }) => {
        const storedIds = payload.pages.flatMap((page) => page.items.map(({ id }) => id));
        return state.filter(({ id }) => !storedIds.includes(id));
      }),
  selectors: { selectOutboxMessages: (state) => state },
});

declare module '../../api/app-thunk.ts' {
  interface StoreState {
    chatOutbox: OutboxMessage[];
  }
}

export const { messageQueued, messageStatusChanged } = chatOutboxSlice.actions;
export const { selectOutboxMessages } = chatOutboxSlice.selectors;
