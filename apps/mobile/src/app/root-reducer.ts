import { combineSlices, type UnknownAction } from '@reduxjs/toolkit';
import { pick } from 'es-toolkit';
import { api } from '../api/api.ts';
import { savedResponsesSlice } from '../api/saved-responses-slice.ts';
import { locationSlice } from '../common/location/location-slice.ts';
import { mapSlice } from '../common/map/map-slice.ts';
import { signupBonusSlice } from '../features/auth/signup-bonus-slice.ts';
import { chatDraftsSlice } from '../features/chat/chat-drafts-slice.ts';
import { chatOutboxSlice } from '../features/chat/chat-outbox-slice.ts';
import { navigationAppSlice } from '../features/driver/navigation-app/navigation-app-slice.ts';
import { driverOutboxSlice } from '../features/driver/outbox/driver-outbox-slice.ts';
import { bookingDraftSlice } from '../state/booking-draft-slice.ts';
import { clockSlice } from '../state/clock-slice.ts';
import { connectionSlice } from '../state/connection-slice.ts';
import { offersSlice } from '../state/offers-slice.ts';
import { ordersSlice } from '../state/orders-slice.ts';
import { sessionSlice, signedOut } from '../state/session-slice.ts';
import { tokenSlice } from '../state/token-slice.ts';

const combinedReducer = combineSlices(
  api,
  bookingDraftSlice,
  chatDraftsSlice,
  chatOutboxSlice,
  clockSlice,
  connectionSlice,
  locationSlice,
  mapSlice,
  navigationAppSlice,
  offersSlice,
  ordersSlice,
  driverOutboxSlice,
  savedResponsesSlice,
  sessionSlice,
  signupBonusSlice,
  tokenSlice,
);

export type RootState = ReturnType<typeof combinedReducer>;

/** The slices in the local snapshot. A change to their shape needs a migration in create-store.ts. */
export const SNAPSHOT_SLICES: (keyof RootState)[] = [
  'chatOutbox',
  'clock',
  'driverOutbox',
  'navigationApp',
  'orders',
  'savedResponses',
  'session',
];

/** A sign-out resets every slice that holds the user's data, and with it the snapshot. */
export function rootReducer(state: RootState | undefined, action: UnknownAction): RootState {
  if (state && signedOut.match(action)) {
    return combinedReducer(pick(state, ['clock', 'connection', 'session']), action);
  }
  return combinedReducer(state, action);
}
