import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { Trip } from '../../../../core/api.generated';
import {
  AppText,
  Banner,
  Button,
  ProgressBar,
  Sheet,
} from '../../../../shared/components';
import { countDone } from '../../../../shared/domain/itinerary';
import type { StopProgress } from '../../../../shared/domain/stop-progress';
import { listTripPassengers } from '../../../../shared/domain/trip-passengers';
import { type CardMethod, identifyCard } from '../../domain/verification';
import { describeStopProgress } from '../../progress-text';
import { Acceptance } from './acceptance.component';
import { CardReader } from './card-reader.component';
import { MethodSelector } from './method-selector.component';
import { ReceiverForm } from './receiver-form.component';
import { useCheckMethods } from './use-check-methods.hook';
import { useCheckOutcome } from './use-check-outcome.hook';
import { useCloseWhenDone } from './use-close-when-done.hook';

/** A card that has been out of view for this long is a new scan when it returns. */
const SCAN_GAP_MS = 2000;

interface ScanCardsSheetProps {
  trip: Trip;
  stop: StopProgress;
  onClose: () => void;
}

/** Identifies each passenger of the stop from their card, with no tap between cards. */
export function ScanCardsSheet({
  trip,
  stop,
  onClose,
}: ScanCardsSheetProps): ReactElement {
  const { t } = useTranslation();
  useCloseWhenDone(stop.isFinal, onClose);
  const progress = describeStopProgress(stop, t);
  return (
    <Sheet
      title={t('trip.stop.scanCards')}
      subtitle={progress}
      onClose={onClose}
    >
      <ProgressBar
        fraction={stop.isFinal ? 1 : countDone(stop) / stop.statuses.length}
        label={progress}
      />
      <ContinuousScanner trip={trip} stop={stop} />
    </Sheet>
  );
}

function ContinuousScanner({
  trip,
  stop,
}: Omit<ScanCardsSheetProps, 'onClose'>): ReactElement {
  const { t } = useTranslation();
  const methods = useCheckMethods();
  const { outcome, acceptCheck, rejectCheck, clearOutcome } = useCheckOutcome(
    trip,
    stop.action,
  );
  const lastSeenTimes = useRef(new Map<string, number>());

  const checkCard = async (
    method: CardMethod,
    credential: string,
  ): Promise<void> => {
    const lastSeenTime = lastSeenTimes.current.get(credential) ?? -Infinity;
    lastSeenTimes.current.set(credential, Date.now());
    if (Date.now() - lastSeenTime < SCAN_GAP_MS) {
      return;
    }
    const { action } = stop;
    const card = identifyCard(
      listTripPassengers(trip, stop.statuses),
      action,
      method,
      credential,
    );
    if (card.outcome === 'accepted') {
      const passengerId = card.passenger.id;
      await acceptCheck(card.passenger, {
        passengerId,
        stopId: stop.stop.id,
        action,
        method,
        result: 'success',
        credential,
      });
    } else if (card.outcome === 'notOnBoard') {
      rejectCheck(
        t('verification.notOnBoard.title', { name: card.passenger.name }),
        t('verification.notOnBoard.hint'),
      );
    } else if (card.outcome === 'wrongPassenger') {
      rejectCheck(
        t('verification.wrongCard.title'),
        t('verification.wrongCard.stopHint'),
      );
    }
  };

  if (outcome?.kind === 'awaitingReceiver') {
    return (
      <>
        <ReceiverForm
          key={outcome.passenger.id}
          passenger={outcome.passenger}
          onSubmit={receivedBy =>
            acceptCheck(outcome.passenger, { ...outcome.draft, receivedBy })
          }
        />
        <Button
          label={t('verification.override.back')}
          variant="text"
          onPress={clearOutcome}
        />
      </>
    );
  }
  // The result is above the reader, which therefore stays in place as the sheet grows upwards.
  return (
    <>
      {outcome?.kind === 'accepted' && (
        <Acceptance passenger={outcome.passenger} action={stop.action} />
      )}
      {outcome?.kind === 'rejected' && (
        <Banner tone="danger" title={outcome.title} message={outcome.hint} />
      )}
      {!stop.isFinal && (
        <>
          <MethodSelector
            methods={methods}
            face="hidden"
            onChange={methods.selectMethod}
          />
          <CardReader methods={methods} isActive onCard={checkCard} />
          <AppText color="textSecondary" isCentered>
            {t(
              methods.method
                ? 'verification.scanHint'
                : 'verification.noReader',
            )}
          </AppText>
        </>
      )}
    </>
  );
}
