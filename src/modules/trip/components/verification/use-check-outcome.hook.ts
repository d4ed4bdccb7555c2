import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import type { Trip } from '../../../../core/api.generated';
import type { StopAction } from '../../../../shared/domain/stop-progress';
import type { PassengerWithRecord } from '../../../../shared/domain/trip-passengers';
import { useAppSelector } from '../../../../store/hooks';
import {
  type EventDraft,
  isReceiverRequired,
  RESULTING_STATUSES,
} from '../../domain/verification';
import { useFeedback } from '../../hooks/use-feedback.hook';
import { useRecorder } from '../../hooks/use-recorder.hook';
import { selectRefusedWrites } from '../../store/trip.selectors';

type CheckOutcome =
  | { kind: 'accepted'; passenger: PassengerWithRecord }
  | {
      kind: 'awaitingReceiver';
      passenger: PassengerWithRecord;
      draft: EventDraft;
    }
  | { kind: 'rejected'; title: string; hint: string };

interface AcceptedEvent {
  clientId: string;
  passengerName: string;
}

export interface CheckOutcomes {
  outcome: CheckOutcome | undefined;
  /** Records a check that passed, once it has the receiver that it may need. */
  acceptCheck: (
    passenger: PassengerWithRecord,
    draft: EventDraft,
  ) => Promise<void>;
  rejectCheck: (title: string, hint: string) => void;
  clearOutcome: () => void;
}

/** The result of the latest check. Each result also triggers a haptic and an announcement. */
export function useCheckOutcome(trip: Trip, action: StopAction): CheckOutcomes {
  const { t } = useTranslation();
  const giveFeedback = useFeedback();
  const { recordEvent } = useRecorder(trip.id);
  const [outcome, setOutcome] = useState<CheckOutcome>();

  const rejectCheck = useCallback(
    (title: string, hint: string) => {
      giveFeedback('failure', title);
      setOutcome({ kind: 'rejected', title, hint });
    },
    [giveFeedback],
  );

  // The sheet covers the queue's banner, and would otherwise keep showing a refused event as accepted.
  const refusedWrites = useAppSelector(selectRefusedWrites);
  const [acceptedEvents, setAcceptedEvents] = useState<AcceptedEvent[]>([]);
  const refusedEvent = acceptedEvents.find(({ clientId }) =>
    refusedWrites.some(({ body }) => body.clientId === clientId),
  );
  useEffect(() => {
    if (refusedEvent) {
      setAcceptedEvents(events =>
        events.filter(event => event !== refusedEvent),
      );
      rejectCheck(
        t('verification.refused', { name: refusedEvent.passengerName }),
        t('trip.queue.refusedHint'),
      );
    }
  }, [refusedEvent, rejectCheck, t]);

  return {
    outcome,
    acceptCheck: async (passenger, draft) => {
      if (!draft.receivedBy && isReceiverRequired(trip, passenger, draft)) {
        giveFeedback(
          'selection',
          t('verification.receiver.question', { name: passenger.name }),
        );
        setOutcome({ kind: 'awaitingReceiver', passenger, draft });
        return;
      }
      const clientId = draft.clientId ?? createUuid();
      if (await recordEvent({ ...draft, clientId })) {
        const status = t(`common.status.${RESULTING_STATUSES[action]}`);
        giveFeedback('success', `${passenger.name}: ${status}`);
        setOutcome({ kind: 'accepted', passenger });
        setAcceptedEvents(events => [
          ...events,
          { clientId, passengerName: passenger.name },
        ]);
      }
    },
    rejectCheck,
    clearOutcome: () => setOutcome(undefined),
  };
}
