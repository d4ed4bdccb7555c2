import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  combineReducers,
  configureStore,
  type Reducer,
  type Store,
} from '@reduxjs/toolkit';
import {
  createMigrate,
  type Persistor,
  persistReducer,
  persistStore,
} from 'redux-persist';
import { sessionSlice } from '../modules/auth';
import { preferencesSlice } from '../modules/settings';
import { tripCacheSlice, writeQueueSlice } from '../modules/trip';
import { migrations, STORE_VERSION } from './migrations';

const rootReducer = combineReducers({
  preferences: preferencesSlice.reducer,
  session: sessionSlice.reducer,
  tripCache: tripCacheSlice.reducer,
  writeQueue: writeQueueSlice.reducer,
});

export type RootState = ReturnType<typeof rootReducer>;

export function createAppStore(): {
  store: Store<RootState>;
  persistor: Persistor;
} {
  let writeError: Error | undefined;
  const reducer = persistReducer(
    {
      key: 'daylift',
      storage: AsyncStorage,
      version: STORE_VERSION,
      migrate: createMigrate(migrations),
      // By default a disk that is slow for 5 s rehydrates an empty state, which then overwrites the queue.
      timeout: 0,
      writeFailHandler: error => {
        writeError = error;
      },
    },
    rootReducer,
  );
  const store = configureStore({
    reducer: reducer as unknown as Reducer<RootState>,
    // redux-persist's actions carry functions, and both checks are slow on a cached trip.
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({ serializableCheck: false, immutableCheck: false }),
  });
  const persistor = persistStore(store);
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
