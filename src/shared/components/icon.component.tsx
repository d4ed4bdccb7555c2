import {
  Ionicons,
  type IoniconsIconName,
} from '@react-native-vector-icons/ionicons/static';
import type { ReactElement } from 'react';
import { type ColorName, useColors } from '../theme';

export type IconName = IoniconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** Grows with the text size, for an icon that is part of a label. */
  isInline?: boolean;
}

/** Decorative: the control or text beside it carries the meaning. */
export function Icon({
  name,
  size = 20,
  color = 'text',
  isInline = false,
}: IconProps): ReactElement {
  const colors = useColors();
  return (
    <Ionicons
      name={name}
      size={size}
      color={colors[color]}
      allowFontScaling={isInline}
      maxFontSizeMultiplier={1.5}
      aria-hidden
    />
  );
}
