import type { Address } from '@mobility/domain';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** The choices that Home, place search and the booking screens share. */
export interface BookingDraft {
  /** Null means the device's current location. */
  pickup: Address | null;
  dropoff: Address | null;
  /** Null means now. */
  scheduledAt: string | null;
}

const initialState: BookingDraft = { pickup: null, dropoff: null, scheduledAt: null };

export const bookingDraftSlice = createSlice({
  name: 'bookingDraft',
  initialState,
  reducers: {
    draftChanged: (state, { payload: changes }: PayloadAction<Partial<BookingDraft>>) => ({
      ...state,
      ...changes,
    }),
    draftCleared: () => initialState,
  },
  selectors: { selectBookingDraft: (state) => state },
});

export const { draftChanged, draftCleared } = bookingDraftSlice.actions;
export const { selectBookingDraft } = bookingDraftSlice.selectors;
