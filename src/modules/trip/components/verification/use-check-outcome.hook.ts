import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import type { Trip } from '../../../../core/api.generated';
import { usePlatform } from '../../../../platform/platform.context';
import type { StopAction } from '../../../../shared/domain/stop-progress';
import type { PassengerWithRecord } from '../../../../shared/domain/trip-passengers';
import {
  type EventDraft,
  isReceiverRequired,
  RESULTING_STATUSES,
} from '../../domain/verification';
import { useRecorder } from '../../hooks/use-recorder.hook';

/** Long enough to see the passenger's photo before the sheet closes. */
const ACCEPTANCE_DURATION_MS = 1200;

export type CheckOutcome =
  | { kind: 'accepted'; passenger: PassengerWithRecord }
  | {
      kind: 'awaitingReceiver';
      passenger: PassengerWithRecord;
      draft: EventDraft;
    }
  | { kind: 'rejected'; title: string; hint: string };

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

/** The result of the latest check, which is also felt and announced. */
export function useCheckOutcome(trip: Trip, action: StopAction): CheckOutcomes {
  const { t } = useTranslation();
  const { device } = usePlatform();
  const { recordEvent } = useRecorder(trip.id);
  const [outcome, setOutcome] = useState<CheckOutcome>();

  return {
    outcome,
    acceptCheck: async (passenger, draft) => {
      if (!draft.receivedBy && isReceiverRequired(trip, passenger, draft)) {
        device.triggerHaptic('selection');
        setOutcome({ kind: 'awaitingReceiver', passenger, draft });
      } else if (await recordEvent(draft)) {
        device.triggerHaptic('success');
        const status = t(`common.status.${RESULTING_STATUSES[action]}`);
        AccessibilityInfo.announceForAccessibility(
          `${passenger.name}: ${status}`,
        );
        setOutcome({ kind: 'accepted', passenger });
      }
    },
    rejectCheck: (title, hint) => {
      device.triggerHaptic('failure');
      AccessibilityInfo.announceForAccessibility(title);
      setOutcome({ kind: 'rejected', title, hint });
    },
    clearOutcome: () => setOutcome(undefined),
  };
}

export function useCloseWhenDone(isDone: boolean, onClose: () => void): void {
  const onCloseRef = useRef(onClose);
  useEffect(() => {
    onCloseRef.current = onClose;
  }, [onClose]);
  useEffect(() => {
    if (!isDone) {
      return;
    }
    const timer = setTimeout(
      () => onCloseRef.current(),
      ACCEPTANCE_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [isDone]);
}
