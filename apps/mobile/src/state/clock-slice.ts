import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** Latency only lowers a measured offset, so a smaller decrease is ignored and every increase applies. */
const OFFSET_TOLERANCE_MS = 1000;

/** The difference between server time and the device clock. */
export const clockSlice = createSlice({
  name: 'clock',
  initialState: { offsetMs: 0 },
  reducers: {
    serverTimeReceived: {
      prepare: (serverTime: string) => ({ payload: Date.parse(serverTime) - Date.now() }),
      reducer(state, { payload: offsetMs }: PayloadAction<number>) {
        if (offsetMs > state.offsetMs || state.offsetMs - offsetMs > OFFSET_TOLERANCE_MS) {
          state.offsetMs = offsetMs;
        }
      },
    },
  },
  selectors: { selectClockOffsetMs: (state) => state.offsetMs },
});

export const { serverTimeReceived } = clockSlice.actions;
export const { selectClockOffsetMs } = clockSlice.selectors;
