// Checks autolinking, the Android manifest merge and codegen, none of which needs a phone SDK.
import { execFileSync } from 'node:child_process';
import { existsSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';

const CODEGEN_DIRECTORY = 'build/codegen';
const APP_MANIFEST_PATH = 'android/app/src/main/AndroidManifest.xml';

interface LinkedLibrary {
  name: string;
  root: string;
  platforms: { ios: object | null; android: { sourceDir: string } | null };
}

interface CodegenConfig {
  name: string;
  includesGeneratedCode?: boolean;
}

interface PackageManifest {
  dependencies: Record<string, string>;
  codegenConfig?: CodegenConfig | { libraries: CodegenConfig[] };
}

const readText = (filePath: string): string => readFileSync(filePath, 'utf8');

const readPackage = (directory: string): PackageManifest =>
  JSON.parse(readText(path.join(directory, 'package.json')));

const runNode = (...args: string[]): string =>
  execFileSync(process.execPath, args, { encoding: 'utf8' });

const listPermissions = (manifestPath: string): string[] =>
  Array.from(
    readText(manifestPath).matchAll(/<uses-permission\s+android:name="(.+?)"/g),
    ([, permission]) => permission,
  );

function checkAutolinking(libraries: LinkedLibrary[]): string[] {
  return Object.keys(readPackage('.').dependencies)
    .filter(name => existsSync(`node_modules/${name}/android`))
    .flatMap(name => {
      const library = libraries.find(candidate => candidate.name === name);
      return (['ios', 'android'] as const)
        .filter(platform => !library?.platforms[platform])
        .map(platform => `${name} is not autolinked on ${platform}`);
    });
}

/** Gradle merges each library's permissions into the app without a warning. */
function checkMergedPermissions(libraries: LinkedLibrary[]): string[] {
  const reviewedPermissions = listPermissions(APP_MANIFEST_PATH);
  return libraries.flatMap(({ name, platforms }) =>
    ['AndroidManifest.xml', 'AndroidManifestNew.xml']
      .map(fileName => `${platforms.android?.sourceDir}/src/main/${fileName}`)
      .filter(existsSync)
      .flatMap(listPermissions)
      .filter(permission => !reviewedPermissions.includes(permission))
      .map(
        permission =>
          `${name} adds ${permission}; declare or remove it in ${APP_MANIFEST_PATH}`,
      ),
  );
}

function checkFrescoVersion(): string[] {
  const expectedVersion = /^fresco = (".+")/m.exec(
    readText('node_modules/react-native/gradle/libs.versions.toml'),
  )?.[1];
  const expectedLine = `frescoVersion = ${expectedVersion}`;
  return readText('android/app/build.gradle').includes(expectedLine)
    ? []
    : [
        `android/app/build.gradle must set ${expectedLine}, as React Native does`,
      ];
}

function checkCodegen(libraries: LinkedLibrary[]): string[] {
  rmSync(CODEGEN_DIRECTORY, { recursive: true, force: true });
  const specNames = ['.', ...libraries.map(({ root }) => root)]
    .flatMap(directory => readPackage(directory).codegenConfig ?? [])
    .flatMap(config => ('libraries' in config ? config.libraries : config))
    .filter(({ includesGeneratedCode }) => !includesGeneratedCode)
    .map(({ name }) => name);
  return ['ios', 'android'].flatMap(platform => {
    const outputDirectory = path.join(CODEGEN_DIRECTORY, platform);
    runNode(
      'node_modules/react-native/scripts/generate-codegen-artifacts.js',
      '--path=.',
      `--targetPlatform=${platform}`,
      `--outputPath=${outputDirectory}`,
    );
    const generatedNames = readdirSync(outputDirectory, {
      encoding: 'utf8',
      recursive: true,
    }).map(filePath => path.parse(filePath).name);
    return specNames
      .filter(specName => !generatedNames.includes(specName))
      .map(specName => `codegen wrote no ${specName} for ${platform}`);
  });
}

process.chdir(path.join(__dirname, '..'));
const linkedLibraries: LinkedLibrary[] = Object.values(
  JSON.parse(runNode('node_modules/react-native/cli.js', 'config'))
    .dependencies,
);
const errors = [
  ...checkAutolinking(linkedLibraries),
  ...checkMergedPermissions(linkedLibraries),
  ...checkFrescoVersion(),
  ...checkCodegen(linkedLibraries),
];
errors.forEach(error => console.error(error));
console.log(
  `Checked ${linkedLibraries.length} native libraries: ${errors.length} errors`,
);
process.exitCode = errors.length > 0 ? 1 : 0;
