import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { Server } from 'socket.io';
import type { Socket } from 'socket.io';
import { AppError, getErrorCode } from '../../common/errors';
import type { ErrorCode } from '../../common/errors';
import {
  acknowledgeEnvelopesRequest,
  ENVELOPE_EVENT_NAMES,
  MAX_UNACKNOWLEDGED_ENVELOPES,
  reserveSequenceRequest,
  sendEnvelopesSchemas,
} from '../../common/wire/envelopes';
import type {
  EnvelopeEventName,
  EnvelopeResult,
  IncomingEnvelope,
  OutgoingEnvelope,
} from '../../common/wire/envelopes';
import type { WakeUp } from '../../common/wire/push';
import { authenticateRequest, challengeEvent } from '../../common/wire/socket';
import { verifyChallengeResponse } from '../../server/src/services/realtime/authentication';
import { parsePayload } from '../../server/src/services/realtime/socketSession';

export type SocketFault =
  /** Handles the request once `until` resolves. */
  | { kind: 'delay'; until: Promise<unknown> }
  | { kind: 'dropRequest' }
  /** Handles the request and never answers it. */
  | { kind: 'dropAcknowledgement' }
  | { kind: 'refuse'; code: ErrorCode };

interface FakeLine {
  lineId: string;
  e164: string;
}

interface QueueEntry {
  eventName: EnvelopeEventName;
  envelope: IncomingEnvelope;
  sentTo?: Socket;
}

interface FakeAccount {
  publicKey: string;
  queue: QueueEntry[];
  socket?: Socket;
}

interface FakeSocketServerOptions {
  /** Called when a message is queued for an account that has no socket. */
  onWake?(publicKey: string, wakeUp: WakeUp): void;
}

function deliverQueue({ queue, socket }: FakeAccount) {
  for (const entry of queue.slice(0, MAX_UNACKNOWLEDGED_ENVELOPES)) {
    if (socket && entry.sentTo !== socket) {
      entry.sentTo = socket;
      socket.emit(entry.eventName, [entry.envelope]);
    }
  }
}

/** The socket protocol in memory, with injectable faults. It serves no HTTP route. */
export async function startFakeSocketServer(
  options: FakeSocketServerOptions = {},
) {
  const accounts = new Map<string, FakeAccount>();
  const lines = new Map<string, FakeLine & { account: FakeAccount }>();
  const faults = new Map<string, SocketFault[]>();
  let lastSequence = 0;
  let isRefusingConnections = false;

  function enqueueEnvelope(
    eventName: EnvelopeEventName,
    { senderLineId, ...fields }: OutgoingEnvelope,
  ): EnvelopeResult {
    const recipient = lines.get(fields.recipientLineId)?.account;
    if (!recipient) {
      return 'RECIPIENT_UNAVAILABLE';
    }
    const isDuplicate = recipient.queue.some(
      ({ envelope }) =>
        envelope.id === fields.id &&
        envelope.recipientLineId === fields.recipientLineId &&
        envelope.sender?.lineId === senderLineId,
    );
    if (!isDuplicate) {
      lastSequence += 1;
      const envelope = {
        ...fields,
        sequence: lastSequence,
        acceptedAt: Date.now(),
        sender: { lineId: senderLineId, e164: lines.get(senderLineId)!.e164 },
      };
      recipient.queue.push({ eventName, envelope });
      deliverQueue(recipient);
      if (!recipient.socket?.connected && eventName !== 'status') {
        options.onWake?.(recipient.publicKey, { kind: 'message' });
      }
    }
    return 'accepted';
  }

  function serveSocket(socket: Socket) {
    const challenge = randomUUID();
    let isChallengeUsed = false;
    let account: FakeAccount | undefined;

    function authenticateSocket(payload: unknown) {
      const response = parsePayload(authenticateRequest, payload);
      if (isChallengeUsed) {
        throw new AppError('INVALID_REQUEST');
      }
      isChallengeUsed = true;
      verifyChallengeResponse(challenge, response);
      account = accounts.get(response.publicKey);
      if (!account) {
        throw new AppError('UNKNOWN_DEVICE');
      }
      account.socket?.conn.close();
      account.socket = socket;
      return {};
    }

    function handleRequest(name: string, payload: unknown) {
      if (name === authenticateRequest.name) {
        return authenticateSocket(payload);
      }
      if (!account) {
        throw new AppError('INVALID_SIGNATURE');
      }
      if (name === acknowledgeEnvelopesRequest.name) {
        const sequences = parsePayload(acknowledgeEnvelopesRequest, payload);
        account.queue = account.queue.filter(
          ({ envelope }) => !sequences.includes(envelope.sequence),
        );
        return {};
      }
      if (name === reserveSequenceRequest.name) {
        lastSequence += 1;
        return {
          sequence: lastSequence,
          oldestQueuedSequence: account.queue[0]?.envelope.sequence ?? null,
        };
      }
      const eventName = ENVELOPE_EVENT_NAMES.find(known => known === name);
      if (!eventName) {
        throw new AppError('NOT_FOUND');
      }
      const sent = parsePayload({ name, ...sendEnvelopesSchemas }, payload);
      if (
        sent.some(item => lines.get(item.senderLineId)?.account !== account)
      ) {
        throw new AppError('NOT_FOUND');
      }
      return sent.map(envelope => enqueueEnvelope(eventName, envelope));
    }

    function buildAcknowledgement(name: string, payload: unknown) {
      try {
        return { ok: handleRequest(name, payload) };
      } catch (error) {
        return { error: getErrorCode(error), message: String(error) };
      }
    }

    socket.onAny(async (name: string, payload, acknowledge) => {
      const fault = faults.get(name)?.shift();
      const isIgnored =
        !acknowledge && name !== acknowledgeEnvelopesRequest.name;
      if (isIgnored || fault?.kind === 'dropRequest') {
        return;
      }
      if (fault?.kind === 'delay') {
        await fault.until;
      }
      const acknowledgement =
        fault?.kind === 'refuse'
          ? { error: fault.code, message: 'injected fault' }
          : buildAcknowledgement(name, payload);
      if (fault?.kind !== 'dropAcknowledgement') {
        acknowledge?.(acknowledgement);
      }
      if (account) {
        deliverQueue(account);
      }
    });
    socket.emit(challengeEvent.name, { challenge, serverTime: Date.now() });
  }

  const httpServer = createServer().listen(0, '127.0.0.1');
  const io = new Server(httpServer, {
    transports: ['websocket'],
    allowRequest: (_request, decide) => decide(null, !isRefusingConnections),
  });
  io.on('connection', serveSocket);
  await once(httpServer, 'listening');

  return {
    url: `http://127.0.0.1:${(httpServer.address() as AddressInfo).port}`,
    addAccount(publicKey: string, accountLines: FakeLine[]) {
      const account = { publicKey, queue: [] };
      accounts.set(publicKey, account);
      accountLines.forEach(line =>
        lines.set(line.lineId, { ...line, account }),
      );
    },
    /** Applies to the next request named `name`. Several faults apply in turn. */
    injectFault(name: string, fault: SocketFault) {
      faults.set(name, [...(faults.get(name) ?? []), fault]);
    },
    setRefusingConnections(isRefusing: boolean) {
      isRefusingConnections = isRefusing;
    },
    dropConnections: () =>
      io.sockets.sockets.forEach(socket => socket.conn.close(true)),
    close: () => io.close(),
  };
}
