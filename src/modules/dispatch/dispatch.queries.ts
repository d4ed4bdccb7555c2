import { useIsFocused } from '@react-navigation/native';
import {
  skipToken,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useApi } from '../../core/api.context';
import type { Board, Trip, TripConflict } from '../../core/api.generated';
import { POLLING_INTERVAL_MS } from '../../core/query-client';
import { queryKeys } from '../../core/query-keys';
import { useInvalidatePlan } from '../../shared/hooks';
import { getTripQueryKey } from '../history';
import {
  type CandidateTrip,
  getBoard,
  listConflicts,
} from './dispatch.repository';

/** Polls while the screen is in front, and refetches when it returns there. */
export function useBoard(date: string): UseQueryResult<Board> {
  const api = useApi();
  return useQuery({
    queryKey: [...queryKeys.trips, 'board', date],
    queryFn: () => getBoard(api, date),
    refetchInterval: POLLING_INTERVAL_MS,
    enabled: useIsFocused(),
  });
}

/** `candidate` is undefined until the form is complete. */
export function useConflicts(
  candidate: CandidateTrip | undefined,
): UseQueryResult<TripConflict[]> {
  const api = useApi();
  return useQuery({
    queryKey: [...queryKeys.trips, 'conflicts', candidate],
    queryFn: candidate ? () => listConflicts(api, candidate) : skipToken,
    gcTime: 0,
  });
}

/** Returns the function that shows a saved trip at once and refetches what it affects. */
export function useCacheSavedTrip(): (trip: Trip) => void {
  const queryClient = useQueryClient();
  const invalidatePlan = useInvalidatePlan();
  return trip => {
    queryClient.setQueryData(getTripQueryKey(trip.id), trip);
    invalidatePlan();
  };
}
