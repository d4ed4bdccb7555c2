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
import { useConfirm, useDescribeRecord } from '../../../../shared/hooks';
import { createUseStyles } from '../../../../shared/theme';
import { RiderProfile } from '../../components/rider-profile.component';
import type { Rider } from '../../../../shared/domain/rider';
import { useRecorder } from '../../hooks/use-recorder.hook';
import type { StopSheet } from './stop-handling.view-model';

interface RiderCardProps {
  trip: Trip;
  stop: StopProgress;
  rider: Rider;
  onOpenSheet: (sheet: StopSheet) => void;
}

export function RiderCard({
  trip,
  stop,
  rider,
  onOpenSheet,
}: RiderCardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const confirm = useConfirm();
  const { recordEvent } = useRecorder(trip.id);
  const { describeLastEvent } = useDescribeRecord();
  const { status } = rider.record;
  const isDone = isFinalForAction(status, stop.action);

  const confirmNobodyHome = async (): Promise<void> => {
    const isConfirmed = await confirm({
      title: t('trip.stop.nobodyHome.question', { name: rider.name }),
      message: t('trip.stop.nobodyHome.message', {
        name: getFirstName(rider.name),
      }),
      confirmLabel: t('trip.stop.nobodyHome.confirm'),
    });
    if (isConfirmed) {
      await recordEvent({
        passengerId: rider.id,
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
        target: { passengerId: rider.id, action, stopId },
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
          onPress: () => onOpenSheet({ kind: 'absence', rider }),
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
      <RiderProfile
        trip={trip}
        rider={rider}
        caption={describeLastEvent(rider.record)}
        hasStatus
        hasCareDetails={!isDone}
      />
      {!isDone && !!rider.driverNote && <Banner message={rider.driverNote} />}
      {buttons.length > 0 && (
        <Row gap="sm" isWrapping>
          {buttons.map(button => (
            <Button
              key={button.label}
              {...button}
              accessibilityLabel={`${button.label}: ${rider.name}`}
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
