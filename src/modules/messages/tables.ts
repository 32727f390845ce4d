import type { Generated } from 'kysely';
import type { ErrorCode } from '../../../common/errors';
import type { SqlBoolean } from '../../services/database/tables';
import type { UpdateContent } from './content';
import type {
  ClosedReason,
  MessageKind,
  MessageStatus,
  TransportName,
} from './types';

export interface ConversationsTable {
  id: string;
  personaId: string;
  ownLineId: string;
  /** Built by threadKeys.ts. */
  threadKey: string;
  transport: TransportName | null;
  isGroup: Generated<SqlBoolean>;
  title: string | null;
  isAccepted: Generated<SqlBoolean>;
  isHeld: Generated<SqlBoolean>;
  closedReason: ClosedReason | null;
  timerMs: number | null;
  /** The sequence of the change that set `timerMs`; the highest wins. */
  timerSequence: Generated<number>;
  draft: Generated<string>;
  /** The position of the latest message, which orders the list. Null before the first. */
  lastPosition: number | null;
}

export interface MessagesTable {
  /** The rowid, so an FTS5 index can use it as `content_rowid`. Never reused. */
  position: Generated<number>;
  sequence: number;
  /** When the server accepted an incoming message. Unlike `sequence`, its author cannot choose it. */
  envelopeSequence: number | null;
  id: string;
  personaId: string;
  conversationId: string;
  authorId: string;
  contentId: string;
  sender: string;
  isOutgoing: SqlBoolean;
  kind: MessageKind;
  text: string;
  fileId: string | null;
  /** JSON, as is `notice`. */
  location: string | null;
  notice: string | null;
  quotedAuthorId: string | null;
  quotedContentId: string | null;
  isIncomplete: Generated<SqlBoolean>;
  status: MessageStatus;
  failureCode: ErrorCode | null;
  isUnread: SqlBoolean;
  sentAt: number;
  revision: Generated<number>;
  editedAt: number | null;
  deletedAt: number | null;
  timerMs: number | null;
  expiresAt: number | null;
}

/** An edit, deletion or reaction. It holds no content, which is read from the target for each send. */
export interface OutgoingUpdatesTable {
  id: string;
  lineId: string;
  type: UpdateContent['type'];
  /** The target, with which the row is deleted. Null for a deletion, which must outlive it. */
  messageId: string | null;
  targetAuthorId: string;
  targetContentId: string;
  /** The JSON of the peers that it is for. */
  peers: string;
  createdAt: number;
}

/** Content that arrived before the group or the message that it belongs to. */
interface DeferredContentsTable {
  lineId: string;
  dependencyKey: string;
  peerLineId: string;
  peerE164: string;
  contentId: string;
  content: string;
  sequence: number;
  acceptedAt: number;
  expiresAt: number;
}

declare module '../../services/database/tables' {
  interface Tables {
    conversations: ConversationsTable;
    conversationMembers: {
      conversationId: string;
      party: string;
      lineId: string | null;
    };
    groupStates: { conversationId: string; groupId: string; state: string };
    messages: MessagesTable;
    /** A removed reaction keeps its row, with a null `emoji`, so that an older one cannot return. */
    messageReactions: {
      messageId: string;
      authorId: string;
      sender: string;
      isOwn: SqlBoolean;
      emoji: string | null;
      revision: number;
    };
    outgoingUpdates: OutgoingUpdatesTable;
    deferredContents: DeferredContentsTable;
    /** The lines that an outgoing message was encrypted for. Only they may confirm it or ask for it again. */
    messageRecipients: {
      messageId: string;
      lineId: string;
      e164: string;
      isDelivered: Generated<SqlBoolean>;
    };
    /** The recipients that have not yet confirmed a disappearing message with a file. */
    unconfirmedUploads: {
      lineId: string;
      contentId: string;
      peerLineId: string;
      uploadId: string;
      createdAt: number;
    };
    /** Incoming messages whose delivery receipt has not been sent. */
    pendingReceipts: {
      messageId: string;
      conversationId: string;
      authorId: string;
    };
  }
}
