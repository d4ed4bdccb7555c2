import BlobUtil from 'react-native-blob-util';
import ImagePicker, { type Image } from 'react-native-image-crop-picker';
import type { LocalFile } from '../../files';
import { toPath } from '../files/cache-directory';
import { createTemporaryPhoto } from './temporary-photo';

const cropOptions = {
  mediaType: 'photo',
  cropping: true,
  width: 800,
  height: 800,
  forceJpg: true,
  cropperCircleOverlay: true,
} as const;

export function cropSquare(photo: LocalFile): Promise<LocalFile | null> {
  return storeResult(
    ImagePicker.openCropper({ ...cropOptions, path: photo.uri }),
  );
}

export function pickSquareFromLibrary(): Promise<LocalFile | null> {
  return storeResult(ImagePicker.openPicker(cropOptions));
}

async function storeResult(result: Promise<Image>): Promise<LocalFile | null> {
  try {
    const image = await result;
    return await createTemporaryPhoto(path =>
      BlobUtil.fs.mv(toPath(image.path), path),
    );
  } catch (error) {
    if ((error as { code?: string }).code === 'E_PICKER_CANCELLED') {
      return null;
    }
    throw error;
  } finally {
    // Deletes the library's intermediate copies. It rejects when there are none.
    await ImagePicker.clean().catch(() => undefined);
  }
}
