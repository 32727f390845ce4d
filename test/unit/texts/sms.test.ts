import fc from 'fast-check';
import { parseCarrierAddress } from '../../../common/dialling';
import { decideVerdict } from '../../../common/screening';
import { joinSms, splitSms } from '../../../common/smsEncoding';
import { listTextSenderParties } from '../../../common/texting';
import {
  buildSegmentFields,
  parseIncomingSms,
} from '../../../server/src/services/smpp/messages';
import { parseReceipt } from '../../../server/src/services/smpp/receipts';

fc.configureGlobal({ seed: 4, numRuns: 200 });

const textArbitrary = fc.oneof(
  fc.string({
    unit: fc.constantFrom(...'a @_$é\n€{]\\'),
    maxLength: 700,
    size: 'max',
  }),
  fc.string({ unit: fc.constantFrom(...'aç😀'), maxLength: 300, size: 'max' }),
  fc.string({ unit: 'binary', maxLength: 200, size: 'max' }),
);

const decodeFields = fields => joinSms([parseIncomingSms(fields).segment]);

describe('splitting', () => {
  test('keeps an emoji whole after 66 letters', () => {
    const segments = splitSms(`${'a'.repeat(66)}😀bcdef`);

    expect(segments.map(({ bytes }) => bytes.length / 2)).toEqual([66, 7]);
  });

  test('writes 20€ as GSM bytes', () => {
    expect(splitSms('20€')).toEqual([
      { encoding: 'GSM-7', bytes: Uint8Array.of(0x32, 0x30, 0x1b, 0x65) },
    ]);
  });

  test('writes ça va as UCS-2', () => {
    expect(splitSms('ça va')[0].encoding).toBe('UCS-2');
  });

  test('gives segments that each decode alone', () => {
    fc.assert(
      fc.property(textArbitrary, text => {
        expect(buildSegmentFields(text, 7).map(decodeFields).join('')).toBe(
          text,
        );
      }),
    );
  });

  test('never exceeds 140 octets on the air', () => {
    fc.assert(
      fc.property(textArbitrary, text => {
        const segments = splitSms(text);
        const headerBits = segments.length > 1 ? 48 : 0;
        for (const { encoding, bytes } of segments) {
          expect(
            headerBits + bytes.length * (encoding === 'GSM-7' ? 7 : 8),
          ).toBeLessThanOrEqual(140 * 8);
        }
      }),
    );
  });
});

describe('joining', () => {
  test('restores a text that was cut at any byte', () => {
    fc.assert(
      fc.property(textArbitrary, fc.nat(134), (text, offset) => {
        const pieces = splitSms(text).flatMap(({ encoding, bytes }) => [
          { encoding, bytes: bytes.slice(0, offset) },
          { encoding, bytes: bytes.slice(offset) },
        ]);

        expect(joinSms(pieces)).toBe(text);
      }),
    );
  });

  test('marks a run of missing segments once', () => {
    expect(
      joinSms([...splitSms('one '), null, null, ...splitSms(' four')]),
    ).toBe('one […] four');
  });
});

