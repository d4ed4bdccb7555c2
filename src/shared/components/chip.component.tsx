import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing, type Tone, tones, useColors } from '../theme';
import { AppText } from './app-text.component';
import { Icon, type IconName } from './icon.component';

interface ChipProps {
  label: string;
  icon?: IconName;
  tone?: Tone;
}

export function Chip({
  label,
  icon,
  tone = 'neutral',
}: ChipProps): ReactElement {
  const colors = useColors();
  const { text, fill } = tones[tone];
  return (
    <View style={[styles.chip, { backgroundColor: colors[fill] }]}>
      {icon && <Icon name={icon} size={15} color={text} isInline />}
      <AppText variant="label" color={text}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: radii.card,
  },
});
