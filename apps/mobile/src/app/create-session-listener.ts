import { createListenerMiddleware, type Middleware } from '@reduxjs/toolkit';
import { api } from '../api/api.ts';
import type { AppServices } from '../api/app-thunk.ts';
import { selectUserId, signedIn, signedOut } from '../state/session-slice.ts';
import type { RootState } from './root-reducer.ts';

export const TOKEN_KEY = 'sessionToken';

/** Applies a sign-in or sign-out to the data that is stored outside the snapshot. */
export function createSessionListener({ adapters, getTripTrace }: AppServices): Middleware {
  const { secureStorage, monitoring } = adapters;
  const listener = createListenerMiddleware<RootState>({ onError: monitoring.reportError });
  listener.startListening({
    actionCreator: signedIn,
    effect: ({ payload }) => secureStorage.setItem(TOKEN_KEY, payload.token),
  });
  listener.startListening({
    actionCreator: signedOut,
    async effect(_action, store) {
      const userId = selectUserId(store.getOriginalState());
      if (userId !== null && !(userId in store.getState().expiredSessions)) {
        void getTripTrace(userId).clearFixes();
      }
      store.dispatch(api.util.resetApiState());
      await secureStorage.removeItem(TOKEN_KEY);
    },
  });
  return listener.middleware;
}
