import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getApiError } from '../../../../core/api-error';
import { useApi } from '../../../../core/api.context';
import type { Passenger } from '../../../../core/api.generated';
import { usePlatform } from '../../../../platform/platform.context';
import { useDescribeError, useToast } from '../../../../shared/hooks';
import { bindNfcUid } from '../../credential.repository';
import { useCachePassenger } from '../../passenger.mutations';

export type BindingStep =
  | 'firstTap'
  | 'secondTap'
  | 'saving'
  | 'cancelled'
  | 'mismatch'
  | 'readerError'
  | 'saveError';

interface NfcBindingViewModel {
  step: BindingStep;
  /** Why the server did not store the card, at step `saveError`. */
  errorMessage: string | undefined;
  startBinding: () => void;
}

/** Starts reading on mount. Two reads must agree, which rejects a card with a random UID. */
export function useNfcBindingViewModel(
  passenger: Passenger,
  onBound: () => void,
): NfcBindingViewModel {
  const { t } = useTranslation();
  const api = useApi();
  const { device, nfc } = usePlatform();
  const toast = useToast();
  const describeError = useDescribeError();
  const cachePassenger = useCachePassenger();
  const [step, setStep] = useState<BindingStep>('firstTap');

  const showFailure = (failedStep: BindingStep): void => {
    device.triggerHaptic('failure');
    setStep(failedStep);
  };

  const binding = useMutation({
    mutationFn: (nfcUid: string) => bindNfcUid(api, passenger.id, nfcUid),
    onSuccess: saved => {
      cachePassenger(saved);
      device.triggerHaptic('success');
      toast.showSuccess(t('passenger.nfc.bound', { name: saved.name }));
      onBound();
    },
    onError: () => showFailure('saveError'),
  });

  const readUid = (tap: 'firstTap' | 'secondTap'): Promise<string | null> => {
    setStep(tap);
    return nfc.readUid(t(`passenger.nfc.step.${tap}.message`));
  };

  const readAndBindCard = async (): Promise<void> => {
    const firstUid = await readUid('firstTap');
    if (firstUid === null) {
      return setStep('cancelled');
    }
    device.triggerHaptic('selection');
    const secondUid = await readUid('secondTap');
    if (secondUid === null) {
      return setStep('cancelled');
    }
    if (secondUid !== firstUid) {
      return showFailure('mismatch');
    }
    setStep('saving');
    binding.mutate(firstUid);
  };

  const startBinding = (): void => {
    readAndBindCard().catch(() => showFailure('readerError'));
  };

  const startOnMount = useEffectEvent(startBinding);
  useEffect(() => {
    startOnMount();
    return () => {
      void nfc.cancelRead();
    };
  }, [nfc]);

  const describeSaveError = (error: unknown): string => {
    const holderName = getApiError(error)?.names?.[0];
    return holderName
      ? t('passenger.nfc.inUse', { name: holderName })
      : describeError(error);
  };

  return {
    step,
    errorMessage:
      step === 'saveError' ? describeSaveError(binding.error) : undefined,
    startBinding,
  };
}
