import {
  configureStore,
  createListenerMiddleware,
  type Middleware,
  type Store,
} from '@reduxjs/toolkit';
import {
  createMigrate,
  type MigrationManifest,
  persistReducer,
  type PersistState,
  persistStore,
} from 'redux-persist';
import type { Adapters } from '../adapters/adapters.ts';
import { api } from '../api/api.ts';
import type { AppDispatch, AppServices } from '../api/app-thunk.ts';
import { HttpClient } from '../api/http-client.ts';
import { RealtimeClient } from '../api/realtime-client.ts';
import { restoreResponses } from '../api/saved-responses-slice.ts';
import { TripTrace } from '../features/driver/outbox/trip-trace.ts';
import { selectUser, signedIn, signedOut } from '../state/session-slice.ts';
import { tokenRestored } from '../state/token-slice.ts';
import { rootReducer, type RootState, SNAPSHOT_SLICES } from './root-reducer.ts';

const TOKEN_KEY = 'sessionToken';
const SNAPSHOT_KEY = 'snapshot';
const SNAPSHOT_VERSION = 1;

/** By version: the function that upgrades a snapshot of the previous version. */
const SNAPSHOT_MIGRATIONS: MigrationManifest = {};

export type AppStore = Store<RootState & { _persist: PersistState }> & { dispatch: AppDispatch };

function createSessionListener({ adapters, tripTrace }: AppServices): Middleware {
  const { secureStorage, monitoring } = adapters;
  const listener = createListenerMiddleware({ onError: monitoring.reportError });
  listener.startListening({
    actionCreator: signedIn,
    effect: ({ payload }) => secureStorage.setItem(TOKEN_KEY, payload.token),
  });
  listener.startListening({
    actionCreator: signedOut,
    async effect(_action, { dispatch }) {
      dispatch(api.util.resetApiState());
      await Promise.all([secureStorage.removeItem(TOKEN_KEY), tripTrace.clearFixes()]);
    },
  });
  return listener.middleware;
}

/** Resolves when the local snapshot and the session token are restored. */
export async function createStore(adapters: Adapters): Promise<AppStore> {
  const services: AppServices = {
    adapters,
    httpClient: new HttpClient(adapters),
    realtimeClient: new RealtimeClient(adapters),
    tripTrace: new TripTrace(adapters),
  };
  const persistConfig = {
    key: SNAPSHOT_KEY,
    version: SNAPSHOT_VERSION,
    migrate: createMigrate(SNAPSHOT_MIGRATIONS),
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
  await services.tripTrace.restoreFixes();

  // The iOS keychain outlives a reinstallation, and a backup restores the snapshot without the token.
  const token = await adapters.secureStorage.getItem(TOKEN_KEY);
  if (token && selectUser(store.getState())) {
    store.dispatch(tokenRestored(token));
    store.dispatch(restoreResponses(store.getState().savedResponses));
  } else {
    store.dispatch(signedOut('requested'));
  }
  return store;
}
