import assert from 'node:assert/strict';
import { join } from 'node:path';
import {
  reactNativeDirectory,
  runCommand,
  runReactNative,
} from './run-command';
import { projectDirectory } from '../stack/paths';

export type PhoneSystem = 'android' | 'ios';

interface CliConfig {
  project: Partial<Record<PhoneSystem, unknown>>;
  dependencies: Record<string, { platforms: Record<PhoneSystem, unknown> }>;
}

const expectedUnlinkedNames: Record<PhoneSystem, string[]> = {
  android: [],
  ios: ['react-native-vision-camera-barcode-scanner'],
};

/** Reads the configuration that Gradle and CocoaPods link from. */
export async function checkAutolinking(system: PhoneSystem): Promise<string> {
  const config: CliConfig = JSON.parse(await runReactNative(['config']));
  assert.ok(config.project[system], `The CLI found no ${system} project`);
  const dependencies = Object.entries(config.dependencies);
  const unlinkedNames = dependencies
    .filter(([, dependency]) => !dependency.platforms[system])
    .map(([name]) => name);
  assert.deepEqual(unlinkedNames, expectedUnlinkedNames[system]);
  return `${dependencies.length - unlinkedNames.length} libraries autolinked`;
}

export async function checkCodegen(
  system: PhoneSystem,
  outputDirectory: string,
): Promise<string> {
  await runCommand(process.execPath, [
    join(reactNativeDirectory, 'scripts/generate-codegen-artifacts.js'),
    ...['--path', projectDirectory],
    ...['--targetPlatform', system],
    ...['--outputPath', join(outputDirectory, 'codegen')],
    '--forceOutputPath',
  ]);
  return 'codegen succeeded';
}
