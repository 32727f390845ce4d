import type { MessageCursor } from '../../modules/messages/types';
import { AddMembersScreen } from '../../screens/messages/AddMembersScreen';
import { ConversationDetailsScreen } from '../../screens/messages/ConversationDetailsScreen';
import { ConversationScreen } from '../../screens/messages/ConversationScreen';
import { NewConversationScreen } from '../../screens/messages/NewConversationScreen';
import { SafetyNumberScreen } from '../../screens/messages/SafetyNumberScreen';

export type MessageParamList = {
  AddMembers: { conversationId: string };
  /** `target` is a message to show in place of the latest. */
  Conversation: { conversationId: string; target?: MessageCursor };
  ConversationDetails: { conversationId: string };
  NewConversation: undefined;
  SafetyNumber: { ownLineId: string; lineId: string; party: string };
};

export const messageScreens = {
  AddMembers: AddMembersScreen,
  Conversation: ConversationScreen,
  ConversationDetails: ConversationDetailsScreen,
  NewConversation: NewConversationScreen,
  SafetyNumber: SafetyNumberScreen,
};
