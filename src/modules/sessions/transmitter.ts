import { encodeBase64 } from '../../../common/encoding';
import { AppError, getErrorCode } from '../../../common/errors';
import { MAX_ENVELOPE_BYTES, OUTBOX_TIMEOUT_MS } from '../../../common/limits';
import { sendEnvelopesSchemas } from '../../../common/wire/envelopes';
import type {
  EnvelopeResult,
  OutgoingEnvelope,
} from '../../../common/wire/envelopes';
import { prekeyEndpoints } from '../../../common/wire/prekeys';
import type { PrekeyBundle } from '../../../common/wire/prekeys';
import type { ClientContext } from '../../app/clientContext';
import { catchCryptoError } from '../../services/crypto/bytes';
import type { ContentDescriptor } from '../../services/crypto/sessions/messageFormat';
import { startSession } from '../../services/crypto/sessions/peerRecord';
import { encryptMessage } from '../../services/crypto/sessions/sessionCipher';
import type { Channel } from '../../services/crypto/sessions/sessionCipher';
import { runTransaction } from '../../services/database/transaction';
import type { Transaction } from '../../services/database/transaction';
import { generateId } from '../../services/keys/generateId';
import type { LinesModule } from '../lines/types';
import { findPeerRecord, savePeerRecord, toChannel } from './peerRepository';
import type { SendResult } from './types';

/** Leaves room for the header, a handshake, the nonce, the tag and padding. */
export const MAX_PLAINTEXT_BYTES = MAX_ENVELOPE_BYTES - 2048;

export interface Transmission {
  lineId: string;
  peerLineIds: string[];
  descriptor: ContentDescriptor;
  plaintext: Uint8Array;
}

export interface Transmitter {
  /** Returns one result for each of `peerLineIds`. */
  sendTransmission(transmission: Transmission): Promise<SendResult[]>;
  deleteAbandonedEnvelopes(): Promise<void>;
}

/** The refusals of a bundle claim that leave the other peers reachable. */
const CLAIM_REFUSALS = [
  'RATE_LIMITED',
  'RECIPIENT_NOT_READY',
  'RECIPIENT_UNAVAILABLE',
] as const;

type Refusal = Exclude<SendResult, 'accepted'>;
type EncryptedBody = Pick<OutgoingEnvelope, 'id' | 'body'>;

const getTransmissionId = ({ descriptor }: Transmission): string =>
  `${descriptor.kind} ${descriptor.resendCount} ${descriptor.contentId}`;

