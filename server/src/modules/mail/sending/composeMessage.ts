import { createPrivateKey } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { createTransport } from 'nodemailer';
import type { Attachment } from 'nodemailer';
import { decodeJson } from '../../../../../common/encoding';
import { AppError } from '../../../../../common/errors';
import {
  buildMessageId,
  mailAddressSchema,
  mailBodySchema,
  MAX_MAIL_SUBJECT_LENGTH,
} from '../../../../../common/wire/mailContent';
import type {
  MailAttachment,
  MailBody,
  MailParty,
  MailSummary,
} from '../../../../../common/wire/mailContent';
import { ConfigError } from '../../../config';
import type { ServerContext } from '../../../context';
import { toTimeSlicedInput } from '../../../services/timeSlicing';
import { decryptPart } from '../chunks';
import { toSingleLine } from '../singleLine';
import type { StoredChunk } from '../tables';

const MESSAGE_ID = /^<[!-;=?-~]{1,900}>$/;
/** Composite types may not be base64, and unencoded content need not survive SMTP. */
const DISCRETE_CONTENT_TYPE = /^(?!multipart\/|message\/)[\w.+-]+\/[\w.+-]+$/i;

interface MessageSource {
  mailId: string;
  senderAddress: string;
  summary: MailSummary;
  chunks: StoredChunk[];
}

/** Resolves to the DKIM-signed MIME message. */
export type ComposeMessage = (source: MessageSource) => Promise<Buffer>;

/** nodemailer would send unsigned mail if the key were unusable. */
function readDkimKey(path: string): string {
  const privateKey = readFileSync(path, 'utf8');
  if (
    !privateKey.includes('PRIVATE KEY') ||
    createPrivateKey(privateKey).asymmetricKeyType !== 'rsa'
  ) {
    throw new ConfigError('DKIM_KEY_FILE: expected an RSA private key in PEM');
  }
  return privateKey;
}

function parseBody(json: Buffer): MailBody {
  try {
    return mailBodySchema
      .refine(({ attachments }) =>
        attachments.every(({ index }, position) => index === position + 1),
      )
      .parse(decodeJson(json));
  } catch {
    throw new AppError(
      'INVALID_REQUEST',
      'part 0 is not a mail body whose attachments are numbered from 1',
    );
  }
}

/** Names are left out, since they may be the sender's private labels for contacts. */
function listAddresses(parties: MailParty[]): MailParty[] {
  return parties.map(party => {
    const address = mailAddressSchema.safeParse(party.address).data;
    if (!address) {
      throw new AppError('MAIL_INVALID_ADDRESS');
    }
    return { name: '', address };
  });
}

function toMimeAttachment(
  { filename, contentType, contentId, isInline }: MailAttachment,
  content: Buffer,
): Attachment {
  return {
    filename: toSingleLine(filename, filename.length) || false,
    contentType: DISCRETE_CONTENT_TYPE.test(contentType)
      ? contentType
      : 'application/octet-stream',
    contentTransferEncoding: 'base64',
    cid:
      isInline && contentId && MESSAGE_ID.test(`<${contentId}>`)
        ? contentId
        : undefined,
    content: toTimeSlicedInput(content),
  };
}

export function createComposer({
  blobs,
  clock,
  config,
}: ServerContext): ComposeMessage {
  const transport = createTransport({
    streamTransport: true,
    buffer: true,
    newline: 'windows',
    disableFileAccess: true,
    disableUrlAccess: true,
    dkim: {
      domainName: config.MAIL_DOMAIN,
      keySelector: config.DKIM_SELECTOR,
      privateKey: readDkimKey(config.DKIM_KEY_FILE!),
    },
  });

  return async ({ mailId, senderAddress, summary, chunks }) => {
    const body = parseBody(await decryptPart(blobs, chunks, summary.body));
    const attachments: Attachment[] = [];
    for (const attachment of body.attachments) {
      const content = await decryptPart(blobs, chunks, attachment);
      attachments.push(toMimeAttachment(attachment, content));
    }
    const { message } = await transport.sendMail({
      from: senderAddress,
      to: listAddresses(body.to),
      cc: listAddresses(body.cc),
      subject: toSingleLine(summary.subject, MAX_MAIL_SUBJECT_LENGTH),
      date: new Date(clock.now()),
      messageId: buildMessageId(mailId, config.MAIL_DOMAIN),
      inReplyTo: body.inReplyTo?.match(MESSAGE_ID)?.[0],
      references: body.references.filter(id => MESSAGE_ID.test(id)),
      // nodemailer omits an empty part.
      text: body.text || '\n',
      html: body.html ?? undefined,
      attachments,
    });
    return message as Buffer;
  };
}
