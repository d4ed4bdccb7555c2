import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { AbsenceReason } from '../../../core/api.generated';
import { Avatar, Sheet } from '../../../shared/components';
import type { Rider } from '../../../shared/domain/rider';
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
  rider: Rider;
  stopId?: string;
  onClose: () => void;
}

export function AbsenceSheet({
  rider,
  stopId,
  onClose,
}: AbsenceSheetProps): ReactElement {
  const { t } = useTranslation();
  const { recordEvent } = useRecorder(rider.record.tripId);

  const markAbsent = async (
    absentReason: AbsenceReason,
    text: string,
  ): Promise<void> => {
    await recordEvent({
      passengerId: rider.id,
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
      title={rider.name}
      subtitle={t('trip.absence.question')}
      leading={<Avatar name={rider.name} photoUrl={rider.photoUrl} size={60} />}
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
