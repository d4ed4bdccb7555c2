import { type ReactElement, useState } from 'react';
import { usePlatform } from '../../platform/platform.context';
import { useFormatter } from '../hooks';
import type { DateStyle } from '../i18n/formatter';
import type { FieldProps } from './field.component';
import { PickerField } from './picker-field.component';

interface DateTimeFieldProps extends FieldProps {
  mode: 'date' | 'time';
  /** YYYY-MM-DD for `date`, HH:mm for `time`. */
  value: string;
  dateStyle?: DateStyle;
  onChange: (value: string) => void;
}

export function DateTimeField({
  mode,
  value,
  dateStyle,
  onChange,
  ...fieldProps
}: DateTimeFieldProps): ReactElement {
  const { DateTimePicker } = usePlatform();
  const { formatDate, formatTimeOfDay } = useFormatter();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <>
      <PickerField
        {...fieldProps}
        icon={mode === 'date' ? 'calendar-outline' : 'time-outline'}
        valueText={
          mode === 'date'
            ? formatDate(value, dateStyle)
            : formatTimeOfDay(value)
        }
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <DateTimePicker
          mode={mode}
          value={value}
          onCancel={() => setIsPickerOpen(false)}
          onConfirm={pickedValue => {
            setIsPickerOpen(false);
            onChange(pickedValue);
          }}
        />
      )}
    </>
  );
}
