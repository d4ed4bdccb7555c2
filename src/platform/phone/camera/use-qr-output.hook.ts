import type { CameraOutput } from 'react-native-vision-camera';
import {
  type TargetBarcodeFormat,
  useBarcodeScannerOutput,
} from 'react-native-vision-camera-barcode-scanner';

/** A new array would reconfigure the camera. */
const barcodeFormats: TargetBarcodeFormat[] = ['qr-code'];

/** Android's scanner, on ML Kit. Metro resolves the `.ios.ts` file on iOS. */
export function useQrOutput(
  onPayload: (payload: string | undefined) => void,
): CameraOutput {
  return useBarcodeScannerOutput({
    barcodeFormats,
    onBarcodeScanned: barcodes =>
      barcodes.forEach(barcode => onPayload(barcode.rawValue)),
    // The error concerns one frame, and the next frame is scanned as usual.
    onError: console.warn,
  });
}
