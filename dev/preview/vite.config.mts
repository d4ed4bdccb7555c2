import { transformAsync } from '@babel/core';
import react from '@vitejs/plugin-react';
import { join } from 'node:path';
import { defineConfig, type Plugin } from 'vite';

const sourceExtensions = ['.mjs', '.js', '.ts', '.jsx', '.tsx', '.json'];
const extensions = [
  ...sourceExtensions.map(extension => `.web${extension}`),
  ...sourceExtensions,
];

/** React Native libraries publish JSX in .js files. */
const moduleTypes = { '.js': 'jsx' } as const;

/** Without this Babel plugin, an animated style never learns its dependencies. */
const workletsPlugin: Plugin = {
  name: 'worklets',
  enforce: 'pre',
  transform: {
    filter: {
      id: /\.[jt]sx?$/,
      code: /['"]worklet['"]|from ['"]react-native-reanimated['"]/,
    },
    async handler(code, filename) {
      const isTypeScript = /\.tsx?$/.test(filename);
      const result = await transformAsync(code, {
        filename,
        babelrc: false,
        configFile: false,
        parserOpts: { plugins: isTypeScript ? ['jsx', 'typescript'] : ['jsx'] },
        plugins: ['react-native-worklets/plugin'],
        retainLines: true,
      });
      return { code: result?.code ?? code, map: null };
    },
  },
};

export default defineConfig(({ command }) => ({
  root: import.meta.dirname,
  cacheDir: join(import.meta.dirname, '../../.cache/vite'),
  logLevel: 'warn',
  clearScreen: false,
  plugins: [workletsPlugin, react()],
  define: { global: 'globalThis', __DEV__: command === 'serve' },
  resolve: { alias: { 'react-native': 'react-native-web' }, extensions },
  optimizeDeps: {
    rolldownOptions: {
      moduleTypes,
      plugins: [workletsPlugin],
      resolve: { extensions },
    },
  },
  // Only the browser tests use the build, and they need readable stack traces.
  build: {
    chunkSizeWarningLimit: Infinity,
    emptyOutDir: true,
    minify: false,
    reportCompressedSize: false,
    rolldownOptions: { moduleTypes, checks: { pluginTimings: false } },
  },
}));
