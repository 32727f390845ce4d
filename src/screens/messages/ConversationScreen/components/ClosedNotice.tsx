import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../../components';
import { useRestartConversation } from '../../../../modules/messages/hooks';
import type { Conversation } from '../../../../modules/messages/types';
import { useActivePersona } from '../../../../modules/personas/hooks';
import type { PersonaNavigation } from '../../../../navigation/types';

interface ClosedNoticeProps {
  conversation: Conversation;
}

export function ClosedNotice({
  conversation,
}: ClosedNoticeProps): ReactElement | null {
  const { t } = useTranslation(['messages', 'hub']);
  const navigation = useNavigation<PersonaNavigation>();
  const restart = useRestartConversation(conversation);
  const { number } = useActivePersona();
  const { closedReason } = conversation;
  if (!closedReason) {
    return null;
  }
  const message = t(`closed.${closedReason}`);
  if (closedReason === 'notMember' || closedReason === 'receiveOnly') {
    return <Notice pinned message={message} />;
  }

  function restartConversation(): void {
    restart.mutate(undefined, {
      onSuccess: ({ id }) =>
        navigation.replace('Conversation', { conversationId: id }),
    });
  }

  return (
    <Notice
      pinned
      tone="warning"
      message={message}
      action={
        number
          ? { label: t('closed.restart'), onPress: restartConversation }
          : {
              label: t('hub:noNumber.action'),
              onPress: () => navigation.navigate('NumberPicker'),
            }
      }
    />
  );
}
