import { useTranslation } from 'react-i18next';
import { addDays } from '../../shared/domain/calendar';
import { useFormatter, useToday } from '../../shared/hooks';

/** Returns the function that words a date as "Today", "Tomorrow", "Yesterday" or in full. */
export function useFormatDay(): (date: string) => string {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const today = useToday();
  const namesByDate = {
    [addDays(today, -1)]: t('common.yesterday'),
    [today]: t('common.today'),
    [addDays(today, 1)]: t('common.tomorrow'),
  };
  return date => namesByDate[date] ?? formatDate(date);
}
