import { execFile } from 'node:child_process';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { projectDirectory } from '../stack/paths';

export const reactNativeDirectory = join(
  projectDirectory,
  'node_modules/react-native',
);

/** Rejects with the command's standard error when it fails. */
export function runCommand(
  command: string,
  args: string[],
): Promise<{ stdout: string; stderr: string }> {
  return promisify(execFile)(command, args, {
    cwd: projectDirectory,
    maxBuffer: Infinity,
  });
}

export async function runReactNative(args: string[]): Promise<string> {
  const cliPath = join(reactNativeDirectory, 'cli.js');
  return (await runCommand(process.execPath, [cliPath, ...args])).stdout;
}
