import { useNavigation } from '@react-navigation/native';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { formatNumber } from '../../../../../common/dialling';
import { IconButton, PersonaHeader } from '../../../../components';
import type { Conversation } from '../../../../modules/messages/types';
import { useActivePersona } from '../../../../modules/personas/hooks';
import type { PersonaNavigation } from '../../../../navigation/types';
import { formatTitle } from '../../formatting';
import { useFormatContext } from '../../hooks/useFormatContext';

interface ConversationHeaderProps {
  conversation: Conversation | undefined;
}

export function ConversationHeader({
  conversation,
}: ConversationHeaderProps): ReactElement {
  const navigation = useNavigation<PersonaNavigation>();
 const context = useFormatContext();
  const { name, number } = useActivePersona();
  const usesCurrentNumber =
    number !== null && number.lineId === conversation?.ownLineId;
  return (
    <PersonaHeader
      title={conversation ? formatTitle(conversation, context) : ''}
      personaName={name}
      personaNumber={usesCurrentNumber ? formatNumber(number.e164) : undefined}
      onBack={navigation.goBack}
      actions={conversation && <IconButton icon={Info} label={context.t('conversation.details')} onPress={() => navigation.navigate('ConversationDetails', { conversationId: conversation.id })} />}
    />
  );
}
