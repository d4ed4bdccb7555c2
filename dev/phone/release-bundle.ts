import assert from 'node:assert/strict';
import { readFile, stat } from 'node:fs/promises';
import { join, relative } from 'node:path';
import { projectDirectory } from '../stack/paths';
import type { PhoneSystem } from './native-modules';
import { runCommand, runReactNative } from './run-command';

const hermescPath = join(
  projectDirectory,
  'node_modules/hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc',
);

const shippedSourcePattern = /^(src\/|node_modules\/|index\.js$|app\.json$)/;
const testSourcePattern = /^src\/.*\.test\.tsx?$/;

async function checkSources(sourceMapPath: string): Promise<void> {
  const { sources }: { sources: string[] } = JSON.parse(
    await readFile(sourceMapPath, 'utf8'),
  );
  // The other sources are Metro's prelude and entry calls, which are not files.
  const paths = sources
    .filter(source => source.startsWith(projectDirectory))
    .map(source => relative(projectDirectory, source));
  assert.ok(
    paths.includes('src/app.tsx'),
    `${sourceMapPath} does not list src/app.tsx`,
  );
  const developmentPaths = paths.filter(
    path => !shippedSourcePattern.test(path) || testSourcePattern.test(path),
  );
  assert.deepEqual(developmentPaths, []);
}

/** Bundles and compiles as a release build does. */
export async function checkReleaseBundle(
  system: PhoneSystem,
  outputDirectory: string,
): Promise<string> {
  const bundlePath = join(outputDirectory, 'index.bundle');
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = `${bundlePath}.hbc`;
  await runReactNative([
    'bundle',
    ...['--platform', system],
    ...['--entry-file', 'index.js'],
    ...['--dev', 'false'],
    ...['--minify', 'false'],
    ...['--bundle-output', bundlePath],
    ...['--sourcemap-output', sourceMapPath],
  ]);
  await checkSources(sourceMapPath);
  await runCommand(hermescPath, [
    '-O',
    '-w',
    '-emit-binary',
    '-out',
    bytecodePath,
    bundlePath,
  ]);
  const { size } = await stat(bytecodePath);
  return `${(size / 1e6).toFixed(1)} MB of bytecode, with no development code`;
}
