import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { FaceMatch, Trip } from '../../../../core/api.generated';
import type { PassengerWithRecord } from '../../../../shared/domain/trip-passengers';
import { useIsOnline } from '../../../../shared/hooks';
import { useCurrentUser } from '../../../auth';
import {
  type CardMethod,
  type CheckMethod,
  type EventDraft,
  getFailureCount,
  isOwnCard,
  MAX_FAILURE_COUNT,
  MIN_PASSING_FACE_SCORE,
  type VerificationTarget,
} from '../../domain/verification';
import { useRecorder } from '../../hooks/use-recorder.hook';
import { type CheckMethods, useCheckMethods } from './use-check-methods.hook';
import { type CheckOutcomes, useCheckOutcome } from './use-check-outcome.hook';

type FaceUnavailableReason =
  'notEnrolled' | 'notOffered' | 'connection' | 'camera';

interface VerificationViewModel extends Pick<
  CheckOutcomes,
  'outcome' | 'acceptCheck'
> {
  methods: CheckMethods;
  /** Why a face check cannot run, or why the last one could not. */
  faceUnavailableReason: FaceUnavailableReason | undefined;
  isFaceDisabled: boolean;
  isOverrideOffered: boolean;
  isOverrideOpen: boolean;
  selectMethod: (method: CheckMethod) => void;
  checkCard: (method: CardMethod, credential: string) => Promise<void>;
  checkFace: (match: FaceMatch, clientId: string) => void;
  reportFaceFault: (cause: 'camera' | 'connection') => void;
  reportNoCard: () => void;
  retryCheck: () => void;
  setIsOverrideOpen: (isOpen: boolean) => void;
  submitOverride: (reason: string) => void;
}

export function useVerificationViewModel(
  trip: Trip,
  passenger: PassengerWithRecord,
  target: VerificationTarget,
): VerificationViewModel {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { faceMatchingAvailable } = useCurrentUser();
  const { recordEvent } = useRecorder(trip.id);
  const methods = useCheckMethods();
  const { outcome, acceptCheck, rejectCheck, clearOutcome } = useCheckOutcome(
    trip,
    target.action,
  );
  const [faceFault, setFaceFault] = useState<'camera' | 'connection'>();
  const [hasNoCard, setHasNoCard] = useState(false);
  const [isOverrideOpen, setIsOverrideOpen] = useState(false);
  // Camera frames arrive faster than React renders, and one scan gives one result.
  const isCardChecked = useRef(false);

  const failureCount = getFailureCount(passenger, target.action);
  const getFaceDisabledReason = (): FaceUnavailableReason | undefined => {
    if (!passenger.faceEnrolled) {
      return 'notEnrolled';
    }
    if (!faceMatchingAvailable) {
      return 'notOffered';
    }
    return isOnline ? undefined : 'connection';
  };
  const faceDisabledReason = getFaceDisabledReason();
  const faceUnavailableReason = faceDisabledReason ?? faceFault;
  const isFaceUnavailable =
    faceUnavailableReason !== undefined || methods.isCameraDenied;

  const recordFailure = (
    fields: Pick<EventDraft, 'method' | 'clientId'>,
    cause: 'wrongCard' | 'noFace' | 'noMatch',
  ): void => {
    const { passengerId, stopId, action } = target;
    void recordEvent({
      passengerId,
      stopId,
      action,
      result: 'fail',
      ...fields,
    });
    const number = failureCount + 1;
    const attempt = t(
      number <= MAX_FAILURE_COUNT
        ? 'verification.attempt'
        : 'verification.extraAttempt',
      { number, limit: MAX_FAILURE_COUNT },
    );
    rejectCheck(
      t(`verification.${cause}.title`),
      `${attempt} ${t(`verification.${cause}.hint`)}`,
    );
  };

  const retryCheck = (): void => {
    isCardChecked.current = false;
    clearOutcome();
  };

  const selectMethod = (method: CheckMethod): void => {
    retryCheck();
    methods.selectMethod(method);
  };

  return {
    outcome,
    acceptCheck,
    methods,
    faceUnavailableReason,
    isFaceDisabled: faceDisabledReason !== undefined,
    isOverrideOffered:
      failureCount >= MAX_FAILURE_COUNT ||
      methods.isCameraDenied ||
      (hasNoCard && isFaceUnavailable),
    isOverrideOpen,
    selectMethod,
    retryCheck,
    setIsOverrideOpen,
    reportFaceFault: cause => {
      retryCheck();
      setFaceFault(cause);
    },
    checkCard: async (method, credential) => {
      if (isCardChecked.current) {
        return;
      }
      isCardChecked.current = true;
      if (isOwnCard(passenger, method, credential)) {
        await acceptCheck(passenger, {
          ...target,
          method,
          result: 'success',
          credential,
        });
      } else {
        recordFailure({ method }, 'wrongCard');
      }
    },
    checkFace: ({ score, faceFound }, clientId) => {
      setFaceFault(undefined);
      if (score >= MIN_PASSING_FACE_SCORE) {
        void acceptCheck(passenger, {
          ...target,
          method: 'face',
          result: 'success',
          clientId,
        });
      } else {
        recordFailure(
          { method: 'face', clientId },
          faceFound ? 'noMatch' : 'noFace',
        );
      }
    },
    reportNoCard: () => {
      setHasNoCard(true);
      if (isFaceUnavailable) {
        setIsOverrideOpen(true);
      } else {
        selectMethod('face');
      }
    },
    submitOverride: async reason => {
      await acceptCheck(passenger, {
        ...target,
        method: 'manual',
        result: 'success',
        reason: target.reason ? `${target.reason}; ${reason}` : reason,
      });
      setIsOverrideOpen(false);
    },
  };
}
