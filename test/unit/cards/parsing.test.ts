import fc from 'fast-check';
import { parseCardDetails } from '../../../src/modules/cards/parsing';

const VALID_CARD = { label: 'Shopping', last4: '0042', tokenRef: 'tok_1Nv9' };
/** Processors' published test numbers. */
const CARD_NUMBERS = [
  '4222222222222',
  '30569309025904',
  '378282246310005',
  '4242424242424242',
  '6205500000000000004',
];

test('trims the fields and drops any other', () => {
  expect(
    parseCardDetails({
      label: ' Shopping ',
      last4: '\u20680042\u2069',
      tokenRef: 'tok_1Nv9\n',
      cvc: '123',
    }),
  ).toEqual(VALID_CARD);
});

test.each(['•••• 0042', '**** **** **** 0042', 'XXXX-0042'])(
  'reads the last 4 digits of %s',
  last4 => {
    expect(parseCardDetails({ ...VALID_CARD, last4 })).toEqual(VALID_CARD);
  },
);

test('refuses a card number in any field, grouping and surrounding text', () => {
  fc.assert(
    fc.property(
      fc.record({
        field: fc.constantFrom(...Object.keys(VALID_CARD)),
        number: fc.constantFrom(...CARD_NUMBERS),
        groupLength: fc.integer({ min: 1, max: 6 }),
        separator: fc.constantFrom(
          '',
          ' ',
          '-',
          '.',
          ' - ',
          '\u00a0',
          '\u200b',
        ),
        prefix: fc.constantFrom('', 'Visa ', 'tok_', 'Card 2: '),
        suffix: fc.constantFrom('', ' 12/29 123', ' (new)'),
      }),
      ({ field, number, groupLength, separator, prefix, suffix }) => {
        const groups = number.match(new RegExp(`.{1,${groupLength}}`, 'g'));
        const value = prefix + groups.join(separator) + suffix;
        expect(() =>
          parseCardDetails({ ...VALID_CARD, [field]: value }),
        ).toThrow('CARD_NUMBER_REFUSED');
      },
    ),
    { seed: 1, numRuns: 500 },
  );
});

test.each([
  [{ tokenRef: '4242 4242 4242 4243' }, 'CARD_NUMBER_REFUSED'],
  [{ tokenRef: '42424242424242421229' }, 'CARD_NUMBER_REFUSED'],
  [{ label: '４２'.repeat(8) }, 'CARD_NUMBER_REFUSED'],
  [{ label: ' ' }, 'CARD_LABEL_INVALID'],
  [{ last4: '424' }, 'CARD_LAST4_INVALID'],
  [{ tokenRef: 'x'.repeat(201) }, 'CARD_TOKEN_INVALID'],
])('rejects %j with %s', (fields, code) => {
  expect(() => parseCardDetails({ ...VALID_CARD, ...fields })).toThrow(code);
});

test.each([
  'ic_1MvSieLkdIwHu7ixn6uuO0Xu',
  '42424242-4242-4242-8abc-1f2e3d4c5b6a',
  '123456789',
])('accepts the token %s', tokenRef => {
  expect(parseCardDetails({ ...VALID_CARD, tokenRef }).tokenRef).toBe(tokenRef);
});
