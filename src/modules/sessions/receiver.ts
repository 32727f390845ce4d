import { z } from 'zod';
import { decodeBase64, decodeJson } from '../../../common/encoding';
import { catchCryptoError } from '../../services/crypto/bytes';
import {
  findSession,
  recordSessionFailure,
} from '../../services/crypto/sessions/peerRecord';
import {
  authenticateLabel,
  decryptMessage,
  hasChangedIdentity,
} from '../../services/crypto/sessions/sessionCipher';
import type {
  Channel,
  LabelledMessage,
} from '../../services/crypto/sessions/sessionCipher';
import { isStorageFailure } from '../../services/database/storageFailure';
import {
  runAfterCommit,
  runInSavepoint,
} from '../../services/database/transaction';
import type { Transaction } from '../../services/database/transaction';
import type { Device } from '../../services/device';
import type { Delivery } from '../../services/inbox/types';
import { findPeerRecord, savePeerRecord, toChannel } from './peerRepository';
import type { PrekeyPublisher } from './prekeyPublisher';
import { deleteOneTimePrekeys, findPrekeySecrets } from './prekeyRepository';
import type { Resends } from './resends';
import type { Content, Peer, PeerDelivery, SessionsModule } from './types';

/** Returns false if `content` does not match the handler's schema. */
type ContentHandler = (
  delivery: PeerDelivery,
  content: Content,
) => Promise<boolean>;

export interface Receiver extends Pick<SessionsModule, 'onContent'> {
  receiveEnvelope(delivery: Delivery, peer: Peer): Promise<void>;
}

const contentSchema = z.looseObject({ type: z.string() });

/** A peer controls `plaintext`, so malformed content is expected input and not an error. */
function parseContent(plaintext: Uint8Array): Content | null {
  try {
    return contentSchema.parse(decodeJson(plaintext));
  } catch {
    return null;
  }
}

export function createReceiver(
  { reportError, sodium }: Device,
  prekeyPublisher: PrekeyPublisher,
  resends: Resends,
): Receiver {
  const handlersByType = new Map<string, ContentHandler>();

  /** Returns null if decryption fails, which leaves every ratchet and prekey as it was. */
  async function decryptAndSave(
    transaction: Transaction,
    channel: Channel,
    labelled: LabelledMessage,
  ): Promise<Uint8Array | null> {
    const { record, message } = labelled;
    const { sessionId } = message.label;
    const handshake = findSession(record, sessionId) ? null : message.handshake;
    const secrets =
      handshake &&
      (await findPrekeySecrets(transaction, channel.lineId, handshake));
    const decrypted = catchCryptoError(() =>
      decryptMessage(sodium, channel, labelled, secrets),
    );
    if (!decrypted) {
      await savePeerRecord(
        transaction,
        channel,
        recordSessionFailure(record, sessionId),
      );
      return null;
    }
    await savePeerRecord(transaction, channel, decrypted.record);
    if (handshake) {
      await deleteOneTimePrekeys(transaction, channel.lineId, handshake);
      runAfterCommit(transaction, () =>
        prekeyPublisher.scheduleRefresh(channel.lineId),
      );
    }
    return decrypted.plaintext;
  }

  async function dispatchContent(
    delivery: PeerDelivery,
    plaintext: Uint8Array,
  ): Promise<void> {
    const content = parseContent(plaintext);
    const isHandled =
      content && (await handlersByType.get(content.type)?.(delivery, content));
    // It may be from a newer version, so it leaves a gap instead of vanishing.
    if (!isHandled) {
      await resends.recordGap(delivery);
    }
  }

  async function applyMessage(
    delivery: PeerDelivery,
    channel: Channel,
    labelled: LabelledMessage,
  ): Promise<void> {
    const { kind, contentId, resendCount } = labelled.message.label;
    const plaintext = await decryptAndSave(
      delivery.transaction,
      channel,
      labelled,
    );
    if (kind === 'resend-request') {
      // The label is the whole request, so it works even if both sides lost their sessions.
      await resends.handleRequest(delivery, { contentId, resendCount });
    } else if (plaintext) {
      await dispatchContent(delivery, plaintext);
    } else {
      await resends.handleUndecryptable(
        { ...delivery, eventName: kind },
        resendCount,
      );
    }
  }

  return {
    onContent(type, schema, handler) {
      handlersByType.set(type, async (delivery, content) => {
        const result = schema.safeParse(content);
        if (result.success) {
          await handler(delivery, result.data);
        }
        return result.success;
      });
    },
    async receiveEnvelope(delivery, peer) {
      const { transaction, envelope, line } = delivery;
      const channel = toChannel(line, peer.lineId);
      const record = await findPeerRecord(transaction, channel);
      const body = decodeBase64(envelope.body);
      const labelled = catchCryptoError(() =>
        authenticateLabel(sodium, channel, record, body),
      );
      if (!labelled) {
        const rejected = { ...delivery, peer, contentId: envelope.id };
        if (record && hasChangedIdentity(record, body)) {
          await resends.recordIdentityChange(rejected);
        }
        await resends.recordGap(rejected);
        return;
      }
      const { contentId } = labelled.message.label;
      const peerDelivery = { ...delivery, peer, contentId };
      try {
        await runInSavepoint(transaction, () =>
          applyMessage(peerDelivery, channel, labelled),
        );
      } catch (error) {
        if (isStorageFailure(error)) {
          throw error;
        }
        // The inbox acknowledges the envelope, so without a gap the message would vanish.
        await resends.recordGap(peerDelivery);
        reportError(error);
      }
    },
  };
}
