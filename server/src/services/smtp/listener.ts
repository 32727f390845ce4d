import { once } from 'node:events';
import type { Logger } from 'pino';
import { SMTPServer } from 'smtp-server';
import type { SMTPServerAddress, SMTPServerSession } from 'smtp-server';
import { MINUTE_MS, SECOND_MS } from '../../../../common/clock';
import type { Clock } from '../../../../common/clock';
import type { Config } from '../../config';
import { SmtpRefusal } from './replies';
import { createSessionLimits, MAX_MESSAGE_BYTES } from './sessionLimits';
import { readCertificate, scheduleCertificateReloads } from './tls';

const MAX_CONNECTIONS = 1000;
/** The minimum that RFC 5321 requires. */
const MAX_RECIPIENTS = 100;

export interface SmtpTransaction {
  /** Empty for a bounce. */
  sender: string;
  remoteAddress: string;
  heloName: string;
}

/** Each handler refuses by throwing `SmtpRefusal`. Any other error is a temporary failure. */
export interface SmtpHandlers<Recipient> {
  acceptRecipient(
    address: string,
    acceptedRecipients: Recipient[],
  ): Promise<Recipient>;
  /** Resolving answers 250. */
  receiveMessage(
    raw: Buffer,
    transaction: SmtpTransaction,
    recipients: Recipient[],
  ): Promise<void>;
}

export interface SmtpListener {
  close(): Promise<void>;
}

interface Dependencies {
  config: Config;
  clock: Clock;
  logger: Logger;
}

const toTransaction = (session: SMTPServerSession): SmtpTransaction => ({
  sender: session.envelope.mailFrom ? session.envelope.mailFrom.address : '',
  remoteAddress: session.remoteAddress,
  heloName: session.hostNameAppearsAs,
});

export async function startSmtpListener<Recipient>(
  { config, clock, logger }: Dependencies,
  handlers: SmtpHandlers<Recipient>,
): Promise<SmtpListener> {
  const limits = createSessionLimits({
    clock,
    rateLimitMultiplier: config.RATE_LIMIT_MULTIPLIER,
    getConnections: () => server.connections,
  });

  const recipients = new WeakMap<SMTPServerAddress, Recipient>();

  const listRecipients = (session: SMTPServerSession): Recipient[] =>
    session.envelope.rcptTo.map(entry => recipients.get(entry)!);

  async function addRecipient(
    entry: SMTPServerAddress,
    session: SMTPServerSession,
  ): Promise<void> {
    try {
      recipients.set(
        entry,
        await handlers.acceptRecipient(entry.address, listRecipients(session)),
      );
    } catch (error) {
      limits.countRefusedRecipient(session);
      throw error;
    }
  }

  function answerCommand(
    reply: (error?: Error) => void,
    runCommand: () => Promise<void>,
  ): void {
    runCommand().then(
      () => reply(),
      error => {
        if (error instanceof SmtpRefusal) {
          reply(error);
          return;
        }
        logger.warn({ err: error }, 'SMTP transaction failed');
        reply(new SmtpRefusal('internalError'));
      },
    );
  }

  const certificateFiles = {
    certFile: config.SMTP_TLS_CERT_FILE!,
    keyFile: config.SMTP_TLS_KEY_FILE!,
  };
  const server: SMTPServer = new SMTPServer({
    ...(await readCertificate(certificateFiles)),
    name: config.MAIL_HOSTNAME ?? config.MAIL_DOMAIN,
    size: MAX_MESSAGE_BYTES,
    maxClients: MAX_CONNECTIONS,
    maxRecipients: MAX_RECIPIENTS,
    disabledCommands: ['AUTH', 'WIZ', 'SHELL', 'KILL'],
    disableReverseLookup: true,
    greetingDelay: 0,
    noDelay: true,
    socketTimeout: 5 * MINUTE_MS,
    closeTimeout: 5 * SECOND_MS,
    onConnect: (session, reply) =>
      answerCommand(reply, async () => limits.openSession(session)),
    onClose: limits.closeSession,
    onRcptTo: (entry, session, reply) =>
      answerCommand(reply, () => addRecipient(entry, session)),
    onData: (stream, session, reply) =>
      answerCommand(reply, () =>
        limits.processMessage(session, stream, raw =>
          handlers.receiveMessage(
            raw,
            toTransaction(session),
            listRecipients(session),
          ),
        ),
      ),
  });
  // The message of a socket error can hold the peer's IP address.
  server.on('error', ({ code }: NodeJS.ErrnoException) =>
    logger.debug({ code }, 'SMTP connection failed'),
  );
  await once(server.listen(config.SMTP_PORT, config.SMTP_HOST), 'listening');

  const timers = [
    setInterval(limits.disconnectSlowSessions, SECOND_MS),
    scheduleCertificateReloads(server, certificateFiles, error =>
      logger.warn({ err: error }, 'certificate reload failed'),
    ),
  ];

  return {
    close(): Promise<void> {
      timers.forEach(clearInterval);
      return new Promise(resolve => server.close(resolve));
    },
  };
}
