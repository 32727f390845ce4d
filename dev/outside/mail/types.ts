/** A message that the stand-in relay accepted. */
export interface RelayedMail {
  from: string;
  to: string[];
  raw: string;
}

/** One row of the Mail section of the Outside world panel. */
export interface MailActivity {
  kind: 'sent' | 'bounced' | 'received' | 'unsubscribed';
  from: string;
  to: string;
  subject: string;
  /** The text of the mail, or the server's refusal. */
  text: string;
  attachmentNames?: string[];
}

/** Its SPF record allows loopback, so its mail is verified. */
export const OUTSIDE_ADDRESS = 'buyer@outside.test';
export const NEWSLETTER_DOMAIN = 'newsletter.test';
