import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { radii, type Tone, tones, useColors } from '../theme';
import { Icon, type IconName } from './icon.component';
import { Touchable } from './touchable.component';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  /** Draws a filled circle behind the icon. */
  tone?: Tone;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  tone,
  isDisabled,
}: IconButtonProps): ReactElement {
  const colors = useColors();
  const enabledColor = tone ? tones[tone].text : 'text';
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[
        styles.button,
        tone && { backgroundColor: colors[tones[tone].border] },
      ]}
    >
      <Icon
        name={icon}
        size={tone ? 21 : 24}
        color={isDisabled ? 'borderStrong' : enabledColor}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
});
