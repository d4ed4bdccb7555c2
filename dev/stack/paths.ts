import { join } from 'node:path';

export const projectDirectory = join(__dirname, '../..');
export const serverDirectory = join(projectDirectory, 'server');
export const cacheDirectory = join(projectDirectory, '.cache');
export const faceApiDirectory = join(
  projectDirectory,
  'node_modules/@vladmandic/face-api',
);
