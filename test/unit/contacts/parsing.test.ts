import fc from 'fast-check';
import { AppError } from '../../../common/errors';
import {
  parseContactInput,
  parseParties,
} from '../../../src/modules/contacts/parsing';
import { searchContacts } from '../../../src/modules/contacts/search';

const OWN_NUMBER = { e164: '+447700900001', country: 'GB' };

describe('parseParties', () => {
  test.each([
    ['07700 900123', 'number', '+447700900123'],
    ['tel:+1-202-555-0143', 'number', '+12025550143'],
    ['61 998', 'senderName', '61998'],
    [' MyBank ', 'senderName', 'MyBank'],
    ['Shop <News@Shop.Example>', 'mailAddress', 'news@shop.example'],
    ['@Ads.test', 'mailDomain', 'ads.test'],
    ['offers.shop.example', 'mailDomain', 'offers.shop.example'],
  ])('reads %j as a %s', (input, kind, value) => {
    expect(parseParties(input, OWN_NUMBER)).toEqual([{ kind, value }]);
  });

  test('reads a short dotted name as a domain and a sender name', () => {
    expect(
      parseParties('ads.test', OWN_NUMBER).map(({ kind }) => kind),
    ).toEqual(['mailDomain', 'senderName']);
  });

  test.each([
    ['', 'INVALID_PARTY'],
    ['a@shop.example, b@shop.example', 'CONTACT_EMAIL_INVALID'],
    ['07700 900001', 'OWN_NUMBER'],
    ['+44 77', 'INVALID_NUMBER'],
  ])('rejects %j with %s', (input, code) => {
    expect(() => parseParties(input, OWN_NUMBER)).toThrow(code);
  });

  test('requires a country code when the persona has no number', () => {
    expect(() => parseParties('202 555 0143', null)).toThrow(
      'COUNTRY_CODE_REQUIRED',
    );
  });

  test('parses its own output to the same party, so every block can be removed', () => {
    const parseOrReject = input => {
      try {
        return parseParties(input, OWN_NUMBER);
      } catch (error) {
        expect(error).toBeInstanceOf(AppError);
        return [];
      }
    };
    const inputs = fc.oneof(
      fc.string(),
      fc.emailAddress(),
      fc.domain(),
      fc.stringMatching(/^\+?[\d ]{1,14}$/),
    );
    fc.assert(
      fc.property(inputs, input => {
        for (const party of parseOrReject(input)) {
          expect(parseParties(party.value, null)).toContainEqual(party);
        }
      }),
      { seed: 1, numRuns: 1000 },
    );
  });
});

test('a contact needs a number or an email address', () => {
  expect(() =>
    parseContactInput({ name: 'Landlord', number: ' ', email: '' }, OWN_NUMBER),
  ).toThrow('CONTACT_INCOMPLETE');
});

test.each(['CAFE', 'owner caf', '07700 900', '+44 7700', 'till@'])(
  'searchContacts matches %j',
  query => {
    const expected = {
      name: 'Café owner',
      e164: '+447700900123',
      email: 'till@shop.example',
    };
    const other = { name: 'Landlord', e164: '+12025550143', email: null };
    expect(searchContacts([other, expected], query)).toEqual([expected]);
  },
);
