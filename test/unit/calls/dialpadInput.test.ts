import {
  applyEdit,
  formatInput,
  parsePastedText,
} from '../../../src/screens/calls/DialpadScreen/formatInput';

test.each([
  ['911', 'US', '911'],
  ['2025550143', 'US', '(202) 555-0143'],
  ['0199001234', 'FR', '01 99 00 12 34'],
  ['+442079460123', 'US', '+44 20 7946 0123'],
  ['*67202555', 'US', '*67202555'],
])('%s typed in %s shows as %s', (input, country, expected) => {
  expect(formatInput(input, country)).toBe(expected);
});

test.each([
  ['\u2068+1 202-555-0143\u2069', '+12025550143'],
  ['+44 (0)20 7946 0123', '+442079460123'],
  ['tel:202.555.0143', '+12025550143'],
  ['202-555-0143 ext 12', '2025550143ext12'],
])('pasting %j enters %s', (text, expected) => {
  expect(parsePastedText(text, 'US')).toBe(expected);
});

test('a backspace in the formatted text deletes one digit', () => {
  expect(applyEdit('2025550143', '(202) 555-014', 'US')).toBe('202555014');
});

test('a pasted national number of another country gets no calling code', () => {
  expect(parsePastedText('06 12 34 56 78', 'GB')).toBe('0612345678');
});
