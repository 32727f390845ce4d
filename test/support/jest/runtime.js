// Jest evaluates every module again for each test file, in a VM context whose
// global look-ups are slow. This runtime gives test files to Node's own loader,
// so a worker loads and optimises the server and the client only once.
const { readFileSync } = require('node:fs');
const { transformSync } = require('@swc/core');
const { expect } = require('expect');
const { ModuleMocker } = require('jest-mock');
const { default: JestRuntime } = require('jest-runtime');
const { addHook } = require('pirates');

const TEST_FUNCTION_NAMES = [
  'afterAll',
  'afterEach',
  'beforeAll',
  'beforeEach',
  'describe',
  'it',
  'test',
];

/** Module mocks and fake timers work only in Jest's VM context. */
const SANDBOX_API = /\bjest\.(mock|doMock|resetModules|useFakeTimers)\(/;

/** These need React Native's preset, which mocks modules. */
const SCREEN_TEST_PATH = /test[/\\]screens[/\\]/;

// Jest installs a formatter that has source maps only for its own modules.
const { prepareStackTrace } = Error;
process.setSourceMapsEnabled(true);

addHook(
  (source, filename) =>
    transformSync(source, {
      filename,
      jsc: { target: 'es2022' },
      module: { type: 'commonjs' },
      sourceMaps: 'inline',
      inlineSourcesContent: false,
    }).code,
  { exts: ['.ts', '.tsx'] },
);

const canRunOutsideSandbox = path =>
  path.endsWith('.test.ts') &&
  !SCREEN_TEST_PATH.test(path) &&
  !SANDBOX_API.test(readFileSync(path, 'utf8'));

module.exports = class NodeLoaderRuntime extends JestRuntime {
  #mocker = new ModuleMocker(global);
  #sandboxGlobal;

  constructor(config, environment, ...otherArguments) {
    super(config, environment, ...otherArguments);
    this.#sandboxGlobal = environment.global;
  }

  /** Jest loads a test file by passing its path as `from`, with no `moduleName`. */
  requireModule(from, moduleName, ...otherArguments) {
    // Tests reach the backend over sockets, so they can share it even from the VM context.
    if (moduleName?.endsWith('/support/testBackend')) {
      return require('../testBackend');
    }
    if (moduleName || !canRunOutsideSandbox(from)) {
      return super.requireModule(from, moduleName, ...otherArguments);
    }
    for (const name of TEST_FUNCTION_NAMES) {
      global[name] = this.#sandboxGlobal[name];
    }
    Object.assign(global, { expect, jest: this.#mocker });
    Error.prepareStackTrace = prepareStackTrace;
    return require(from);
  }

  teardown() {
    // A spy on a shared module would otherwise reach the worker's next file.
    this.#mocker.restoreAllMocks();
    super.teardown();
  }
};
