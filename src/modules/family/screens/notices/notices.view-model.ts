import { useNavigation } from '@react-navigation/native';
import { useEffect, useMemo } from 'react';
import type { Notice } from '../../../../core/api.generated';
import type { QueryState } from '../../../../shared/components';
import { getDateInTimezone } from '../../../../shared/domain/calendar';
import { useTimezone, useToast } from '../../../../shared/hooks';
import { useMarkNoticesRead, useNotices } from '../../family.queries';

interface NoticeDay {
  date: string;
  notices: Notice[];
}

interface NoticesViewModel {
  query: QueryState;
  days: NoticeDay[];
  unreadCount: number;
  isLoadingMore: boolean;
  loadMore: () => void;
  markAllRead: () => void;
}

export function useNoticesViewModel(): NoticesViewModel {
  const navigation = useNavigation();
  const timezone = useTimezone();
  const { showError } = useToast();
  const query = useNotices();
  const { mutate: markRead } = useMarkNoticesRead();
  const pages = query.data?.pages;
  const days = useMemo(
    () => groupByDay(pages?.flatMap(page => page.items) ?? [], timezone),
    [pages, timezone],
  );
  const unreadCount = pages?.[0]?.unreadCount ?? 0;
  const latestIds = useMemo(
    () => pages?.[0]?.items.map(notice => notice.id) ?? [],
    [pages],
  );

  // The marks stay for the whole visit. A failure needs no message here: the badge returns.
  useEffect(
    () =>
      unreadCount > 0
        ? navigation.addListener('blur', () => markRead(latestIds))
        : undefined,
    [navigation, markRead, latestIds, unreadCount],
  );

  return {
    query,
    days,
    unreadCount,
    isLoadingMore: query.isFetchingNextPage,
    loadMore: () => {
      if (query.hasNextPage && !query.isFetchingNextPage) {
        void query.fetchNextPage();
      }
    },
    markAllRead: () =>
      markRead(latestIds, { onError: error => showError(error) }),
  };
}

function groupByDay(notices: Notice[], timezone: string): NoticeDay[] {
  const noticesByDate = new Map<string, Notice[]>();
  for (const notice of notices) {
    const date = getDateInTimezone(notice.at, timezone);
    noticesByDate.set(date, [...(noticesByDate.get(date) ?? []), notice]);
  }
  return [...noticesByDate].map(([date, dayNotices]) => ({
    date,
    notices: dayNotices,
  }));
}
