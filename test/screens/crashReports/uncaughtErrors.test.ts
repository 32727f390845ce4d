import { redactUncaughtErrors } from '../../../src/services/native/errorLog';

const defaultHandler = jest.fn();

beforeAll(() => {
  ErrorUtils.setGlobalHandler(defaultHandler);
  redactUncaughtErrors();
  ErrorUtils.reportFatalError(new RangeError('No line for +12025550143'));
});

test('the default handler gets the class, frames and fatality of an uncaught error', () => {
  expect(defaultHandler).toHaveBeenCalledWith(
    expect.objectContaining({
      message: 'RangeError',
      stack: expect.stringContaining('uncaughtErrors.test'),
    }),
    true,
  );
});

test('the default handler does not get the message', () => {
  const [{ message, stack }] = defaultHandler.mock.lastCall;

  expect(message + stack).not.toContain('2025550143');
});
