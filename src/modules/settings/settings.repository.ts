import type { ApiClient } from '../../core/api-client';
import type { CurrentUser, CurrentUserUpdate } from '../../core/api.generated';

export async function updateCurrentUser(
  api: ApiClient,
  update: CurrentUserUpdate,
): Promise<CurrentUser> {
  return (await api.patch<CurrentUser>('/users/me', update)).data;
}

export async function deleteCurrentUser(api: ApiClient): Promise<void> {
  await api.delete('/users/me');
}
