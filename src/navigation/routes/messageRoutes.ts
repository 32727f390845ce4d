import { ConversationScreen } from '../../screens/messages/ConversationScreen';
import { NewConversationScreen } from '../../screens/messages/NewConversationScreen';

export type MessageParamList = {
  Conversation: { conversationId: string };
  NewConversation: undefined;
};

export const messageScreens = {
  Conversation: ConversationScreen,
  NewConversation: NewConversationScreen,
};
