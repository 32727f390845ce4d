import type {
  Conversation,
  ConversationMember,
  Message,
  TransportName,
} from '../types';

export interface Route {
  transport: TransportName;
  threadKey: string;
  members: ConversationMember[];
}

/** One way of carrying a conversation's messages. Both methods run outside any transaction. */
export interface MessageTransport {
  /** Null if this transport cannot reach the members of the unresolved `conversation`. */
  findRoute(conversation: Conversation): Promise<Route | null>;
  /** Resolves once the server has committed `message`. Must be idempotent. */
  sendMessage(conversation: Conversation, message: Message): Promise<void>;
}

/** In order of preference: a conversation takes the first transport that finds a route. */
export type MessageTransports = Record<TransportName, MessageTransport>;
