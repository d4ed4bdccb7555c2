import { transformAsync } from '@babel/core';
import { createHash, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import workletsPackage from 'react-native-worklets/package.json' with { type: 'json' };
import type { Plugin } from 'vite';

async function transformWorklets(
  code: string,
  filename: string,
): Promise<string> {
  const isTypeScript = /\.tsx?$/.test(filename);
  const result = await transformAsync(code, {
    filename,
    babelrc: false,
    configFile: false,
    parserOpts: { plugins: isTypeScript ? ['jsx', 'typescript'] : ['jsx'] },
    plugins: ['react-native-worklets/plugin'],
    retainLines: true,
  });
  return result?.code ?? code;
}

/**
 * Runs the worklets Babel plugin, without which an animated style never learns
 * its dependencies. It takes most of a build's time, so its output is cached.
 */
export function createWorkletsPlugin(cacheDirectory: string): Plugin {
  return {
    name: 'worklets',
    enforce: 'pre',
    transform: {
      filter: {
        id: /\.[jt]sx?$/,
        code: /['"]worklet['"]|from ['"]react-native-reanimated['"]/,
      },
      async handler(code, filename) {
        const cacheKey = createHash('sha256')
          .update(
            [
              workletsPackage.version,
              process.env.NODE_ENV,
              filename,
              code,
            ].join(),
          )
          .digest('hex');
        const cachePath = join(cacheDirectory, cacheKey);
        if (!existsSync(cachePath)) {
          const temporaryPath = join(cacheDirectory, randomUUID());
          await mkdir(cacheDirectory, { recursive: true });
          await writeFile(
            temporaryPath,
            await transformWorklets(code, filename),
          );
          await rename(temporaryPath, cachePath);
        }
        return { code: await readFile(cachePath, 'utf8'), map: null };
      },
    },
  };
}
