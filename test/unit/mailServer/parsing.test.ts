import fc from 'fast-check';
import {
  mailAddressSchema,
  mailBodySchema,
  mailPartySchema,
} from '../../../common/wire/mailContent';
import { parseMessage } from '../../../server/src/modules/mail/receiving/parseMessage';
import { toSingleLine } from '../../../server/src/modules/mail/singleLine';

const PROPERTY_OPTIONS = { seed: 5, numRuns: 200 };
const UNSUBSCRIBE = 'List-Unsubscribe: <https://shop.test/u?id=1>';

const parseHeaders = headers =>
  parseMessage(Buffer.from(`${headers.join('\r\n')}\r\n\r\nText`));

test.each([
  [true, ['Subject: Sale', UNSUBSCRIBE]],
  [true, ['Subject: Sale', 'Precedence: bulk']],
  [false, ['Subject: Sale']],
  [false, ['Subject: 482913 is your code', UNSUBSCRIBE]],
  [false, ['Subject: Verify your email', UNSUBSCRIBE]],
  [false, ['Subject: Votre commande est expédiée', UNSUBSCRIBE]],
  [false, ['Subject: Ride', UNSUBSCRIBE, 'List-Post: <mailto:list@club.test>']],
  [false, ['Subject: Re: Bike', UNSUBSCRIBE, 'In-Reply-To: <1@selvary.test>']],
])('isPromotion is %s for %j', async (expected, headers) => {
  expect((await parseHeaders(headers)).isPromotion).toBe(expected);
});

test('a URL is one-click only with List-Unsubscribe-Post', async () => {
  const { body } = await parseHeaders([UNSUBSCRIBE]);
  expect(body.unsubscribe.oneClickUrl).toBeNull();
});

test('a folded mailto keeps its plus sign and subject', async () => {
  const { body } = await parseHeaders([
    `${UNSUBSCRIBE},`,
    ' <mailto:leave+7@shop.test?subject=stop%20now>',
  ]);
  expect(body.unsubscribe.mailto).toMatchObject({
    address: 'leave+7@shop.test',
    subject: 'stop now',
  });
});

test.each([
  ['Windows-1252', 'caf\xe9 \xe0 5\x80', 'café à 5€'],
  ['UTF-8', 'caf\xc3\xa9', 'café'],
  ['UTF-8 with one invalid byte', '\xc3\xa9t\xc3\xa9 \xff', 'été \ufffd'],
  [
    'the charset of its meta element',
    '<meta charset="koi8-r">\xc4\xc1',
    '<meta charset="koi8-r">да',
  ],
])(
  'a body that declares no charset is read as %s',
  async (_name, bytes, expected) => {
    const { body } = await parseMessage(
      Buffer.from(`Content-Type: text/html\r\n\r\n${bytes}`, 'latin1'),
    );
    expect(body.html).toBe(expected);
  },
);

test('any mixture of MIME fragments parses to a valid sender and body', async () => {
  const fragment = fc.oneof(
    fc.constantFrom(
      '\r\n',
      '\r\n\r\n',
      '\r\nFrom: ',
      '\r\nTo: group: a@b.test, ',
      '\r\nReply-To: ',
      '\r\nSubject: =?utf-8?B?',
      '\r\nReferences: <',
      '\r\nMessage-ID: ',
      '\r\nIn-Reply-To: ',
      '\r\nList-Unsubscribe: <mailto:%',
      '>',
      '\r\nContent-Type: multipart/mixed; boundary=b',
      '\r\nContent-Type: text/html; charset=',
      '\r\n--b',
    ),
    fc.string({ unit: 'binary' }),
  );
  await fc.assert(
    fc.asyncProperty(
      fc.array(fragment, { size: 'medium' }),
      async fragments => {
        const { from, body } = await parseMessage(
          Buffer.from(fragments.join('').trimStart()),
        );
        expect(mailPartySchema.safeParse(from).error).toBeUndefined();
        expect(
          mailBodySchema.safeParse({ ...body, attachments: [] }).error,
        ).toBeUndefined();
      },
    ),
    PROPERTY_OPTIONS,
  );
});

test('toSingleLine leaves no control character or split surrogate pair', () => {
  fc.assert(
    fc.property(
      fc.string({ unit: 'binary' }),
      fc.nat(20),
      (text, maxLength) => {
        expect(toSingleLine(`${text}\r\n${text}`, maxLength)).not.toMatch(
          /[\p{Cc}\p{Cs}]/u,
        );
      },
    ),
    PROPERTY_OPTIONS,
  );
});

test.each([
  [true, " o'neil+bike@mail.outside.test "],
  [true, 'élodie@société.test'],
  [false, 'buyer@outside.test\r\nBcc: a@b.test'],
  [false, 'a@b.test, c@d.test'],
  [false, 'buyer@localhost'],
  [false, 'buyer@[127.0.0.1]'],
])('mailAddressSchema gives %s for %j', (expected, address) => {
  expect(mailAddressSchema.safeParse(address).success).toBe(expected);
});

test.each([
  ['gb2312', '\xc4\xe3\xba\xc3', '你好'],
  ['utf-8', 'Caf\xe9', 'Café'],
  ['unknown', 'Caf\xe9', 'Café'],
])(
  'an unencoded 8-bit subject is readable when the body declares %s',
  async (charset, bytes, expected) => {
    const raw = `Subject: ${bytes}\r\nContent-Type: text/plain; charset="${charset}"\r\n\r\nHello`;
    expect((await parseMessage(Buffer.from(raw, 'latin1'))).subject).toBe(
      expected,
    );
  },
);

describe('a message with bare line feeds', () => {
  const parseWithType = contentType =>
    parseMessage(Buffer.from(`Content-Type: ${contentType}\n\ncafé`, 'latin1'));

  test('has its 8-bit body decoded once', async () => {
    const { body } = await parseWithType('text/plain; charset=iso-8859-1');
    expect(body.text).toBe('café');
  });

  test('is kept whole when its boundary never appears', async () => {
    const { attachments } = await parseWithType('multipart/mixed; boundary=b');
    expect(attachments).toMatchObject([{ filename: 'message.eml' }]);
  });
});
