import { useTranslation } from 'react-i18next';
import type { RouteSchedule } from '../../core/api.generated';
import { useFormatter } from '../../shared/hooks';
import { useDrivers } from '../user';

/** Returns the function that words a schedule: "Mon to Fri · 7:45 · Daniel Reyes". */
export function useDescribeSchedule(): (
  schedule: RouteSchedule | undefined,
) => string {
  const { t } = useTranslation();
  const { formatWeekdays, formatTimeOfDay } = useFormatter();
  const { data: drivers } = useDrivers();
  return schedule => {
    if (!schedule) {
      return t('route.schedule.none');
    }
    const driver = drivers?.find(({ id }) => id === schedule.driverId);
    return [
      formatWeekdays(schedule.weekdays),
      formatTimeOfDay(schedule.plannedStart),
      ...(driver ? [driver.displayName] : []),
    ].join(' · ');
  };
}
