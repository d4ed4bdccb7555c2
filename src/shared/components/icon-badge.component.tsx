import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, type Tone, tones, useColors } from '../theme';
import { Icon, type IconName } from './icon.component';

interface IconBadgeProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

/** An icon in a tinted circle. */
export function IconBadge({
  icon,
  tone = 'primary',
  size = 44,
}: IconBadgeProps): ReactElement {
  const colors = useColors();
  return (
    <View
      style={[
        styles.badge,
        {
          width: size,
          height: size,
          backgroundColor: colors[tones[tone].fill],
        },
      ]}
    >
      <Icon name={icon} size={size / 2} color={tones[tone].text} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
});
