import type { ServerEvent } from '@mobility/domain';
import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const connectionSlice = createSlice({
  name: 'connection',
  initialState: { isOnline: true, isSocketOpen: false },
  reducers: {
    connectivityChanged(state, { payload: isOnline }: PayloadAction<boolean>) {
      state.isOnline = isOnline;
    },
    socketStateChanged(state, { payload: isOpen }: PayloadAction<boolean>) {
      state.isSocketOpen = isOpen;
    },
  },
  selectors: {
    selectIsOnline: (state) => state.isOnline,
    selectIsSocketOpen: (state) => state.isSocketOpen,
  },
});

export const serverEventReceived = createAction<ServerEvent>('connection/serverEventReceived');
export const { connectivityChanged, socketStateChanged } = connectionSlice.actions;
export const { selectIsOnline, selectIsSocketOpen } = connectionSlice.selectors;
