import { resolve } from 'node:path';

export const PROJECT_DIRECTORY = resolve(__dirname, '../..');

export const VITE_CONFIG_FILE = resolve(
  PROJECT_DIRECTORY,
  'dev/stage/vite/config.mts',
);
