const { default: Sequencer } = require('@jest/test-sequencer');

const isBrowserTest = test =>
  test.context.config.displayName.name === 'browser';

/** Playwright turns on promise hooks, which slow every later file of its worker on Node 20. */
module.exports = class BrowserLastSequencer extends Sequencer {
  sort(tests) {
    const sortedTests = super.sort(tests);
    return [
      ...sortedTests.filter(test => !isBrowserTest(test)),
      ...sortedTests.filter(isBrowserTest),
    ];
  }
};
