import type { ApiClient } from '../../core/api-client';
import type {
  FamilyStatus,
  NoticeList,
  NoticeSelection,
} from '../../core/api.generated';

export async function getFamilyStatus(api: ApiClient): Promise<FamilyStatus> {
  return (await api.get<FamilyStatus>('/family/status')).data;
}

export async function listNotices(
  api: ApiClient,
  cursor: string | undefined,
): Promise<NoticeList> {
  return (await api.get<NoticeList>('/notices', { params: { cursor } })).data;
}

export async function markNoticesRead(
  api: ApiClient,
  selection: NoticeSelection,
): Promise<void> {
  await api.post('/notices/read', selection);
}
