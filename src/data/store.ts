import {
  configureStore,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import {persistStore, type Persistor} from 'redux-persist';
import type {Services} from '@/services';
import {api} from './api';
import {createListeners} from './listeners';
import {matchQueueSlice} from './match-queue/matchQueueSlice';
import {offlineCacheSlice} from './offlineCache';
import {ignoreReadFailures, persistSlice} from './persistence';
import {preferencesSlice} from './preferencesSlice';
import {createApiClient, type ApiClient} from './session/apiClient';
import {sessionSlice} from './session/sessionSlice';
import {endLocalSession, restoreSession} from './session/sessionThunks';
import {createSingleFlight, type SingleFlight} from './singleFlight';

export interface RootState {
  api: ReturnType<typeof api.reducer>;
  session: ReturnType<typeof sessionSlice.reducer>;
  matchQueue: ReturnType<typeof matchQueueSlice.reducer>;
  preferences: ReturnType<typeof preferencesSlice.reducer>;
  offlineCache: ReturnType<typeof offlineCacheSlice.reducer>;
}

export interface ThunkDependencies {
  services: Services;
  apiClient: ApiClient;
  runSync: SingleFlight<void>;
  /** Resolves once the phone's storage has the queue's current state, and rejects if it cannot. */
  flushQueue(): Promise<unknown>;
}

export type AppDispatch = ThunkDispatch<RootState, ThunkDependencies, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  ThunkDependencies,
  UnknownAction
>;
export type AppStore = Store<RootState> & {dispatch: AppDispatch; apiClient: ApiClient};

/** Creates the store from the phone's storage. Rejects, with nothing overwritten, if a read fails. */
export async function loadStore(services: Services): Promise<AppStore> {
  const session = persistSlice(sessionSlice, services.storage);
  const matchQueue = persistSlice(matchQueueSlice, services.storage);
  const preferences = persistSlice(preferencesSlice, services.storage);
  const offlineCache = persistSlice(offlineCacheSlice, ignoreReadFailures(services.storage));
  let persistor: Persistor;

  const dependencies: ThunkDependencies = {
    services,
    apiClient: createApiClient(services, () => store.dispatch(endLocalSession())),
    runSync: createSingleFlight(),
    flushQueue: () => persistor.flush().then(matchQueue.waitForWrite),
  };

  const store: Omit<AppStore, 'apiClient'> = configureStore({
    reducer: {
      api: api.reducer,
      session: session.reducer,
      matchQueue: matchQueue.reducer,
      preferences: preferences.reducer,
      offlineCache: offlineCache.reducer,
    },
    middleware: getDefaultMiddleware =>
      // Both development checks walk the whole state on each action, which stalls a long history.
      getDefaultMiddleware({
        thunk: {extraArgument: dependencies},
        serializableCheck: false,
        immutableCheck: false,
      })
        .prepend(createListeners())
        .concat(api.middleware),
  });

  await new Promise<void>(resolve => {
    persistor = persistStore(store, null, resolve);
  });
  await Promise.all([session, matchQueue, preferences].map(slice => slice.waitForRead()));
  await store.dispatch(restoreSession());
  return {...store, apiClient: dependencies.apiClient};
}
