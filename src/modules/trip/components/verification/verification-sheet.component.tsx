import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Trip } from '../../../../core/api.generated';
import {
  AppText,
  Avatar,
  Banner,
  Button,
  Sheet,
} from '../../../../shared/components';
import { canApplyEvent } from '../../../../shared/domain/status-transition';
import { getStopName } from '../../../../shared/domain/itinerary';
import { findRider, type Rider } from '../../../../shared/domain/rider';
import {
  MAX_FAILURE_COUNT,
  type VerificationTarget,
} from '../../domain/verification';
import { Acceptance } from './acceptance.component';
import { CardReader } from './card-reader.component';
import { FaceCheck } from './face-check.component';
import { MethodSelector } from './method-selector.component';
import { OverrideForm } from './override-form.component';
import { ReceiverForm } from './receiver-form.component';
import { useCloseWhenDone } from './use-check-outcome.hook';
import { useVerificationViewModel } from './verification.view-model';

interface VerificationSheetProps {
  trip: Trip;
  target: VerificationTarget;
  onClose: () => void;
}

/** Verifies one passenger, by card, face or override. */
export function VerificationSheet({
  trip,
  target,
  onClose,
}: VerificationSheetProps): ReactElement | null {
  const { t } = useTranslation();
  const rider = findRider(trip, target.passengerId);
  // The status also changes when a coordinator closes the record while the sheet is open.
  useCloseWhenDone(
    !rider || !canApplyEvent(rider.record.status, target.action),
    onClose,
  );
  if (!rider) {
    return null;
  }
  const stop = trip.stopSnapshot.find(({ id }) => id === target.stopId);
  const place = stop ? getStopName({ stop }) : target.dropoffLocation;
  return (
    <Sheet
      title={rider.name}
      subtitle={
        place
          ? t(`verification.place.${target.action}`, { place })
          : t(`common.action.${target.action}`)
      }
      leading={<Avatar name={rider.name} photoUrl={rider.photoUrl} size={60} />}
      onClose={onClose}
    >
      <VerificationSteps trip={trip} rider={rider} target={target} />
    </Sheet>
  );
}

function VerificationSteps({
  trip,
  rider,
  target,
}: {
  trip: Trip;
  rider: Rider;
  target: VerificationTarget;
}): ReactElement {
  const { t } = useTranslation();
  const model = useVerificationViewModel(trip, rider, target);
  const { outcome, methods, failureCount, faceObstacle, isOverrideOffered } =
    model;

  if (outcome?.kind === 'accepted') {
    return <Acceptance passenger={rider} action={target.action} />;
  }
  if (outcome?.kind === 'awaitingReceiver') {
    return (
      <ReceiverForm
        passenger={rider}
        onSubmit={receivedBy =>
          model.acceptCheck(rider, { ...outcome.draft, receivedBy })
        }
      />
    );
  }
  if (model.isOverrideOpen) {
    return (
      <>
        <OverrideForm
          passenger={rider}
          action={target.action}
          onSubmit={model.submitOverride}
        />
        <Button
          label={t('verification.override.back')}
          variant="text"
          onPress={() => model.setIsOverrideOpen(false)}
        />
      </>
    );
  }

  const isFace = methods.method === 'face';
  const attempt = t(
    failureCount <= MAX_FAILURE_COUNT
      ? 'verification.attempt'
      : 'verification.extraAttempt',
    {
      number: failureCount,
      limit: MAX_FAILURE_COUNT,
    },
  );
  const rejection = outcome && (
    <Banner
      tone="danger"
      title={outcome.title}
      message={`${attempt} ${outcome.hint}`}
    />
  );
  const obstacle = faceObstacle && t(`verification.face.${faceObstacle}`);
  return (
    <>
      <MethodSelector
        methods={methods}
        face={model.isFaceDisabled ? 'disabled' : 'enabled'}
        onChange={model.selectMethod}
      />
      {isFace ? (
        <FaceCheck
          passengerId={rider.id}
          isCameraGranted={methods.isCameraGranted}
          onMatch={model.checkFace}
          onUnavailable={model.reportFaceFault}
        >
          {obstacle ? <Banner tone="warning" message={obstacle} /> : rejection}
        </FaceCheck>
      ) : (
        <>
          {obstacle && !methods.isCameraDenied && (
            <AppText variant="caption" color="textSecondary" isCentered>
              {obstacle}
            </AppText>
          )}
          <CardReader
            methods={methods}
            isActive={!outcome}
            onCard={model.checkCard}
            onCameraError={() => model.reportFaceFault('camera')}
          />
          {rejection}
          {rejection && (
            <Button
              label={t('verification.tryAgain')}
              icon="refresh"
              onPress={model.retryCheck}
            />
          )}
        </>
      )}
      {isOverrideOffered ? (
        <Button
          label={t('verification.override.title')}
          icon="hand-left-outline"
          variant="outline"
          onPress={() => model.setIsOverrideOpen(true)}
        />
      ) : (
        (!isFace || faceObstacle) && (
          <Button
            label={t('verification.noCard')}
            variant="text"
            onPress={model.reportNoCard}
          />
        )
      )}
    </>
  );
}
