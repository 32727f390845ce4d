import fc from 'fast-check';
import {
  COUNTRIES,
  formatNumber,
  parseDialledNumber,
} from '../../../common/dialling';
import { parseSearchPrefix } from '../../../src/modules/numbers/searchPrefix';

describe('parseDialledNumber', () => {
  test.each([
    ['01 99 00 12 34', 'FR', '+33199001234'],
    ['\u2068+1 202-555-0143\u2069', 'GB', '+12025550143'],
    ['+44 (0)113 496 0001', 'US', '+441134960001'],
    ['0044 113 496 0001', 'US', '+441134960001'],
    ['tel:312.555.0188', 'CA', '+13125550188'],
    ['06 92 12 34 56', 'FR', '+262692123456'],
    ['0696 20 12 34', 'FR', '+596696201234'],
    ['06 39 98 12 34', 'FR', '+33639981234'],
  ])('reads %j in %s as %s', (input, country, e164) => {
    expect(parseDialledNumber(input, country)).toEqual({
      kind: 'number',
      e164,
    });
  });

  test.each([
    ['911', 'GB', 'emergency'],
    ['3 1 1', 'US', 'emergency'],
    ['18', 'FR', 'emergency'],
    ['+33 17', 'US', 'emergency'],
    ['8080', 'GB', 'short-code'],
    ['2025550143;2025550144', 'US', 'invalid'],
    ['2025550143@example.com', 'US', 'invalid'],
  ])('classifies %j in %s as %s', (input, country, kind) => {
    expect(parseDialledNumber(input, country)).toEqual({ kind });
  });

  test('ignores separators and direction marks between digits', () => {
    const separator = fc.constantFrom(
      '',
      ' ',
      '-',
      '.',
      '\u00a0',
      '\u200e',
      '\u2013',
    );
    fc.assert(
      fc.property(
        fc.array(separator, { minLength: 11, maxLength: 11 }),
        separators => {
          const input = [...'02079460123']
            .map((digit, index) => digit + separators[index])
            .join('');
          expect(parseDialledNumber(input, 'GB')).toEqual({
            kind: 'number',
            e164: '+442079460123',
          });
        },
      ),
      { seed: 1 },
    );
  });

  test.each(COUNTRIES)('reads a displayed number back in %s', country => {
    expect(parseDialledNumber(formatNumber('+33199001234'), country)).toEqual({
      kind: 'number',
      e164: '+33199001234',
    });
  });
});

test.each([
  ['020', 'GB', '20'],
  ['+44 (0)161', 'GB', '161'],
  ['(202)', 'US', '202'],
  ['1-416', 'CA', '416'],
  ['01 99', 'FR', '199'],
  ['0033 5', 'FR', '5'],
  ['', 'US', ''],
])('parseSearchPrefix reads %j in %s as %j', (input, country, expected) => {
  expect(parseSearchPrefix(input, country)).toBe(expected);
});
