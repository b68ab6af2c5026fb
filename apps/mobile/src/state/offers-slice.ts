import type { Offer } from '@mobility/domain';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** Closed offers stay for a while, so that a late response cannot reopen them. */
const MAX_STORED_OFFER_COUNT = 20;

export interface ReceivedOffer {
  offer: Offer;
  /** A `pending` offer also ends at `offer.expiresAt`, without an action. */
  status: 'pending' | 'taken' | 'ended';
}

/** The offers that the driver received, oldest first. */
export const offersSlice = createSlice({
  name: 'offers',
  initialState: [] as ReceivedOffer[],
  reducers: {
    offerReceived(state, { payload: offer }: PayloadAction<Offer>) {
      const storedEntry = state.find((entry) => entry.offer.orderId === offer.orderId);
      if (storedEntry && storedEntry.offer.expiresAt >= offer.expiresAt) {
        return state;
      }
      const otherEntries = state.filter((entry) => entry !== storedEntry);
      return [...otherEntries, { offer, status: 'pending' as const }].slice(
        -MAX_STORED_OFFER_COUNT,
      );
    },
    offerClosed(state, { payload }: PayloadAction<{ orderId: string; reason: 'taken' | 'ended' }>) {
      const storedEntry = state.find((entry) => entry.offer.orderId === payload.orderId);
      if (storedEntry?.status === 'pending') {
        storedEntry.status = payload.reason;
      }
    },
  },
  selectors: { selectReceivedOffers: (state) => state },
});

export const { offerReceived, offerClosed } = offersSlice.actions;
export const { selectReceivedOffers } = offersSlice.selectors;
