import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { classifyError } from '../../core/api-error';
import { useDescribeError } from '../hooks';
import { Banner } from './banner.component';
import { EmptyState } from './empty-state.component';
import { Skeleton } from './skeleton.component';

/** The part of a TanStack query result that describes its progress. */
export interface QueryState {
  data: unknown;
  error: unknown;
  refetch: () => Promise<unknown>;
}

/** Stands in for a query's content until it has data: a skeleton, or the cause and Retry. */
export function QueryPlaceholder({
  query,
}: {
  query: QueryState;
}): ReactElement {
  const { t } = useTranslation();
  const describeError = useDescribeError();
  if (!query.error) {
    return <Skeleton />;
  }
  const isUnreachable = classifyError(query.error).kind === 'unreachable';
  return (
    <EmptyState
      icon={isUnreachable ? 'cloud-offline' : 'alert-circle'}
      tone={isUnreachable ? 'warning' : 'danger'}
      title={t(
        isUnreachable ? 'common.offlineTitle' : 'common.loadFailedTitle',
      )}
      message={describeError(query.error)}
      action={{
        label: t('common.retry'),
        icon: 'refresh',
        variant: 'tinted',
        onPress: query.refetch,
      }}
    />
  );
}

/** Says that the content is old because its refresh failed. Otherwise renders nothing. */
export function StaleBanner({
  query,
}: {
  query: QueryState;
}): ReactElement | null {
  const { t } = useTranslation();
  if (!query.error || query.data === undefined) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      icon="cloud-offline-outline"
      message={t('common.stale')}
      onPress={query.refetch}
    />
  );
}
