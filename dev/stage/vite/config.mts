import { fileURLToPath } from 'node:url';
import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';
import { createWorkletsPlugin } from './workletsPlugin.mts';

const resolveFromProject = (path: string): string =>
  fileURLToPath(new URL(`../../../${path}`, import.meta.url));

const SCRIPT_EXTENSIONS = ['.mjs', '.js', '.ts', '.tsx', '.jsx'];

// `.web.*` comes first for the libraries' own web builds. The app has no such files.
const extensions = [
  ...SCRIPT_EXTENSIONS.map(extension => `.web${extension}`),
  ...SCRIPT_EXTENSIONS,
  '.json',
];

// Vite's default adds `jsnext:main`, which gives moment and its locales separate copies.
const mainFields = ['browser', 'module', 'main'];
const moduleTypes = { '.js': 'jsx' } as const;
const workletsCache = resolveFromProject('node_modules/.cache/worklets');

export default defineConfig(({ command }) => ({
  root: resolveFromProject('dev/stage'),
  appType: 'mpa',
  clearScreen: false,
  logLevel: 'warn',
  plugins: [react(), createWorkletsPlugin(workletsCache)],
  define: { __DEV__: String(command === 'serve'), global: 'globalThis' },
  resolve: {
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    extensions,
    mainFields,
  },
  optimizeDeps: {
    // Workers are scanned too: a dependency found late reloads every page.
    entries: ['*.html', '../standIns/browser/*.worker.ts'],
    exclude: ['@evolu/sqlite-wasm'],
    rolldownOptions: {
      moduleTypes,
      plugins: [createWorkletsPlugin(workletsCache)],
      resolve: { extensions, mainFields },
    },
  },
  worker: { format: 'es' },
  build: {
    chunkSizeWarningLimit: Infinity,
    emptyOutDir: true,
    reportCompressedSize: false,
    target: 'esnext',
    rolldownOptions: {
      input: [
        resolveFromProject('dev/stage/index.html'),
        resolveFromProject('dev/stage/phone.html'),
      ],
      moduleTypes,
    },
  },
}));
