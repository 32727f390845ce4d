import { createHash, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import type { Plugin } from 'vite';

const require = createRequire(import.meta.url);
const { version } = require('react-native-worklets/package.json');

/** The directive, and the calls whose callbacks Babel's plugin turns into worklets. */
const WORKLET_PATTERN =
  /['"]worklet['"]|\bGesture\.[A-Z]|\b(useAnimated\w+|useDerivedValue|useFrameCallback|use\w+Gesture|with(Timing|Spring|Decay|Repeat|Callback)|(run|schedule)On(UI|Runtime)\w*)[(<]/;

/** On the web, Reanimated calls its own worklets as plain functions. */
const EXCLUDED_PATHS = [
  /\/\.vite\//,
  /\/node_modules\/react-native-reanimated\//,
];

async function compileWorklets(
  code: string,
  filename: string,
): Promise<string> {
  const { transformAsync } = await import('@babel/core');
  const result = await transformAsync(code, {
    filename,
    babelrc: false,
    configFile: false,
    retainLines: true,
    parserOpts: { plugins: ['jsx', 'typescript'] },
    plugins: [
      [
        require.resolve('react-native-worklets/plugin'),
        { disableSourceMaps: true, omitNativeOnlyData: true },
      ],
    ],
  });
  return result?.code ?? code;
}

/** Runs Babel's worklets plugin on the files that need it, caching its output on disk. */
export function createWorkletsPlugin(cacheDirectory: string): Plugin {
  return {
    name: 'selvary:worklets',
    transform: {
      filter: {
        id: { include: /\.(m?js|jsx|tsx?)$/, exclude: EXCLUDED_PATHS },
        code: WORKLET_PATTERN,
      },
      async handler(code, filename) {
        const hash = createHash('sha256').update(version).update(code);
        const cachePath = join(cacheDirectory, hash.digest('hex'));
        if (!existsSync(cachePath)) {
          // Renamed into position, so that an interrupted build leaves no partial entry.
          const temporaryPath = join(cacheDirectory, randomUUID());
          await mkdir(cacheDirectory, { recursive: true });
          await writeFile(temporaryPath, await compileWorklets(code, filename));
          await rename(temporaryPath, cachePath);
        }
        return { code: await readFile(cachePath, 'utf8'), map: null };
      },
    },
  };
}
