import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useSyncExternalStore,
  type ReactElement,
} from 'react';
import { Image, StyleSheet, View } from 'react-native';
import type {
  Camera,
  PhotoCameraProps,
  QrScannerProps,
} from '../../src/platform/camera';
import type { DeviceController, DeviceInput } from './device-controller';

export function createCamera(controller: DeviceController): Camera {
  function useCameraSession(
    isTorchOn: boolean,
    onError: (error: Error) => void,
  ): void {
    const handleInput = useEffectEvent((input: DeviceInput) => {
      if (input.type === 'cameraError') {
        onError(new Error('The stand-in camera failed'));
      }
    });
    useEffect(
      () => controller.subscribeToInput(input => handleInput(input)),
      [],
    );
    useEffect(() => {
      controller.setState({ isTorchOn });
      return () => controller.setState({ isTorchOn: false });
    }, [isTorchOn]);
  }

  function QrScanner(props: QrScannerProps): ReactElement {
    useCameraSession(props.isTorchOn, props.onError);
    // All frames arrive before React renders again: the worst case for a scan.
    const handleInput = useEffectEvent((input: DeviceInput) => {
      if (input.type === 'qrCard') {
        for (let frame = 0; frame < input.frameCount; frame++) {
          props.onCode(input.payload);
        }
      }
    });
    useEffect(() => {
      if (!props.isActive) {
        return;
      }
      const unsubscribe = controller.subscribeToInput(input =>
        handleInput(input),
      );
      controller.setState({ isScanning: true });
      return () => {
        unsubscribe();
        controller.setState({ isScanning: false });
      };
    }, [props.isActive]);

    return <View testID="qr-scanner" style={styles.viewfinder} />;
  }

  function PhotoCamera(props: PhotoCameraProps): ReactElement {
    useCameraSession(props.isTorchOn, props.onError);
    const photo = useSyncExternalStore(
      controller.subscribeToState,
      () => controller.getState().cameraPhoto,
    );
    useImperativeHandle(props.ref, () => ({
      capturePhoto: async () => {
        if (!photo) {
          throw new Error('The capture failed: cameraPhoto is null');
        }
        return photo;
      },
    }));

    return (
      <View testID="photo-camera" style={styles.viewfinder}>
        {photo && <Image source={{ uri: photo.uri }} style={styles.photo} />}
      </View>
    );
  }

  return {
    QrScanner,
    PhotoCamera,
    cropSquare: async photo =>
      controller.getState().cancelsCrop ? null : photo,
    pickSquareFromLibrary: async () => {
      const { canOpenLibrary, libraryPhoto } = controller.getState();
      if (!canOpenLibrary) {
        throw new Error('The library picker failed: canOpenLibrary is false');
      }
      return libraryPhoto;
    },
  };
}

const styles = StyleSheet.create({
  viewfinder: { position: 'absolute', inset: 0, backgroundColor: '#1E293B' },
  photo: { width: '100%', height: '100%' },
});
