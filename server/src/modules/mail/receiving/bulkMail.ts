import type { HeaderLines } from 'mailparser';
import { mailAddressSchema } from '../../../../../common/wire/mailContent';
import type { MailBody } from '../../../../../common/wire/mailContent';

type Unsubscribe = MailBody['unsubscribe'];

const CAMPAIGN_HEADERS = ['list-unsubscribe', 'x-campaign', 'x-campaignid'];

/** Mail that people wait for, which bulk senders often give the same headers. English and French. */
const TRANSACTIONAL_SUBJECT = new RegExp(
  [
    'v[eé]rif(y|ication|iez)',
    'confirm',
    'password|passcode|mot de passe',
    '\\b(sign|log)[- ]?in\\b|connexion',
    'security|sécurité',
    '(your|votre|one-time) code',
    '\\b\\d{4,8}\\b (is your|est votre)',
    'receipt|invoice|facture',
    '(your|votre) (order|booking|parcel|commande|réservation|colis)',
  ].join('|'),
  'i',
);

function findHeader(headerLines: HeaderLines, name: string): string {
  const line = headerLines.find(({ key }) => key === name)?.line ?? '';
  return line.slice(line.indexOf(':') + 1).trim();
}

/** Errs towards the inbox, since a promotion arrives silently. */
export function isPromotion(
  headerLines: HeaderLines,
  subject: string,
): boolean {
  const getHeader = (name: string): string => findHeader(headerLines, name);
  const isBulk =
    CAMPAIGN_HEADERS.some(getHeader) || /^bulk/i.test(getHeader('precedence'));
  const isConversation =
    getHeader('in-reply-to') !== '' ||
    /mailto:/i.test(getHeader('list-post')) ||
    /^auto-replied/i.test(getHeader('auto-submitted'));
  return isBulk && !isConversation && !TRANSACTIONAL_SUBJECT.test(subject);
}

function parseMailto(url: URL): Unsubscribe['mailto'] {
  // In a mailto URL, "+" is literal (RFC 6068).
  const fields = new URLSearchParams(
    `to=${url.pathname}&${url.search.slice(1)}`.replaceAll('+', '%2B'),
  );
  const address = mailAddressSchema.safeParse(fields.get('to')).data;
  return address
    ? {
        address,
        subject: fields.get('subject') ?? 'unsubscribe',
        text: fields.get('body') ?? 'unsubscribe',
      }
    : null;
}

/** Reads List-Unsubscribe (RFC 2369) and List-Unsubscribe-Post (RFC 8058). */
export function parseUnsubscribe(headerLines: HeaderLines): Unsubscribe {
  const header = findHeader(headerLines, 'list-unsubscribe');
  const urls = [...header.replace(/\s/g, '').matchAll(/<([^<>]+)>/g)]
    .filter(([, url]) => URL.canParse(url))
    .map(([, url]) => new URL(url));
  const httpsUrl = urls.find(url => url.protocol === 'https:');
  const mailtoUrl = urls.find(url => url.protocol === 'mailto:');
  const isOneClick = /List-Unsubscribe=One-Click/i.test(
    findHeader(headerLines, 'list-unsubscribe-post'),
  );
  return {
    oneClickUrl: isOneClick && httpsUrl ? httpsUrl.href : null,
    mailto: mailtoUrl ? parseMailto(mailtoUrl) : null,
  };
}
