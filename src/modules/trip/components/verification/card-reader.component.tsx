import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlatform } from '../../../../platform/platform.context';
import { Banner, Viewfinder } from '../../../../shared/components';
import type { CardMethod } from '../../domain/verification';
import { NfcReader } from './nfc-reader.component';
import type { CheckMethods } from './use-check-methods.hook';
import { useViewfinderStyle } from './use-viewfinder-style.hook';

interface CardReaderProps {
  methods: CheckMethods;
  isActive: boolean;
  /** Called for every camera frame that holds a code, and for every NFC read. */
  onCard: (method: CardMethod, credential: string) => Promise<void>;
  onCameraError?: () => void;
}

/** The reader of the selected card method. */
export function CardReader({
  methods,
  isActive,
  onCard,
  onCameraError,
}: CardReaderProps): ReactElement | null {
  const { t } = useTranslation();
  const { QrScanner } = usePlatform().camera;
  const viewfinderStyle = useViewfinderStyle();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [hasCameraFailed, setHasCameraFailed] = useState(false);

  if (methods.method === 'nfc') {
    return (
      <NfcReader
        availability={methods.nfcAvailability}
        isActive={isActive}
        onUid={uid => onCard('nfc', uid)}
      />
    );
  }
  if (methods.method !== 'qr') {
    return null;
  }
  if (hasCameraFailed) {
    return (
      <Banner
        tone="warning"
        title={t('verification.cameraFailed')}
        message={t('verification.tapToRetry')}
        onPress={() => setHasCameraFailed(false)}
      />
    );
  }
  return (
    <Viewfinder
      guide="card"
      isTorchOn={isTorchOn}
      onTorchChange={setIsTorchOn}
      style={viewfinderStyle}
    >
      {methods.isCameraGranted && (
        <QrScanner
          isActive={isActive}
          isTorchOn={isTorchOn}
          onCode={payload => onCard('qr', payload)}
          onError={() => {
            setHasCameraFailed(true);
            onCameraError?.();
          }}
        />
      )}
    </Viewfinder>
  );
}
