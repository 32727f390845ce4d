import type { ErrorCode } from '../../../common/errors';
import type { Transaction } from '../../services/database/transaction';
import type { Delivery } from '../../services/inbox/types';
import type { Coordinates, MediaFile, MediaKind } from '../media/types';
import type { SharedNotice } from './content';

/** The change feed topic for conversations, messages and unread counts. */
export const MESSAGES_TOPIC = 'messages';

export { MAX_GROUP_TITLE_LENGTH } from './groups/groupState';
export { REACTION_EMOJI } from './content';

export type TransportName = 'encrypted' | 'plain';

/** A `gap` holds the position of a message that could not be decrypted. */
export type MessageKind = 'text' | MediaKind | 'location' | 'notice' | 'gap';

/** Incoming messages are always `delivered`. */
export type MessageStatus = 'sending' | 'sent' | 'delivered' | 'failed';

/** A change to the conversation, shown between its messages. */
export type MessageNotice = SharedNotice | { type: 'keyChanged' };

export interface MessageBody {
  kind: MessageKind;
  /** The caption, where there is a file. Empty once deleted. */
  text: string;
  fileId: string | null;
  location: Coordinates | null;
  notice: MessageNotice | null;
}

/** Messages sort by `sequence`, then by `position`. No clock affects either. */
export interface MessageCursor {
  /** The server's order, which is the same on every phone. */
  sequence: number;
  /** The order of arrival on this phone. */
  position: number;
}

export interface Message extends MessageBody, MessageCursor {
  /** A random key chosen by this account. Equal to `contentId` on an outgoing message. */
  id: string;
  personaId: string;
  conversationId: string;
  /** The author's line id, or an outside party. With `contentId`, it identifies the message between phones. */
  authorId: string;
  contentId: string;
  /** The author's number, short code or sender name when the message was sent. */
  sender: string;
  isOutgoing: boolean;
  isUnread: boolean;
  /** Part of a long plain text never arrived. */
  isIncomplete: boolean;
  status: MessageStatus;
  failureCode: ErrorCode | null;
  quotedAuthorId: string | null;
  quotedContentId: string | null;
  /** For display only. */
  sentAt: number;
  /** The number of edits. */
  revision: number;
  editedAt: number | null;
  deletedAt: number | null;
  /** How long a disappearing message lasts after it is sent or read. */
  timerMs: number | null;
  expiresAt: number | null;
}

export type Quote = MessageCursor &
  Pick<Message, 'id' | 'sender' | 'isOutgoing' | 'kind' | 'text'>;

export interface Reaction {
  emoji: string;
  sender: string;
  isOwn: boolean;
}

export interface TimelineMessage extends Message {
  /** Read from the quoted message, so it is null once that is deleted. */
  quote: Quote | null;
  reactions: Reaction[];
}

export interface MessagePage {
  /** Newest first. */
  messages: TimelineMessage[];
  /** The `before` cursor of the next older page, or null on the last page. */
  nextCursor: MessageCursor | null;
}

export interface ConversationMember {
  /** An E.164 number; in a plain conversation, also a short code or a sender name. */
  party: string;
  /** Null unless the conversation is encrypted. */
  lineId: string | null;
}

/**
 * Why nothing more can be sent. A conversation never moves to the persona's
 * next number, because its members could then follow the change.
 */
export type ClosedReason =
  'peerUnavailable' | 'ownNumberChanged' | 'notMember' | 'receiveOnly';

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
  /** Started by a stranger under contacts-only, and listed apart until accepted. */
  isHeld: boolean;
  closedReason: ClosedReason | null;
  /** The `timerMs` of new messages. */
  timerMs: number | null;
  draft: string;
}

export interface ConversationSummary extends Conversation {
  lastMessage: Message | null;
  unreadCount: number;
}

/** At least one of `text`, `fileId` and `location`. */
export interface MessageInput {
  /** From `createMessageId`, for a caller that shows the message before it is stored. */
  id?: string;
  text?: string;
  fileId?: string;
  location?: Coordinates;
  quotedMessageId?: string;
}

/** Carries the messages of conversations that have an outside member. */
export interface PlainTransport {
  /**
   * Runs in the outbox, outside any transaction, and must be idempotent by
   * `message.id`. Resolving marks the message `sent`; a permanent `AppError`
   * marks it `failed`. Retry calls it again with the same id.
   */
  sendMessage(conversation: Conversation, message: Message): Promise<void>;
}

export interface IncomingPlainMessage {
  /** Unique for the sender. A repeat is dropped, unless it replaces an incomplete text. */
  contentId: string;
  /** An E.164 number, a short code or a sender name. */
  sender: string;
  /** The E.164 recipients of a group text. The persona's own number is ignored. */
  recipients?: string[];
  text: string;
  file?: Pick<MediaFile, 'id' | 'kind'>;
  isIncomplete?: boolean;
}

