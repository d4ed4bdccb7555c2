import type { Store } from '@reduxjs/toolkit';
import {
  useQueries,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { shallowEqual, useStore } from 'react-redux';
import type { ApiClient } from '../../core/api-client';
import { getApiError } from '../../core/api-error';
import { useApi } from '../../core/api.context';
import { POLLING_INTERVAL_MS } from '../../core/query-client';
import { queryKeys } from '../../core/query-keys';
import { useAppSelector } from '../../store/hooks';
import type { RootState } from '../../store/store';
import { useSession } from '../auth';
import {
  datesLoaded,
  tripLoaded,
  tripWithdrawn,
} from './store/trip-cache.slice';
import { selectOpenTrips, selectTrips } from './store/trip.selectors';
import { getTrip, listTrips } from './trip.repository';

// These queries only schedule requests. The replies go to the persisted trip
// cache, which the screens read. Sign-out aborts them, so none refills it.

const SCHEDULE_REFRESH_INTERVAL_MS = 60_000;

async function refreshTrip(
  api: ApiClient,
  store: Store<RootState>,
  tripId: string,
  signal: AbortSignal,
): Promise<null> {
  try {
    store.dispatch(tripLoaded(await getTrip(api, tripId, signal)));
  } catch (error) {
    const code = getApiError(error)?.code;
    if (code !== 'forbidden' && code !== 'not_found') {
      throw error;
    }
    store.dispatch(tripWithdrawn(tripId));
  }
  return null;
}

/** Saves every trip of one date, or of two consecutive dates, in full. */
export function useScheduleQuery(
  startDate: string,
  endDate: string,
  isEnabled = true,
): UseQueryResult<null> {
  const api = useApi();
  const store = useStore<RootState>();
  const { isAuthenticated } = useSession();
  return useQuery({
    queryKey: [
      ...queryKeys.trips,
      'driverSchedule',
      startDate,
      endDate,
      isAuthenticated,
    ],
    queryFn: async ({ signal }) => {
      const dates = [...new Set([startDate, endDate])];
      const listedTrips = await listTrips(api, { startDate, endDate }, signal);
      // A cached trip that is no longer listed is requested too, which finds it withdrawn.
      const cachedTrips = selectTrips(store.getState()).filter(trip =>
        dates.includes(trip.date),
      );
      const tripIds = new Set(
        [...listedTrips, ...cachedTrips].map(({ id }) => id),
      );
      await Promise.all(
        [...tripIds].map(tripId => refreshTrip(api, store, tripId, signal)),
      );
      store.dispatch(datesLoaded(dates));
      return null;
    },
    enabled: isEnabled,
    refetchInterval: isAuthenticated && SCHEDULE_REFRESH_INTERVAL_MS,
  });
}

export function useOpenTripPolling(): void {
  const api = useApi();
  const store = useStore<RootState>();
  const { isAuthenticated } = useSession();
  const tripIds = useAppSelector(
    state => selectOpenTrips(state).map(({ id }) => id),
    shallowEqual,
  );
  useQueries({
    queries: tripIds.map(tripId => ({
      queryKey: [...queryKeys.trips, 'driverTrip', tripId],
      queryFn: ({ signal }: { signal: AbortSignal }) =>
        refreshTrip(api, store, tripId, signal),
      enabled: isAuthenticated,
      refetchInterval: POLLING_INTERVAL_MS,
    })),
  });
}

/** Returns the function that requests every shown trip again. */
export function useRefreshTrips(): () => Promise<void> {
  const queryClient = useQueryClient();
  return () => queryClient.invalidateQueries({ queryKey: queryKeys.trips });
}
