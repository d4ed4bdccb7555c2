import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { uses24HourClock } from 'react-native-localize';
import type { DateTimePickerProps } from '../../date-time-picker';
import { toPickerDate, toWallClockValue } from './wall-clock';

/** The library's component resets the dialog's selection whenever a callback changes. */
export function AndroidDateTimePicker({
  mode,
  value,
  onConfirm,
  onCancel,
}: DateTimePickerProps): null {
  const confirmDate = useEffectEvent((date: Date) =>
    onConfirm(toWallClockValue(mode, date)),
  );
  const cancelPicker = useEffectEvent(onCancel);

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode,
      value: toPickerDate(mode, value),
      is24Hour: uses24HourClock(),
      onValueChange: (_event, date) => confirmDate(date),
      onDismiss: () => cancelPicker(),
      onError: () => cancelPicker(),
    });
    return () => {
      void DateTimePickerAndroid.dismiss(mode);
    };
  }, [mode, value]);

  return null;
}
