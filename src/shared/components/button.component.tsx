import type { ReactElement } from 'react';
import {
  ActivityIndicator,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import { type ColorName, radii, sizes, spacing, useColors } from '../theme';
import { AppText } from './app-text.component';
import { Icon, type IconName } from './icon.component';
import { Touchable } from './touchable.component';

interface Appearance {
  text: ColorName;
  fill?: ColorName;
  border?: ColorName;
}

const appearances = {
  primary: { text: 'onPrimary', fill: 'primary' },
  tinted: { text: 'primary', fill: 'primaryTint' },
  outline: { text: 'primary', fill: 'surface', border: 'borderStrong' },
  text: { text: 'primary' },
  danger: { text: 'onPrimary', fill: 'danger' },
  dangerText: { text: 'danger' },
} satisfies Record<string, Appearance>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof appearances;
  icon?: IconName;
  /** A smaller button, for use inside a card. */
  isCompact?: boolean;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Disables the button and is shown under it. */
  disabledReason?: string;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact,
  isLoading,
  isDisabled,
  disabledReason,
  accessibilityLabel,
  style,
}: ButtonProps): ReactElement {
  const colors = useColors();
  const isUnavailable = isDisabled || disabledReason !== undefined;
  const enabledAppearance: Appearance = appearances[variant];
  const { text, fill, border }: Appearance = isUnavailable
    ? { text: 'textSecondary', fill: enabledAppearance.fill && 'border' }
    : enabledAppearance;
  return (
    <View style={[styles.container, style]}>
      <Touchable
        aria-label={accessibilityLabel ?? label}
        aria-busy={isLoading}
        accessibilityHint={disabledReason}
        disabled={isUnavailable || isLoading}
        onPress={() => onPress()}
        style={[
          styles.button,
          !isCompact && styles.regular,
          fill && { backgroundColor: colors[fill] },
          border && [styles.bordered, { borderColor: colors[border] }],
        ]}
      >
        {isLoading && <ActivityIndicator color={colors[text]} />}
        {icon && !isLoading && <Icon name={icon} color={text} isInline />}
        <AppText
          variant={isCompact ? 'bodyStrong' : 'heading'}
          color={text}
          isCentered
        >
          {label}
        </AppText>
      </Touchable>
      {disabledReason !== undefined && (
        <AppText variant="caption" color="textSecondary" isCentered>
          {disabledReason}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  regular: { minHeight: sizes.control },
  bordered: { borderWidth: 1 },
});
