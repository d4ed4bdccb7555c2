import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { PhotoCameraProps } from '../../../platform/camera';
import type { LocalFile } from '../../../platform/files';
import { usePlatform } from '../../../platform/platform.context';
import {
  type AppBarProps,
  AppText,
  Button,
  EmptyState,
  ErrorBanner,
  Screen,
  ScrollBody,
  Viewfinder,
} from '../../../shared/components';
import { useCameraCaptureViewModel } from './camera-capture.view-model';

interface CameraCaptureProps extends AppBarProps {
  purpose: PhotoCameraProps['purpose'];
  /** `photo` is deleted when the promise settles. A rejection is shown, and the camera stays open. */
  onCapture: (photo: LocalFile) => Promise<void>;
}

/** A whole screen that asks for the camera and takes one photo of a person. */
export function CameraCapture({
  purpose,
  onCapture,
  ...appBarProps
}: CameraCaptureProps): ReactElement {
  const { t } = useTranslation();
  const { PhotoCamera } = usePlatform().camera;
  const viewModel = useCameraCaptureViewModel(onCapture);
  const { cameraState } = viewModel;
  const [isTorchOn, setIsTorchOn] = useState(false);

  if (cameraState === 'denied' || cameraState === 'failed') {
    return (
      <Screen {...appBarProps}>
        <ScrollBody>
          <EmptyState
            icon="camera"
            tone="warning"
            title={t(`passenger.camera.${cameraState}Title`)}
            message={t(`passenger.camera.${cameraState}Message`)}
            action={
              cameraState === 'denied'
                ? {
                    label: t('common.openSettings'),
                    onPress: viewModel.openSettings,
                  }
                : {
                    label: t('common.retry'),
                    icon: 'refresh',
                    onPress: viewModel.restartCamera,
                  }
            }
          />
        </ScrollBody>
      </Screen>
    );
  }
  return (
    <Screen
      {...appBarProps}
      footer={
        <>
          <ErrorBanner error={viewModel.error} />
          <Button
            label={t(
              viewModel.error
                ? 'passenger.camera.retake'
                : 'passenger.camera.capture',
            )}
            icon="camera"
            isDisabled={cameraState === 'starting'}
            isLoading={viewModel.isCapturing}
            onPress={viewModel.capturePhoto}
          />
        </>
      }
    >
      <ScrollBody>
        <Viewfinder
          guide="face"
          isTorchOn={isTorchOn}
          onTorchChange={setIsTorchOn}
          style={styles.viewfinder}
        >
          {cameraState === 'ready' && (
            <PhotoCamera
              ref={viewModel.cameraRef}
              purpose={purpose}
              isTorchOn={isTorchOn}
              onError={viewModel.reportCameraFailure}
            />
          )}
        </Viewfinder>
        <AppText color="textSecondary" isCentered>
          {t(`passenger.camera.guidance.${purpose}`)}
        </AppText>
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({ viewfinder: { flexGrow: 1, height: 200 } });
