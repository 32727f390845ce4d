import moment from 'moment';
import { removeSubaddress } from '../../../common/addresses';
import {
  mailAddressSchema,
  MAX_MAIL_SUBJECT_LENGTH,
} from '../../../common/wire/mailContent';
import { sanitiseEditorHtml } from '../../services/html/editorHtml';
import { escapeHtml } from '../../services/html/plainText';
import { getBodyHtml } from './reading';
import { removeDuplicates } from '../../../common/mailRecipients';
import type {
  Draft,
  DraftFields,
  DraftSource,
  Mail,
  MailBody,
  MailParty,
} from './types';

type QuotingKind = Extract<DraftSource, { mailId: string }>['kind'];
type QuotedFields = DraftFields & Pick<Draft, 'inReplyTo' | 'references'>;

interface QuotedMail {
  mail: Pick<Mail, 'deliveryStatus' | 'from' | 'receivedAt' | 'subject'>;
  body: MailBody;
  /** This persona's alone: leaving out another persona's address would link the two. */
  ownAddresses: string[];
}

const MAX_REFERENCES = 20;

const listAddresses = (parties: MailParty[]): string[] =>
  parties
    .map(party => party.address)
    .filter(address => mailAddressSchema.safeParse(address).success);

/** The prefixes are never translated, since they would reveal the phone's language. */
function addSubjectPrefix(prefix: 'Re:' | 'Fwd:', subject: string): string {
  return subject.toLowerCase().startsWith(prefix.toLowerCase())
    ? subject
    : `${prefix} ${subject}`.trim().slice(0, MAX_MAIL_SUBJECT_LENGTH);
}

/** The attribution has no words and is in UTC, so it reveals no language or time zone. */
function buildQuotation({ mail, body }: QuotedMail): string {
  const date = moment.utc(mail.receivedAt).format('YYYY-MM-DD HH:mm');
  const sender = `${mail.from.name} <${mail.from.address}>`.trim();
  const quotedHtml = sanitiseEditorHtml(getBodyHtml(body));
  return `<div><br></div><div><br></div><div>${date} UTC, ${escapeHtml(sender)}:</div><blockquote>${quotedHtml}</blockquote>`;
}

function buildReply(quoted: QuotedMail, includesAll: boolean): QuotedFields {
  const { mail, body, ownAddresses } = quoted;
  const authors = body.replyTo.length > 0 ? body.replyTo : [mail.from];
  const to = removeDuplicates(
    listAddresses(mail.deliveryStatus ? body.to : authors),
  );
  const others = removeDuplicates(
    listAddresses([...body.to, ...body.cc]),
    to,
  ).filter(
    address => !ownAddresses.includes(removeSubaddress(address.toLowerCase())),
  );
  const references = body.messageId
    ? [...body.references, body.messageId]
    : body.references;
  return {
    to: to.join(', '),
    cc: includesAll ? others.join(', ') : '',
    subject: addSubjectPrefix('Re:', mail.subject),
    html: buildQuotation(quoted),
    inReplyTo: body.messageId,
    references: references.slice(-MAX_REFERENCES),
  };
}

export function buildQuotedFields(
  kind: QuotingKind,
  quoted: QuotedMail,
): QuotedFields {
  const { mail, body } = quoted;
  switch (kind) {
    case 'reply':
    case 'replyAll':
      return buildReply(quoted, kind === 'replyAll');
    case 'forward':
      return {
        to: '',
        cc: '',
        subject: addSubjectPrefix('Fwd:', mail.subject),
        html: buildQuotation(quoted),
        inReplyTo: null,
        references: [],
      };
    case 'copy':
      return {
        to: listAddresses(body.to).join(', '),
        cc: listAddresses(body.cc).join(', '),
        subject: mail.subject,
        html: sanitiseEditorHtml(getBodyHtml(body)),
        inReplyTo: body.inReplyTo,
        references: body.references,
      };
  }
}
