import BlobUtil from 'react-native-blob-util';
import type { PhotoCache } from '../../files';
import { deleteIfPresent, photoDirectory, toFileUri } from './cache-directory';

function getPhotoPath(key: string): string {
  return `${photoDirectory}/${key}.jpg`;
}

export const photoCache: PhotoCache = {
  getUri: async key => {
    const path = getPhotoPath(key);
    return (await BlobUtil.fs.exists(path)) ? toFileUri(path) : null;
  },
  savePhoto: async (key, base64Content) => {
    const path = getPhotoPath(key);
    await BlobUtil.fs.writeFile(path, base64Content, 'base64');
    return toFileUri(path);
  },
  clearPhotos: () => deleteIfPresent(photoDirectory),
};
