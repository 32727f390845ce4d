import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { formatNumber } from '../../../../../common/dialling';
import { PersonaHeader } from '../../../../components';
import type { Conversation } from '../../../../modules/messages/types';
import { useActivePersona } from '../../../../modules/personas/hooks';
import { getConversationTitle } from '../../getConversationTitle';
import { ConversationMenu } from './ConversationMenu';

interface ConversationHeaderProps {
  conversation: Conversation | undefined;
}

export function ConversationHeader({
  conversation,
}: ConversationHeaderProps): ReactElement {
  const navigation = useNavigation();
  const { name, number } = useActivePersona();
  const usesCurrentNumber =
    number !== null && number.lineId === conversation?.ownLineId;
  return (
    <PersonaHeader
      title={conversation ? getConversationTitle(conversation) : ''}
      personaName={name}
      personaNumber={usesCurrentNumber ? formatNumber(number.e164) : undefined}
      onBack={navigation.goBack}
      actions={conversation && <ConversationMenu conversation={conversation} />}
    />
  );
}
