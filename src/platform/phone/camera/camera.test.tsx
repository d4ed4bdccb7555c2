import { act, render } from '@testing-library/react-native';
import { createRef } from 'react';
import {
  Camera,
  useObjectOutput,
  usePhotoOutput,
} from 'react-native-vision-camera';
import { PhotoCamera } from './photo-camera.component';
import { QrScanner } from './qr-scanner.component';

jest.mock('react-native-blob-util', () => ({
  fs: require('../../../../dev/jest/fake-blob-util').fs,
}));
jest.mock('react-native-vision-camera', () => ({
  Camera: jest.fn(() => null),
  CommonResolutions: {},
  isScannedCode: () => true,
  useObjectOutput: jest.fn(),
  usePhotoOutput: jest.fn(),
}));

test.each([
  [true, [['token']]],
  [false, []],
])('a scanner with isActive %s reports %j', (isActive, expected) => {
  const onCode = jest.fn();
  render(<QrScanner isActive={isActive} onCode={onCode} />);

  const [{ onObjectsScanned }] = useObjectOutput.mock.lastCall;
  onObjectsScanned([{ value: undefined }, { value: 'token' }]);

  expect(onCode.mock.calls).toEqual(expected);
});

test('a missing torch is not a camera failure', async () => {
  const onError = jest.fn();
  const setTorchMode = jest.fn().mockRejectedValue(new Error('No torch'));
  render(<QrScanner isTorchOn onError={onError} />);
  const [{ ref, onStarted }] = Camera.mock.lastCall;
  ref.current = { controller: { setTorchMode } };

  await act(async () => onStarted());

  expect(setTorchMode).toHaveBeenCalledWith('on');
  expect(onError).not.toHaveBeenCalled();
});

test.each([
  [3024, 4032, [480, 640]],
  [4032, 3024, [640, 480]],
  [300, 400, [300, 400]],
])('a %d by %d face frame is saved as %j', async (width, height, expected) => {
  const resizeAsync = jest.fn(async () => ({ saveToFileAsync: jest.fn() }));
  const photo = {
    toImageAsync: async () => ({ width, height, resizeAsync }),
    dispose: jest.fn(),
  };
  usePhotoOutput.mockReturnValue({ capturePhoto: async () => photo });
  const ref = createRef();
  render(<PhotoCamera ref={ref} purpose="face" />);

  await ref.current.capturePhoto();

  expect(resizeAsync).toHaveBeenCalledWith(...expected);
  expect(photo.dispose).toHaveBeenCalled();
});
