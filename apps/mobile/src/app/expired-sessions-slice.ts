import { createSlice } from '@reduxjs/toolkit';
import { omit, pick } from 'es-toolkit';
import type { StoreState } from '../api/app-thunk.ts';
import { selectOutboxMessages } from '../features/chat/chat-outbox-slice.ts';
import { selectHasUndeliveredSteps } from '../features/driver/outbox/driver-outbox-slice.ts';
import { selectActiveDriverOrder } from '../state/orders-slice.ts';
import { selectUserId } from '../state/session-slice.ts';

/** The outboxes, and the orders that their items refer to. */
const RETAINED_SLICES = ['chatOutbox', 'driverOutbox', 'orders'] as const;

/** By user id. */
type ExpiredSessions = Record<string, Pick<StoreState, (typeof RETAINED_SLICES)[number]>>;

type StateWithExpiredSessions = StoreState & { expiredSessions: ExpiredSessions };

/** The undelivered data of users whose session expired. Only the root reducer changes it. */
export const expiredSessionsSlice = createSlice({
  name: 'expiredSessions',
  initialState: (): ExpiredSessions => ({}),
  reducers: {},
});

/** A driver's active order can have undelivered fixes in its trip trace. */
function selectHasUndeliveredData(state: StoreState): boolean {
  return (
    selectHasUndeliveredSteps(state) ||
    selectActiveDriverOrder(state) !== undefined ||
    selectOutboxMessages(state).some(({ status }) => status !== 'sent')
  );
}

/** Copies the signed-in user's undelivered data, if there is any, to `expiredSessions`. */
export function retainUndeliveredData<State extends StateWithExpiredSessions>(state: State): State {
  const userId = selectUserId(state);
  if (userId === null || !selectHasUndeliveredData(state)) {
    return state;
  }
  const expiredSessions = { ...state.expiredSessions, [userId]: pick(state, RETAINED_SLICES) };
  return { ...state, expiredSessions };
}

/** Moves the entry of `userId`, if there is one, from `expiredSessions` back to its slices. */
export function restoreUndeliveredData<State extends StateWithExpiredSessions>(
  state: State,
  userId: string,
): State {
  const { expiredSessions } = state;
  return { ...state, ...expiredSessions[userId], expiredSessions: omit(expiredSessions, [userId]) };
}
