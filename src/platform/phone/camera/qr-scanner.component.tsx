import type { ReactElement } from 'react';
import type { QrScannerProps } from '../../camera';
import { CameraView } from './camera-view.component';
import { useQrOutput } from './use-qr-output.hook';

/** The camera keeps running while `isActive` is false, because a restart delays the next scan. */
export function QrScanner({
  isActive,
  isTorchOn,
  onCode,
  onError,
}: QrScannerProps): ReactElement {
  const output = useQrOutput(payload => {
    if (isActive && payload) {
      onCode(payload);
    }
  });
  return <CameraView output={output} isTorchOn={isTorchOn} onError={onError} />;
}
