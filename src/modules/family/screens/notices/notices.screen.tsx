import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import {
  CardList,
  Column,
  EmptyState,
  IconButton,
  ListGroup,
  QueryPlaceholder,
  Screen,
  SectionHeader,
  StaleBanner,
} from '../../../../shared/components';
import { useColors } from '../../../../shared/theme';
import { NoticeRow } from '../../components/notice-row.component';
import { NotificationBanner } from '../../components/notification-banner.component';
import { useFormatDay } from '../../use-format-day.hook';
import { useNoticesViewModel } from './notices.view-model';

export function NoticesScreen(): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const formatDay = useFormatDay();
  const { query, days, unreadCount, isLoadingMore, loadMore, markAllRead } =
    useNoticesViewModel();
  const hasUnread = unreadCount > 0;
  return (
    <Screen
      title={t('common.tabs.notices')}
      subtitle={
        hasUnread
          ? t('family.notices.unreadCount', { count: unreadCount })
          : undefined
      }
      hasBackButton={false}
      actions={
        hasUnread && (
          <IconButton
            icon="checkmark-done"
            label={t('family.notices.markAllRead')}
            onPress={markAllRead}
          />
        )
      }
    >
      <CardList
        layout="separate"
        items={days}
        getKey={day => day.date}
        renderItem={day => (
          <Column gap="sm">
            <SectionHeader title={formatDay(day.date)} />
            <ListGroup>
              {day.notices.map(notice => (
                <NoticeRow key={notice.id} notice={notice} />
              ))}
            </ListGroup>
          </Column>
        )}
        header={
          <>
            <StaleBanner query={query} />
            <NotificationBanner />
          </>
        }
        footer={
          isLoadingMore ? (
            <ActivityIndicator
              aria-label={t('common.loading')}
              color={colors.primary}
            />
          ) : null
        }
        placeholder={
          query.data ? (
            <EmptyState
              icon="notifications"
              title={t('family.notices.empty.title')}
              message={t('family.notices.empty.message')}
            />
          ) : (
            <QueryPlaceholder query={query} />
          )
        }
        onRefresh={query.refetch}
        onEndReached={loadMore}
      />
    </Screen>
  );
}
