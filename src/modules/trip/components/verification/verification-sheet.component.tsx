import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Trip } from '../../../../core/api.generated';
import { AppText, Banner, Button } from '../../../../shared/components';
import { getStopName } from '../../../../shared/domain/itinerary';
import { canApplyEvent } from '../../../../shared/domain/status-transition';
import {
  findTripPassenger,
  type PassengerWithRecord,
} from '../../../../shared/domain/trip-passengers';
import type { VerificationTarget } from '../../domain/verification';
import { PassengerSheet } from '../passenger-sheet.component';
import { Acceptance } from './acceptance.component';
import { CardReader } from './card-reader.component';
import { FaceCheck } from './face-check.component';
import { MethodSelector } from './method-selector.component';
import { OverrideForm } from './override-form.component';
import { ReceiverForm } from './receiver-form.component';
import { useCloseWhenDone } from './use-close-when-done.hook';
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
  const passenger = findTripPassenger(trip, target.passengerId);
  // The status also changes when a coordinator closes the record while the sheet is open.
  useCloseWhenDone(
    !passenger || !canApplyEvent(passenger.record.status, target.action),
    onClose,
  );
  if (!passenger) {
    return null;
  }
  const stop = trip.stopSnapshot.find(({ id }) => id === target.stopId);
  const place = stop ? getStopName({ stop }) : target.dropoffLocation;
  return (
    <PassengerSheet
      passenger={passenger}
      subtitle={
        place
          ? t(`verification.place.${target.action}`, { place })
          : t(`common.action.${target.action}`)
      }
      onClose={onClose}
    >
      <VerificationSteps trip={trip} passenger={passenger} target={target} />
    </PassengerSheet>
  );
}

function VerificationSteps({
  trip,
  passenger,
  target,
}: {
  trip: Trip;
  passenger: PassengerWithRecord;
  target: VerificationTarget;
}): ReactElement {
  const { t } = useTranslation();
  const model = useVerificationViewModel(trip, passenger, target);
  const {
    outcome,
    methods,

    faceUnavailableReason,
    isOverrideOffered,
  } = model;

  if (outcome?.kind === 'accepted') {
    return <Acceptance passenger={passenger} action={target.action} />;
  }
  if (outcome?.kind === 'awaitingReceiver') {
    return (
      <ReceiverForm
        passenger={passenger}
        onSubmit={receivedBy =>
          model.acceptCheck(passenger, { ...outcome.draft, receivedBy })
        }
      />
    );
  }
  if (model.isOverrideOpen) {
    return (
      <>
        <OverrideForm
          passenger={passenger}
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
  const rejection = outcome && (
    <Banner tone="danger" title={outcome.title} message={outcome.hint} />
  );
  const faceMessage =
    faceUnavailableReason && t(`verification.face.${faceUnavailableReason}`);
  return (
    <>
      <MethodSelector
        methods={methods}
        face={model.isFaceDisabled ? 'disabled' : 'enabled'}
        onChange={model.selectMethod}
      />
      {isFace ? (
        <FaceCheck
          passengerId={passenger.id}
          isCameraGranted={methods.isCameraGranted}
          onMatch={model.checkFace}
          onUnavailable={model.reportFaceFault}
        >
          {faceMessage ? (
            <Banner tone="warning" message={faceMessage} />
          ) : (
            rejection
          )}
        </FaceCheck>
      ) : (
        <>
          {faceMessage && !methods.isCameraDenied && (
            <AppText variant="caption" color="textSecondary" isCentered>
              {faceMessage}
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
        (!isFace || faceUnavailableReason) && (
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
