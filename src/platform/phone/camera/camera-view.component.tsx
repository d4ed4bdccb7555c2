import {
  type ReactElement,
  useEffect,
  useRef,
  useState,
  useSyncExternalStore,
} from 'react';
import { AppState, StyleSheet } from 'react-native';
import {
  Camera,
  type CameraOutput,
  type CameraRef,
} from 'react-native-vision-camera';

interface CameraViewProps {
  output: CameraOutput;
  isTorchOn: boolean;
  onError: (error: Error) => void;
}

function subscribeToAppState(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** The back camera's preview. It releases the camera in the background. */
export function CameraView({
  output,
  isTorchOn,
  onError,
}: CameraViewProps): ReactElement {
  const cameraRef = useRef<CameraRef>(null);
  const [isRunning, setIsRunning] = useState(false);
  const isInForeground = useSyncExternalStore(
    subscribeToAppState,
    () => AppState.currentState !== 'background',
  );

  // The `torchMode` prop would report a missing or busy torch to `onError`, as a failed camera.
  useEffect(() => {
    if (isRunning) {
      cameraRef.current?.controller
        ?.setTorchMode(isTorchOn ? 'on' : 'off')
        .catch(() => undefined);
    }
  }, [isRunning, isTorchOn]);

  return (
    <Camera
      ref={cameraRef}
      device="back"
      outputs={[output]}
      isActive={isInForeground}
      // Android's default SurfaceView ignores rounded corners and a sheet's animation.
      implementationMode="compatible"
      resizeMode="cover"
      onStarted={() => setIsRunning(true)}
      onStopped={() => setIsRunning(false)}
      onError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}
