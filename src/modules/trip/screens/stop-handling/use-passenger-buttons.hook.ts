import { useTranslation } from 'react-i18next';
import type { Trip } from '../../../../core/api.generated';
import type { ButtonProps } from '../../../../shared/components';
import { findCentreStop } from '../../../../shared/domain/itinerary';
import { getFirstName } from '../../../../shared/domain/person-name';
import {
  isFinalForAction,
  type StopAction,
  type StopProgress,
} from '../../../../shared/domain/stop-progress';
import type { PassengerWithRecord } from '../../../../shared/domain/trip-passengers';
import { useConfirm } from '../../../../shared/hooks';
import { useFeedback } from '../../hooks/use-feedback.hook';
import { useRecorder } from '../../hooks/use-recorder.hook';
import type { StopSheet } from './stop-handling.view-model';

export interface StopPassengerProps {
  trip: Trip;
  stop: StopProgress;
  passenger: PassengerWithRecord;
  onOpenSheet: (sheet: StopSheet) => void;
}

/** What the driver can record for `passenger` at `stop`. */
export function usePassengerButtons({
  trip,
  stop,
  passenger,
  onOpenSheet,
}: StopPassengerProps): ButtonProps[] {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const giveFeedback = useFeedback();
  const { recordEvent } = useRecorder(trip.id);
  const { status } = passenger.record;

  const confirmNobodyHome = async (): Promise<void> => {
    const isConfirmed = await confirm({
      title: t('trip.stop.nobodyHome.question', { name: passenger.name }),
      message: t('trip.stop.nobodyHome.message', {
        name: getFirstName(passenger.name),
      }),
      confirmLabel: t('trip.stop.nobodyHome.confirm'),
    });
    if (!isConfirmed) {
      return;
    }
    const isRecorded = await recordEvent({
      passengerId: passenger.id,
      stopId: stop.stop.id,
      action: 'handoverFailed',
      method: 'manual',
      result: 'success',
    });
    if (isRecorded) {
      giveFeedback('selection', `${passenger.name}: ${t('common.nobodyHome')}`);
    }
  };

  const createVerifyButton = (
    label: string,
    action: StopAction,
    stopId: string | undefined,
  ): ButtonProps => ({
    label,
    icon: 'shield-checkmark',
    variant: 'tinted',
    onPress: () =>
      onOpenSheet({
        kind: 'verification',
        target: { passengerId: passenger.id, action, stopId },
      }),
  });

  const stopId = stop.stop.id;
  // A pickup at a drop-off stop did not happen here, so it names no stop.
  const pickupStopId = stop.action === 'pickup' ? stopId : undefined;
  if (status === 'Pending') {
    return [
      {
        label: t('trip.absence.mark'),
        variant: 'outline',
        onPress: () => onOpenSheet({ kind: 'absence', passenger }),
      },
      createVerifyButton(
        t(pickupStopId ? 'trip.stop.verify' : 'trip.stop.pickUp'),
        'pickup',
        pickupStopId,
      ),
    ];
  }
  if (status === 'Absent' && pickupStopId && trip.state === 'InProgress') {
    return [
      {
        ...createVerifyButton(
          t('trip.stop.pickUpLate'),
          'pickup',
          pickupStopId,
        ),
        variant: 'outline',
      },
    ];
  }
  if (isFinalForAction(status, stop.action)) {
    return [];
  }
  const verify = createVerifyButton(t('trip.stop.verify'), 'dropoff', stopId);
  if (stop.isDeferred) {
    const centreId = findCentreStop(trip)?.id;
    return [
      {
        ...createVerifyButton(t('trip.dropoff.atCentre'), 'dropoff', centreId),
        icon: 'business',
        variant: 'outline',
      },
      { ...verify, label: t('trip.dropoff.atHome'), icon: 'home' },
    ];
  }
  return stop.stop.kind === 'centre'
    ? [verify]
    : [
        {
          label: t('common.nobodyHome'),
          variant: 'outline',
          onPress: confirmNobodyHome,
        },
        verify,
      ];
}
