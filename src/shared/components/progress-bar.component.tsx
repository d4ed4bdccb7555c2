import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createUseStyles, radii } from '../theme';

/** `fraction` is from 0 to 1. */
export function ProgressBar({
  fraction,
  label,
}: {
  fraction: number;
  label: string;
}): ReactElement {
  const styles = useStyles();
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = createUseStyles(colors => ({
  track: {
    height: 8,
    overflow: 'hidden',
    borderRadius: radii.round,
    backgroundColor: colors.border,
  },
  fill: {
    height: '100%',
    borderRadius: radii.round,
    backgroundColor: colors.primary,
  },
}));
