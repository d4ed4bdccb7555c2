import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { AppText, Touchable } from '../../../../shared/components';
import { addDays } from '../../../../shared/domain/calendar';
import { useFormatter } from '../../../../shared/hooks';
import { createUseStyles, radii, spacing } from '../../../../shared/theme';

const DAY_COUNT = 7;

interface WeekStripProps {
  today: string;
  date: string;
  onSelect: (date: string) => void;
}

/** The week from today, or from `date` when that is outside it. */
export function WeekStrip({
  today,
  date,
  onSelect,
}: WeekStripProps): ReactElement {
  const styles = useStyles();
  const { formatDate } = useFormatter();
  const firstDate =
    date >= today && date < addDays(today, DAY_COUNT) ? today : date;
  const dates = Array.from({ length: DAY_COUNT }, (_, index) =>
    addDays(firstDate, index),
  );
  return (
    <ScrollView
      key={firstDate}
      horizontal
      role="radiogroup"
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.content}
    >
      {dates.map(day => {
        const isSelected = day === date;
        return (
          <Touchable
            key={day}
            role="radio"
            aria-label={formatDate(day)}
            aria-checked={isSelected}
            onPress={() => onSelect(day)}
            style={[styles.day, isSelected && styles.selected]}
          >
            <AppText
              variant="label"
              color={isSelected ? 'onPrimary' : 'textSecondary'}
            >
              {formatDate(day, 'weekday')}
            </AppText>
            <AppText
              variant="heading"
              color={isSelected ? 'onPrimary' : 'text'}
            >
              {formatDate(day, 'day')}
            </AppText>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const useStyles = createUseStyles(colors => ({
  // It scrolls to the screen's edges, past the list's padding.
  strip: { marginHorizontal: -spacing.lg },
  content: { flexGrow: 1, gap: spacing.sm, paddingHorizontal: spacing.lg },
  day: {
    flexGrow: 1,
    minWidth: 52,
    alignItems: 'center',
    padding: spacing.sm,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
