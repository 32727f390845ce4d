import { AppError, isRetryableError } from '../../../../common/errors';
import { ENVELOPE_RETENTION_MS } from '../../../../common/limits';
import type { ClientContext } from '../../../app/clientContext';
import { runTransaction } from '../../../services/database/transaction';
import { generateId } from '../../../services/keys/generateId';
import type {
  OutgoingContent,
  Peer,
  SendResult,
  SessionsModule,
} from '../../sessions/types';
import { findGroup } from '../groups/groupRepository';
import type { KeyChanges } from '../keyChanges';
import { findConversation } from '../repositories/conversations';
import { deleteRecipient } from '../repositories/recipients';
import type { BacklogGuard } from './backlogGuard';
import type { ContentKey, ContentSource } from './contentSource';
import type { UploadRetention } from './uploadRetention';

export interface EncryptedTransport {
  /**
   * Sends a message or an update to its peers, and is idempotent. In a group,
   * a member who cannot take it yet gets it later from a queue of their own.
   */
  sendToPeers(conversationId: string, key: ContentKey): Promise<void>;
}

/** Rejects with the server's refusal, from which the outbox decides whether to retry. */
export async function sendContentOrThrow(
  sessions: SessionsModule,
  outgoing: OutgoingContent,
): Promise<void> {
  throwFirstRefusal(await sessions.sendContent(outgoing));
}

function throwFirstRefusal(results: SendResult[]): void {
  const refusal = results.find(result => result !== 'accepted');
  if (refusal) {
    throw new AppError(refusal);
  }
}

const isPermanentRefusal = (result: SendResult): boolean =>
  result !== 'accepted' && !isRetryableError(result);

interface TransportDependencies {
  backlogGuard: BacklogGuard;
  contentSource: ContentSource;
  keyChanges: KeyChanges;
  sessions: SessionsModule;
  uploadRetention: UploadRetention;
}

export function createEncryptedTransport(
  { database, device, outbox }: ClientContext,
  {
    backlogGuard,
    contentSource,
    keyChanges,
    sessions,
    uploadRetention,
  }: TransportDependencies,
): EncryptedTransport {
  const enqueueRedelivery = outbox.register<{ key: ContentKey; peer: Peer }>(
    'messages.redeliver',
    {
      timeoutMs: ENVELOPE_RETENTION_MS,
      async send({ payload: { key, peer } }) {
        const outgoing = await contentSource.findContent(database, key, peer);
        if (outgoing) {
          await sendContentOrThrow(sessions, outgoing);
        }
      },
    },
  );

  /** Returns whether the conversation is a group, whose send can succeed despite refusals. */
  const recordRefusals = (
    conversationId: string,
    key: ContentKey,
    peers: Peer[],
    results: SendResult[],
  ): Promise<boolean> =>
    runTransaction(database, async transaction => {
      const conversation = await findConversation(transaction, {
        id: conversationId,
      });
      const isGroup = conversation?.isGroup ?? false;
      for (const [index, peer] of peers.entries()) {
        const result = results[index];
        if (conversation && result === 'IDENTITY_MISMATCH') {
          await keyChanges.recordKeyChange(transaction, conversation, peer);
        }
        if (isGroup && isPermanentRefusal(result)) {
          await deleteRecipient(transaction, key.contentId, peer.lineId);
          await uploadRetention.releaseUploads(transaction, key, peer.lineId, [
            key.contentId,
          ]);
        } else if (isGroup && result !== 'accepted') {
          await enqueueRedelivery(transaction, {
            id: generateId(device.sodium),
            personaId: key.personaId,
            queueKey: `redeliver:${key.ownLineId}:${peer.lineId}`,
            payload: { key, peer },
          });
        }
      }
      return isGroup;
    });

  return {
    async sendToPeers(conversationId, key) {
      if (await findGroup(database, conversationId)) {
        await backlogGuard.assertBacklogProcessed();
      }
      const outgoing = await contentSource.findContent(database, key);
      const results = outgoing ? await sessions.sendContent(outgoing) : [];
      if (!outgoing || results.every(result => result === 'accepted')) {
        return;
      }
      const isGroup = await recordRefusals(
        conversationId,
        key,
        outgoing.peers,
        results,
      );
      if (!isGroup || results.every(isPermanentRefusal)) {
        throwFirstRefusal(results);
      }
    },
  };
}
