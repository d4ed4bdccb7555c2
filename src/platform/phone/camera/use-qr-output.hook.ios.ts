import {
  type CameraOutput,
  isScannedCode,
  type ScannedObjectType,
  useObjectOutput,
} from 'react-native-vision-camera';

/** A new array would reconfigure the camera. */
const types: ScannedObjectType[] = ['qr'];

export function useQrOutput(
  onPayload: (payload: string | undefined) => void,
): CameraOutput {
  return useObjectOutput({
    types,
    onObjectsScanned: objects =>
      objects.filter(isScannedCode).forEach(code => onPayload(code.value)),
  });
}
