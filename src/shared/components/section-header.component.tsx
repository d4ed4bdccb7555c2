import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../theme';
import { AppText } from './app-text.component';

export function SectionHeader({ title }: { title: string }): ReactElement {
  return (
    <AppText
      role="heading"
      variant="label"
      color="textSecondary"
      style={styles.header}
    >
      {title}
    </AppText>
  );
}

const styles = StyleSheet.create({
  header: {
    marginTop: spacing.xs,
    textTransform: 'uppercase',
    letterSpacing: 0.3,
  },
});
