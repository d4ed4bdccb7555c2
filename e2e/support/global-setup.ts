import { randomBytes } from 'node:crypto';
import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { stopProcess } from '../../dev/stack/child-process';
import { Cleanup } from '../../dev/stack/cleanup';
import {
  createDatabaseIfMissing,
  dropDatabase,
  getDatabaseUrl,
} from '../../dev/stack/database';
import { buildGoServer, startGoServer } from '../../dev/stack/go-server';
import { startMailCatcher } from '../../dev/stack/mail-catcher';
import { cacheDirectory } from '../../dev/stack/paths';
import { findFreePort, LOOPBACK_HOST } from '../../dev/stack/ports';
import {
  buildPreview,
  startBuiltPreview,
} from '../../dev/stack/preview-server';

async function startStack(cleanup: Cleanup): Promise<string> {
  const databaseName = `daylift_e2e_${randomBytes(6).toString('hex')}`;
  await createDatabaseIfMissing(databaseName);
  cleanup.addStep(() => dropDatabase(databaseName));

  await mkdir(cacheDirectory, { recursive: true });
  const runDirectory = await mkdtemp(join(tmpdir(), 'daylift-e2e-'));
  cleanup.addStep(() => rm(runDirectory, { recursive: true }));
  const previewDirectory = join(runDirectory, 'preview');
  await Promise.all([buildGoServer(), buildPreview(previewDirectory)]);

  const mailCatcher = await startMailCatcher();
  cleanup.addStep(mailCatcher.stop);

  const server = await startGoServer({
    databaseUrl: getDatabaseUrl(databaseName),
    jwtSecret: randomBytes(32).toString('hex'),
    logPath: join(cacheDirectory, 'e2e-server.log'),
    photoDirectory: join(runDirectory, 'photos'),
    port: await findFreePort(),
    smtpPort: mailCatcher.port,
  });
  cleanup.addStep(() => stopProcess(server.process));

  const port = await findFreePort();
  const preview = await startBuiltPreview(previewDirectory, {
    apiUrl: server.url,
    mailCatcher,
    port,
  });
  cleanup.addStep(() => preview.close());
  return `http://${LOOPBACK_HOST}:${port}`;
}

/** Starts one stack for the whole run, on free ports and a throwaway database. */
export default async function setUpRun(): Promise<() => Promise<void>> {
  const cleanup = new Cleanup();
  try {
    // Workers inherit the environment.
    process.env.PREVIEW_URL = await startStack(cleanup);
  } catch (error) {
    await cleanup.runSteps();
    throw error;
  }
  return () => cleanup.runSteps();
}
