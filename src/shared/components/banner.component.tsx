import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing, type Tone, tones, useColors } from '../theme';
import { AppText } from './app-text.component';
import { Icon, type IconName } from './icon.component';
import { Column } from './layout.component';
import { Touchable } from './touchable.component';

const defaultIcons: Record<Tone, IconName> = {
  neutral: 'information-circle',
  primary: 'information-circle',
  success: 'checkmark-circle',
  warning: 'warning',
  danger: 'alert-circle',
};

interface BannerProps {
  tone?: Tone;
  icon?: IconName;
  title?: string;
  message?: string;
  /** Makes the whole banner a button, with a chevron. */
  onPress?: () => void;
  trailing?: ReactNode;
}

export function Banner({
  tone = 'neutral',
  icon,
  title,
  message,
  onPress,
  trailing,
}: BannerProps): ReactElement {
  const colors = useColors();
  const { text, fill, border } = tones[tone];
  const style = [
    styles.banner,
    { backgroundColor: colors[fill], borderColor: colors[border] },
  ];
  const content = (
    <>
      <Icon name={icon ?? defaultIcons[tone]} color={text} />
      <Column gap="none" isFlexible>
        {!!title && (
          <AppText variant="bodyStrong" color={text}>
            {title}
          </AppText>
        )}
        {!!message && <AppText color={text}>{message}</AppText>}
      </Column>
      {trailing}
      {onPress && <Icon name="chevron-forward" size={18} color={text} />}
    </>
  );
  return onPress ? (
    <Touchable onPress={() => onPress()} style={style}>
      {content}
    </Touchable>
  ) : (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      aria-live="polite"
      style={style}
    >
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1,
  },
});
