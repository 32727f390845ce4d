// Builds the release JavaScript for both phones and compiles it with hermesc.
// Then checks that the development entry bundles too.
import { execFileSync } from 'node:child_process';
import { existsSync, mkdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { findForbiddenSources } from './bundleSources';

const PROJECT_ROOT = path.join(__dirname, '..');
const OUTPUT_DIRECTORY = 'build';

const HERMESC_BY_HOST: Record<string, string> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

function runMetro(
  entryPath: string,
  platform: string,
  bundlePath: string,
): void {
  execFileSync(
    process.execPath,
    [
      'node_modules/react-native/cli.js',
      'bundle',
      `--platform=${platform}`,
      '--dev=false',
      `--entry-file=${entryPath}`,
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${bundlePath}.map`,
      // As in the Xcode and Gradle builds: hermesc does its own optimisation.
      '--minify=false',
      '--max-workers=2',
    ],
    { stdio: 'inherit' },
  );
}

function checkSources(bundlePath: string): void {
  const sourceMap = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  const forbiddenSources = findForbiddenSources(
    sourceMap.sources,
    PROJECT_ROOT,
  );
  if (forbiddenSources.length > 0) {
    throw new Error(
      `${bundlePath} contains files that must not ship: ${forbiddenSources.join(', ')}`,
    );
  }
}

function compileBytecode(bundlePath: string, bytecodePath: string): void {
  execFileSync(
    `node_modules/hermes-compiler/hermesc/${HERMESC_BY_HOST[process.platform]}`,
    ['-O', '-w', '-emit-binary', '-out', bytecodePath, bundlePath],
    { stdio: 'inherit' },
  );
}

process.chdir(PROJECT_ROOT);
process.loadEnvFile(existsSync('.env') ? '.env' : '.env.example');
console.log(`Bundling with SERVER_URL=${process.env.SERVER_URL}`);
mkdirSync(OUTPUT_DIRECTORY, { recursive: true });

for (const platform of ['ios', 'android']) {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.jsbundle`);
  const bytecodePath = path.join(OUTPUT_DIRECTORY, `${platform}.hbc`);
  runMetro('index.js', platform, bundlePath);
  checkSources(bundlePath);
  compileBytecode(bundlePath, bytecodePath);
  console.log(`${bytecodePath}: ${statSync(bytecodePath).size} bytes`);
}

// The options match the last release build's, so Metro transforms only the files in dev/.
runMetro(
  'dev/mobile/index.js',
  'android',
  path.join(OUTPUT_DIRECTORY, 'dev.jsbundle'),
);
