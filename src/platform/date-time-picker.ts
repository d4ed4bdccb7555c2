import type { ComponentType } from 'react';

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  /** A wall-clock value: YYYY-MM-DD for `date`, HH:mm for `time`. */
  value: string;
  onConfirm: (value: string) => void;
  onCancel: () => void;
}

/** A modal picker that is open while it is mounted. */
export type DateTimePicker = ComponentType<DateTimePickerProps>;
