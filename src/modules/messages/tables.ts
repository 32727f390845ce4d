import type { Generated } from 'kysely';
import type { ErrorCode } from '../../../common/errors';
import type { SqlBoolean } from '../../services/database/tables';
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
  closedReason: ClosedReason | null;
  /** The position of the latest message, which orders the list. Null before the first. */
  lastPosition: number | null;
}

export interface MessagesTable {
  /** The rowid, so an FTS5 index can use it as `content_rowid`. Never reused. */
  position: Generated<number>;
  id: string;
  personaId: string;
  conversationId: string;
  authorId: string;
  contentId: string;
  sender: string;
  isOutgoing: SqlBoolean;
  kind: MessageKind;
  text: string;
  status: MessageStatus;
  failureCode: ErrorCode | null;
  isUnread: SqlBoolean;
  sentAt: number;
  editedAt: number | null;
  deletedAt: number | null;
}

declare module '../../services/database/tables' {
  interface Tables {
    conversations: ConversationsTable;
    conversationMembers: {
      conversationId: string;
      party: string;
      lineId: string | null;
    };
    messages: MessagesTable;
    /** The lines that an outgoing message was encrypted for. Only they may confirm it or ask for it again. */
    messageRecipients: {
      messageId: string;
      lineId: string;
      isDelivered: Generated<SqlBoolean>;
    };
    /** Incoming messages whose delivery receipt has not been sent. */
    pendingReceipts: { messageId: string; conversationId: string };
  }
}
