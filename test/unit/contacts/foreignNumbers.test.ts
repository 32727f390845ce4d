import { findForeignNumber } from '../../../src/utils/phoneNumbers';

test.each([
  ['06 12 34 56 78', 'GB', '+33612345678'],
  ['020 7946 0123', 'FR', '+442079460123'],
  ['(415) 555-0123', 'FR', '+14155550123'],
])('%s typed in %s suggests %s', (input, country, expected) => {
  expect(findForeignNumber(input, country)).toBe(expected);
});

test.each([
  ['is valid there', '020 7946 0123', 'GB'],
  ['shares its calling code', '(416) 555-0123', 'US'],
  ['has a calling code', '+44 612345678', 'GB'],
  ['is incomplete', '305 555 012', 'US'],
  ['is a name', 'Maman', 'FR'],
])('nothing is suggested for input that %s', (_reason, input, country) => {
  expect(findForeignNumber(input, country)).toBeNull();
});
