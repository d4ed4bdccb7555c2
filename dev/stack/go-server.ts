import { execFile, spawn, type ChildProcess } from 'node:child_process';
import { open, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { pollUntilDefined } from '../api/polling';
import { hasExited, stopProcess } from './child-process';
import { cacheDirectory, faceApiDirectory, serverDirectory } from './paths';
import { LOOPBACK_HOST } from './ports';
import { PrerequisiteError } from './prerequisite-error';

const executablePath = join(cacheDirectory, 'bin/daylift');

export interface GoServerOptions {
  databaseUrl: string;
  jwtSecret: string;
  logPath: string;
  photoDirectory: string;
  port: number;
  smtpPort: number;
}

export interface GoServer {
  url: string;
  process: ChildProcess;
}

export async function buildGoServer(): Promise<void> {
  try {
    await promisify(execFile)(
      'go',
      // Without version stamps, an unchanged server is not linked again.
      ['build', '-buildvcs=false', '-o', executablePath, './cmd/daylift'],
      { cwd: serverDirectory },
    );
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code === 'ENOENT') {
      throw new PrerequisiteError(
        'Install Go 1.26 or later from https://go.dev/dl and put `go` on PATH.',
      );
    }
    throw error;
  }
}

/** Starts the output of `buildGoServer`, and resolves once it is ready. */
export async function startGoServer(
  options: GoServerOptions,
): Promise<GoServer> {
  const address = `${LOOPBACK_HOST}:${options.port}`;
  const logFile = await open(options.logPath, 'w');
  const child = spawn(executablePath, {
    stdio: ['ignore', logFile.fd, logFile.fd],
    env: {
      DATABASE_URL: options.databaseUrl,
      FACE_MODEL_DIRECTORY: join(faceApiDirectory, 'model'),
      HOME: process.env.HOME,
      HTTP_ADDRESS: address,
      JWT_SECRET: options.jwtSecret,
      PHOTO_DIRECTORY: options.photoDirectory,
      SMTP_FROM: 'Daylift <daylift@example.com>',
      SMTP_HOST: LOOPBACK_HOST,
      SMTP_PORT: String(options.smtpPort),
      SMTP_TLS: 'none',
      // The preview is a reverse proxy on this host.
      TRUSTED_PROXIES: LOOPBACK_HOST,
    },
  });
  await logFile.close();

  const url = `http://${address}`;
  try {
    await pollUntilDefined(`${url}/readyz`, async () => {
      if (hasExited(child)) {
        const log = await readFile(options.logPath, 'utf8');
        throw new Error(`The server exited during start-up:\n${log}`);
      }
      const response = await fetch(`${url}/readyz`).catch(() => undefined);
      return response?.ok ? response : undefined;
    });
  } catch (error) {
    await stopProcess(child);
    throw error;
  }
  return { url, process: child };
}
