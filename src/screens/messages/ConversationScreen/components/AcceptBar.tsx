import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../../components';
import { useAcceptConversation } from '../../../../modules/messages/hooks';
import type { Conversation } from '../../../../modules/messages/types';

interface AcceptBarProps {
  conversation: Conversation;
}

export function AcceptBar({
  conversation,
}: AcceptBarProps): ReactElement | null {
  const { t } = useTranslation('messages');
  const acceptConversation = useAcceptConversation(conversation.id);
  if (conversation.isAccepted || conversation.closedReason) {
    return null;
  }
  return (
    <Notice
      tone="accent"
      icon={UserRoundPlus}
      message={t('request.message')}
      action={{
        label: t('request.accept'),
        onPress: () => acceptConversation.mutate(),
      }}
    />
  );
}
