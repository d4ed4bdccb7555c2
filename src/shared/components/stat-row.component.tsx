import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { type ColorName, createUseStyles, spacing } from '../theme';
import { AppText } from './app-text.component';
import { Card } from './card.component';

interface Stat {
  label: string;
  value: number;
  color?: ColorName;
}

/** The narrowest column, at the default text size, that holds a label such as "Dropped Off". */
const MIN_COLUMN_WIDTH = 84;

/** Counts side by side, or two to a line where they do not fit. */
export function StatRow({ stats }: { stats: Stat[] }): ReactElement {
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const fitsOneLine = width / stats.length >= MIN_COLUMN_WIDTH * fontScale;
  const columnCount = fitsOneLine ? stats.length : 2;
  return (
    <Card style={styles.card}>
      {stats.map(({ label, value, color }, index) => (
        <View
          key={label}
          accessible
          aria-label={`${label}: ${value}`}
          style={[
            { width: `${100 / columnCount}%` },
            index % columnCount > 0 && styles.divided,
          ]}
        >
          <AppText
            variant="title"
            color={value > 0 ? color : undefined}
            isCentered
          >
            {value}
          </AppText>
          <AppText variant="caption" color="textSecondary" isCentered>
            {label}
          </AppText>
        </View>
      ))}
    </Card>
  );
}

const useStyles = createUseStyles(colors => ({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 0,
    paddingHorizontal: spacing.xs,
    paddingVertical: 14,
  },
  divided: { borderLeftWidth: 1, borderLeftColor: colors.border },
}));
