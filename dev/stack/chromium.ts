import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { PrerequisiteError } from './prerequisite-error';

// The headless shell comes first: it opens a page in about half the time.
const executableNames = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
];

export function findChromium(): string {
  const directories = process.env.PATH?.split(delimiter) ?? [];
  const executablePath =
    process.env.CHROMIUM_PATH ??
    executableNames
      .flatMap(name => directories.map(directory => join(directory, name)))
      .find(existsSync);
  if (!executablePath) {
    throw new PrerequisiteError(
      'Install Chromium and put `chromium` on PATH, or set CHROMIUM_PATH to its executable.',
    );
  }
  return executablePath;
}
