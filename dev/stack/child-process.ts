import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { open, readFile } from 'node:fs/promises';
import { pollUntilDefined } from '../api/polling';
import { projectDirectory } from './paths';

interface ProcessOptions {
  name: string;
  command: string;
  args: string[];
  env: NodeJS.ProcessEnv;
  logPath: string;
  /** Answers 200 once the process is ready. */
  readinessUrl: string;
}

function hasExited(child: ChildProcess): boolean {
  return child.exitCode !== null || child.signalCode !== null;
}

export async function stopProcess(child: ChildProcess): Promise<void> {
  if (!hasExited(child)) {
    child.kill('SIGTERM');
    await once(child, 'exit');
  }
}

/** Resolves once the process is ready. It never outlives this process. */
export async function startLoggedProcess(
  options: ProcessOptions,
): Promise<ChildProcess> {
  const { name, logPath, readinessUrl } = options;
  const logFile = await open(logPath, 'w');
  const child = spawn(options.command, options.args, {
    cwd: projectDirectory,
    env: options.env,
    stdio: ['ignore', logFile.fd, logFile.fd],
  });
  process.once('exit', () => child.kill('SIGTERM'));
  await logFile.close();

  await pollUntilDefined(`${name} to answer at ${readinessUrl}`, async () => {
    if (hasExited(child)) {
      const log = await readFile(logPath, 'utf8');
      throw new Error(`${name} exited during start-up:\n${log}`);
    }
    const response = await fetch(readinessUrl).catch(() => undefined);
    return response?.ok ? response : undefined;
  });
  return child;
}
