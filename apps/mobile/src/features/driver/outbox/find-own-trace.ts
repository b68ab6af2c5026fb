import type { AppThunk } from '../../../api/app-thunk.ts';
import { selectUserId } from '../../../state/session-slice.ts';
import type { TripTrace } from './trip-trace.ts';

declare module '../../../api/app-thunk.ts' {
  interface AppServices {
    /** Returns the same instance for each call with `userId`. */
    getTripTrace: (userId: string) => TripTrace;
  }
}

/** Returns the signed-in user's trace, or null after a sign-out. */
export function findOwnTrace(): AppThunk<TripTrace | null> {
  return (_dispatch, getState, { getTripTrace }) => {
    const userId = selectUserId(getState());
    return userId === null ? null : getTripTrace(userId);
  };
}
