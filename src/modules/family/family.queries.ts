import {
  type InfiniteData,
  type InfiniteQueryObserverOptions,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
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

export function useNotices(): UseInfiniteQueryResult<NoticePages> {
  return useInfiniteQuery({
    ...getNoticesQuery(useApi()),
    refetchInterval: POLLING_INTERVAL_MS,
  });
}

export function useUnreadNoticeCount(): number {
  return useNotices().data?.pages[0]?.unreadCount ?? 0;
}

/** Marks the given notices and all earlier ones. The list changes at once, and changes back after a failure. */
export function useMarkNoticesRead(): UseMutationResult<void, Error, string[]> {
  const api = useApi();
  const queryClient = useQueryClient();
  const queryKey = queryKeys.notices;
  return useMutation({
    mutationFn: noticeIds =>
      markNoticesRead(api, { noticeIds, includeEarlier: true }),
    onMutate: async () => {
      await queryClient.cancelQueries({ queryKey });
      const previous = queryClient.getQueryData<NoticePages>(queryKey);
      queryClient.setQueryData(
        queryKey,
        previous && { ...previous, pages: previous.pages.map(markPageRead) },
      );
      return previous;
    },
    // After a sign-out the cache is empty, and must stay so.
    onError: (_error, _noticeIds, previous) =>
      queryClient.setQueryData<NoticePages>(
        queryKey,
        current => current && previous,
      ),
    onSettled: () => queryClient.invalidateQueries({ queryKey }),
  });
}

function markPageRead(page: NoticeList): NoticeList {
  const readAt = new Date().toISOString();
  return {
    ...page,
    unreadCount: 0,
    items: page.items.map(notice => ({ readAt, ...notice })),
  };
}
