/** The sender's server tries again later. */
const TEMPORARY_REPLIES = {
  tooManyConnections: [421, '4.7.0 Too many connections'],
  tooManyUnknownRecipients: [421, '4.7.0 Too many unknown recipients'],
  tooSlow: [421, '4.4.2 Transaction timed out'],
  internalError: [451, '4.3.0 Temporary failure'],
  dnsFailure: [451, '4.4.3 The DMARC policy could not be checked'],
  busy: [452, '4.3.1 Insufficient system storage'],
  separateTransaction: [452, '4.5.3 Too many recipients'],
} as const;

/** The sender's server bounces the message. */
const PERMANENT_REPLIES = {
  unknownRecipient: [550, '5.1.1 No such address'],
  relayDenied: [550, '5.7.1 Relaying denied'],
  dmarcRejected: [550, "5.7.26 Rejected by the sender domain's DMARC policy"],
  mailboxFull: [552, '5.2.2 Mailbox full'],
  tooLarge: [552, '5.3.4 Message too large'],
  tooComplex: [554, '5.6.0 Too many MIME parts, or headers too large'],
} as const;

const REPLIES = { ...TEMPORARY_REPLIES, ...PERMANENT_REPLIES };

export type RefusalReason = keyof typeof REPLIES;

/** smtp-server answers with `responseCode` and `message`. */
export class SmtpRefusal extends Error {
  readonly responseCode: number;

  constructor(reason: RefusalReason) {
    const [responseCode, text] = REPLIES[reason];
    super(text);
    this.responseCode = responseCode;
  }
}
