import {
  combineReducers,
  configureStore,
  type Middleware,
  type Reducer,
  type Store,
} from '@reduxjs/toolkit';
import {
  createMigrate,
  type Persistor,
  persistReducer,
  persistStore,
  REHYDRATE,
  type RehydrateAction,
} from 'redux-persist';
import { sessionSlice } from '../modules/auth';
import { preferencesSlice } from '../modules/settings';
import { tripCacheSlice, writeQueueSlice } from '../modules/trip';
import { migrations, STORE_VERSION } from './migrations';
import { createOrderedStorage } from './ordered-storage';

const rootReducer = combineReducers({
  preferences: preferencesSlice.reducer,
  session: sessionSlice.reducer,
  tripCache: tripCacheSlice.reducer,
  writeQueue: writeQueueSlice.reducer,
});

export type RootState = ReturnType<typeof rootReducer>;

export interface AppStore {
  store: Store<RootState>;
  persistor: Persistor;
}

/** Resolves once the stored state is loaded. Rejects, and writes nothing, when it cannot be read or migrated. */
export async function loadAppStore(): Promise<AppStore> {
  let readError: Error | undefined;
  let writeError: Error | undefined;

  const reducer = persistReducer(
    {
      key: 'daylift',
      storage: createOrderedStorage(),
      version: STORE_VERSION,
      migrate: createMigrate(migrations),
      // By default a read that takes over 5 s counts as failed.
      timeout: 0,
      writeFailHandler: error => {
        writeError = error;
      },
    },
    rootReducer,
  );
  // After a failed read, redux-persist would rehydrate an empty state and write it over the queue.
  const dropFailedRehydration: Middleware = () => next => action => {
    const { type, err } = action as RehydrateAction;
    if (type === REHYDRATE && err) {
      readError = err;
      return undefined;
    }
    return next(action);
  };
  const store = configureStore({
    reducer: reducer as unknown as Reducer<RootState>,
    // redux-persist's actions carry functions, and both checks are slow on a cached trip.
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        serializableCheck: false,
        immutableCheck: false,
      }).concat(dropFailedRehydration),
  });
  const persistor = await new Promise<Persistor>(resolve => {
    const loadingPersistor = persistStore(store, null, () =>
      resolve(loadingPersistor),
    );
  });
  if (readError) {
    throw readError;
  }

  // redux-persist's own `flush` also resolves when the write has failed.
  const flush = async (): Promise<void> => {
    writeError = undefined;
    await persistor.flush();
    if (writeError) {
      throw writeError;
    }
  };
  return { store, persistor: { ...persistor, flush } };
}
