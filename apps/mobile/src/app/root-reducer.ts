import { combineSlices, type UnknownAction } from '@reduxjs/toolkit';
import { pick } from 'es-toolkit';
import { api } from '../api/api.ts';
import { savedResponsesSlice } from '../api/saved-responses-slice.ts';
import { locationSlice } from '../common/location/location-slice.ts';
import { mapSlice } from '../common/map/map-slice.ts';
import { signupBonusSlice } from '../features/auth/signup-bonus-slice.ts';
import { bookingAttemptsSlice } from '../features/booking/booking-attempts-slice.ts';
import { customerCarSlice } from '../features/booking/taxi/customer-car-slice.ts';
import { chatDraftsSlice } from '../features/chat/chat-drafts-slice.ts';
import { chatOutboxSlice } from '../features/chat/chat-outbox-slice.ts';
import { navigationAppSlice } from '../features/driver/navigation-app/navigation-app-slice.ts';
import { driverOutboxSlice } from '../features/driver/outbox/driver-outbox-slice.ts';
import { bookingDraftSlice } from '../state/booking-draft-slice.ts';
import { clockSlice } from '../state/clock-slice.ts';
import { connectionSlice } from '../state/connection-slice.ts';
import { offersSlice } from '../state/offers-slice.ts';
import { ordersSlice } from '../state/orders-slice.ts';
import { sessionSlice, signedIn, signedOut } from '../state/session-slice.ts';
import { tokenSlice } from '../state/token-slice.ts';
import {
  expiredSessionsSlice,
  restoreUndeliveredData,
  retainUndeliveredData,
} from './expired-sessions-slice.ts';

const combinedReducer = combineSlices(
  api,
  bookingAttemptsSlice,
  bookingDraftSlice,
  chatDraftsSlice,
  chatOutboxSlice,
  clockSlice,
  connectionSlice,
  customerCarSlice,
  driverOutboxSlice,
  expiredSessionsSlice,
  locationSlice,
  mapSlice,
  navigationAppSlice,
  offersSlice,
  ordersSlice,
  savedResponsesSlice,
  sessionSlice,
  signupBonusSlice,
  tokenSlice,
);

export type RootState = ReturnType<typeof combinedReducer>;

/** The slices in the local snapshot. A change to their shape needs a step in migrate-snapshot.ts. */
export const SNAPSHOT_SLICES: (keyof RootState)[] = [
  'bookingAttempts',
  'chatOutbox',
  'clock',
  'customerCar',
  'driverOutbox',
  'expiredSessions',
  'navigationApp',
  'orders',
  'savedResponses',
  'session',
];

/** A sign-out resets every other slice. */
const DEVICE_SLICES = [
  'clock',
  'connection',
  'expiredSessions',
  'navigationApp',
  'session',
] as const;

export function rootReducer(state: RootState | undefined, action: UnknownAction): RootState {
  if (state && signedOut.match(action)) {
    const finalState = action.payload === 'expired' ? retainUndeliveredData(state) : state;
    return combinedReducer(pick(finalState, DEVICE_SLICES), action);
  }
  if (state && signedIn.match(action)) {
    return combinedReducer(restoreUndeliveredData(state, action.payload.user.id), action);
  }
  return combinedReducer(state, action);
}
