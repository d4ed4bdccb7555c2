import { useIsFocused } from '@react-navigation/native';
import {
  type InfiniteData,
  type QueryKey,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useApi } from '../../core/api.context';
import type {
  Trip,
  TripNote,
  TripSummaryList,
  VerificationEvent,
} from '../../core/api.generated';
import { POLLING_INTERVAL_MS } from '../../core/query-client';
import { queryKeys } from '../../core/query-keys';
import {
  getTrip,
  listEvents,
  listNotes,
  listTrips,
  type TripFilter,
} from './history.repository';

export interface TripRecord {
  trip: Trip;
  events: VerificationEvent[];
  notes: TripNote[];
}

/** Paused while the tab is hidden, because every event of every trip would refetch all loaded pages. */
export function useTripPages(
  filter: TripFilter,
): UseInfiniteQueryResult<InfiniteData<TripSummaryList>> {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: [...queryKeys.trips, 'history', filter],
    queryFn: ({ pageParam }) =>
      listTrips(api, { ...filter, cursor: pageParam }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: page => page.nextCursor,
    enabled: useIsFocused(),
  });
}

export function getTripQueryKey(tripId: string): QueryKey {
  return [...queryKeys.trips, 'detail', tripId];
}

export function useTrip(tripId: string): UseQueryResult<Trip> {
  const api = useApi();
  return useQuery({
    queryKey: getTripQueryKey(tripId),
    queryFn: () => getTrip(api, tripId),
    refetchInterval: POLLING_INTERVAL_MS,
  });
}

export function useTripRecord(tripId: string): UseQueryResult<TripRecord> {
  const api = useApi();
  return useQuery({
    queryKey: [...queryKeys.trips, 'record', tripId],
    queryFn: async () => {
      const [trip, events, notes] = await Promise.all([
        getTrip(api, tripId),
        listEvents(api, tripId),
        listNotes(api, tripId),
      ]);
      return { trip, events, notes };
    },
    refetchInterval: ({ state }) =>
      state.data?.trip.isOpen ? POLLING_INTERVAL_MS : false,
  });
}
