import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Weekday } from '../../core/api.generated';
import { WEEKDAYS } from '../domain/calendar';
import { ToggleChips } from './choice-chips.component';
import { Field, type FieldProps } from './field.component';

interface WeekdayFieldProps extends FieldProps {
  values: Weekday[];
  onChange: (values: Weekday[]) => void;
}

export function WeekdayField({
  values,
  onChange,
  ...fieldProps
}: WeekdayFieldProps): ReactElement {
  const { t } = useTranslation();
  const choices = WEEKDAYS.map(value => ({
    value,
    label: t(`common.weekday.${value}`),
  }));
  return (
    <Field {...fieldProps}>
      <ToggleChips
        isDense
        choices={choices}
        values={values}
        onChange={onChange}
      />
    </Field>
  );
}
