import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import {
  Avatar,
  Button,
  FormTextField,
  Sheet,
} from '../../../../shared/components';
import type { PassengerWithRecord } from '../../../../shared/domain/trip-passengers';
import { createFieldRules } from '../../../../shared/i18n/field-rules';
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
  const { name, photoUrl } = formProps.passenger;
  return (
    <Sheet
      title={name}
      subtitle={t('trip.dropoff.elsewhere')}
      leading={<Avatar name={name} photoUrl={photoUrl} size={60} />}
      onClose={onClose}
    >
      <OtherLocationForm {...formProps} />
    </Sheet>
  );
}

function OtherLocationForm({
  passenger,
  onSubmit,
}: Omit<OtherLocationSheetProps, 'onClose'>): ReactElement {
  const { t } = useTranslation();
  const rules = createFieldRules(t);
  const { control, handleSubmit } = useForm({
    defaultValues: { dropoffLocation: '', reason: '' },
    resolver: zodResolver(
      z.object({
        dropoffLocation: rules.requiredName,
        reason: rules.requiredText,
      }),
    ),
  });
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
