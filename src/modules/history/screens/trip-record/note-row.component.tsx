import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { TripNote } from '../../../../core/api.generated';
import { AppText, Column } from '../../../../shared/components';
import { getDateInTimezone } from '../../../../shared/domain/calendar';
import { useFormatter, useTimezone } from '../../../../shared/hooks';
import { spacing } from '../../../../shared/theme';

export function NoteRow({ note }: { note: TripNote }): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormatter();
  const date = getDateInTimezone(note.createdAt, useTimezone());
  return (
    <Column gap="xs" style={styles.row}>
      <AppText variant="bodyStrong">
        {note.passengerName ?? t('history.note.wholeTrip')}
      </AppText>
      <AppText>{note.text}</AppText>
      <AppText variant="caption" color="textSecondary">
        {[
          note.authorName,
          formatDate(date, 'medium'),
          formatTime(note.createdAt),
        ].join(' · ')}
      </AppText>
    </Column>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: spacing.md } });
