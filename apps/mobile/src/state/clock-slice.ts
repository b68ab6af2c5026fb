import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** A smaller change of the offset is network latency, and would make countdowns jitter. */
const OFFSET_TOLERANCE_MS = 1000;

/** The difference between server time and the device clock. */
export const clockSlice = createSlice({
  name: 'clock',
  initialState: { offsetMs: 0 },
  reducers: {
    serverTimeReceived: {
      prepare: (serverTime: string) => ({ payload: Date.parse(serverTime) - Date.now() }),
      reducer(state, { payload: offsetMs }: PayloadAction<number>) {
        if (Math.abs(offsetMs - state.offsetMs) > OFFSET_TOLERANCE_MS) {
          state.offsetMs = offsetMs;
        }
      },
    },
  },
  selectors: { selectClockOffsetMs: (state) => state.offsetMs },
});

export const { serverTimeReceived } = clockSlice.actions;
export const { selectClockOffsetMs } = clockSlice.selectors;
