const { availableParallelism } = require('node:os');

const TEST_TIMEOUT_MS = 120_000;

/** A test server holds up to five of PostgreSQL's default 100 connections, and some files run several. */
const MAX_WORKER_COUNT = 4;

/** Packages that ship only ES modules, which Jest must compile to CommonJS. */
const ESM_PACKAGES = [
  '@evolu/sqlite-wasm',
  '@exodus/bytes',
  '@noble',
  '@csstools',
  '@ungap/structured-clone',
  'ccount',
  'character-entities[^/]*',
  '(comma|space)-separated-tokens',
  'devlop',
  'entities',
  'hast[^/]*',
  'html-void-elements',
  'jose',
  'parse5',
  'property-information',
  'stringify-entities',
  'turn-server',
  'unist-util-[^/]*',
  'vfile[^/]*',
  'web-namespaces',
  'zwitch',
];

/** Packages that ship JSX, Flow or ES modules for Metro to compile. */
const REACT_NATIVE_PACKAGES = [
  '@react-native[^/]*',
  '@react-navigation',
  '@sentry',
  '@shopify/flash-list',
  'lucide-react-native',
  'react-native[^/]*',
  'standard-navigation',
];

const RUNTIME = '<rootDir>/test/support/jest/runtime.js';

const BUILD_DIRECTORIES = [
  '<rootDir>/build/',
  '<rootDir>/server/(build|dist)/',
];

const ignorePackagesExcept = packages => [
  `/node_modules/(?!(${packages.join('|')})/)`,
];

const createNodeProject = name => ({
  displayName: name,
  modulePathIgnorePatterns: BUILD_DIRECTORIES,
  runtime: RUNTIME,
  testEnvironment: 'node',
  testMatch: [`<rootDir>/test/${name}/**/*.test.ts`],
  transform: {
    '\\.(m?[jt]s|tsx)$': ['@swc/jest', { jsc: { target: 'es2022' } }],
  },
  transformIgnorePatterns: ignorePackagesExcept(ESM_PACKAGES),
});

const serverHooks = {
  globalSetup: '<rootDir>/test/support/jest/prepareServerTests.ts',
  globalTeardown: '<rootDir>/test/support/jest/cleanUpServerTests.ts',
};

const screensProject = {
  displayName: 'screens',
  modulePathIgnorePatterns: BUILD_DIRECTORIES,
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  runtime: RUNTIME,
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '@shopify/flash-list/jestSetup',
    '<rootDir>/test/support/screens/limitReactDebugging.js',
  ],
  testMatch: ['<rootDir>/test/screens/**/*.test.{ts,tsx}'],
  transform: {
    '\\.(m?js|tsx?)$': '<rootDir>/test/support/screens/transformer.js',
  },
  transformIgnorePatterns: ignorePackagesExcept([
    ...ESM_PACKAGES,
    ...REACT_NATIVE_PACKAGES,
  ]),
};

module.exports = {
  // One more than the cores, because files also wait for timers and the disk.
  maxWorkers: Math.min(availableParallelism() + 1, MAX_WORKER_COUNT),
  projects: [
    createNodeProject('unit'),
    { ...createNodeProject('integration'), ...serverHooks },
    {
      ...createNodeProject('browser'),
      ...serverHooks,
      globalSetup: '<rootDir>/test/support/jest/prepareBrowserTests.ts',
    },
    createNodeProject('interop'),
    screensProject,
  ],
  testSequencer: '<rootDir>/test/support/jest/sequencer.js',
  testTimeout: TEST_TIMEOUT_MS,
};