export type SendOutcome =
  | { status: 'sent' | 'delivered' }
  | { status: 'failed'; failureCode: ErrorCode };

export interface PlainMessaging {
  registerPlainTransport(transport: PlainTransport): void;
  /** Screens the sender, stores the message in its plain thread and notifies. */
  storePlainMessage(
    delivery: Delivery,
    message: IncomingPlainMessage,
  ): Promise<void>;
  /** Applies a carrier's receipt. Ignores an unknown id, and `sent` after a final status. */
  setPlainStatus(
    transaction: Transaction,
    messageId: string,
    outcome: SendOutcome,
  ): Promise<void>;
}

/** A change takes effect when it is sent, in order with the conversation's messages. */
export interface GroupActions {
  /**
   * Like `startConversation`, for numbers as typed. Without a `title`, an open
   * conversation with the same members is reused. Rejects with GROUP_FULL too.
   */
  startGroup(
    personaId: string,
    inputs: string[],
    title?: string,
  ): Promise<Conversation>;
  /** Needs a connection. Rejects with NOT_AN_APP_USER, changing nothing, if any number is an outsider's. */
  addMembers(conversationId: string, inputs: string[]): Promise<void>;
  removeMember(conversationId: string, lineId: string): Promise<void>;
  leaveGroup(conversationId: string): Promise<void>;
  /** A plain group's title stays on this phone. */
  renameGroup(conversationId: string, title: string): Promise<void>;
}

export interface MessageActions {
  /** For everyone in an encrypted conversation; otherwise on this phone only. Rejects with NOT_MESSAGE_AUTHOR. */
  editMessage(messageId: string, text: string): Promise<void>;
  /** Has the reach of `editMessage`, and cancels a message that has not left. */
  deleteMessage(messageId: string): Promise<void>;
  /** Removes any message from this phone only. */
  deleteLocalMessage(messageId: string): Promise<void>;
  /** Null removes the persona's reaction. Encrypted conversations only. */
  setReaction(messageId: string, emoji: string | null): Promise<void>;
}

export interface MessageQueries {
  /** Conversations that have had a message or have a draft, most recently active first. */
  listConversations(personaId: string): Promise<ConversationSummary[]>;
  /** Rejects with NOT_FOUND, as does `getMessage`. */
  getConversation(conversationId: string): Promise<Conversation>;
  getMessage(messageId: string): Promise<Message>;
  /** By persona id. A persona without conversations has no entry. */
  getUnreadCounts(): Promise<Record<string, number>>;
  listMessages(
    conversationId: string,
    before?: MessageCursor | null,
  ): Promise<MessagePage>;
  /** The first `limit` messages from `from` on, newest first. Null starts at the oldest. */
  listMessagesSince(
    conversationId: string,
    from: MessageCursor | null,
    limit?: number,
  ): Promise<TimelineMessage[]>;
  /** The newest messages with a word that starts with each word of `query`, ignoring case and accents. */
  searchMessages(personaId: string, query: string): Promise<Message[]>;
}

export interface MessagesModule
  extends GroupActions, MessageActions, MessageQueries, PlainMessaging {
  /**
   * Returns the open conversation with a number as typed, creating it if
   * needed. Needs no connection. Rejects with EMERGENCY_NUMBER, SHORT_CODE,
   * INVALID_NUMBER, OWN_NUMBER or PERSONA_HAS_NO_NUMBER. For a number that
   * stopped being an app user's, returns its closed conversation instead.
   */
  startConversation(personaId: string, input: string): Promise<Conversation>;
  /** Like `startConversation`, once the user has agreed to replace a closed conversation. */
  restartConversation(personaId: string, input: string): Promise<Conversation>;
  /** Releases the receipts and resend requests that were withheld from a stranger. */
  acceptConversation(conversationId: string): Promise<void>;
  /** Also starts the timers of its disappearing messages. */
  markConversationRead(conversationId: string): Promise<void>;
  /** Removes the conversation from this phone only, and cancels its unsent messages. */
  deleteConversation(conversationId: string): Promise<void>;
  saveDraft(conversationId: string, draft: string): Promise<void>;
  /** Null turns disappearing messages off. Encrypted conversations only. */
  setTimer(conversationId: string, timerMs: number | null): Promise<void>;
  createMessageId(): string;
  /** Resolves once the message is stored as `sending`. Accepts the conversation. */
  sendMessage(conversationId: string, input: MessageInput): Promise<Message>;
  /** Stores all of `inputs` or none. */
  sendMessages(
    conversationId: string,
    inputs: MessageInput[],
  ): Promise<Message[]>;
  sendText(conversationId: string, text: string): Promise<Message>;
  /** Queues a failed message again. Does nothing for any other status. */
  retryMessage(messageId: string): Promise<void>;
}
