import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { omit } from 'es-toolkit';
import { orderRemoved } from '../../state/orders-slice.ts';

const initialState: Record<string, string> = {};

/** By order id: the text that the user has typed and not sent. */
export const chatDraftsSlice = createSlice({
  name: 'chatDrafts',
  initialState,
  reducers: {
    chatDraftChanged(state, { payload }: PayloadAction<{ orderId: string; text: string }>) {
      state[payload.orderId] = payload.text;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(orderRemoved, (state, { payload: orderId }) => omit(state, [orderId])),
  selectors: { selectChatDrafts: (state) => state },
});

export const { chatDraftChanged } = chatDraftsSlice.actions;
export const { selectChatDrafts } = chatDraftsSlice.selectors;
