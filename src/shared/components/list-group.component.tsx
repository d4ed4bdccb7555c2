import { Children, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { createUseStyles, radii, spacing } from '../theme';

interface GroupedRowProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One slice of a card with dividers, so that a virtualised list can look like a single card. */
export function GroupedRow({
  isFirst,
  isLast,
  children,
}: GroupedRowProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.row, isFirst && styles.first, isLast && styles.last]}>
      {!isFirst && <View style={styles.divider} />}
      {children}
    </View>
  );
}

/** A card of a few rows with dividers between them. */
export function ListGroup({ children }: { children: ReactNode }): ReactElement {
  const rows = Children.toArray(children) as ReactElement[];
  return (
    <View>
      {rows.map((row, index) => (
        <GroupedRow
          key={row.key}
          isFirst={index === 0}
          isLast={index === rows.length - 1}
        >
          {row}
        </GroupedRow>
      ))}
    </View>
  );
}

const useStyles = createUseStyles(colors => ({
  row: {
    paddingHorizontal: spacing.lg,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  first: {
    borderTopWidth: 1,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
  divider: { height: 1, backgroundColor: colors.border },
}));
