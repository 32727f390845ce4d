import { domainToASCII } from 'node:url';
import { createTransport } from 'nodemailer';
import type { NodemailerError } from 'nodemailer';
import { MINUTE_MS, SECOND_MS } from '../../../../common/clock';
import type { Config } from '../../config';
import { toTimeSlicedInput } from '../timeSlicing';
import { isLoopbackUrl } from './tls';

/** "Authentication required" is the operator's to fix, so the mail waits. */
const AUTHENTICATION_REQUIRED_CODE = 530;

export interface RelayRefusal {
  recipient: string;
  isPermanent: boolean;
  /** The relay's reply, which may hold addresses. */
  response: string;
}

export interface RelayClient {
  /** Connects and logs in, and sends nothing. */
  verifyConnection(): Promise<unknown>;
  /** Resolves to the refused recipients. Rejects if the relay gave no verdict on the message. */
  sendMessage(
    envelope: { sender: string; recipients: string[] },
    raw: Buffer,
  ): Promise<RelayRefusal[]>;
}

/** The lower-case ASCII form of the domain of `address`. */
export const getAddressDomain = (address: string): string =>
  domainToASCII(address.slice(address.lastIndexOf('@') + 1));

/** nodemailer reports a recipient with its domain normalised. */
const isSameAddress = (first: string, second: string): boolean =>
  first.split('@')[0] === second.split('@')[0] &&
  getAddressDomain(first) === getAddressDomain(second);

/** An error without `recipient` applies to every recipient. */
function listRefusals(
  recipients: string[],
  errors: NodemailerError[],
): RelayRefusal[] {
  return errors.flatMap(({ recipient, responseCode = 0, response = '' }) =>
    recipients
      .filter(address => !recipient || isSameAddress(address, recipient))
      .map(address => ({
        recipient: address,
        isPermanent:
          responseCode >= 500 && responseCode !== AUTHENTICATION_REQUIRED_CODE,
        response,
      })),
  );
}

/** Null unless MAIL_RELAY_URL is set. */
export function createRelayClient(config: Config): RelayClient | null {
  if (!config.MAIL_RELAY_URL) {
    return null;
  }
  const url = new URL(config.MAIL_RELAY_URL);
  const host = url.hostname.replace(/^\[|\]$/g, '');
  const isLoopback = isLoopbackUrl(url);
  const isImplicitTls = url.protocol === 'smtps:';
  const transport = createTransport({
    host,
    port: Number(url.port) || undefined,
    secure: isImplicitTls,
    requireTLS: !isLoopback,
    // A relay may offer AUTH only after STARTTLS, with a certificate that does not name loopback.
    ignoreTLS: isLoopback && !url.username,
    tls: { rejectUnauthorized: isImplicitTls || !isLoopback },
    name: config.MAIL_HOSTNAME ?? config.MAIL_DOMAIN,
    auth: url.username
      ? {
          user: decodeURIComponent(url.username),
          pass: decodeURIComponent(url.password),
        }
      : undefined,
    connectionTimeout: 10 * SECOND_MS,
    greetingTimeout: 10 * SECOND_MS,
    socketTimeout: 2 * MINUTE_MS,
  });

  return {
    verifyConnection: () => transport.verify(),
    async sendMessage({ sender, recipients }, raw): Promise<RelayRefusal[]> {
      try {
        const { rejectedErrors = [] } = await transport.sendMail({
          envelope: { from: sender, to: recipients },
          raw: toTimeSlicedInput(raw),
        });
        return listRefusals(recipients, rejectedErrors);
      } catch (cause) {
        const error = cause as NodemailerError;
        if (error.code !== 'EENVELOPE' && error.code !== 'EMESSAGE') {
          throw error;
        }
        return listRefusals(recipients, error.rejectedErrors ?? [error]);
      }
    },
  };
}
