import { randomUUID } from 'node:crypto';
import { io } from 'socket.io-client';
import type { z } from 'zod';
import { AppError } from '../../common/errors';
import { buildChallengeSigningInput } from '../../common/requestSigning';
import {
  acknowledgeEnvelopesRequest,
  INCOMING_EVENT_NAMES,
  sendEnvelopesSchemas,
} from '../../common/wire/envelopes';
import type {
  EnvelopeEventName,
  IncomingEnvelope,
  IncomingEventName,
  OutgoingEnvelope,
} from '../../common/wire/envelopes';
import { authenticateRequest, challengeEvent } from '../../common/wire/socket';
import type {
  SocketAcknowledgement,
  SocketRequest,
} from '../../common/wire/socket';
import { createApiAccount } from './apiAccount';
import type { ApiAccount, ApiDevice } from './apiAccount';
import { waitUntil } from './waitUntil';

export type SigningDevice = Pick<ApiDevice, 'publicKey' | 'signMessage'>;
export type ReceivedEnvelope = IncomingEnvelope & {
  eventName: IncomingEventName;
};
export type RawSocket = Awaited<ReturnType<typeof openSocket>>;

export interface SocketOptions {
  /** Acknowledges each event's envelopes as they arrive. */
  autoAcknowledge?: boolean;
  /** Takes the envelopes instead of `received`, so that a long run retains none. */
  onEnvelopes?(envelopes: IncomingEnvelope[]): void;
}

export const buildEnvelope = (
  sender: { lineId: string },
  recipient: { lineId: string },
  text = 'body',
): OutgoingEnvelope => ({
  id: randomUUID(),
  senderLineId: sender.lineId,
  recipientLineId: recipient.lineId,
  body: Buffer.from(text).toString('base64'),
});

/** A socket that has received its challenge and not answered it. It never reconnects. */
export async function openSocket(url: string, options: SocketOptions = {}) {
  const socket = io(url, {
    transports: ['websocket'],
    reconnection: false,
    forceNew: true,
  });
  const received: ReceivedEnvelope[] = [];

  async function request<Request extends SocketRequest>(
    { name }: Request,
    payload: z.output<Request['payload']>,
  ) {
    const acknowledgement: SocketAcknowledgement<
      z.output<Request['response']>
    > = await socket.emitWithAck(name, payload);
    if ('error' in acknowledgement) {
      throw new AppError(acknowledgement.error, acknowledgement.message);
    }
    return acknowledgement.ok;
  }

  for (const eventName of INCOMING_EVENT_NAMES) {
    socket.on(eventName, (envelopes: IncomingEnvelope[]) => {
      if (options.onEnvelopes) {
        options.onEnvelopes(envelopes);
      } else {
        received.push(...envelopes.map(fields => ({ ...fields, eventName })));
      }
      if (options.autoAcknowledge) {
        const sequences = envelopes.map(envelope => envelope.sequence);
        socket.emit(acknowledgeEnvelopesRequest.name, sequences);
      }
    });
  }

  const challenge = await new Promise<z.output<typeof challengeEvent.payload>>(
    (resolve, reject) => {
      socket.once(challengeEvent.name, resolve).once('connect_error', reject);
    },
  );

  return {
    socket,
    challenge,
    received,
    request,
    authenticate: (device: SigningDevice, signed = challenge.challenge) =>
      request(authenticateRequest, {
        publicKey: device.publicKey,
        signature: device.signMessage(buildChallengeSigningInput(signed)),
      }),
    sendEnvelopes: (
      envelopes: OutgoingEnvelope[],
      name: EnvelopeEventName = 'message.new',
    ) => request({ name, ...sendEnvelopesSchemas }, envelopes),
    acknowledgeEnvelopes: (envelopes: IncomingEnvelope[]) =>
      request(
        acknowledgeEnvelopesRequest,
        envelopes.map(envelope => envelope.sequence),
      ),
    /** Resolves to the text of every envelope received, once there are at least `count`. */
    async waitForTexts(count: number) {
      await waitUntil(() => received.length >= count);
      return received.map(({ body }) => Buffer.from(body, 'base64').toString());
    },
    waitForDisconnect: () => waitUntil(() => socket.disconnected),
    close: () => socket.close(),
  };
}

export async function connectSocket(
  url: string,
  device: SigningDevice,
  options?: SocketOptions,
) {
  const rawSocket = await openSocket(url, options);
  await rawSocket.authenticate(device);
  return rawSocket;
}

/** Gives the account another persona, with a number. */
export async function addNumberLine(
  account: ApiAccount,
  options?: Parameters<ApiAccount['assignNumber']>[1],
) {
  const personaId = await account.createPersona();
  const { e164, line } = await account.assignNumber(personaId, options);
  return { personaId, e164, line, lineId: line.id };
}

/** A new account with one persona and its number, not yet connected. */
export async function createSocketAccount(
  server: Parameters<typeof createApiAccount>[0],
  options?: Parameters<typeof addNumberLine>[1],
) {
  const account = await createApiAccount(server);
  return { ...account, ...(await addNumberLine(account, options)) };
}
