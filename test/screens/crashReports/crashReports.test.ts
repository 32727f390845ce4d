import { once } from 'node:events';
import { createServer } from 'node:http';
import { text as readText } from 'node:stream/consumers';
import * as Sentry from '@sentry/react-native';
import { AppError } from '../../../common/errors';
import {
  reportError,
  startCrashReports,
} from '../../../src/services/native/crashReports';

const MARKER = 'PLANTED';
const server = createServer();

/** Resolves with the next request that the real SDK makes. */
async function receiveEnvelope(sendReport, statusCode = 200) {
  const nextRequest = once(server, 'request');
  sendReport();
  const [request, response] = await nextRequest;
  const body = await readText(request);
  response.writeHead(statusCode).end();
  await Sentry.flush();
  return {
    raw: [request.url, ...request.rawHeaders, body].join('\n'),
    lines: body.split('\n').map(line => JSON.parse(line)),
  };
}

test('an empty DSN starts no client', () => {
  startCrashReports('');
  expect(Sentry.getClient()).toBeUndefined();
});

describe('with a DSN', () => {
  beforeAll(async () => {
    jest.spyOn(console, 'error').mockImplementation();
    ErrorUtils.setGlobalHandler(jest.fn());
    await once(server.listen(0, '127.0.0.1'), 'listening');
    startCrashReports(`http://key@127.0.0.1:${server.address().port}/1`);
    Sentry.setUser({ id: MARKER });
    Sentry.setTag('persona', MARKER);
    Sentry.setExtra('body', MARKER);
    Sentry.setContext('contact', { name: MARKER });
    Sentry.addBreadcrumb({ message: MARKER });
    Sentry.getCurrentScope().setTransactionName(MARKER);
    Sentry.getCurrentScope().addAttachment({ filename: MARKER, data: MARKER });
  });

  afterAll(async () => {
    await Sentry.close();
    server.closeAllConnections();
    server.close();
  });

  test('the native SDK is off', () => {
    expect(Sentry.getClient().getOptions().enableNative).toBe(false);
  });

  test('an envelope holds one event with only the allowed fields', async () => {
    const { lines } = await receiveEnvelope(() =>
      reportError(new AppError('NOT_FOUND', MARKER)),
    );
    const [, itemHeader, event] = lines;
    expect(lines).toHaveLength(3);
    expect(itemHeader).toEqual({ type: 'event' });
    expect(Object.keys(event).sort()).toEqual([
      'dist',
      'environment',
      'event_id',
      'exception',
      'level',
      'platform',
      'release',
      'sdk',
      'timestamp',
    ]);
    const [exception] = event.exception.values;
    expect(exception).toMatchObject({ type: 'AppError', value: 'NOT_FOUND' });
    expect(exception.stacktrace.frames).toContainEqual({
      filename: 'app:///crashReports.test.ts',
      function: expect.stringContaining('receiveEnvelope'),
      lineno: expect.any(Number),
      colno: expect.any(Number),
    });
  });

  test.each([
    ['the message', new Error(MARKER)],
    [
      'a message line shaped like a frame',
      new Error(`Meet me\n    at ${MARKER} (${MARKER}.js:1:1)`),
    ],
    [
      'a replaced message',
      Object.assign(new Error(`x\n    at ${MARKER} (a.js:1:1)`), {
        message: 'y',
      }),
    ],
    ['the name', Object.assign(new Error('x'), { name: MARKER })],
    ['the cause', new TypeError('x', { cause: new Error(MARKER) })],
    ['a thrown string', `text ${MARKER}`],
    ['a thrown object', { [MARKER]: MARKER }],
  ])('text in %s or the scope is not sent', async (_name, thrownValue) => {
    const { raw } = await receiveEnvelope(() => reportError(thrownValue));
    expect(raw).not.toContain(MARKER);
  });

  test('an uncaught error is sent as fatal, without its text', async () => {
    const { lines, raw } = await receiveEnvelope(() =>
      ErrorUtils.getGlobalHandler()(new RangeError(MARKER), true),
    );
    expect(lines[2].level).toBe('fatal');
    expect(raw).not.toContain(MARKER);
  });

  test('a refused event is not sent again', async () => {
    await receiveEnvelope(() => reportError(new EvalError()), 503);
    const { lines } = await receiveEnvelope(() => reportError(new URIError()));
    expect(lines[2].exception.values[0].type).toBe('URIError');
  });
});