export function createTransmitter(
  { api, clock, database, device: { sodium }, socket }: ClientContext,
  lines: LinesModule,
): Transmitter {
  async function claimBundle(lineId: string): Promise<PrekeyBundle | Refusal> {
    try {
      return await api.request(prekeyEndpoints.claimBundle, {
        params: { lineId },
      });
    } catch (error) {
      const refusal = CLAIM_REFUSALS.find(code => code === getErrorCode(error));
      if (refusal) {
        return refusal;
      }
      throw error;
    }
  }

  /** Returns null once there is a session. */
  async function establishSession(
    lineId: string,
    peerLineId: string,
  ): Promise<Refusal | null> {
    const bundle = await claimBundle(peerLineId);
    if (typeof bundle === 'string') {
      return bundle;
    }
    return runTransaction(database, async transaction => {
      const channel = toChannel(
        await lines.getLine(transaction, lineId),
        peerLineId,
      );
      const storedRecord = await findPeerRecord(transaction, channel);
      // A concurrent send or receive may have made one during the request.
      if (storedRecord?.activeSessionId) {
        return null;
      }
      const record = catchCryptoError(() =>
        startSession(sodium, channel.identity, storedRecord, bundle),
      );
      if (record) {
        await savePeerRecord(transaction, channel, record);
      }
      return record ? null : 'IDENTITY_MISMATCH';
    });
  }

  /** Returns null if the channel has no active session. */
  async function encryptForPeer(
    transaction: Transaction,
    channel: Channel,
    transmission: Transmission,
  ): Promise<EncryptedBody | null> {
    const record = await findPeerRecord(transaction, channel);
    if (!record?.activeSessionId) {
      return null;
    }
    const { descriptor, plaintext } = transmission;
    const encrypted = encryptMessage(
      sodium,
      channel,
      record,
      descriptor,
      plaintext,
    );
    const envelope = {
      id: generateId(sodium),
      body: encodeBase64(encrypted.body),
    };
    await savePeerRecord(transaction, channel, encrypted.record);
    // Encrypting again on a retry would leave the recipient holding a skipped
    // key for the copy that was dropped as a duplicate.
    await transaction
      .insertInto('pendingEnvelopes')
      .values({
        ...envelope,
        lineId: channel.lineId,
        peerLineId: channel.peerLineId,
        transmissionId: getTransmissionId(transmission),
        createdAt: clock.now(),
      })
      .execute();
    return envelope;
  }

  /** Returns no envelope for a peer that needs a session first. */
  const prepareEnvelopes = (
    transmission: Transmission,
    peerLineIds: string[],
  ): Promise<OutgoingEnvelope[]> =>
    runTransaction(database, async transaction => {
      const line = await lines.getLine(transaction, transmission.lineId);
      const pendingRows = await transaction
        .selectFrom('pendingEnvelopes')
        .select(['peerLineId', 'id', 'body'])
        .where('lineId', '=', line.id)
        .where('transmissionId', '=', getTransmissionId(transmission))
        .execute();
      const envelopes: OutgoingEnvelope[] = [];
      for (const recipientLineId of peerLineIds) {
        const channel = toChannel(line, recipientLineId);
        const encrypted =
          pendingRows.find(row => row.peerLineId === recipientLineId) ??
          (await encryptForPeer(transaction, channel, transmission));
        if (encrypted) {
          const { id, body } = encrypted;
          envelopes.push({ id, body, senderLineId: line.id, recipientLineId });
        }
      }
      return envelopes;
    });

  /** Returns an envelope or, by line id, a refusal for each peer. */
  async function buildEnvelopes(transmission: Transmission): Promise<{
    envelopes: OutgoingEnvelope[];
    refusals: Map<string, Refusal>;
  }> {
    const refusals = new Map<string, Refusal>();
    const envelopes: OutgoingEnvelope[] = [];
    const remainingLineIds = new Set(transmission.peerLineIds);
    while (remainingLineIds.size > 0) {
      for (const envelope of await prepareEnvelopes(transmission, [
        ...remainingLineIds,
      ])) {
        envelopes.push(envelope);
        remainingLineIds.delete(envelope.recipientLineId);
      }
      for (const peerLineId of [...remainingLineIds]) {
        const refusal = await establishSession(transmission.lineId, peerLineId);
        if (refusal) {
          refusals.set(peerLineId, refusal);
          remainingLineIds.delete(peerLineId);
        }
      }
    }
    return { envelopes, refusals };
  }

  async function sendEnvelopes(
    transmission: Transmission,
    envelopes: OutgoingEnvelope[],
  ): Promise<EnvelopeResult[]> {
    if (envelopes.length === 0) {
      return [];
    }
    const { kind } = transmission.descriptor;
    const name = kind === 'resend-request' ? 'status' : kind;
    const results = await socket.request(
      { name, ...sendEnvelopesSchemas },
      envelopes,
    );
    if (!results.includes('RECIPIENT_QUEUE_FULL')) {
      await database
        .deleteFrom('pendingEnvelopes')
        .where('lineId', '=', transmission.lineId)
        .where('transmissionId', '=', getTransmissionId(transmission))
        .execute();
    }
    return results;
  }

  return {
    async sendTransmission(transmission) {
      if (transmission.plaintext.length > MAX_PLAINTEXT_BYTES) {
        throw new AppError(
          'PAYLOAD_TOO_LARGE',
          `plaintext exceeds ${MAX_PLAINTEXT_BYTES} bytes`,
        );
      }
      const { envelopes, refusals } = await buildEnvelopes(transmission);
      const results = await sendEnvelopes(transmission, envelopes);
      const sentLineIds = envelopes.map(envelope => envelope.recipientLineId);
      return transmission.peerLineIds.map(
        lineId => refusals.get(lineId) ?? results[sentLineIds.indexOf(lineId)],
      );
    },
    async deleteAbandonedEnvelopes() {
      await database
        .deleteFrom('pendingEnvelopes')
        .where('createdAt', '<', clock.now() - OUTBOX_TIMEOUT_MS)
        .execute();
    },
  };
}
