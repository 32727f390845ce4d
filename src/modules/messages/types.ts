import type { ErrorCode } from '../../../common/errors';

/** The change feed topic for conversations, messages and unread counts. */
export const MESSAGES_TOPIC = 'messages';

export type TransportName = 'encrypted';

/** A `gap` holds the position of a message that could not be decrypted. */
export type MessageKind = 'text' | 'gap';

/** Incoming messages are always `delivered`. */
export type MessageStatus = 'sending' | 'sent' | 'delivered' | 'failed';

export interface MessageBody {
  kind: MessageKind;
  text: string;
}

export interface Message extends MessageBody {
  /** A random key chosen by this account. Equal to `contentId` on an outgoing message. */
  id: string;
  /** The order of arrival on this phone. No clock affects it. */
  position: number;
  personaId: string;
  conversationId: string;
  /** The author's line id. With `contentId`, it identifies the message between phones. */
  authorId: string;
  contentId: string;
  /** The author's number when the message was sent. */
  sender: string;
  isOutgoing: boolean;
  isUnread: boolean;
  status: MessageStatus;
  failureCode: ErrorCode | null;
  /** For display only; `position` gives the order. */
  sentAt: number;
  editedAt: number | null;
  deletedAt: number | null;
}

export interface ConversationMember {
  /** An E.164 number. */
  party: string;
  /** Null unless the party is known to be an app user. */
  lineId: string | null;
}

/**
 * Why nothing more can be sent. A conversation never moves to the persona's
 * next number, because its members could then follow the change.
 */
export type ClosedReason = 'peerUnavailable' | 'ownNumberChanged';

export interface Conversation {
  id: string;
  personaId: string;
  ownLineId: string;
  /** Null until the directory has answered. It never changes afterwards. */
  transport: TransportName | null;
  isGroup: boolean;
  title: string | null;
  /** Everyone except the persona. */
  members: ConversationMember[];
  /** Nothing automatic is sent until the user accepts or writes. */
  isAccepted: boolean;
  closedReason: ClosedReason | null;
}

export interface ConversationSummary extends Conversation {
  lastMessage: Message | null;
  unreadCount: number;
}

export interface MessagePage {
  /** Newest first. */
  messages: Message[];
  /** The `beforePosition` of the next older page, or null on the last page. */
  nextCursor: number | null;
}

export interface MessagesModule {
  /**
   * Returns the open conversation with a number as typed, creating it if
   * needed. Needs no connection. Rejects with EMERGENCY_NUMBER, SHORT_CODE,
   * INVALID_NUMBER, OWN_NUMBER or PERSONA_HAS_NO_NUMBER.
   */
  startConversation(personaId: string, input: string): Promise<Conversation>;
  /** Conversations that have had a message, most recently active first. */
  listConversations(personaId: string): Promise<ConversationSummary[]>;
  /** Rejects with NOT_FOUND. */
  getConversation(conversationId: string): Promise<Conversation>;
  /** Releases the receipts and resend requests that were withheld from a stranger. */
  acceptConversation(conversationId: string): Promise<void>;
  markConversationRead(conversationId: string): Promise<void>;
  /** Removes the conversation from this phone only, and cancels its unsent messages. */
  deleteConversation(conversationId: string): Promise<void>;
  /** By persona id. A persona without conversations has no entry. */
  getUnreadCounts(): Promise<Record<string, number>>;
  listMessages(
    conversationId: string,
    beforePosition?: number | null,
  ): Promise<MessagePage>;
  /** Every message from `fromPosition` on, newest first. For refreshing a page that is on screen. */
  listMessagesSince(
    conversationId: string,
    fromPosition: number,
  ): Promise<Message[]>;
  /** Resolves once the message is stored as `sending`. Accepts the conversation. */
  sendText(conversationId: string, text: string): Promise<Message>;
  /** Queues a failed message again. Does nothing for any other status. */
  retryMessage(messageId: string): Promise<void>;
}
