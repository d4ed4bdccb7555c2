import { createContext, useContext } from 'react';
import type { ApiClient } from './api-client';

interface ApiConnection {
  client: ApiClient;
  baseUrl: string;
  /** Null when nobody is signed in or the session has expired. */
  token: string | null;
}

export const ApiContext = createContext<ApiConnection | null>(null);

export function useApiConnection(): ApiConnection {
  const connection = useContext(ApiContext);
  if (!connection) {
    throw new Error('useApiConnection requires an ApiContext provider');
  }
  return connection;
}

export function useApi(): ApiClient {
  return useApiConnection().client;
}
