import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { AbsenceReason } from '../../../core/api.generated';
import type { PassengerWithRecord } from '../../../shared/domain/trip-passengers';
import { useFeedback } from '../hooks/use-feedback.hook';
import { useRecorder } from '../hooks/use-recorder.hook';
import { PassengerSheet } from './passenger-sheet.component';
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
  const giveFeedback = useFeedback();
  const { recordEvent } = useRecorder(passenger.record.tripId);

  const markAbsent = async (
    absentReason: AbsenceReason,
    text: string,
  ): Promise<void> => {
    const isRecorded = await recordEvent({
      passengerId: passenger.id,
      stopId,
      action: 'absent',
      method: 'manual',
      result: 'success',
      absentReason,
      reason: absentReason === 'other' ? text : undefined,
    });
    if (isRecorded) {
      giveFeedback(
        'selection',
        `${passenger.name}: ${t('common.status.Absent')}`,
      );
    }
    onClose();
  };

  return (
    <PassengerSheet
      passenger={passenger}
      subtitle={t('trip.absence.question')}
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
    </PassengerSheet>
  );
}
