import type { SMTPServer, SMTPServerSession } from 'smtp-server';
import { MINUTE_MS, SECOND_MS } from '../../../../common/clock';
import type { Clock } from '../../../../common/clock';
import { getNetwork } from '../http/network';
import { createKeyedCounter } from '../keyedCounter';
import { waitForTimeSlice } from '../timeSlicing';
import { SmtpRefusal } from './replies';
import type { RefusalReason } from './replies';

/** Fits 25 MB of attachments in base64, with a body. */
export const MAX_MESSAGE_BYTES = 40 * 2 ** 20;
/** A refusal can only follow the end of DATA, so this much is discarded before disconnecting. */
const MAX_DISCARDED_BYTES = 2 * MAX_MESSAGE_BYTES;
/** Exempt from the buffer limits, so that large mail cannot shut out small. */
const SMALL_MESSAGE_BYTES = 64 * 2 ** 10;
/** For all messages in progress. */
const MAX_BUFFERED_BYTES = 4 * MAX_MESSAGE_BYTES;
const MAX_BUFFERED_BYTES_PER_NETWORK = MAX_MESSAGE_BYTES;
const MAX_CONNECTIONS_PER_NETWORK = 20;
const MAX_REFUSED_RECIPIENTS = 100;
/** For reaching DATA, and for DATA itself before the allowance that its bytes earn. */
const STAGE_TIMEOUT_MS = 30 * SECOND_MS;
const MIN_BYTES_PER_MS = 16;
const MAX_DATA_DURATION_MS = 10 * MINUTE_MS;

interface SessionState {
  network: string;
  deadline: number;
  refusedRecipientCount: number;
}

export interface SessionLimits {
  openSession(session: SMTPServerSession): void;
  closeSession(session: SMTPServerSession): void;
  /** Throws once the session appears to be guessing addresses. */
  countRefusedRecipient(session: SMTPServerSession): void;
  disconnectSlowSessions(): void;
  /** Buffers `stream` and counts it against the memory limit until `handleMessage` settles. */
  processMessage(
    session: SMTPServerSession,
    stream: AsyncIterable<Buffer>,
    handleMessage: (raw: Buffer) => Promise<void>,
  ): Promise<void>;
}

interface Dependencies {
  clock: Clock;
  rateLimitMultiplier: number;
  getConnections(): SMTPServer['connections'];
}

export function createSessionLimits({
  clock,
  rateLimitMultiplier,
  getConnections,
}: Dependencies): SessionLimits {
  const states = new Map<string, SessionState>();
  const bufferedBytesByNetwork = createKeyedCounter();
  let totalBufferedBytes = 0;

  /** Returns whether the buffers are still within their limits. */
  function addBufferedBytes(
    session: SMTPServerSession,
    byteCount: number,
  ): boolean {
    totalBufferedBytes += byteCount;
    const networkBytes = bufferedBytesByNetwork.add(
      getNetwork(session.remoteAddress),
      byteCount,
    );
    return (
      totalBufferedBytes <= MAX_BUFFERED_BYTES &&
      networkBytes <=
        MAX_BUFFERED_BYTES_PER_NETWORK * Math.max(1, rateLimitMultiplier)
    );
  }

  function setDeadline(session: SMTPServerSession, deadline: number): void {
    const state = states.get(session.id);
    if (state) {
      state.deadline = deadline;
    }
  }

  function disconnectSession(sessionId: string, reason: RefusalReason): void {
    const { responseCode, message } = new SmtpRefusal(reason);
    const connection = [...getConnections()].find(({ id }) => id === sessionId);
    connection?.send(responseCode, message);
    connection?.close();
  }

  function openSession(session: SMTPServerSession): void {
    const network = getNetwork(session.remoteAddress);
    const connectionCount = [...states.values()].filter(
      state => state.network === network,
    ).length;
    if (connectionCount >= MAX_CONNECTIONS_PER_NETWORK * rateLimitMultiplier) {
      throw new SmtpRefusal('tooManyConnections');
    }
    states.set(session.id, {
      network,
      deadline: clock.now() + STAGE_TIMEOUT_MS,
      refusedRecipientCount: 0,
    });
  }

  function countRefusedRecipient(session: SMTPServerSession): void {
    const state = states.get(session.id);
    if (state && ++state.refusedRecipientCount > MAX_REFUSED_RECIPIENTS) {
      throw new SmtpRefusal('tooManyUnknownRecipients');
    }
  }

  function disconnectSlowSessions(): void {
    for (const [sessionId, { deadline }] of states) {
      if (clock.now() > deadline) {
        disconnectSession(sessionId, 'tooSlow');
      }
    }
  }

  /** On success, the message's length stays counted as buffered. */
  async function readMessage(
    session: SMTPServerSession,
    stream: AsyncIterable<Buffer>,
  ): Promise<Buffer> {
    const startedAt = clock.now();
    const chunks: Buffer[] = [];
    let receivedBytes = 0;
    let refusal: RefusalReason | undefined;
    const discardChunks = (): void =>
      chunks
        .splice(0)
        .forEach(chunk => addBufferedBytes(session, -chunk.length));

    setDeadline(session, startedAt + STAGE_TIMEOUT_MS);
    try {
      for await (const chunk of stream) {
        chunks.push(chunk);
        receivedBytes += chunk.length;
        const hasBufferSpace = addBufferedBytes(session, chunk.length);
        const allowedMs = STAGE_TIMEOUT_MS + receivedBytes / MIN_BYTES_PER_MS;
        setDeadline(
          session,
          startedAt + Math.min(allowedMs, MAX_DATA_DURATION_MS),
        );
        if (receivedBytes <= SMALL_MESSAGE_BYTES) {
          continue;
        }
        if (receivedBytes > MAX_DISCARDED_BYTES) {
          disconnectSession(session.id, 'tooLarge');
        } else if (receivedBytes > MAX_MESSAGE_BYTES) {
          refusal = 'tooLarge';
        } else if (!hasBufferSpace) {
          refusal = 'busy';
        }
        if (refusal) {
          discardChunks();
        }
        await waitForTimeSlice();
      }
    } catch (error) {
      discardChunks();
      throw error;
    }
    if (refusal) {
      throw new SmtpRefusal(refusal);
    }
    return Buffer.concat(chunks);
  }

  const processMessage: SessionLimits['processMessage'] = async (
    session,
    stream,
    handleMessage,
  ) => {
    const raw = await readMessage(session, stream);
    setDeadline(session, Infinity);
    try {
      await handleMessage(raw);
    } finally {
      addBufferedBytes(session, -raw.length);
      setDeadline(session, clock.now() + STAGE_TIMEOUT_MS);
    }
  };

  return {
    openSession,
    closeSession: session => states.delete(session.id),
    countRefusedRecipient,
    disconnectSlowSessions,
    processMessage,
  };
}
