// Which directory may import which directory or package.
const { builtinModules } = require('node:module');
const path = require('node:path');

const PROJECT_ROOT = path.join(__dirname, '../..');

const MODULE_HOOK_FILES = ['src/modules/*/hooks.ts', 'src/modules/*/hooks/**'];
const UI_SERVICE_FILES = ['src/services/{i18n,toast}/**'];
const UI_FILES = [
  'App.tsx',
  'src/app/*.tsx',
  'src/{assets,components,hooks,navigation,screens,store,theme,utils}/**',
  ...MODULE_HOOK_FILES,
  ...UI_SERVICE_FILES,
];
const NATIVE_FILES = ['src/services/native/**'];

// Package groups use .gitignore syntax. The leading slash keeps a pattern from
// matching a directory in a relative import.
const NODE_PACKAGES = {
  group: ['/node:*', ...builtinModules.map(name => `/${name}`)],
  message: 'Node modules do not exist on a phone.',
};

const NATIVE_PACKAGES = {
  group: [
    '/react-native-*',
    '/@react-native-*',
    '/@*/react-native*',
    '/@op-engineering',
    // These run in a browser too.
    '!/react-native-gesture-handler',
    '!/react-native-reanimated',
    '!/react-native-safe-area-context',
    '!/react-native-screens',
    '!/react-native-svg',
    '!/react-native-toast-message',
    '!/react-native-uuid',
    '!/react-native-worklets',
  ],
  message: 'Wrap native libraries in src/services/native.',
};

const UI_PACKAGES = {
  group: [
    '/*react*',
    '/@*/react*',
    '/@hookform',
    '/@shopify',
    '/zustand',
    // Plain JavaScript despite its name.
    '!/react-native-uuid',
  ],
  allowTypeImports: true,
  message: 'The client is headless: it must load without React.',
};

const NON_SHARED_PACKAGES = {
  group: [
    '/[a-z]*',
    '/@*/*',
    '!/@exodus/bytes',
    '!/@noble/hashes',
    '!/libphonenumber-js',
    '!/zod',
  ],
  message:
    'common may import only pure libraries that the app and the server both depend on.',
};

const restrictPackages = (...patterns) => ({
  '@typescript-eslint/no-restricted-imports': ['error', { patterns }],
});

const restrictPaths = (...zones) => ({
  'import/no-restricted-paths': [
    'error',
    {
      basePath: PROJECT_ROOT,
      zones: zones.map(zone => ({ target: '.', ...zone })),
    },
  ],
});

const TOOLING_ZONE = {
  from: ['bench', 'dev', 'scripts', 'test'],
  message: 'Product code must work with development tooling deleted.',
};
const SERVER_ZONE = {
  from: 'server',
  message: 'Share code with the server through common.',
};
const APP_ZONE = {
  from: ['App.tsx', 'src'],
  message: 'Share code with the app through common.',
};
const NATIVE_ZONE = {
  from: ['src/services/native', 'src/config/env.ts'],
  message: 'Only a phone entry point imports native adapters and env.ts.',
};
const UI_ZONE = {
  from: UI_FILES.filter(pattern => pattern.startsWith('src/')),
  message: 'The client is headless: it must not import UI code.',
};
const MODULE_INTERNALS_ZONE = {
  from: ['src/modules/*/!(hooks.ts|types.ts)', 'src/modules/*/!(hooks)/**/*'],
  message: 'Reach a module through its hooks.ts, hooks/ or types.ts.',
};
const SOURCE_ZONES = [TOOLING_ZONE, SERVER_ZONE, NATIVE_ZONE];

// A later override replaces an earlier one's options for the same rule.
module.exports = {
  plugins: ['import'],
  settings: {
    'import/extensions': ['.js', '.ts', '.tsx', '.mts'],
    'import/ignore': ['node_modules'],
    'import/resolver': { node: { extensions: ['.js', '.ts', '.tsx', '.mts'] } },
  },
  rules: { 'import/no-cycle': ['error', { ignoreExternal: true }] },
  overrides: [
    {
      files: ['./index.js', ...NATIVE_FILES],
      rules: restrictPaths(TOOLING_ZONE, SERVER_ZONE),
    },
    { files: NATIVE_FILES, rules: restrictPackages(NODE_PACKAGES) },
    {
      files: ['src/**'],
      excludedFiles: [...UI_FILES, ...NATIVE_FILES],
      rules: {
        ...restrictPackages(NODE_PACKAGES, NATIVE_PACKAGES, UI_PACKAGES),
        ...restrictPaths(...SOURCE_ZONES, UI_ZONE),
      },
    },
    {
      files: UI_FILES,
      rules: {
        ...restrictPackages(NODE_PACKAGES, NATIVE_PACKAGES),
        ...restrictPaths(...SOURCE_ZONES),
      },
    },
    {
      files: ['src/{components,navigation,screens}/**'],
      rules: restrictPaths(...SOURCE_ZONES, MODULE_INTERNALS_ZONE),
    },
    {
      files: ['common/**'],
      rules: {
        ...restrictPackages(NON_SHARED_PACKAGES),
        ...restrictPaths(TOOLING_ZONE, SERVER_ZONE, APP_ZONE),
      },
    },
    { files: ['server/**'], rules: restrictPaths(TOOLING_ZONE, APP_ZONE) },
    { files: ['bench/**', 'scripts/**'], rules: restrictPaths(NATIVE_ZONE) },
    {
      files: ['dev/**'],
      excludedFiles: ['dev/mobile/index.js'],
      rules: restrictPaths(NATIVE_ZONE, {
        from: 'test',
        message: 'Tests import the dev rig, never the reverse.',
      }),
    },
  ],
};
