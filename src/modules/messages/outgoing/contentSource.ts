import { ENVELOPE_RETENTION_MS } from '../../../../common/limits';
import type { EnvelopeEventName } from '../../../../common/wire/envelopes';
import type { ClientContext } from '../../../app/clientContext';
import type { Database } from '../../../services/database/transaction';
import type { ContactsModule } from '../../contacts/types';
import type { MediaModule } from '../../media/types';
import type { OutgoingContent, Peer } from '../../sessions/types';
import type { MessageContent, UpdateContent } from '../content';
import { hasMemberLine, toScreenedParties } from '../conversationRules';
import { findGroup } from '../groups/groupRepository';
import { getVisibleState } from '../groups/groupState';
import { getConversation } from '../repositories/conversations';
import { findMessage } from '../repositories/messages';
import { findReaction } from '../repositories/reactions';
import { listRecipients } from '../repositories/recipients';
import type { Message } from '../types';

/** Names an outgoing message or update. */
export interface ContentKey {
  personaId: string;
  ownLineId: string;
  contentId: string;
}

/** Builds plaintext from the stored rows for every send, so that no queue holds edited or deleted text. */
export interface ContentSource {
  /** Null if nothing may be sent. With `latePeer`, the content is for that peer alone, after the first send. */
  findContent(
    database: Database,
    key: ContentKey,
    latePeer?: Peer,
  ): Promise<OutgoingContent | null>;
}

interface AddressedContent {
  content: MessageContent | UpdateContent;
  peers: Peer[];
}

const EVENT_NAME_BY_TYPE: Record<
  AddressedContent['content']['type'],
  EnvelopeEventName
> = {
  message: 'message.new',
  edit: 'message.replace',
  delete: 'message.delete',
  reaction: 'status',
};

async function filterReaders(
  database: Database,
  { conversationId, notice }: Message,
  peers: Peer[],
): Promise<Peer[]> {
  const conversation = await getConversation(database, conversationId);
  const removedLineId = notice?.type === 'removed' ? notice.peer.lineId : null;
  return peers.filter(
    ({ lineId }) =>
      hasMemberLine(conversation, lineId) || lineId === removedLineId,
  );
}

async function findUpdate(
  database: Database,
  { personaId, ownLineId, contentId: id }: ContentKey,
): Promise<AddressedContent | null> {
  const update = await database
    .selectFrom('outgoingUpdates')
    .selectAll()
    .where(builder => builder.and({ id, lineId: ownLineId }))
    .executeTakeFirst();
  if (!update) {
    return null;
  }
  const { type, targetAuthorId: authorId, targetContentId: contentId } = update;
  const addressees = JSON.parse(update.peers) as Peer[];
  if (type === 'delete') {
    return { content: { type, contentId }, peers: addressees };
  }
  const message = await findMessage(database, {
    personaId,
    authorId,
    contentId,
  });
  if (message?.deletedAt !== null) {
    return null;
  }
  const peers = await filterReaders(database, message, addressees);
  if (type === 'edit') {
    const { revision, text, timerMs } = message;
    return { content: { type, contentId, revision, text, timerMs }, peers };
  }
  const { emoji = null, revision = 0 } =
    (await findReaction(database, message.id, ownLineId)) ?? {};
  return {
    content: { type, target: { authorId, contentId }, revision, emoji },
    peers,
  };
}

export function createContentSource(
  { clock }: ClientContext,
  contacts: ContactsModule,
  media: MediaModule,
): ContentSource {
  async function buildMessage(
    database: Database,
    message: Message,
    latePeer?: Peer,
  ): Promise<AddressedContent | null> {
    const { fileId, notice, quotedAuthorId, quotedContentId } = message;
    if (
      message.deletedAt !== null ||
      clock.now() - message.sentAt >= ENVELOPE_RETENTION_MS
    ) {
      return null;
    }
    const group = await findGroup(database, message.conversationId);
    // A confirmed message is never resent, or a stolen identity key could fetch old history.
    const unconfirmedPeers = await listRecipients(database, {
      messageId: message.id,
      isDelivered: 0,
    });
    return {
      peers: await filterReaders(database, message, unconfirmedPeers),
      content: {
        type: 'message',
        sequence: message.sequence,
        revision: message.revision,
        text: message.text,
        attachment: fileId
          ? await media.getDescriptor(fileId, database)
          : undefined,
        location: message.location ?? undefined,
        notice: notice && notice.type !== 'keyChanged' ? notice : undefined,
        quote:
          quotedAuthorId && quotedContentId
            ? { authorId: quotedAuthorId, contentId: quotedContentId }
            : undefined,
        timerMs: message.timerMs ?? undefined,
        groupId: group?.groupId,
        groupState:
          group && notice ? getVisibleState(group.state, latePeer) : undefined,
      },
    };
  }

  return {
    async findContent(database, key, latePeer) {
      const { personaId, ownLineId, contentId } = key;
      if (
        latePeer &&
        (await contacts.screenParties(
          database,
          personaId,
          toScreenedParties(latePeer),
        )) === 'blocked'
      ) {
        return null;
      }
      const message = await findMessage(database, {
        personaId,
        authorId: ownLineId,
        contentId,
      });
      const addressed = message
        ? await buildMessage(database, message, latePeer)
        : await findUpdate(database, key);
      const peers = addressed?.peers.filter(
        ({ lineId }) => !latePeer || lineId === latePeer.lineId,
      );
      if (!addressed || !peers?.length) {
        return null;
      }
      const { content } = addressed;
      return {
        id: contentId,
        eventName: EVENT_NAME_BY_TYPE[content.type],
        senderLineId: ownLineId,
        peers,
        content,
      };
    },
  };
}
