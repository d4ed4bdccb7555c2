import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { AbsenceReason } from '../../../core/api.generated';
import { Avatar, Sheet } from '../../../shared/components';
import type { PassengerWithRecord } from '../../../shared/domain/trip-passengers';
import { useRecorder } from '../hooks/use-recorder.hook';
import { ReasonForm } from './reason-form.component';

const ABSENCE_REASONS: AbsenceReason[] = [
  'noAnswer',
  'unwell',
  'declined',
  'otherTransport',
  'inHospital',
];

interface AbsenceSheetProps {
  passenger: PassengerWithRecord;
  stopId?: string;
  onClose: () => void;
}

export function AbsenceSheet({
  passenger,
  stopId,
  onClose,
}: AbsenceSheetProps): ReactElement {
  const { t } = useTranslation();
  const { recordEvent } = useRecorder(passenger.record.tripId);

  const markAbsent = async (
    absentReason: AbsenceReason,
    text: string,
  ): Promise<void> => {
    await recordEvent({
      passengerId: passenger.id,
      stopId,
      action: 'absent',
      method: 'manual',
      result: 'success',
      absentReason,
      reason: absentReason === 'other' ? text : undefined,
    });
    onClose();
  };

  return (
    <Sheet
      title={passenger.name}
      subtitle={t('trip.absence.question')}
      leading={
        <Avatar name={passenger.name} photoUrl={passenger.photoUrl} size={60} />
      }
      onClose={onClose}
    >
      <ReasonForm<AbsenceReason>
        choices={ABSENCE_REASONS.map(value => ({
          value,
          label: t(`common.absenceReason.${value}`),
        }))}
        submitLabel={t('trip.absence.confirm')}
        onSubmit={markAbsent}
      />
    </Sheet>
  );
}
