// Compiles the server into a directory that runs on Node with only its own dependencies.
import {
  cpSync,
  existsSync,
  readdirSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { join, resolve } from 'node:path';
import { buildSync } from 'esbuild';
import projectManifest from '../package.json';
import serverManifest from '../server/package.json';

const PROJECT_ROOT = join(__dirname, '..');
const DEFAULT_OUTPUT_DIRECTORY = join(PROJECT_ROOT, 'server/dist');
const COPIED_PATHS = ['LICENSE', 'server/gifs', 'server/src'];
const MODULES_BY_LAUNCHER = {
  'main.js': './server/src/main.js',
  'cli.js': './server/src/cli/main.js',
};

/** Keeps the source's layout, so that paths to assets and child processes, and stack traces, stay the same. */
function compileSources(
  outputDirectory: string,
  sourceDirectories: string[],
): void {
  buildSync({
    absWorkingDir: PROJECT_ROOT,
    entryPoints: sourceDirectories.flatMap(directory =>
      readdirSync(join(PROJECT_ROOT, directory), { recursive: true })
        .map(name => join(directory, String(name)))
        .filter(path => path.endsWith('.ts') && !path.endsWith('.d.ts')),
    ),
    format: 'cjs',
    outbase: '.',
    outdir: outputDirectory,
    platform: 'node',
    // A native import() would need file extensions.
    supported: { 'dynamic-import': false },
    target: 'node20',
    tsconfig: 'server/tsconfig.json',
  });
  for (const [launcher, modulePath] of Object.entries(MODULES_BY_LAUNCHER)) {
    writeFileSync(
      join(outputDirectory, launcher),
      `require('${modulePath}');\n`,
    );
  }
}

function copyAssets(outputDirectory: string): void {
  for (const path of COPIED_PATHS) {
    cpSync(join(PROJECT_ROOT, path), join(outputDirectory, path), {
      recursive: true,
      filter: source => !source.endsWith('.ts'),
    });
  }
}

function writeManifest(outputDirectory: string): void {
  const { name, version, license, dependencies } = serverManifest;
  const { engines, overrides } = projectManifest;
  const manifest = {
    // Jest and Metro refuse two packages of one name in the checkout.
    name: `${name}-build`,
    version,
    private: true,
    license,
    type: 'commonjs',
    dependencies,
    overrides,
    engines,
  };
  writeFileSync(
    join(outputDirectory, 'package.json'),
    `${JSON.stringify(manifest, null, 2)}\n`,
  );
  // `npm install` keeps these tested versions and drops the packages that only the app needs.
  cpSync(
    join(PROJECT_ROOT, 'package-lock.json'),
    join(outputDirectory, 'package-lock.json'),
  );
}

/** `extraDirectories` are relative to the project, and hold another entry point and its imports. */
export function buildServer(
  outputDirectory: string,
  extraDirectories: string[] = [],
): void {
  if (outputDirectory === DEFAULT_OUTPUT_DIRECTORY) {
    rmSync(outputDirectory, { recursive: true, force: true });
  } else if (existsSync(outputDirectory)) {
    throw new Error(`the output directory ${outputDirectory} already exists`);
  }
  compileSources(outputDirectory, [
    'common',
    'server/src',
    ...extraDirectories,
  ]);
  copyAssets(outputDirectory);
  writeManifest(outputDirectory);
}

if (require.main === module) {
  const outputDirectory = resolve(process.argv[2] ?? DEFAULT_OUTPUT_DIRECTORY);
  buildServer(outputDirectory);
  process.stdout.write(`Built the server in ${outputDirectory}\n`);
}
