import { randomUUID } from 'node:crypto';
import { createMm4Client } from '../../../server/src/services/mm4/client';
import { startMm4Listener } from '../../../server/src/services/mm4/listener';
import { MM4_TYPES } from '../../../server/src/services/mm4/messages';
import type { Mm4Message } from '../../../server/src/services/mm4/messages';
import { LOOPBACK_HOST } from '../../rig/ports';
import { UNREACHABLE_NUMBER } from './types';

const CARRIER_DOMAIN = 'mms.carrier.test';
const SERVER_DOMAIN = 'mms.selvary.test';

type MmsContent = Pick<Mm4Message, 'from' | 'to' | 'text' | 'files'> & {
  messageId?: string;
};

export interface MmsCentre {
  settings: Record<string, string>;
  /** The `MM4_forward.RES` messages that the server has sent. */
  responses: Mm4Message[];
  /** Delivers the copy of `content` that is for `recipient`. */
  deliverMms(content: MmsContent, recipient: string): Promise<void>;
  close(): Promise<void>;
}

export async function startMmsCentre(
  { port, serverPort }: { port: number; serverPort: number },
  onMms: (message: Mm4Message, recipient: string) => void,
): Promise<MmsCentre> {
  const responses: Mm4Message[] = [];
  const client = createMm4Client({
    url: `smtp://${LOOPBACK_HOST}:${serverPort}`,
    domain: CARRIER_DOMAIN,
    peerDomain: SERVER_DOMAIN,
  });

  async function receiveMessage(
    message: Mm4Message,
    [recipient]: string[],
  ): Promise<void> {
    if (message.type === MM4_TYPES.forwardResponse) {
      responses.push(message);
    }
    if (message.type !== MM4_TYPES.forward) {
      return;
    }
    onMms(message, recipient);
    await client.sendResponse(message);
    await client.sendMessage(
      {
        type: MM4_TYPES.deliveryReport,
        transactionId: randomUUID(),
        messageId: message.messageId,
        from: recipient,
        to: [message.from],
        status: recipient === UNREACHABLE_NUMBER ? 'Unrecognised' : 'Retrieved',
      },
      message.from,
    );
  }

  const listener = await startMm4Listener({
    host: LOOPBACK_HOST,
    port,
    domain: CARRIER_DOMAIN,
    allowedNetworks: [LOOPBACK_HOST],
    receiveMessage,
    onError: error => process.emitWarning(`stand-in MMS centre: ${error}`),
  });

  return {
    settings: {
      MM4_URL: `smtp://${LOOPBACK_HOST}:${port}`,
      MM4_CARRIER_DOMAIN: CARRIER_DOMAIN,
      MM4_CARRIER_NETWORKS: LOOPBACK_HOST,
      MM4_DOMAIN: SERVER_DOMAIN,
      MM4_PORT: String(serverPort),
    },
    responses,
    deliverMms: (content, recipient) =>
      client.sendMessage(
        {
          type: MM4_TYPES.forward,
          transactionId: randomUUID(),
          messageId: randomUUID(),
          responseAddress: client.systemAddress,
          ...content,
        },
        recipient,
      ),
    close: listener.close,
  };
}
