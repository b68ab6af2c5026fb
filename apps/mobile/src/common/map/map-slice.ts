import { createSlice } from '@reduxjs/toolkit';
import { connectivityChanged } from '../../state/connection-slice.ts';

export const mapSlice = createSlice({
  name: 'map',
  initialState: { isAvailable: true, isTrafficVisible: false },
  reducers: {
    mapFailed(state) {
      state.isAvailable = false;
    },
    mapRetried(state) {
      state.isAvailable = true;
    },
    trafficToggled(state) {
      state.isTrafficVisible = !state.isTrafficVisible;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(connectivityChanged, (state, { payload: isOnline }) => {
      state.isAvailable ||= isOnline;
    }),
  selectors: {
    selectIsMapAvailable: (state) => state.isAvailable,
    selectIsTrafficVisible: (state) => state.isTrafficVisible,
  },
});

export const { mapFailed, mapRetried, trafficToggled } = mapSlice.actions;
export const { selectIsMapAvailable, selectIsTrafficVisible } = mapSlice.selectors;
