import type { ChildProcess } from 'node:child_process';
import { join } from 'node:path';
import { projectDirectory } from './paths';
import { LOOPBACK_HOST } from './ports';
import { startLoggedProcess } from './child-process';

export function startMetro(
  port: number,
  logPath: string,
): Promise<ChildProcess> {
  return startLoggedProcess({
    name: 'Metro',
    command: process.execPath,
    args: [
      join(projectDirectory, 'node_modules/react-native/cli.js'),
      'start',
      `--host=${LOOPBACK_HOST}`,
      `--port=${port}`,
      '--no-interactive',
    ],
    env: process.env,
    logPath,
    readinessUrl: `http://${LOOPBACK_HOST}:${port}/status`,
  });
}
