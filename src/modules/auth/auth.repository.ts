import type { ApiClient } from '../../core/api-client';
import type {
  CodeRequest,
  CodeVerification,
  CurrentUser,
  Session,
} from '../../core/api.generated';

export async function requestCode(
  api: ApiClient,
  request: CodeRequest,
): Promise<void> {
  await api.post('/auth/request', request);
}

export async function verifyCode(
  api: ApiClient,
  verification: CodeVerification,
): Promise<Session> {
  return (await api.post<Session>('/auth/verify', verification)).data;
}

export async function revokeSession(api: ApiClient): Promise<void> {
  await api.post('/auth/logout');
}

export async function getCurrentUser(api: ApiClient): Promise<CurrentUser> {
  return (await api.get<CurrentUser>('/users/me')).data;
}
