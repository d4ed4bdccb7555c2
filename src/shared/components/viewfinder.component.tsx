import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import Svg, { Ellipse, Path } from 'react-native-svg';
import { createUseStyles, radii, spacing, useColors } from '../theme';
import { Icon } from './icon.component';
import { Touchable } from './touchable.component';

interface ViewfinderProps {
  /** Corner brackets for a card, an oval for a face. */
  guide: 'card' | 'face';
  isTorchOn: boolean;
  onTorchChange: (isTorchOn: boolean) => void;
  /** The camera. */
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

const CORNER_BRACKETS =
  'M14 29v-9a6 6 0 0 1 6-6h9M71 14h9a6 6 0 0 1 6 6v9M86 71v9a6 6 0 0 1-6 6h-9M29 86h-9a6 6 0 0 1-6-6v-9';

export function Viewfinder({
  guide,
  isTorchOn,
  onTorchChange,
  children,
  style,
}: ViewfinderProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const styles = useStyles();
  const stroke = {
    stroke: colors.onViewfinder,
    strokeWidth: 1.6,
    fill: 'none',
  };
  return (
    <View style={[styles.frame, style]}>
      {children}
      <View pointerEvents="none" style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%" viewBox="0 0 100 100">
          {guide === 'card' ? (
            <Path d={CORNER_BRACKETS} strokeLinecap="round" {...stroke} />
          ) : (
            <Ellipse cx={50} cy={50} rx={29} ry={38} {...stroke} />
          )}
        </Svg>
      </View>
      <Touchable
        role="switch"
        aria-label={t('common.torch')}
        aria-checked={isTorchOn}
        onPress={() => onTorchChange(!isTorchOn)}
        style={styles.torch}
      >
        <Icon
          name="flashlight"
          size={22}
          color={isTorchOn ? 'sun' : 'onViewfinder'}
        />
      </Touchable>
    </View>
  );
}

const useStyles = createUseStyles(colors => ({
  frame: {
    height: 236,
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.viewfinder,
  },
  torch: {
    position: 'absolute',
    top: spacing.md,
    right: spacing.md,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.viewfinderControl,
  },
}));
