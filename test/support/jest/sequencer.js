const { existsSync } = require('node:fs');
const { default: Sequencer } = require('@jest/test-sequencer');

const isBrowserTest = test =>
  test.context.config.displayName.name === 'browser';

/** Jest starts large files first, and would take one that only imports suites for a quick one. */
const hasSuites = ({ path }) =>
  existsSync(path.replace(/\.test\.tsx?$/, '.suites'));

/** Playwright turns on promise hooks, which slow every later file of its worker on Node 20. */
module.exports = class BrowserLastSequencer extends Sequencer {
  sort(tests) {
    return super
      .sort(tests)
      .sort(
        (first, second) =>
          isBrowserTest(first) - isBrowserTest(second) ||
          hasSuites(second) - hasSuites(first),
      );
  }
};
