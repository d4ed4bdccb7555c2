import type { ReactElement, ReactNode } from 'react';
import {
  ScrollView,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import { useRefreshControl, useRevealFocusedInput } from '../hooks';
import { spacing } from '../theme';

interface ScrollBodyProps {
  children: ReactNode;
  /** Enables pull to refresh. */
  onRefresh?: () => Promise<unknown>;
  contentStyle?: StyleProp<ViewStyle>;
}

export function ScrollBody({
  children,
  onRefresh,
  contentStyle,
}: ScrollBodyProps): ReactElement {
  const refreshControl = useRefreshControl(onRefresh);
  const revealProps = useRevealFocusedInput();
  return (
    <ScrollView
      {...revealProps}
      scrollEventThrottle={16}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      contentContainerStyle={[styles.content, contentStyle]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.lg },
});
