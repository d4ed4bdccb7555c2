import { type ReactElement, useImperativeHandle } from 'react';
import {
  CommonResolutions,
  type Photo,
  usePhotoOutput,
} from 'react-native-vision-camera';
import type { PhotoCameraProps } from '../../camera';
import type { LocalFile } from '../../files';
import { CameraView } from './camera-view.component';
import { createTemporaryPhoto } from './temporary-photo';

const JPEG_QUALITY = 85;

const photoSizes = {
  face: { targetResolution: CommonResolutions.HD_4_3, maxSide: 640 },
  portrait: { targetResolution: CommonResolutions.FHD_4_3, maxSide: 1600 },
};

export function PhotoCamera({
  ref,
  purpose,
  isTorchOn,
  onError,
}: PhotoCameraProps): ReactElement {
  const { targetResolution, maxSide } = photoSizes[purpose];
  const output = usePhotoOutput({ targetResolution, containerFormat: 'jpeg' });

  useImperativeHandle(ref, () => ({
    capturePhoto: async () => {
      const photo = await output.capturePhoto({ flashMode: 'off' }, {});
      try {
        return await saveUprightJpeg(photo, maxSide);
      } finally {
        // Android captures no more photos while too many are open.
        photo.dispose();
      }
    },
  }));

  return <CameraView output={output} isTorchOn={isTorchOn} onError={onError} />;
}

/**
 * The camera may exceed `targetResolution`. Redrawing limits the size, applies
 * the orientation to the pixels and drops the metadata.
 */
async function saveUprightJpeg(
  photo: Photo,
  maxSide: number,
): Promise<LocalFile> {
  const image = await photo.toImageAsync();
  const scale = Math.min(1, maxSide / Math.max(image.width, image.height));
  const resizedImage = await image.resizeAsync(
    Math.round(image.width * scale),
    Math.round(image.height * scale),
  );
  return createTemporaryPhoto(path =>
    resizedImage.saveToFileAsync(path, 'jpg', JPEG_QUALITY),
  );
}
