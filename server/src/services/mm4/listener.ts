import { once } from 'node:events';
import { BlockList, isIPv6 } from 'node:net';
import { SMTPServer } from 'smtp-server';
import type { SMTPServerDataStream } from 'smtp-server';
import { SECOND_MS } from '../../../../common/clock';
import { AppError, isRetryableError } from '../../../../common/errors';
import {
  readCertificate,
  scheduleCertificateReloads,
  TLS_REQUIRED_CODE,
} from '../smtp/tls';
import type { CertificateFiles } from '../smtp/tls';
import { parseMm4Address, parseMm4Message } from './messages';
import type { Mm4Message } from './messages';

export const MAX_MM4_MESSAGE_BYTES = 8 * 2 ** 20;
const MAX_CONNECTIONS = 20;
const CLOSE_TIMEOUT_MS = 5 * SECOND_MS;

interface Options {
  host: string;
  port: number;
  domain: string;
  /** IP addresses and CIDR ranges. MM4 has no other authentication. */
  allowedNetworks: string[];
  /** If given, the listener offers STARTTLS and refuses a message without it. */
  certificateFiles?: CertificateFiles;
  /** Commits before it resolves. `recipients` are those of the SMTP envelope. */
  receiveMessage(message: Mm4Message, recipients: string[]): Promise<void>;
  onError(error: unknown): void;
}

export interface Mm4Listener {
  close(): Promise<void>;
}

const getFamily = (address: string): 'ipv4' | 'ipv6' =>
  isIPv6(address) ? 'ipv6' : 'ipv4';

function buildNetworkList(networks: string[]): BlockList {
  const list = new BlockList();
  for (const network of networks) {
    const [address, prefixLength] = network.split('/');
    if (prefixLength) {
      list.addSubnet(address, Number(prefixLength), getFamily(address));
    } else {
      list.addAddress(address, getFamily(address));
    }
  }
  return list;
}

const buildRefusal = (responseCode: number, message: string): Error =>
  Object.assign(new Error(message), { responseCode });

async function readMessage(stream: SMTPServerDataStream): Promise<Mm4Message> {
  const chunks: Buffer[] = [];
  for await (const chunk of stream) {
    if (!stream.sizeExceeded) {
      chunks.push(chunk);
    }
  }
  if (stream.sizeExceeded) {
    throw new AppError(
      'PAYLOAD_TOO_LARGE',
      `the message exceeds ${MAX_MM4_MESSAGE_BYTES} bytes`,
    );
  }
  return parseMm4Message(Buffer.concat(chunks));
}

export async function startMm4Listener(options: Options): Promise<Mm4Listener> {
  const { certificateFiles } = options;
  const allowedNetworks = buildNetworkList(options.allowedNetworks);

  function convertToRefusal(error: unknown): Error {
    if (error instanceof AppError && !isRetryableError(error.code)) {
      return buildRefusal(554, error.message);
    }
    options.onError(error);
    return buildRefusal(451, 'Try again later');
  }

  const server = new SMTPServer({
    ...(certificateFiles && (await readCertificate(certificateFiles))),
    name: options.domain,
    size: MAX_MM4_MESSAGE_BYTES,
    maxClients: MAX_CONNECTIONS,
    closeTimeout: CLOSE_TIMEOUT_MS,
    disabledCommands: certificateFiles ? ['AUTH'] : ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    greetingDelay: 0,
    onConnect({ remoteAddress }, callback) {
      const isAllowed = allowedNetworks.check(
        remoteAddress,
        getFamily(remoteAddress),
      );
      callback(isAllowed ? null : buildRefusal(554, 'Access denied'));
    },
    onMailFrom(_address, { secure }, callback) {
      callback(
        certificateFiles && !secure
          ? buildRefusal(
              TLS_REQUIRED_CODE,
              'Must issue a STARTTLS command first',
            )
          : null,
      );
    },
    onData(stream, { envelope }, callback) {
      const recipients = envelope.rcptTo.map(({ address }) =>
        parseMm4Address(address),
      );
      readMessage(stream)
        .then(message => options.receiveMessage(message, recipients))
        .then(
          () => callback(),
          error => callback(convertToRefusal(error)),
        );
    },
  });
  server.on('error', options.onError);
  await once(server.listen(options.port, options.host), 'listening');
  const reloadTimer =
    certificateFiles &&
    scheduleCertificateReloads(server, certificateFiles, options.onError);
  return {
    close() {
      clearInterval(reloadTimer);
      return new Promise(resolve => server.close(resolve));
    },
  };
}
