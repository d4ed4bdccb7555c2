import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { createUseStyles } from '../theme';
import { EmptyState } from './empty-state.component';

interface FailurePageProps {
  cause: 'crash' | 'storageFailure';
  onRetry: () => void;
}

/** Replaces the whole app. It needs no navigation and no store. */
export function FailurePage({
  cause,
  onRetry,
}: FailurePageProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <ScrollView style={styles.page} contentContainerStyle={styles.content}>
      <EmptyState
        icon="alert-circle"
        tone="danger"
        title={t(`common.${cause}.title`)}
        message={t(`common.${cause}.message`)}
        action={{ label: t('common.retry'), icon: 'refresh', onPress: onRetry }}
      />
    </ScrollView>
  );
}

const useStyles = createUseStyles(colors => ({
  page: { backgroundColor: colors.page },
  content: { flexGrow: 1 },
}));
