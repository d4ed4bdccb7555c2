import { useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';
import type { NfcAvailability } from '../../../../platform/nfc';
import { useNfcAvailability, usePermission } from '../../../../shared/hooks';
import { useAppSelector } from '../../../../store/hooks';
import type { CheckMethod } from '../../domain/verification';
import { cardMethodSelected } from '../../store/trip-cache.slice';

export interface CheckMethods {
  /** Undefined when this phone can run no check. */
  method: CheckMethod | undefined;
  isCameraDenied: boolean;
  isCameraGranted: boolean;
  nfcAvailability: NfcAvailability | undefined;
  selectMethod: (method: CheckMethod) => void;
}

/** The methods that this phone can run, and the selected one. It asks for the camera when first needed. */
export function useCheckMethods(): CheckMethods {
  const dispatch = useDispatch();
  const { status: cameraStatus, requestPermission } = usePermission('camera');
  const lastCardMethod = useAppSelector(state => state.tripCache.cardMethod);
  const [selectedMethod, setSelectedMethod] =
    useState<CheckMethod>(lastCardMethod);
  const nfcAvailability = useNfcAvailability();

  const isCameraDenied = cameraStatus === 'denied';
  const method = [selectedMethod, 'qr' as const, 'nfc' as const].find(
    candidate =>
      candidate === 'nfc' ? nfcAvailability !== 'unsupported' : !isCameraDenied,
  );

  const mustRequestCamera = cameraStatus === 'requestable' && method !== 'nfc';
  useEffect(() => {
    if (mustRequestCamera) {
      void requestPermission();
    }
  }, [mustRequestCamera, requestPermission]);

  return {
    method,
    isCameraDenied,
    isCameraGranted: cameraStatus === 'granted',
    nfcAvailability,
    selectMethod: newMethod => {
      setSelectedMethod(newMethod);
      if (newMethod !== 'face') {
        dispatch(cardMethodSelected(newMethod));
      }
    },
  };
}
