import { useMutation } from '@tanstack/react-query';
import { type RefObject, useEffect, useRef, useState } from 'react';
import type { PhotoCameraHandle } from '../../../platform/camera';
import type { LocalFile } from '../../../platform/files';
import { usePlatform } from '../../../platform/platform.context';
import { usePermission, useToast } from '../../../shared/hooks';

interface CameraCaptureViewModel {
  cameraRef: RefObject<PhotoCameraHandle | null>;
  cameraState: 'starting' | 'ready' | 'denied' | 'failed';
  isCapturing: boolean;
  /** Why `onCapture` rejected. */
  error: unknown;
  capturePhoto: () => void;
  reportCameraFailure: () => void;
  restartCamera: () => void;
  openSettings: () => void;
}

export function useCameraCaptureViewModel(
  onCapture: (photo: LocalFile) => Promise<void>,
): CameraCaptureViewModel {
  const { device, files, permissions } = usePlatform();
  const { showError } = useToast();
  const { status, requestPermission } = usePermission('camera');
  const cameraRef = useRef<PhotoCameraHandle>(null);
  const [hasFailed, setHasFailed] = useState(false);
  const reportCameraFailure = (): void => setHasFailed(true);

  // Android reports a refused permission as requestable again when the prompt closes.
  const hasRequested = useRef(false);
  useEffect(() => {
    if (status === 'requestable' && !hasRequested.current) {
      hasRequested.current = true;
      requestPermission().catch(showError);
    }
  }, [status, requestPermission, showError]);

  const capture = useMutation({
    mutationFn: async () => {
      const photo = await cameraRef.current
        ?.capturePhoto()
        .catch(reportCameraFailure);
      if (photo) {
        await onCapture(photo).finally(() => files.deleteFile(photo));
      }
    },
    onError: () => device.triggerHaptic('failure'),
  });

  const getCameraState = (): CameraCaptureViewModel['cameraState'] => {
    if (status === 'granted') {
      return hasFailed ? 'failed' : 'ready';
    }
    return status === 'denied' || hasRequested.current ? 'denied' : 'starting';
  };

  return {
    cameraRef,
    cameraState: getCameraState(),
    isCapturing: capture.isPending,
    error: capture.error,
    capturePhoto: capture.mutate,
    reportCameraFailure,
    restartCamera: () => setHasFailed(false),
    openSettings: () => {
      permissions.openSettings().catch(showError);
    },
  };
}
