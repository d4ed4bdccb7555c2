import { Buffer } from 'buffer';
import type { LocalFile } from '../../src/platform/files';

/** Creates a file for the stand-in pickers and camera, or for `withForm`. */
export function createLocalFile(
  name: string,
  mimeType: string,
  content: string | Uint8Array,
): LocalFile {
  const base64Content = Buffer.from(content).toString('base64');
  return { name, mimeType, uri: `data:${mimeType};base64,${base64Content}` };
}
