import { useMutation } from '@tanstack/react-query';
import { type ReactElement, type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import { classifyError } from '../../../../core/api-error';
import { useApi } from '../../../../core/api.context';
import type { FaceMatch } from '../../../../core/api.generated';
import type { PhotoCameraHandle } from '../../../../platform/camera';
import { usePlatform } from '../../../../platform/platform.context';
import { Button, Viewfinder } from '../../../../shared/components';
import { matchFace } from '../../trip.repository';
import { useViewfinderStyle } from './use-viewfinder-style.hook';

interface FaceCheckProps {
  passengerId: string;
  isCameraGranted: boolean;
  /** Shown between the camera and its button. */
  children: ReactNode;
  /** The event must carry `clientId`: the server takes the score from its own match. */
  onMatch: (match: FaceMatch, clientId: string) => void;
  onUnavailable: (cause: 'camera' | 'connection') => void;
}

export function FaceCheck({
  passengerId,
  isCameraGranted,
  children,
  onMatch,
  onUnavailable,
}: FaceCheckProps): ReactElement {
  const { t } = useTranslation();
  const api = useApi();
  const { camera, files } = usePlatform();
  const cameraRef = useRef<PhotoCameraHandle>(null);
  const viewfinderStyle = useViewfinderStyle();
  const [isTorchOn, setIsTorchOn] = useState(false);

  const match = useMutation({
    mutationFn: async (clientId: string) => {
      const frame = await cameraRef.current?.capturePhoto();
      if (!frame) {
        throw new Error('capturePhoto requires a mounted PhotoCamera');
      }
      try {
        return await matchFace(api, files, { passengerId, clientId, frame });
      } finally {
        // The result stands even if the system has already removed the temporary file.
        files.deleteFile(frame).catch(() => undefined);
      }
    },
  });

  // Callbacks given to `mutate` do not run once the driver has left this check.
  const checkFace = (): void =>
    match.mutate(createUuid(), {
      onSuccess: onMatch,
      onError: error =>
        onUnavailable(
          classifyError(error).kind === 'unexpected' ? 'camera' : 'connection',
        ),
    });

  return (
    <>
      <Viewfinder
        guide="face"
        isTorchOn={isTorchOn}
        onTorchChange={setIsTorchOn}
        style={viewfinderStyle}
      >
        {isCameraGranted && (
          <camera.PhotoCamera
            ref={cameraRef}
            purpose="face"
            isTorchOn={isTorchOn}
            onError={() => onUnavailable('camera')}
          />
        )}
      </Viewfinder>
      {!match.isPending && children}
      <Button
        label={t(
          match.isPending
            ? 'verification.face.checking'
            : 'verification.face.check',
        )}
        icon="camera"
        isLoading={match.isPending}
        isDisabled={!isCameraGranted}
        onPress={checkFace}
      />
    </>
  );
}
