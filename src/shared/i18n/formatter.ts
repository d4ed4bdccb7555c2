import type { TFunction } from 'i18next';
import moment from 'moment-timezone';
import 'moment/locale/es';
import type { Weekday } from '../../core/api.generated';
import { WEEKDAYS } from '../domain/calendar';

// Importing a locale also makes it moment's default.
moment.locale('en');

export type DateStyle =
  'long' | 'medium' | 'short' | 'dayAndMonth' | 'weekday' | 'day';

export interface Formatter {
  /** An instant, in the organisation's time zone: "8:16" or "8:16 am". */
  formatTime: (instant: string | number) => string;
  /** A wall-clock HH:mm. */
  formatTimeOfDay: (timeOfDay: string) => string;
  /** A YYYY-MM-DD date. `long` is "Monday 11 January", `medium` "11 Jan 2027", `short` "Mon 11 Jan". */
  formatDate: (date: string, style?: DateStyle) => string;
  /** "just now", "20 s ago", "3 min ago". */
  formatAge: (instant: string | number, now: number) => string;
  /** "34 min", "1 h 5 min". */
  formatDuration: (minutes: number) => string;
  /** "1.4 km". */
  formatDistance: (metres: number) => string;
  /** "Mon to Fri", "Mon Wed Fri", "Every day". */
  formatWeekdays: (weekdays: Weekday[]) => string;
  /** "Ana, Luis and Rosa". */
  formatList: (items: string[]) => string;
}

interface FormatterOptions {
  t: TFunction;
  language: string;
  timezone: string;
  uses24HourClock: boolean;
}

export function createFormatter({
  t,
  language,
  timezone,
  uses24HourClock,
}: FormatterOptions): Formatter {
  const timeFormat = uses24HourClock ? 'H:mm' : 'h:mm[\u00a0]a';

  const formatDuration = (minutes: number): string => {
    const wholeMinutes = Math.round(minutes);
    return wholeMinutes < 60
      ? t('common.units.minutes', { minutes: wholeMinutes })
      : t('common.units.hoursAndMinutes', {
          hours: Math.floor(wholeMinutes / 60),
          minutes: wholeMinutes % 60,
        });
  };

  return {
    formatTime: instant => moment.tz(instant, timezone).format(timeFormat),
    formatTimeOfDay: timeOfDay =>
      moment.utc(timeOfDay, 'HH:mm').format(timeFormat),
    formatDate: (date, style = 'long') =>
      moment
        .utc(date)
        .locale(language)
        .format(t(`common.dateFormat.${style}`)),
    formatAge: (instant, now) => {
      const seconds = Math.round((now - new Date(instant).getTime()) / 1000);
      if (seconds < 15) {
        return t('common.age.justNow');
      }
      const duration =
        seconds < 60
          ? t('common.units.seconds', { seconds })
          : formatDuration(seconds / 60);
      return t('common.age.ago', { duration });
    },
    formatDuration,
    formatDistance: metres =>
      t('common.units.kilometres', {
        kilometres: (metres / 1000)
          .toFixed(1)
          .replace('.', t('common.units.decimalSeparator')),
      }),
    formatWeekdays: weekdays => {
      const ordered = WEEKDAYS.filter(weekday => weekdays.includes(weekday));
      if (ordered.length === WEEKDAYS.length) {
        return t('common.weekdays.all');
      }
      return ordered.join() === WEEKDAYS.slice(0, 5).join()
        ? t('common.weekdays.mondayToFriday')
        : ordered.map(weekday => t(`common.weekday.${weekday}`)).join(' ');
    },
    formatList: items =>
      items.length < 2
        ? items.join('')
        : t('common.list', {
            head: items.slice(0, -1).join(', '),
            last: items.at(-1),
          }),
  };
}
