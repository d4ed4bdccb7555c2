import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button, FormTextField } from '../../../../shared/components';
import type { PassengerWithRecord } from '../../../../shared/domain/trip-passengers';
import { useDialogDiscardGuard } from '../../../../shared/hooks';
import { createFieldRules } from '../../../../shared/i18n/field-rules';
import { PassengerSheet } from '../../components/passenger-sheet.component';
import { MAX_REASON_LENGTH } from '../../components/reason-form.component';
import type { VerificationTarget } from '../../domain/verification';

interface OtherLocationSheetProps {
  passenger: PassengerWithRecord;
  onSubmit: (target: VerificationTarget) => void;
  onClose: () => void;
}

/** Asks where and why, before the usual verification. */
export function OtherLocationSheet({
  onClose,
  ...formProps
}: OtherLocationSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <PassengerSheet
      passenger={formProps.passenger}
      subtitle={t('trip.dropoff.elsewhere')}
      onClose={onClose}
    >
      <OtherLocationForm {...formProps} />
    </PassengerSheet>
  );
}

function OtherLocationForm({
  passenger,
  onSubmit,
}: Omit<OtherLocationSheetProps, 'onClose'>): ReactElement {
  const { t } = useTranslation();
  const rules = createFieldRules(t);
  const { control, formState, handleSubmit } = useForm({
    defaultValues: { dropoffLocation: '', reason: '' },
    resolver: zodResolver(
      z.object({
        dropoffLocation: rules.requiredName,
        reason: rules.requiredText,
      }),
    ),
  });
  useDialogDiscardGuard(formState.isDirty);
  return (
    <>
      <FormTextField
        control={control}
        name="dropoffLocation"
        label={t('trip.dropoff.location')}
        hint={t('trip.dropoff.locationHint')}
      />
      <FormTextField
        control={control}
        name="reason"
        label={t('verification.reason.label')}
        hint={t('trip.dropoff.reasonHint')}
        maxLength={MAX_REASON_LENGTH}
      />
      <Button
        label={t('common.continue')}
        icon="arrow-forward"
        onPress={handleSubmit(values =>
          onSubmit({ passengerId: passenger.id, action: 'dropoff', ...values }),
        )}
      />
    </>
  );
}