describe('deliver_sm', () => {
  test.each([
    [0x00, '63616605', 'café'],
    [0x01, '405f24', '@_$'],
    [0x03, '636166e9', 'café'],
    [0x18, '00e7', 'ç'],
    [0xf0, '0002', '@$'],
  ])('reads data_coding %i, bytes %s as %s', (dataCoding, hex, expected) => {
    expect(
      decodeFields({
        data_coding: dataCoding,
        short_message: Buffer.from(hex, 'hex'),
      }),
    ).toBe(expected);
  });

  test.each([
    [
      'an 8-bit header',
      { esm_class: 0x40, short_message: Buffer.from('05000309030241', 'hex') },
    ],
    [
      'a 16-bit header',
      {
        esm_class: 0x40,
        short_message: Buffer.from('0608040009030241', 'hex'),
      },
    ],
    [
      'a second header element',
      {
        esm_class: 0x40,
        message_payload: Buffer.from('080a0100000309030241', 'hex'),
      },
    ],
    [
      'sar parameters',
      {
        sar_msg_ref_num: 9,
        sar_total_segments: 3,
        sar_segment_seqnum: 2,
        short_message: Buffer.from('A'),
      },
    ],
  ])('finds the concatenation in %s', (_name, fields) => {
    expect(parseIncomingSms(fields).concatenation).toEqual({
      reference: 9,
      count: 3,
      position: 2,
    });
    expect(decodeFields(fields)).toBe('A');
  });

  test.each([
    ['binary data', { data_coding: 4 }],
    ['a silent ping', { protocol_id: 0x40 }],
  ])('drops %s', (_name, fields) => {
    expect(
      parseIncomingSms({ ...fields, short_message: Buffer.from('A') }),
    ).toBeNull();
  });

  test('reads arbitrary fields without throwing or leaving the segment range', () => {
    const bytesArbitrary = fc
      .array(fc.oneof(fc.nat(8), fc.nat(255)))
      .map(bytes => Buffer.from(bytes));
    const fieldsArbitrary = fc.record(
      {
        esm_class: fc.nat(255),
        data_coding: fc.nat(255),
        source_addr_ton: fc.nat(255),
        short_message: bytesArbitrary,
        message_payload: bytesArbitrary,
        sar_total_segments: fc.nat(4),
        sar_segment_seqnum: fc.nat(4),
      },
      { requiredKeys: [] },
    );
    fc.assert(
      fc.property(fieldsArbitrary, fields => {
        const sms = parseIncomingSms(fields);
        const { position, count } = sms?.concatenation ?? {
          position: 1,
          count: 1,
        };

        expect(position >= 1 && position <= count).toBe(true);
        expect(joinSms([sms?.segment ?? null]).isWellFormed()).toBe(true);
        expect(parseReceipt(fields, true)).toBeNull();
      }),
      { numRuns: 2000 },
    );
  });
});

describe('receipts', () => {
  const parseBody = (body, hasDecimalIds = false) =>
    parseReceipt({ short_message: Buffer.from(body) }, hasDecimalIds);

  test.each([
    [
      'id:00AB sub:001 stat:DELIVRD err:000',
      { carrierId: 'ab', outcome: 'delivered' },
    ],
    ['id:7 stat:EXPIRED', { carrierId: '7', outcome: 'TEXT_EXPIRED' }],
    ['id:7 stat:ENROUTE', null],
    ['id:7 text:stat:UNDELIV', null],
  ])('reads %s', (body, expected) => {
    expect(parseBody(body)).toEqual(expected);
  });

  test('converts a decimal id where the carrier needs it', () => {
    expect(parseBody('id:0255 stat:DELIVRD', true).carrierId).toBe('ff');
  });

  test('reads the optional parameters without a body', () => {
    expect(
      parseReceipt({ receipted_message_id: 'x1', message_state: 5 }, false),
    ).toEqual({
      carrierId: 'x1',
      outcome: 'TEXT_UNDELIVERABLE',
    });
  });
});

test.each([
  ['12025550143', 'international', 'GB', '+12025550143'],
  ['12025550143', 'unknown', 'GB', '+12025550143'],
  ['+12025550143', 'national', 'FR', '+12025550143'],
  ['2025550143', 'national', 'US', '+12025550143'],
  ['2025550143', 'unknown', 'CA', '+12025550143'],
  ['00442079460018', 'unknown', 'US', '+442079460018'],
  ['00442079460018', 'international', 'FR', '+442079460018'],
  ['011442079460018', 'unknown', 'US', '+442079460018'],
  ['442079460018', 'unknown', 'US', '+442079460018'],
  ['07700900123', 'unknown', 'GB', '+447700900123'],
  ['7700900123', 'national', 'GB', '+447700900123'],
  ['447700900123', 'unknown', 'GB', '+447700900123'],
  ['0199001234', 'international', 'FR', '+33199001234'],
  ['33639981234', 'unknown', 'GB', '+33639981234'],
  ['8080', 'international', 'GB', '8080'],
  ['+262966', 'unknown', 'US', '262966'],
  ['MyBank', 'unknown', 'GB', 'MyBank'],
  ['O2 UK', 'international', 'GB', 'O2 UK'],
])(
  'reads the carrier address %s (%s, in %s) as %s',
  (address, type, country, expected) => {
    expect(parseCarrierAddress(address, type, country)).toBe(expected);
  },
);

test.each([
  ['MyBank', 'allow'],
  ['8080', 'allow'],
  ['+13035550142', 'held'],
  ['stranger@mail.test', 'held'],
  ['', 'held'],
])(
  'under contacts-only, the sender %j gets the verdict %s',
  (sender, expected) => {
    expect(
      decideVerdict({
        contactsOnly: true,
        parties: listTextSenderParties(sender),
      }),
    ).toBe(expected);
  },
);
