import {
  useMutation,
  type UseMutationResult,
  useQueryClient,
} from '@tanstack/react-query';
import { useApi } from '../../core/api.context';
import type { CurrentUser, CurrentUserUpdate } from '../../core/api.generated';
import { queryKeys } from '../../core/query-keys';
import { updateCurrentUser } from './settings.repository';

export function useUpdateCurrentUser(): UseMutationResult<
  CurrentUser,
  Error,
  CurrentUserUpdate
> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    // A scope runs the requests in order, so that the last toggle wins.
    scope: { id: 'currentUser' },
    mutationFn: update => updateCurrentUser(api, update),
    // A reply that arrives after sign-out must not replace the next user.
    onSuccess: user =>
      queryClient.setQueryData<CurrentUser>(queryKeys.currentUser, cached =>
        cached?.id === user.id ? user : cached,
      ),
  });
}
