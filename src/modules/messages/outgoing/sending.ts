import { reserveSequenceRequest } from '../../../../common/wire/envelopes';
import type { ClientContext } from '../../../app/clientContext';
import { runTransaction } from '../../../services/database/transaction';
import type { Transaction } from '../../../services/database/transaction';
import type { ContactsModule } from '../../contacts/types';
import type { MediaModule } from '../../media/types';
import {
  assertNotPlain,
  getPeers,
  getWritableConversation,
} from '../conversationRules';
import type { Expiry } from '../expiry';
import {
  getConversation,
  updateConversation,
} from '../repositories/conversations';
import {
  findMessage,
  getLocalSequence,
  getMessage,
  PENDING_SEQUENCE,
  recordSendOutcome,
  updateMessage,
} from '../repositories/messages';
import { replaceRecipients } from '../repositories/recipients';
import type { Routing } from '../routing';
import { MESSAGES_TOPIC } from '../types';
import type { Message, PlainTransport } from '../types';
import { applyNotice } from './applyNotice';
import type { BacklogGuard } from './backlogGuard';
import type { EncryptedTransport } from './encryptedTransport';
import type { UploadRetention } from './uploadRetention';

/** Takes stored `sending` messages through the outbox, in order for each conversation. */
export interface Sending {
  enqueueMessage(transaction: Transaction, message: Message): Promise<void>;
}

interface SendingDependencies {
  backlogGuard: BacklogGuard;
  contacts: ContactsModule;
  encryptedTransport: EncryptedTransport;
  expiry: Expiry;
  media: MediaModule;
  plainTransport: PlainTransport;
  routing: Routing;
  uploadRetention: UploadRetention;
}

export function createSending(
  { changes, clock, database, outbox, socket }: ClientContext,
  {
    backlogGuard,
    contacts,
    encryptedTransport,
    expiry,
    media,
    plainTransport,
    routing,
    uploadRetention,
  }: SendingDependencies,
): Sending {
  /** Fixes the message's order, timer and recipients, which every later attempt reuses. */
  async function assignSequence({
    id,
    conversationId,
  }: Message): Promise<void> {
    const { sequence } = await socket.request(reserveSequenceRequest, {});
    await runTransaction(database, async transaction => {
      const { notice } = await getMessage(transaction, id);
      const conversation = await getWritableConversation(
        transaction,
        conversationId,
      );
      const peers = getPeers(conversation);
      if (notice && notice.type !== 'created') {
        assertNotPlain(conversation);
        await applyNotice(transaction, conversation, notice, sequence);
      }
      await updateMessage(transaction, id, {
        sequence,
        sentAt: clock.now(),
        timerMs: notice ? null : conversation.timerMs,
      });
      await replaceRecipients(
        transaction,
        id,
        notice?.type === 'added' ? [...peers, ...notice.peers] : peers,
      );
      await uploadRetention.retainUpload(
        transaction,
        await getMessage(transaction, id),
      );
      changes.publish(MESSAGES_TOPIC, transaction);
    });
  }

  async function transmitMessage(message: Message): Promise<void> {
    const { id, conversationId, fileId } = message;
    await routing.resolveConversation(
      await getConversation(database, conversationId),
    );
    const conversation = await getConversation(database, conversationId);
    const { personaId, ownLineId, transport } = conversation;
    if (message.sequence === PENDING_SEQUENCE) {
      if (fileId && transport === 'encrypted') {
        await media.uploadFile(fileId);
      }
      if (conversation.isGroup) {
        await backlogGuard.assertBacklogProcessed();
      }
      await assignSequence(message);
    }
    if (transport === 'encrypted') {
      await encryptedTransport.sendToPeers(conversationId, {
        personaId,
        ownLineId,
        contentId: id,
      });
    } else if (message.kind !== 'notice') {
      await plainTransport.sendMessage(
        conversation,
        await getMessage(database, id),
      );
    }
  }

  // An item holds only the message's id, so deleting the row cancels the send.
  const enqueueItem = outbox.register<null>('messages.send', {
    async send({ id }) {
      const message = await findMessage(database, { id });
      if (message?.status === 'sending' && message.deletedAt === null) {
        await transmitMessage(message);
      }
      await runTransaction(database, async transaction => {
        await recordSendOutcome(transaction, id, { status: 'sent' });
        const timerMs = (await findMessage(transaction, { id }))?.timerMs;
        if (timerMs) {
          await updateMessage(transaction, id, {
            expiresAt: clock.now() + timerMs,
          });
          expiry.scheduleDeletion(transaction);
        }
        changes.publish(MESSAGES_TOPIC, transaction);
      });
    },
    async markFailed(
      transaction,
      { id, queueKey: conversationId },
      failureCode,
    ) {
      const message = await findMessage(transaction, { id });
      if (!message) {
        return;
      }
      await recordSendOutcome(transaction, id, {
        status: 'failed',
        failureCode,
      });
      if (message.sequence === PENDING_SEQUENCE) {
        await updateMessage(transaction, id, {
          sequence: await getLocalSequence(transaction, conversationId),
        });
      }
      const { isGroup, members, personaId, transport } = await getConversation(
        transaction,
        conversationId,
      );
      if (
        failureCode === 'RECIPIENT_UNAVAILABLE' &&
        transport === 'encrypted' &&
        !isGroup
      ) {
        await updateConversation(transaction, conversationId, {
          closedReason: 'peerUnavailable',
        });
        await contacts.recordAppUserStatus(transaction, {
          personaId,
          e164: members[0].party,
          isAppUser: false,
        });
      }
      changes.publish(MESSAGES_TOPIC, transaction);
    },
  });

  return {
    async enqueueMessage(transaction, { id, personaId, conversationId }) {
      await enqueueItem(transaction, {
        id,
        personaId,
        queueKey: conversationId,
        payload: null,
      });
      changes.publish(MESSAGES_TOPIC, transaction);
    },
  };
}
