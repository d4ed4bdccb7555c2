import moment from 'moment-timezone';
import { DATE_FORMAT } from '../../../shared/domain/calendar';
import type { DateTimePickerProps } from '../../date-time-picker';

type Mode = DateTimePickerProps['mode'];

/**
 * The system pickers show a `Date` in the phone's time zone. A date gets noon
 * and a time gets a fixed day, so that no change of the clocks shifts either.
 */
export function toPickerDate(mode: Mode, value: string): Date {
  const localTime = mode === 'date' ? `${value}T12:00` : `2024-01-15T${value}`;
  return moment(localTime).toDate();
}

export function toWallClockValue(mode: Mode, date: Date): string {
  return moment(date).format(mode === 'date' ? DATE_FORMAT : 'HH:mm');
}
