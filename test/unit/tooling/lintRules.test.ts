import path from 'node:path';
import { ESLint } from 'eslint';

const CYCLE_RULE = 'import/no-cycle';
const PATH_RULE = 'import/no-restricted-paths';
const PACKAGE_RULE = '@typescript-eslint/no-restricted-imports';
const SYNTAX_RULE = 'no-restricted-syntax';

// Imports resolve only from directories that exist.
const SCREEN_FILE = 'src/screens/Example.tsx';
const MODULE_FILE = 'src/modules/numbers/example.ts';

const cwd = path.join(__dirname, '../../..');

// The cycle rule parses every file that the linted file reaches, so only its own test runs it.
const eslintWithoutCycleRule = new ESLint({
  cwd,
  overrideConfig: { rules: { [CYCLE_RULE]: 'off' } },
});

async function getViolatedRules(
  filePath,
  code,
  eslint = eslintWithoutCycleRule,
) {
  const [{ messages }] = await eslint.lintText(`${code}\n`, { filePath });
  return [...new Set(messages.map(message => message.ruleId))];
}

function createImport(filePath, importedPath) {
  return `import './${path.relative(path.dirname(filePath), importedPath)}';`;
}

test.each([
  ['common/example.ts', 'src/config/app.config'],
  ['server/src/example.ts', 'src/config/app.config'],
  ['server/src/example.ts', 'test/support/testData'],
  ['dev/example.ts', 'test/support/testData'],
  ['dev/example.ts', 'src/services/native/keychain'],
  ['index.js', 'dev/tsconfig.json'],
  [MODULE_FILE, 'server/package.json'],
  [MODULE_FILE, 'dev/tsconfig.json'],
  [MODULE_FILE, 'src/store/activePersona.store'],
  [MODULE_FILE, 'src/modules/personas/hooks'],
  [SCREEN_FILE, 'src/services/native/keychain'],
  [SCREEN_FILE, 'src/modules/personas/repository'],
])('%s may not import the file %s', async (filePath, importedPath) => {
  const code = createImport(filePath, importedPath);
  expect(await getViolatedRules(filePath, code)).toEqual([PATH_RULE]);
});

test.each([
  ['index.js', 'src/services/native/keychain'],
  ['server/src/example.ts', 'common/clock'],
  [SCREEN_FILE, 'src/modules/personas/hooks'],
  [SCREEN_FILE, 'src/modules/personas/types'],
])('%s may import the file %s', async (filePath, importedPath) => {
  const code = createImport(filePath, importedPath);
  expect(await getViolatedRules(filePath, code)).toEqual([]);
});

test.each([
  ['common/example.ts', "import 'axios';", PACKAGE_RULE],
  ['common/example.ts', "import 'node:crypto';", PACKAGE_RULE],
  [MODULE_FILE, "import 'react';", PACKAGE_RULE],
  [MODULE_FILE, "import 'react-native';", PACKAGE_RULE],
  [MODULE_FILE, "import 'fs';", PACKAGE_RULE],
  [SCREEN_FILE, "import 'react-native-keychain';", PACKAGE_RULE],
  [SCREEN_FILE, "import '@react-native-community/netinfo';", PACKAGE_RULE],
  ['common/example.ts', "Buffer.from('');", 'no-restricted-globals'],
  [MODULE_FILE, '[].toSorted();', 'no-restricted-properties'],
  [MODULE_FILE, 'export function run() {}', SYNTAX_RULE],
  ['server/src/example.ts', 'export function run() {}', SYNTAX_RULE],
  [SCREEN_FILE, "export const colour = '#6338E8';", SYNTAX_RULE],
  [SCREEN_FILE, "export const colour = 'rgba(0, 0, 0, 0.5)';", SYNTAX_RULE],
  [SCREEN_FILE, "export const isWeb = Platform.OS === 'web';", SYNTAX_RULE],
])('%s may not contain %s', async (filePath, code, expectedRule) => {
  expect(await getViolatedRules(filePath, code)).toEqual([expectedRule]);
});

test.each([
  ['src/modules/example/hooks.ts', "import 'react';"],
  ['src/services/native/example.ts', "import 'react-native-keychain';"],
  ['src/theme/example.ts', "export const colour = '#6338E8';"],
  [SCREEN_FILE, "import 'react-native-svg';"],
])('%s may contain %s', async (filePath, code) => {
  expect(await getViolatedRules(filePath, code)).toEqual([]);
});

test('a cycle of value imports is refused', async () => {
  // The rule trusts the import graph on disk, so the linted file must have no imports there.
  expect(
    await getViolatedRules(
      'common/errorStatuses/core.ts',
      "export { AppError } from '../errors';",
      new ESLint({ cwd }),
    ),
  ).toEqual([CYCLE_RULE]);
});
