import { createTransport } from 'nodemailer';
import { SECOND_MS } from '../../../../common/clock';
import { AppError } from '../../../../common/errors';
import type { Config } from '../../config';
import { isLoopbackUrl, TLS_REQUIRED_CODE } from '../smtp/tls';
import { buildMm4Message, formatMm4Address } from './messages';
import type { Mm4Message } from './messages';

const SMTP_TIMEOUT_MS = 20 * SECOND_MS;

interface Options {
  url: string;
  domain: string;
  peerDomain: string;
  /** By default, true unless `url` is on loopback. If false, STARTTLS is still used where it is offered. */
  requiresTls?: boolean;
}

export interface Mm4Client {
  /** The address at which this side takes responses. */
  systemAddress: string;
  /** Connects, starts TLS and logs in, and sends nothing. */
  verifyConnection(): Promise<unknown>;
  /** An `AppError` is a permanent refusal; any other error is temporary. */
  sendMessage(message: Mm4Message, recipient: string): Promise<void>;
  /** Does nothing unless `request` asks for a response. */
  sendResponse(request: Mm4Message): Promise<void>;
}

export function createMm4Client({
  url,
  domain,
  peerDomain,
  requiresTls,
}: Options): Mm4Client {
  const systemAddress = `system-user@${domain}`;
  // nodemailer reads a URL's query as its options.
  const transportUrl = new URL(url);
  transportUrl.searchParams.set('name', domain);
  transportUrl.searchParams.set(
    'requireTLS',
    String(requiresTls ?? !isLoopbackUrl(transportUrl)),
  );
  for (const option of [
    'connectionTimeout',
    'greetingTimeout',
    'socketTimeout',
  ]) {
    transportUrl.searchParams.set(option, String(SMTP_TIMEOUT_MS));
  }
  const transport = createTransport(transportUrl.href);

  async function sendMessage(
    message: Mm4Message,
    recipient: string,
  ): Promise<void> {
    const envelope = {
      from: formatMm4Address(message.from, domain),
      to: formatMm4Address(recipient, peerDomain),
    };
    try {
      await transport.sendMail({
        envelope,
        raw: await buildMm4Message(message),
      });
    } catch (error) {
      const { code, responseCode = 0 } = error as {
        code?: string;
        responseCode?: number;
      };
      // A refused login or greeting, or a demand for TLS, is the link's fault, not this message's.
      const isMessageRefused =
        responseCode >= 500 &&
        responseCode !== TLS_REQUIRED_CODE &&
        (code === 'EENVELOPE' || code === 'EMESSAGE');
      throw isMessageRefused ? new AppError('TEXT_REJECTED') : error;
    }
  }

  return {
    systemAddress,
    sendMessage,
    verifyConnection: () => transport.verify(),
    async sendResponse({ type, transactionId, messageId, responseAddress }) {
      if (!responseAddress || !/\.REQ$/i.test(type)) {
        return;
      }
      const response = {
        type: type.replace(/REQ$/i, 'RES'),
        transactionId,
        messageId,
        from: systemAddress,
        to: [responseAddress],
        status: 'Ok',
      };
      await sendMessage(response, responseAddress);
    },
  };
}

export const createCarrierClient = (config: Config): Mm4Client =>
  createMm4Client({
    url: String(config.MM4_URL),
    domain: config.MM4_DOMAIN,
    peerDomain: config.MM4_CARRIER_DOMAIN,
    requiresTls: config.MM4_REQUIRE_TLS,
  });
