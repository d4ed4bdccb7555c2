import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { queryKeys } from '../../core/query-keys';

const PLAN_QUERY_KEYS = [
  queryKeys.organisation,
  queryKeys.passengers,
  queryKeys.routes,
  queryKeys.trips,
  queryKeys.users,
];

/**
 * Returns the function to call after a coordinator's edit. One edit reaches
 * several resources: deleting a passenger changes routes, trips and people.
 */
export function useInvalidatePlan(): () => void {
  const queryClient = useQueryClient();
  return useCallback(() => {
    for (const queryKey of PLAN_QUERY_KEYS) {
      void queryClient.invalidateQueries({ queryKey });
    }
  }, [queryClient]);
}
