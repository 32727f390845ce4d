import { logError } from '../../../src/services/native/errorLog';

function captureLog(error) {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  logError(error);
  const output = consoleError.mock.calls.join('\n');
  consoleError.mockRestore();
  return output;
}

test('logs the error name and its stack frames', () => {
  expect(captureLog(new RangeError('text'))).toMatch(
    /^RangeError\n +at .*errorLog\.test/,
  );
});

test.each([
  new Error('No line for +12025550143'),
  new Error('Call me\n  at +12025550143'),
  '+12025550143',
])('omits the text of %p', error => {
  expect(captureLog(error)).not.toContain('2025550143');
});
