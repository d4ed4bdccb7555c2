import { v4 as createUuid } from 'uuid';
import type { LocalFile } from '../../files';
import {
  ensureDirectory,
  temporaryDirectory,
  toFileUri,
} from '../files/cache-directory';

/** Has `writeJpeg` create a file in the directory that sign-out deletes. */
export async function createTemporaryPhoto(
  writeJpeg: (path: string) => Promise<unknown>,
): Promise<LocalFile> {
  const name = `${createUuid()}.jpg`;
  const path = `${temporaryDirectory}/${name}`;
  await ensureDirectory(temporaryDirectory);
  await writeJpeg(path);
  return { uri: toFileUri(path), name, mimeType: 'image/jpeg' };
}
