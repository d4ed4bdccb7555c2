import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlatform } from '../../../platform/platform.context';
import {
  AppText,
  Button,
  IconButton,
  ListGroup,
  ListRow,
  SectionHeader,
} from '../../../shared/components';
import { addDays } from '../../../shared/domain/calendar';
import { useFormatter, useToast, useToday } from '../../../shared/hooks';

interface ClosureDatesFieldProps {
  dates: string[];
  onChange: (dates: string[]) => void;
}

/** Lists the closures from today on. A change drops past ones, which no longer affect any trip. */
export function ClosureDatesField({
  dates,
  onChange,
}: ClosureDatesFieldProps): ReactElement {
  const { t } = useTranslation();
  const { DateTimePicker } = usePlatform();
  const { formatDate } = useFormatter();
  const { showFailure } = useToast();
  const today = useToday();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const upcomingDates = dates.filter(date => date >= today).sort();

  const addDate = (date: string): void => {
    setIsPickerOpen(false);
    if (date < today) {
      showFailure(t('user.organisation.pastClosure'));
      return;
    }
    onChange([...new Set([...upcomingDates, date])].sort());
  };

  return (
    <>
      <SectionHeader title={t('user.organisation.closures')} />
      <AppText variant="caption" color="textSecondary">
        {t('user.organisation.closuresHint')}
      </AppText>
      {upcomingDates.length > 0 && (
        <ListGroup>
          {upcomingDates.map(date => (
            <ListRow
              key={date}
              icon="calendar-outline"
              title={`${formatDate(date, 'weekday')} ${formatDate(date, 'medium')}`}
              trailing={
                <IconButton
                  icon="close"
                  label={t('user.organisation.removeClosure', {
                    date: formatDate(date),
                  })}
                  onPress={() =>
                    onChange(upcomingDates.filter(other => other !== date))
                  }
                />
              }
            />
          ))}
        </ListGroup>
      )}
      <Button
        label={t('user.organisation.addClosure')}
        icon="add"
        variant="tinted"
        isCompact
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <DateTimePicker
          mode="date"
          value={addDays(upcomingDates.at(-1) ?? today, 1)}
          onConfirm={addDate}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
