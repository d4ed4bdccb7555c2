import type { ApiClient } from '../../core/api-client';
import type { CurrentUserUpdate } from '../../core/api.generated';

export async function savePushId(
  api: ApiClient,
  pushId: string,
): Promise<void> {
  await api.patch('/users/me', { pushId } satisfies CurrentUserUpdate);
}
