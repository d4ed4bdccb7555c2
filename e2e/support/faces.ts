import { join } from 'node:path';
import sharp from 'sharp';
import { createLocalFile } from '../../dev/api/local-file';
import { projectDirectory } from '../../dev/stack/paths';
import type { LocalFile } from '../../src/platform/files';

const demoDirectory = join(
  projectDirectory,
  'node_modules/@vladmandic/face-api/demo',
);

/** Single faces in the face model's demo photos. The regions are model-labelled. */
const regions = {
  passenger: { fileName: 'sample3.jpg', left: 1000, top: 100 },
  passengerOnAnotherDay: { fileName: 'sample1.jpg', left: 1390, top: 100 },
  otherPerson: { fileName: 'sample6.jpg', left: 600, top: 200 },
};

export async function readFace(name: keyof typeof regions): Promise<LocalFile> {
  const { fileName, left, top } = regions[name];
  const content = await sharp(join(demoDirectory, fileName))
    .extract({ left, top, width: 360, height: 480 })
    .jpeg()
    .toBuffer();
  return createLocalFile('face.jpg', 'image/jpeg', content);
}
