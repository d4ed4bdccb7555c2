// `npm run dev`: starts the server, Metro, the mail catcher and the preview.
import type { ChildProcess } from 'node:child_process';
import { createHash } from 'node:crypto';
import { mkdir, rm } from 'node:fs/promises';
import { join, relative } from 'node:path';
import { parseArgs } from 'node:util';
import { filterMail } from './api/mail';
import { demoLogins } from './demo/logins';
import { seedDemoData } from './demo/seed';
import { stopProcess } from './stack/child-process';
import { Cleanup } from './stack/cleanup';
import {
  createDatabaseIfMissing,
  dropDatabase,
  getDatabaseUrl,
} from './stack/database';
import { buildGoServer, startGoServer } from './stack/go-server';
import { startMailCatcher } from './stack/mail-catcher';
import { startMetro } from './stack/metro';
import { cacheDirectory, projectDirectory } from './stack/paths';
import { LOOPBACK_HOST, readFreePort } from './stack/ports';
import { PrerequisiteError } from './stack/prerequisite-error';
import { startLivePreview } from './stack/preview-server';

const JWT_SECRET = 'a-secret-for-local-development-only';
const dataDirectory = join(cacheDirectory, 'dev');
/** Each checkout has its own database, because the photos lie in the checkout. */
const databaseName = `daylift_dev_${createHash('sha256').update(projectDirectory).digest('hex').slice(0, 8)}`;

const cleanup = new Cleanup();
let isExiting = false;

async function exitProcess(exitCode: number, error?: unknown): Promise<void> {
  if (isExiting) {
    return;
  }
  isExiting = true;
  if (error) {
    console.error(error instanceof PrerequisiteError ? error.message : error);
  }
  await cleanup.runSteps();
  process.exit(exitCode);
}

function superviseProcess(name: string, child: ChildProcess): void {
  cleanup.addStep(() => stopProcess(child));
  child.once('exit', exitCode => {
    // Ctrl-C reaches the children too, and they then exit with 0 or by the signal.
    const error = `${name} exited with code ${exitCode}. See ${dataDirectory}.`;
    void exitProcess(exitCode ?? 0, exitCode ? error : undefined);
  });
}

async function startEnvironment(): Promise<void> {
  const { values } = parseArgs({ options: { reset: { type: 'boolean' } } });
  const apiPort = await readFreePort('API_PORT', 8080);
  const metroPort = await readFreePort('METRO_PORT', 8081);
  const previewPort = await readFreePort('PREVIEW_PORT', 5173);
  const previewUrl = `http://${LOOPBACK_HOST}:${previewPort}`;

  if (values.reset) {
    await dropDatabase(databaseName);
    await rm(dataDirectory, { recursive: true, force: true });
  }
  await mkdir(dataDirectory, { recursive: true });
  let needsDemoData = await createDatabaseIfMissing(databaseName);
  // An interrupted first start leaves no half-seeded database.
  cleanup.addStep(async () => needsDemoData && dropDatabase(databaseName));

  console.log('Building the server...');
  await buildGoServer();
  const mailCatcher = await startMailCatcher();
  cleanup.addStep(mailCatcher.stop);
  const server = await startGoServer({
    databaseUrl: getDatabaseUrl(databaseName),
    jwtSecret: JWT_SECRET,
    logPath: join(dataDirectory, 'server.log'),
    photoDirectory: join(dataDirectory, 'photos'),
    port: apiPort,
    smtpPort: mailCatcher.port,
  });
  superviseProcess('The server', server.process);

  if (needsDemoData) {
    console.log('Creating the demo data...');
    await seedDemoData({
      apiUrl: server.url,
      fetch,
      listMail: async recipient => filterMail(mailCatcher.messages, recipient),
    });
    needsDemoData = false;
  }

  const metro = await startMetro(metroPort, join(dataDirectory, 'metro.log'));
  superviseProcess('Metro', metro);
  // The preview runs inside this process, and ends with it.
  await startLivePreview({
    apiUrl: server.url,
    mailCatcher,
    port: previewPort,
  });

  console.log(`
Daylift is running. Ctrl-C stops it.

  Preview   ${previewUrl}
  API       ${server.url}
  Metro     http://${LOOPBACK_HOST}:${metroPort}
  Database  ${databaseName}
  Logs      ${relative(process.cwd(), dataDirectory)}

Test logins. Press one in the preview's panel, or type it and read the code there.

  ${Object.values(demoLogins).join('\n  ')}
`);
}

for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
  process.on(signal, () => exitProcess(0));
}
startEnvironment().catch(error => exitProcess(1, error));
