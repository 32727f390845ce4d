/** A message that the stand-in relay accepted. */
export interface RelayedMail {
  from: string;
  to: string[];
  raw: string;
}

export type MailFields = Record<'from' | 'to' | 'subject' | 'text', string>;

/** One row of the panel's Mail section. The `text` of a bounce is the server's refusal. */
export interface MailActivity extends MailFields {
  kind: 'sent' | 'bounced' | 'received' | 'unsubscribed';
  attachmentNames?: string[];
}

/** Its SPF record allows loopback, so its mail is verified. */
export const OUTSIDE_ADDRESS = 'buyer@outside.test';
export const NEWSLETTER_DOMAIN = 'newsletter.test';
