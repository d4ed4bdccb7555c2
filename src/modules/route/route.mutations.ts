import {
  useMutation,
  type UseMutationResult,
  useQueryClient,
} from '@tanstack/react-query';
import { useApi } from '../../core/api.context';
import type { Route } from '../../core/api.generated';
import { queryKeys } from '../../core/query-keys';
import { useIdempotentCreation, useInvalidatePlan } from '../../shared/hooks';
import { usePassengers } from '../passenger';
import {
  convertToRequest,
  rebaseDraft,
  type RouteDraft,
} from './domain/route-draft';
import {
  createRoute,
  deleteRoute,
  getRoute,
  replaceRoute,
} from './route.repository';

interface SaveRequest {
  draft: RouteDraft;
  /** Replaces the stored route even if someone else has changed it. */
  isOverwrite?: boolean;
}

export function useSaveRoute(): UseMutationResult<Route, Error, SaveRequest> {
  const api = useApi();
  const queryClient = useQueryClient();
  const invalidatePlan = useInvalidatePlan();
  const { refetch: refetchPassengers } = usePassengers();
  const createIdempotently = useIdempotentCreation();

  const rebaseOnLatest = async (draft: RouteDraft): Promise<RouteDraft> => {
    const [latest, { data: passengers = [] }] = await Promise.all([
      getRoute(api, draft.id),
      refetchPassengers({ throwOnError: true }),
    ]);
    return rebaseDraft(
      draft,
      latest,
      passengers.map(({ id }) => id),
    );
  };

  const storeDraft = (draft: RouteDraft): Promise<Route> => {
    const { id, updatedAt } = draft;
    const request = convertToRequest(draft);
    if (updatedAt) {
      return replaceRoute(api, id, { ...request, updatedAt });
    }
    return createIdempotently(
      () => createRoute(api, { ...request, id }),
      stored =>
        replaceRoute(api, id, { ...request, updatedAt: stored.updatedAt }),
    );
  };

  return useMutation({
    mutationFn: async ({ draft, isOverwrite }) =>
      storeDraft(isOverwrite ? await rebaseOnLatest(draft) : draft),
    onSuccess: saved =>
      queryClient.setQueryData<Route[]>(queryKeys.routes, (routes = []) =>
        routes.some(({ id }) => id === saved.id)
          ? routes.map(route => (route.id === saved.id ? saved : route))
          : [...routes, saved],
      ),
    // A refusal also means that the cached plan is out of date.
    onSettled: invalidatePlan,
  });
}

export function useDeleteRoute(): UseMutationResult<void, Error, string> {
  const api = useApi();
  const invalidatePlan = useInvalidatePlan();
  return useMutation({
    mutationFn: routeId => deleteRoute(api, routeId),
    onSettled: invalidatePlan,
  });
}
