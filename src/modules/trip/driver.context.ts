import { createContext, useContext } from 'react';
import type { PositionStore } from './services/position-store';

export interface DriverServices {
  positionStore: PositionStore;
  /** Sends the queue without waiting for its backoff delay. */
  retrySending: () => void;
}

export const DriverContext = createContext<DriverServices | null>(null);

export function useDriverServices(): DriverServices {
  const services = useContext(DriverContext);
  if (!services) {
    throw new Error('useDriverServices requires a DriverProvider');
  }
  return services;
}
