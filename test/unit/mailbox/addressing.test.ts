import fc from 'fast-check';
import {
  parseAddressList,
  parseRecipients,
} from '../../../common/mailRecipients';
import { buildQuotedFields } from '../../../src/modules/mail/quoting';
import { parseLink } from '../../../src/screens/mail/MailReaderScreen/parseLink';

describe('typed recipients', () => {
  it.each([
    'a@x.test, b@x.test',
    ' a@x.test;b@X.TEST; ',
    'a@x.test b@x.test A@x.test',
    '"Buyer, Bike" <a@x.test>, Landlord <b@x.test>',
    'a@x.test Landlord <b@x.test>',
    'Buyer, Bike <a@x.test>; Landlord <b@x.test>',
    `'a@x.test'; "b@x.test"`,
    'a@x.test (Bike buyer), b@x.test.',
    'Buyer [mailto:a@x.test], Landlord (b@x.test)',
    '\u2068a@x.test\u2069\nmailto:b@x.test',
  ])('reads %j', input => {
    expect(parseAddressList(input)).toEqual(['a@x.test', 'b@x.test']);
  });

  it('reads any list back, whatever its separator', () => {
    const addresses = fc.uniqueArray(
      fc.stringMatching(/^[a-z0-9+'-]{1,8}@[a-z]{1,8}\.test$/),
    );

    fc.assert(
      fc.property(
        addresses,
        fc.constantFrom(',', ' ; ', ' ', '\n'),
        (list, separator) => {
          expect(parseAddressList(list.join(separator))).toEqual(list);
        },
      ),
      { seed: 5 },
    );
  });

  it.each(['', 'bike buyer@x.test', 'a@x', 'a@x.test, Landlord'])(
    'refuses %j',
    to => {
      expect(() => parseRecipients({ to, cc: '' })).toThrow(
        'MAIL_INVALID_ADDRESS',
      );
    },
  );
});

describe('a reply', () => {
  const toParty = address => ({ name: '', address });
  const buildReply = (kind, { mail = {}, body = {} } = {}) =>
    buildQuotedFields(kind, {
      mail: {
        from: toParty('buyer@x.test'),
        subject: 'Bike',
        receivedAt: Date.UTC(2027, 0, 8, 23, 30),
        deliveryStatus: null,
        ...mail,
      },
      body: {
        to: ['Own@selvary.test', 'own+shop@selvary.test', 'friend@x.test'].map(
          toParty,
        ),
        cc: [],
        replyTo: [],
        messageId: '<2@x.test>',
        references: ['<1@x.test>'],
        html: null,
        text: 'Still available?',
        ...body,
      },
      ownAddresses: ['own@selvary.test'],
    });

  it('quotes the date in digits and UTC', () => {
    expect(buildReply('reply').html).toContain(
      '<div>2027-01-08 23:30 UTC, &#x3C;buyer@x.test>:</div>',
    );
  });

  it('continues the thread', () => {
    expect(buildReply('reply')).toMatchObject({
      subject: 'Re: Bike',
      inReplyTo: '<2@x.test>',
      references: ['<1@x.test>', '<2@x.test>'],
    });
  });

  it('adds no second prefix', () => {
    expect(buildReply('reply', { mail: { subject: 'RE: Bike' } }).subject).toBe(
      'RE: Bike',
    );
  });

  it('goes to Reply-To', () => {
    expect(
      buildReply('reply', { body: { replyTo: [toParty('desk@x.test')] } }).to,
    ).toBe('desk@x.test');
  });

  it('to all leaves out the persona itself', () => {
    expect(buildReply('replyAll')).toMatchObject({
      to: 'buyer@x.test',
      cc: 'friend@x.test',
    });
  });
});

describe('the destination of a link', () => {
  it.each([
    ['https://Bank.test/login', 'bank.test'],
    ['https://bank.test@other.test/', 'other.test'],
    ['https://other.test\\@bank.test/', 'other.test'],
    ['https:////other.test#@bank.test', 'other.test'],
    ['https://bank.test\n.other.test', 'bank.test.other.test'],
    ['https://b\u0430nk.test', 'b\\u0430nk.test'],
    ['mailto:desk%40x.test?subject=Hi', 'desk@x.test'],
    ['tel:%2B1-202-555-0143;ext=12', '+1-202-555-0143'],
  ])('%j is %s', (url, expected) => {
    expect(parseLink(url).target).toBe(expected);
  });
});
