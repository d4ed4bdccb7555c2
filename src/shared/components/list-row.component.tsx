import type { ReactElement, ReactNode } from 'react';
import { type AccessibilityProps, StyleSheet, View } from 'react-native';
import { type ColorName, sizes, spacing } from '../theme';
import { AppText } from './app-text.component';
import { Icon, type IconName } from './icon.component';
import { Column } from './layout.component';
import { Touchable } from './touchable.component';

export interface ListRowProps extends Pick<
  AccessibilityProps,
  'role' | 'aria-checked' | 'aria-label'
> {
  title: string;
  subtitle?: string;
  icon?: IconName;
  /** The colour of the title and the icon, for a destructive row. */
  color?: ColorName;
  leading?: ReactNode;
  /** Replaces the chevron of a row with `onPress`. */
  trailing?: ReactNode;
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  icon,
  color,
  leading,
  trailing,
  onPress,
  ...accessibilityProps
}: ListRowProps): ReactElement {
  const content = (
    <>
      {icon && <Icon name={icon} size={22} color={color ?? 'primary'} />}
      {leading}
      <Column gap="none" isFlexible>
        <AppText variant="heading" color={color}>
          {title}
        </AppText>
        {!!subtitle && (
          <AppText variant="caption" color="textSecondary">
            {subtitle}
          </AppText>
        )}
      </Column>
      {trailing === undefined && onPress ? (
        <Icon name="chevron-forward" size={18} color="textMuted" />
      ) : (
        trailing
      )}
    </>
  );
  return onPress ? (
    <Touchable
      {...accessibilityProps}
      onPress={() => onPress()}
      style={styles.row}
    >
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.control,
    paddingVertical: spacing.md,
  },
});
