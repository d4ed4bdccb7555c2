import BlobUtil from 'react-native-blob-util';

const { fs } = BlobUtil;

// Neither system backs up the cache directory, and Android shares files only from it.
export const photoDirectory = `${fs.dirs.CacheDir}/photos`;
export const temporaryDirectory = `${fs.dirs.CacheDir}/temporary`;

export function toFileUri(path: string): string {
  return `file://${path.split('/').map(encodeURIComponent).join('/')}`;
}

/** Also accepts a path, which is what some libraries return on iOS. */
export function toPath(uri: string): string {
  return decodeURIComponent(uri.replace(/^file:\/\//, ''));
}

/** On Android, `unlink` rejects when `path` does not exist. */
export async function deleteIfPresent(path: string): Promise<void> {
  if (await fs.exists(path)) {
    await fs.unlink(path);
  }
}

/** `mkdir` rejects when `path` exists. */
export async function ensureDirectory(path: string): Promise<void> {
  if (!(await fs.exists(path))) {
    await fs.mkdir(path);
  }
}
