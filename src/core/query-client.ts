import { QueryClient } from '@tanstack/react-query';

export const POLLING_INTERVAL_MS = 10_000;

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // `always` fails at once without a network, where the default pauses and
      // would leave a skeleton or a saving button on the screen.
      queries: {
        networkMode: 'always',
        refetchOnReconnect: true,
        retry: false,
      },
      mutations: { networkMode: 'always' },
    },
  });
}
