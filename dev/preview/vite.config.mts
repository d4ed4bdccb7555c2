import react from '@vitejs/plugin-react';
import { join } from 'node:path';
import { defineConfig } from 'vite';
import { createWorkletsPlugin } from './worklets-plugin.mts';

const sourceExtensions = ['.mjs', '.js', '.ts', '.jsx', '.tsx', '.json'];
const extensions = [
  ...sourceExtensions.map(extension => `.web${extension}`),
  ...sourceExtensions,
];

/** React Native libraries publish JSX in .js files. */
const moduleTypes = { '.js': 'jsx' } as const;

const cacheDirectory = join(import.meta.dirname, '../../.cache');
const workletsPlugin = createWorkletsPlugin(join(cacheDirectory, 'worklets'));

export default defineConfig(({ command }) => ({
  root: import.meta.dirname,
  cacheDir: join(cacheDirectory, 'vite'),
  logLevel: 'warn',
  clearScreen: false,
  plugins: [workletsPlugin, react()],
  define: { global: 'globalThis', __DEV__: command === 'serve' },
  resolve: {
    alias: { 'react-native': 'react-native-web' },
    extensions,
    // Without Vite's `jsnext:main`, which loads a second copy of moment that lacks the imported locales.
    mainFields: ['browser', 'module'],
  },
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
