import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  type ButtonProps,
  DateTimeField,
  FilterChips,
} from '../../../shared/components';
import { useToday } from '../../../shared/hooks';
import {
  type DateRange,
  findRangeError,
  getPresetRange,
  RANGE_PRESETS,
  type RangePreset,
} from '../domain/date-range';

interface DateRangeFormProps {
  /** This month by default. */
  initialRange: DateRange | undefined;
  maxDayCount?: number;
  submitButton: Omit<ButtonProps, 'onPress'>;
  onSubmit: (range: DateRange) => void;
}

export function DateRangeForm({
  initialRange,
  maxDayCount,
  submitButton,
  onSubmit,
}: DateRangeFormProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const [range, setRange] = useState(
    initialRange ?? getPresetRange('thisMonth', today),
  );
  const [preset, setPreset] = useState<RangePreset | undefined>(
    initialRange ? undefined : 'thisMonth',
  );
  const error = findRangeError(range, maxDayCount);

  const selectPreset = (selected: RangePreset): void => {
    setPreset(selected);
    setRange(getPresetRange(selected, today));
  };
  const changeDates = (dates: Partial<DateRange>): void => {
    setPreset(undefined);
    setRange({ ...range, ...dates });
  };

  return (
    <>
      <FilterChips
        choices={RANGE_PRESETS.map(value => ({
          value,
          label: t(`history.range.preset.${value}`),
        }))}
        value={preset}
        onChange={selectPreset}
      />
      <DateTimeField
        mode="date"
        dateStyle="medium"
        label={t('history.range.from')}
        value={range.startDate}
        onChange={startDate => changeDates({ startDate })}
      />
      <DateTimeField
        mode="date"
        dateStyle="medium"
        label={t('history.range.to')}
        error={error && t(`history.range.${error}`, { limit: maxDayCount })}
        value={range.endDate}
        onChange={endDate => changeDates({ endDate })}
      />
      <Button
        {...submitButton}
        isDisabled={!!error}
        onPress={() => onSubmit(range)}
      />
    </>
  );
}
