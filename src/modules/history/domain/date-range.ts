import { addDays } from '../../../shared/domain/calendar';

/** Both dates are inclusive. */
export interface DateRange {
  startDate: string;
  endDate: string;
}

export const RANGE_PRESETS = [
  'today',
  'lastSevenDays',
  'thisMonth',
  'lastMonth',
] as const;

export type RangePreset = (typeof RANGE_PRESETS)[number];

function getMonthToDate(date: string): DateRange {
  return { startDate: `${date.slice(0, 'YYYY-MM'.length)}-01`, endDate: date };
}

export function getPresetRange(preset: RangePreset, today: string): DateRange {
  switch (preset) {
    case 'today':
      return { startDate: today, endDate: today };
    case 'lastSevenDays':
      return { startDate: addDays(today, -6), endDate: today };
    case 'thisMonth':
      return getMonthToDate(today);
    case 'lastMonth':
      return getMonthToDate(addDays(getMonthToDate(today).startDate, -1));
  }
}

export function findRangeError(
  { startDate, endDate }: DateRange,
  maxDayCount?: number,
): 'reversed' | 'tooLong' | undefined {
  if (endDate < startDate) {
    return 'reversed';
  }
  return maxDayCount && endDate >= addDays(startDate, maxDayCount)
    ? 'tooLong'
    : undefined;
}
