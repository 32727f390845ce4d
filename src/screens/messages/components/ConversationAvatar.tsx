import UserRound from 'lucide-react-native/icons/user-round';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactElement } from 'react';
import { Avatar } from '../../../components';
import type { Conversation } from '../../../modules/messages/types';
import { useFormatContext } from '../hooks/useFormatContext';

interface ConversationAvatarProps {
  conversation: Conversation;
  size?: number;
}

export function ConversationAvatar({
  conversation: { isGroup, members },
  size,
}: ConversationAvatarProps): ReactElement {
  const { getName } = useFormatContext();
  return isGroup ? (
    <Avatar icon={UsersRound} size={size} />
  ) : (
    <Avatar icon={UserRound} name={getName(members[0].party)} size={size} />
  );
}
