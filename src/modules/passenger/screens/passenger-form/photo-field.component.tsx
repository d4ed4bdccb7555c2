import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';
import type { Passenger } from '../../../../core/api.generated';
import type { LocalFile } from '../../../../platform/files';
import { usePlatform } from '../../../../platform/platform.context';
import {
  Avatar,
  Banner,
  Button,
  Column,
  DialogCloseButton,
  FullScreenDialog,
  IconBadge,
  Row,
} from '../../../../shared/components';
import { useToast } from '../../../../shared/hooks';
import { radii } from '../../../../shared/theme';
import { CameraCapture } from '../../components/camera-capture.component';

const PHOTO_SIZE = 96;

interface PhotoFieldProps {
  passenger: Passenger | undefined;
  /** Chosen, and not uploaded yet. */
  photo: LocalFile | null;
  onChange: (photo: LocalFile) => void;
}

export function PhotoField({
  passenger,
  photo,
  onChange,
}: PhotoFieldProps): ReactElement {
  const { t } = useTranslation();
  const { camera, permissions } = usePlatform();
  const { showError } = useToast();
  const [isCameraOpen, setIsCameraOpen] = useState(false);
  const [hasLibraryFailed, setHasLibraryFailed] = useState(false);
  const closeCamera = (): void => setIsCameraOpen(false);

  const cropCapture = async (capture: LocalFile): Promise<void> => {
    const square = await camera.cropSquare(capture);
    if (square) {
      onChange(square);
      closeCamera();
    }
  };

  const pickFromLibrary = (): void => {
    setHasLibraryFailed(false);
    camera
      .pickSquareFromLibrary()
      .then(square => square && onChange(square))
      .catch(() => setHasLibraryFailed(true));
  };

  return (
    <>
      <Row gap="lg">
        <PhotoPreview passenger={passenger} photo={photo} />
        <Column gap="sm" isFlexible>
          <Button
            label={t('passenger.photo.take')}
            icon="camera"
            variant="tinted"
            isCompact
            onPress={() => setIsCameraOpen(true)}
          />
          <Button
            label={t('passenger.photo.choose')}
            icon="images"
            variant="outline"
            isCompact
            onPress={pickFromLibrary}
          />
        </Column>
      </Row>
      {hasLibraryFailed && (
        <Banner
          tone="warning"
          message={t('passenger.photo.libraryFailed')}
          onPress={() => permissions.openSettings().catch(showError)}
        />
      )}
      {isCameraOpen && (
        <FullScreenDialog
          label={t('passenger.photo.title')}
          onClose={closeCamera}
        >
          <CameraCapture
            title={t('passenger.photo.title')}
            hasBackButton={false}
            actions={<DialogCloseButton />}
            purpose="portrait"
            onCapture={cropCapture}
          />
        </FullScreenDialog>
      )}
    </>
  );
}

function PhotoPreview({
  passenger,
  photo,
}: Omit<PhotoFieldProps, 'onChange'>): ReactElement {
  const { t } = useTranslation();
  if (photo) {
    return (
      <Image
        accessible
        accessibilityLabel={t('passenger.photo.chosen')}
        source={{ uri: photo.uri }}
        style={styles.photo}
      />
    );
  }
  return passenger ? (
    <Avatar
      name={passenger.name}
      photoUrl={passenger.photoUrl}
      size={PHOTO_SIZE}
    />
  ) : (
    <IconBadge icon="person" size={PHOTO_SIZE} />
  );
}

const styles = StyleSheet.create({
  photo: { width: PHOTO_SIZE, height: PHOTO_SIZE, borderRadius: radii.round },
});
