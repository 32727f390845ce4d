import { parseServerAddress } from '../../../src/modules/account/serverChoice';

test.each([
  ['selvary.example', 'https://selvary.example'],
  [' HTTPS://Selvary.Example:8443/ ', 'https://selvary.example:8443'],
  ['http://localhost:5173', 'http://localhost:5173'],
  ['http://127.0.0.1:5173', 'http://127.0.0.1:5173'],
  ['http://[::1]:5173', 'http://[::1]:5173'],
])('%j is read as %s', (address, expectedUrl) => {
  expect(parseServerAddress(address)).toBe(expectedUrl);
});

test.each([
  ['http://selvary.example', 'INSECURE_SERVER_ADDRESS'],
  ['http://127.0.0.1.selvary.example', 'INSECURE_SERVER_ADDRESS'],
  ['http://localhost@selvary.example', 'INVALID_SERVER_ADDRESS'],
  ['https://selvary.example/path', 'INVALID_SERVER_ADDRESS'],
  ['selvary.example:70000', 'INVALID_SERVER_ADDRESS'],
  ['ftp://selvary.example', 'INVALID_SERVER_ADDRESS'],
  ['', 'INVALID_SERVER_ADDRESS'],
])('%j is refused with %s', (address, code) => {
  expect(() => parseServerAddress(address)).toThrow(code);
});
