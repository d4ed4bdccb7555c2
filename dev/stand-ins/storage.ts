import type { Files, PhotoCache } from '../../src/platform/files';
import type { TokenStore } from '../../src/platform/token-store';
import type { DeviceController } from './device-controller';

/** A stand-in file's `uri` is a data URI, which holds its content. */
export function createFiles(controller: DeviceController): Files {
  return {
    pickSpreadsheet: async () => controller.getState().spreadsheet,
    appendToForm: async (form, fieldName, file) => {
      const response = await fetch(file.uri);
      form.append(fieldName, await response.blob(), file.name);
    },
    deleteFile: async file => controller.appendToLog('deletedFiles', file),
    deleteTemporaryFiles: async () => controller.setState({ sharedFiles: [] }),
    shareFile: async (file, subject) =>
      controller.appendToLog('sharedFiles', { ...file, subject }),
  };
}

export function createPhotoCache(controller: DeviceController): PhotoCache {
  return {
    getUri: async key => controller.getState().cachedPhotos[key] ?? null,
    savePhoto: async (key, base64Content) => {
      const uri = `data:image/jpeg;base64,${base64Content}`;
      const { cachedPhotos } = controller.getState();
      controller.setState({ cachedPhotos: { ...cachedPhotos, [key]: uri } });
      return uri;
    },
    clearPhotos: async () => controller.setState({ cachedPhotos: {} }),
  };
}

export function createTokenStore(controller: DeviceController): TokenStore {
  return {
    readToken: async () => controller.getState().token,
    saveToken: async token => controller.setState({ token }),
    deleteToken: async () => controller.setState({ token: null }),
  };
}
