import fc from 'fast-check';
import { readNumbers } from '../../../server/src/cli/csv/readNumbers';
import { readRates } from '../../../server/src/cli/csv/readRates';

const parseRates = (text, options = {}) =>
  readRates(Buffer.from(text), { currency: 'USD', ...options });

describe('numbers', () => {
  test.each([
    [
      'a title and empty rows',
      'Phone numbers\n\nNumber,Voice,SMS\n,,\n+442079460001,yes,yes\n',
    ],
    [
      'a byte order mark and semicolons',
      '\uFEFFNuméro;Pays;Voix;SMS\r\n020 7946 0001;Royaume-Uni;VRAI;oui\r\n',
    ],
    ['a lost plus sign', 'DID\tFeatures\n442079460001\tVoice/SMS'],
    [
      'a lost leading zero',
      'phone_number,country,voice,sms\n2079460001.0,UK,1,1',
    ],
    ['a text formula', 'E.164,Voice,SMS\n="+442079460001",x,x'],
    [
      'mixed line endings',
      'number,voice,sms\r\n+442079460001,y,y\n+442079460001,y,y\r\nTotal,2,2',
    ],
  ])('reads a file with %s', (_, text) => {
    expect(readNumbers(Buffer.from(text))).toEqual([
      {
        e164: '+442079460001',
        country: 'GB',
        hasVoice: true,
        hasSms: true,
        hasMms: false,
        providerRef: null,
      },
    ]);
  });

  test.each([
    ['4.42079E+11,GB,y', 'rounded by a spreadsheet'],
    ['2025550100,,y', '--country'],
    ['+14165550100,US,y', 'belongs to CA'],
    ['+19005550100,US,y', 'premium-rate'],
    ['+12025550100,US,maybe', 'expected yes or no'],
  ])('rejects the row %s', (row, reason) => {
    expect(() =>
      readNumbers(Buffer.from(`number,country,sms\n${row}`)),
    ).toThrow(reason);
  });
});

describe('rates', () => {
  test('reads any price exactly in each notation', () => {
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 2000 }), cents => {
        const major = (cents / 100).toFixed(2);
        const text = `Country;SMS (cents);Per minute (USD)\nFrance;${cents};${major.replace('.', ',')}\nde;$${major};${cents}¢\nUK;${cents}.0;${Number(major).toExponential()}`;

        expect(parseRates(text)).toEqual(
          ['FR', 'DE', 'GB'].map(country => ({
            country,
            textCents: cents,
            minuteCents: cents,
          })),
        );
      }),
      { seed: 1 },
    );
  });

  test('rounds a fraction of a cent up on request', () => {
    expect(
      parseRates('country,sms,voice\nUS,0.0079,', { roundUp: true }),
    ).toEqual([{ country: 'US', textCents: 1, minuteCents: null }]);
  });

  test.each([
    ['US,5,0.05', '--unit'],
    ['US,0.0079,0.05', '--round-up'],
    ['US,€0.05,0.05', 'CREDIT_CURRENCY is USD'],
    ['US,-0.05,0.05', 'not a price'],
    ['US,0,05,0,05', 'more cells than headings'],
    ['Atlantis,0.05,0.05', 'not a country'],
    ['US,0.05,0.05\nUSA,0.06,0.05', 'Row 3: US has different values in row 2'],
  ])('rejects the row %j', (row, reason) => {
    expect(() => parseRates(`country,sms,voice\n${row}`)).toThrow(reason);
  });
});
