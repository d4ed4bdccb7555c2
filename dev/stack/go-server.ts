import { execFile, type ChildProcess } from 'node:child_process';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { startLoggedProcess } from './child-process';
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
  const url = `http://${address}`;
  const child = await startLoggedProcess({
    name: 'The server',
    command: executablePath,
    args: [],
    logPath: options.logPath,
    readinessUrl: `${url}/readyz`,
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
  return { url, process: child };
}
