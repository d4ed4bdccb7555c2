import { join } from 'node:path';
import type { InlineConfig, Plugin, PreviewServer, ViteDevServer } from 'vite';
import { API_PATH, MAIL_PATH } from '../api/backend';
import { filterMail } from '../api/mail';
import type { MailCatcher } from './mail-catcher';
import { projectDirectory } from './paths';
import { LOOPBACK_HOST } from './ports';

const configFile = join(projectDirectory, 'dev/preview/vite.config.mts');

export interface PreviewOptions {
  apiUrl: string;
  mailCatcher: MailCatcher;
  port: number;
}

function createMailPlugin({ messages }: MailCatcher): Plugin {
  function addMailRoute(server: ViteDevServer | PreviewServer): void {
    server.middlewares.use(MAIL_PATH, (request, response) => {
      const to = new URLSearchParams(request.url?.split('?')[1]).get('to');
      response.setHeader('Content-Type', 'application/json');
      response.end(JSON.stringify(filterMail(messages, to)));
    });
  }
  return {
    name: 'caught-mail',
    configureServer: addMailRoute,
    configurePreviewServer: addMailRoute,
  };
}

function createServerConfig(options: PreviewOptions): InlineConfig {
  const server = {
    host: LOOPBACK_HOST,
    port: options.port,
    strictPort: true,
    proxy: {
      [`${API_PATH}/`]: {
        target: options.apiUrl,
        ws: true,
        rewrite: (path: string) => path.slice(API_PATH.length),
      },
    },
  };
  return {
    configFile,
    plugins: [createMailPlugin(options.mailCatcher)],
    server,
    preview: server,
  };
}

/** Serves the sources, with hot reloading. */
export async function startLivePreview(
  options: PreviewOptions,
): Promise<ViteDevServer> {
  const { createServer } = await import('vite');
  const server = await createServer(createServerConfig(options));
  return server.listen();
}

export async function buildPreview(outDir: string): Promise<void> {
  const { build } = await import('vite');
  await build({ configFile, build: { outDir } });
}

/** Serves the output of `buildPreview`. */
export async function startBuiltPreview(
  outDir: string,
  options: PreviewOptions,
): Promise<PreviewServer> {
  const { preview } = await import('vite');
  return preview({
    ...createServerConfig(options),
    build: { outDir },
    // The proxy logs an error for every socket that a closing page drops.
    logLevel: 'silent',
  });
}
