import type { ReactElement } from 'react';
import { View } from 'react-native';
import { type ColorName, createUseStyles, radii, useColors } from '../theme';
import { AppText } from './app-text.component';
import { Icon, type IconName } from './icon.component';

interface MarkerProps {
  /** A stop's number, or an icon such as `business` for the centre and `bus` for a vehicle. */
  content: number | IconName;
  color?: ColorName;
  size?: number;
}

/** A filled circle, on a map or before a stop in a list. */
export function Marker({
  content,
  color = 'primary',
  size = 32,
}: MarkerProps): ReactElement {
  const colors = useColors();
  const styles = useStyles();
  return (
    <View
      style={[
        styles.circle,
        { width: size, height: size, backgroundColor: colors[color] },
      ]}
    >
      {typeof content === 'number' ? (
        <AppText variant="label" color="onPrimary" allowFontScaling={false}>
          {content}
        </AppText>
      ) : (
        <Icon name={content} size={size / 2} color="onPrimary" />
      )}
    </View>
  );
}

const useStyles = createUseStyles(colors => ({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    borderWidth: 2,
    borderColor: colors.surface,
  },
}));
