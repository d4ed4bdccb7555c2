import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  Button,
  DateTimeField,
  ErrorBanner,
  Field,
  FilterChips,
  FormTextField,
} from '../../../../shared/components';
import {
  ABSENCE_PERIODS,
  useAbsenceFormViewModel,
} from './absence-form.view-model';

interface AbsenceFormProps {
  passengerId: string;
  onSaved: () => void;
}

export function AbsenceForm({
  passengerId,
  onSaved,
}: AbsenceFormProps): ReactElement {
  const { t } = useTranslation();
  const { control, isSaving, error, saveAbsence } = useAbsenceFormViewModel(
    passengerId,
    onSaved,
  );
  const { field: start } = useController({ control, name: 'startDate' });
  const { field: end, fieldState: endState } = useController({
    control,
    name: 'endDate',
  });
  const { field: period } = useController({ control, name: 'period' });

  const changeStartDate = (startDate: string): void => {
    start.onChange(startDate);
    end.onChange(startDate > end.value ? startDate : end.value);
  };

  return (
    <>
      <DateTimeField
        mode="date"
        label={t('passenger.absence.firstDay')}
        value={start.value}
        onChange={changeStartDate}
      />
      <DateTimeField
        mode="date"
        label={t('passenger.absence.lastDay')}
        error={endState.error?.message}
        value={end.value}
        onChange={end.onChange}
      />
      <Field label={t('passenger.absence.rides')}>
        <FilterChips
          choices={ABSENCE_PERIODS.map(value => ({
            value,
            label: t(`passenger.absence.period.${value}`),
          }))}
          value={period.value}
          onChange={period.onChange}
        />
      </Field>
      <FormTextField
        control={control}
        name="note"
        label={t('passenger.absence.note')}
        placeholder={t('passenger.absence.noteExample')}
      />
      <ErrorBanner error={error} />
      <Button
        label={t('common.save')}
        isLoading={isSaving}
        onPress={saveAbsence}
      />
    </>
  );
}
