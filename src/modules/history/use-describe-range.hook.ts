import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../shared/hooks';
import type { DateRange } from './domain/date-range';

/** Returns the function that words a range: "1 Jan 2027 to 11 Jan 2027". */
export function useDescribeRange(): (range: DateRange) => string {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  return ({ startDate, endDate }) => {
    const start = formatDate(startDate, 'medium');
    const end = formatDate(endDate, 'medium');
    return startDate === endDate
      ? start
      : t('history.range.text', { start, end });
  };
}
