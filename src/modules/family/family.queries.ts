import {
  type InfiniteData,
  type InfiniteQueryObserverOptions,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useIsMutating,
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { ApiClient } from '../../core/api-client';
import { useApi } from '../../core/api.context';
import type { FamilyStatus, NoticeList } from '../../core/api.generated';
import { POLLING_INTERVAL_MS } from '../../core/query-client';
import { queryKeys } from '../../core/query-keys';
import {
  getFamilyStatus,
  listNotices,
  markNoticesRead,
} from './family.repository';

type NoticePages = InfiniteData<NoticeList>;

export function useFamilyStatus(): UseQueryResult<FamilyStatus> {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.familyStatus,
    queryFn: () => getFamilyStatus(api),
    refetchInterval: POLLING_INTERVAL_MS,
  });
}

export function getNoticesQuery(
  api: ApiClient,
): InfiniteQueryObserverOptions<
  NoticeList,
  Error,
  NoticePages,
  typeof queryKeys.notices,
  string | undefined
> {
  return {
    queryKey: queryKeys.notices,
    queryFn: ({ pageParam }) => listNotices(api, pageParam),
    initialPageParam: undefined,
    getNextPageParam: page => page.nextCursor,
  };
}

/** Shows every notice as read while the request that marks them runs, so that a failure needs no rollback. */
export function useNotices(): UseInfiniteQueryResult<NoticePages> {
  const isMarkingRead = useIsMutating({ mutationKey: queryKeys.notices }) > 0;
  return useInfiniteQuery({
    ...getNoticesQuery(useApi()),
    refetchInterval: POLLING_INTERVAL_MS,
    select: isMarkingRead ? markPagesRead : undefined,
  });
}

export function useUnreadNoticeCount(): number {
  return useNotices().data?.pages[0]?.unreadCount ?? 0;
}

/** Marks the given notices and all earlier ones. It stays pending until the list is refetched. */
export function useMarkNoticesRead(): UseMutationResult<void, Error, string[]> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationKey: queryKeys.notices,
    mutationFn: noticeIds =>
      markNoticesRead(api, { noticeIds, includeEarlier: true }),
    onSuccess: () =>
      queryClient.invalidateQueries({ queryKey: queryKeys.notices }),
  });
}

function markPagesRead({ pages, pageParams }: NoticePages): NoticePages {
  const readAt = new Date().toISOString();
  return {
    pageParams,
    pages: pages.map(page => ({
      ...page,
      unreadCount: 0,
      items: page.items.map(notice => ({ readAt, ...notice })),
    })),
  };
}
