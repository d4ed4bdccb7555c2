// Runs every part of a phone build that needs neither Xcode nor the Android SDK.
import { mkdir, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { cacheDirectory } from '../stack/paths';
import {
  checkAutolinking,
  checkCodegen,
  type PhoneSystem,
} from './native-modules';
import { checkReleaseBundle } from './release-bundle';

async function checkSystem(system: PhoneSystem): Promise<void> {
  const outputDirectory = join(cacheDirectory, 'phone', system);
  await rm(outputDirectory, { recursive: true, force: true });
  await mkdir(outputDirectory, { recursive: true });
  for (const runCheck of [checkAutolinking, checkCodegen, checkReleaseBundle]) {
    console.log(`${system}: ${await runCheck(system, outputDirectory)}`);
  }
}

async function checkPhoneBuilds(): Promise<void> {
  await checkSystem('android');
  await checkSystem('ios');
}

checkPhoneBuilds().catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
