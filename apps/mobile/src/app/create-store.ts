import { configureStore, type Store } from '@reduxjs/toolkit';
import { compact, memoize } from 'es-toolkit';
import { type PersistConfig, persistReducer, type PersistState, persistStore } from 'redux-persist';
import type { Adapters } from '../adapters/adapters.ts';
import { api } from '../api/api.ts';
import type { AppDispatch, AppServices } from '../api/app-thunk.ts';
import { HttpClient } from '../api/http-client.ts';
import { RealtimeClient } from '../api/realtime-client.ts';
import { restoreResponses } from '../api/saved-responses-slice.ts';
import { TripTrace } from '../features/driver/outbox/trip-trace.ts';
import { selectUserId, signedOut } from '../state/session-slice.ts';
import { tokenRestored } from '../state/token-slice.ts';
import { createSessionListener, TOKEN_KEY } from './create-session-listener.ts';
import { migrateSnapshot, SNAPSHOT_VERSION } from './migrate-snapshot.ts';
import { rootReducer, type RootState, SNAPSHOT_SLICES } from './root-reducer.ts';

const SNAPSHOT_KEY = 'snapshot';

export type AppStore = Store<RootState & { _persist: PersistState }> & { dispatch: AppDispatch };

/** Includes the traces of expired sessions, so that a sign-in can deliver fixes before steps. */
async function restoreTraces(state: RootState, { getTripTrace }: AppServices): Promise<void> {
  const userIds = compact([selectUserId(state), ...Object.keys(state.expiredSessions)]);
  await Promise.all(userIds.map((userId) => getTripTrace(userId).restoreFixes()));
}

/** The iOS keychain outlives a reinstallation, and a backup restores the snapshot without the token. */
async function restoreSession(store: AppStore, { secureStorage }: Adapters): Promise<void> {
  const token = await secureStorage.getItem(TOKEN_KEY);
  if (selectUserId(store.getState()) === null) {
    store.dispatch(signedOut('requested'));
  } else if (token) {
    store.dispatch(tokenRestored(token));
    store.dispatch(restoreResponses(store.getState().savedResponses));
  } else {
    store.dispatch(signedOut('expired'));
  }
}

/** Resolves when the local snapshot, the trip traces and the session token are restored. */
export async function createStore(adapters: Adapters): Promise<AppStore> {
  const services: AppServices = {
    adapters,
    httpClient: new HttpClient(adapters),
    realtimeClient: new RealtimeClient(adapters),
    getTripTrace: memoize((userId: string) => new TripTrace(adapters, userId)),
  };
  const persistConfig: PersistConfig<RootState> = {
    key: SNAPSHOT_KEY,
    version: SNAPSHOT_VERSION,
    migrate: (snapshot) => migrateSnapshot(snapshot, adapters),
    whitelist: SNAPSHOT_SLICES,
    storage: adapters.storage,
    writeFailHandler: adapters.monitoring.reportError,
    // After a timeout, redux-persist would overwrite the snapshot with the initial state.
    timeout: 0,
  };
  const store: AppStore = configureStore({
    reducer: persistReducer(persistConfig, rootReducer),
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(createSessionListener(services))
        .concat(api.middleware),
  });
  await new Promise<void>((resolve) => persistStore(store, null, resolve));
  await restoreTraces(store.getState(), services);
  await restoreSession(store, adapters);
  return store;
}
