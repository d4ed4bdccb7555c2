import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Trip } from '../../../../core/api.generated';
import {
  Banner,
  Button,
  type ButtonProps,
  Card,
  Row,
} from '../../../../shared/components';
import { getFirstName } from '../../../../shared/domain/person-name';
import {
  isFinalForAction,
  type StopAction,
  type StopProgress,
} from '../../../../shared/domain/stop-progress';
import type { PassengerWithRecord } from '../../../../shared/domain/trip-passengers';
import { useConfirm, useDescribeRecord } from '../../../../shared/hooks';
import { createUseStyles } from '../../../../shared/theme';
import { PassengerProfile } from '../../components/passenger-profile.component';
import { useRecorder } from '../../hooks/use-recorder.hook';
import type { StopSheet } from './stop-handling.view-model';

interface PassengerCardProps {
  trip: Trip;
  stop: StopProgress;
  passenger: PassengerWithRecord;
  onOpenSheet: (sheet: StopSheet) => void;
}

export function PassengerCard({
  trip,
  stop,
  passenger,
  onOpenSheet,
}: PassengerCardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const confirm = useConfirm();
  const { recordEvent } = useRecorder(trip.id);
  const { describeLastEvent } = useDescribeRecord();
  const { status } = passenger.record;
  const isDone = isFinalForAction(status, stop.action);

  const confirmNobodyHome = async (): Promise<void> => {
    const isConfirmed = await confirm({
      title: t('trip.stop.nobodyHome.question', { name: passenger.name }),
      message: t('trip.stop.nobodyHome.message', {
        name: getFirstName(passenger.name),
      }),
      confirmLabel: t('trip.stop.nobodyHome.confirm'),
    });
    if (isConfirmed) {
      await recordEvent({
        passengerId: passenger.id,
        stopId: stop.stop.id,
        action: 'handoverFailed',
        method: 'manual',
        result: 'success',
      });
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

  const listButtons = (): ButtonProps[] => {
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
    if (isDone) {
      return [];
    }
    const verify = createVerifyButton(t('trip.stop.verify'), 'dropoff', stopId);
    if (stop.isDeferred) {
      const centreId = trip.stopSnapshot.find(
        ({ kind }) => kind === 'centre',
      )?.id;
      return [
        {
          ...createVerifyButton(
            t('trip.dropoff.atCentre'),
            'dropoff',
            centreId,
          ),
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
  };
  const buttons = listButtons();

  return (
    <Card style={isDone && status !== 'Absent' && styles.done}>
      <PassengerProfile
        trip={trip}
        passenger={passenger}
        caption={describeLastEvent(passenger.record)}
        hasStatus
        hasCareDetails={!isDone}
      />
      {!isDone && !!passenger.driverNote && (
        <Banner message={passenger.driverNote} />
      )}
      {buttons.length > 0 && (
        <Row gap="sm" isWrapping>
          {buttons.map(button => (
            <Button
              key={button.label}
              {...button}
              accessibilityLabel={`${button.label}: ${passenger.name}`}
              isCompact
              style={styles.button}
            />
          ))}
        </Row>
      )}
    </Card>
  );
}

const useStyles = createUseStyles(colors => ({
  done: { borderColor: colors.successBorder },
  button: { flexGrow: 1, minWidth: '45%', maxWidth: '100%' },
}));
