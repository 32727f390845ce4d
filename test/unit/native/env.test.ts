import { readClientConfig, readSentryDsn } from '../../../src/config/env';

jest.mock('@env', () => ({}), { virtual: true });
jest.mock('@env/optional', () => ({}), { virtual: true });

function readServerUrl(value) {
  jest.requireMock('@env').SERVER_URL = value;
  return readClientConfig().serverUrl;
}

test('normalises the case, whitespace and trailing slash of SERVER_URL', () => {
  expect(readServerUrl(' HTTPS://Selvary.example:8443/ ')).toBe(
    'https://selvary.example:8443',
  );
});

test.each(['selvary.example', 'https://selvary.example/api'])(
  'refuses SERVER_URL=%s',
  value => {
    expect(() => readServerUrl(value)).toThrow('SERVER_URL must be an origin');
  },
);

test('reads an unset SENTRY_DSN as empty', () => {
  expect(readSentryDsn()).toBe('');
});
