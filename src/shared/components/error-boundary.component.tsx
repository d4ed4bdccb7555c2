import { Component, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createUseStyles } from '../theme';
import { EmptyState } from './empty-state.component';

/** Replaces a crashed screen tree. The store, and so the queue, lives above it. */
export class ErrorBoundary extends Component<
  { children: ReactNode },
  { hasError: boolean }
> {
  state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  render(): ReactNode {
    return this.state.hasError ? (
      <CrashMessage onRetry={() => this.setState({ hasError: false })} />
    ) : (
      this.props.children
    );
  }
}

function CrashMessage({ onRetry }: { onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.page}>
      <EmptyState
        icon="alert-circle"
        tone="danger"
        title={t('common.crash.title')}
        message={t('common.crash.message')}
        action={{ label: t('common.retry'), icon: 'refresh', onPress: onRetry }}
      />
    </View>
  );
}

const useStyles = createUseStyles(colors => ({
  page: { flex: 1, backgroundColor: colors.page },
}));
