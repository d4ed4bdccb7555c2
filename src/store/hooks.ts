import { createContext, useContext } from 'react';
import { useSelector } from 'react-redux';
import type { Persistor } from 'redux-persist';
import type { RootState } from './store';

export const useAppSelector = useSelector.withTypes<RootState>();

export const PersistorContext = createContext<Persistor | null>(null);

/** `flush()` resolves once the state is on disk, and rejects when the write fails. */
export function usePersistor(): Persistor {
  const persistor = useContext(PersistorContext);
  if (!persistor) {
    throw new Error('usePersistor requires a PersistorContext provider');
  }
  return persistor;
}
