import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { spacing } from '../theme';

interface StackProps extends ViewProps {
  gap?: keyof typeof spacing | 'none';
  /** Takes the remaining space of the parent. */
  isFlexible?: boolean;
}

const getGap = (gap: NonNullable<StackProps['gap']>): number | undefined =>
  gap === 'none' ? undefined : spacing[gap];

export function Column({
  gap = 'md',
  isFlexible,
  style,
  ...viewProps
}: StackProps): ReactElement {
  return (
    <View
      {...viewProps}
      style={[{ gap: getGap(gap) }, isFlexible && styles.flexible, style]}
    />
  );
}

export function Row({
  gap = 'md',
  isFlexible,
  isWrapping,
  style,
  ...viewProps
}: StackProps & { isWrapping?: boolean }): ReactElement {
  return (
    <View
      {...viewProps}
      style={[
        styles.row,
        { gap: getGap(gap) },
        isFlexible && styles.flexible,
        isWrapping && styles.wrapping,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  flexible: { flex: 1 },
  wrapping: { flexWrap: 'wrap' },
});
