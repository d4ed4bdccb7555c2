import moment from 'moment-timezone';
import type { RouteType, Weekday } from '../../core/api.generated';

/** Dates are YYYY-MM-DD strings, as in the API. They order as strings do. */
export const DATE_FORMAT = 'YYYY-MM-DD';

export const WEEKDAYS: Weekday[] = [
  'mon',
  'tue',
  'wed',
  'thu',
  'fri',
  'sat',
  'sun',
];

export const DEFAULT_START_TIMES: Record<RouteType, string> = {
  morning: '08:00',
  afternoon: '15:30',
};

export function getDateInTimezone(
  instant: number | string,
  timezone: string,
): string {
  return moment.tz(instant, timezone).format(DATE_FORMAT);
}

export function addDays(date: string, dayCount: number): string {
  return moment.utc(date).add(dayCount, 'days').format(DATE_FORMAT);
}

/** Returns the epoch milliseconds at which clocks in `timezone` show `timeOfDay` (HH:mm) on `date`. */
export function getInstant(
  date: string,
  timeOfDay: string,
  timezone: string,
): number {
  return moment.tz(`${date}T${timeOfDay}`, timezone).valueOf();
}
